import { sendPushMessages } from './pushMessages.js';
import { getNewAssigneeIds } from './recipientRules.js';

export async function notifyNewAssignees(surveyId, previousSurvey, survey) {
  const userIds = getNewAssigneeIds(previousSurvey, survey);
  if (userIds.length > 0) {
    await sendPushMessages(survey.workspaceId, userIds, {
      type: 'assignment',
      id: surveyId,
    });
  }
}
