import { getEntry, isAnswered } from './answers.js';

function buildAnswerList({ path, answers }) {
  return path
    .filter(questionId => isAnswered(getEntry(answers, questionId)))
    .map(questionId => {
      const { value, otherText } = answers[questionId];
      return { questionId, value, ...(otherText ? { otherText } : {}) };
    });
}

function buildGps({ lat, lng, accuracyM, takenAt }) {
  return { lat, lng, accuracyM, takenAt: new Date(takenAt) };
}

/**
 * Returns the uploaded payload of a finished response, without `receivedAt`.
 * Blank answers and local fields (labels, the note, file paths) are left out.
 */
export function buildResponseDocument(response) {
  return {
    workspaceId: response.workspaceId,
    surveyId: response.surveyId,
    surveyVersion: response.surveyVersion,
    interviewerId: response.interviewerId,
    startedAt: new Date(response.startedAt),
    completedAt: new Date(response.completedAt),
    answers: buildAnswerList(response),
    path: response.path,
    attachments: response.attachments.map(
      ({ id, questionId, mimeType, sizeBytes, remoteKey }) => ({
        id,
        questionId,
        mimeType,
        sizeBytes,
        remoteKey,
      }),
    ),
    ...(response.gps ? { gps: buildGps(response.gps) } : {}),
  };
}
