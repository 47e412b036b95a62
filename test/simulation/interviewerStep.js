import { attachPhoto } from '../../src/controllers/attachments.js';
import {
  deleteDraft,
  exitInterview,
  finishInterview,
  resumeInterview,
  startInterview,
} from '../../src/controllers/interview.js';
import { changeInput } from '../../src/controllers/interviewInput.js';
import {
  continueInterview,
  editFromReview,
  goBack,
} from '../../src/controllers/interviewNavigation.js';
import { hasDraftInput } from '../../src/core/index.js';
import {
  selectCurrentQuestion,
  selectInterview,
  selectReviewItems,
} from '../../src/redux/interviewSelectors.js';
import { selectDrafts } from '../../src/redux/responsesSlice.js';
import { selectSurveys } from '../../src/redux/surveySelectors.js';

/** A refusal skips both photos. Each version adds an optional question. */
export function buildQuestions(version) {
  const options = ['yes', 'no'].map(id => ({ id, label: id }));
  const skipRule = {
    questionId: 'consent',
    operator: 'equals',
    value: 'no',
    targetQuestionId: `note${version}`,
  };
  return [
    { id: 'consent', type: 'single', options, skipRules: [skipRule] },
    { id: 'front', type: 'photo', required: true },
    { id: 'roof', type: 'photo' },
    { id: `note${version}`, type: 'text' },
  ].map(question => ({ label: question.id, ...question }));
}

async function openInterview({ phone, random, oracle }, dispatch) {
  const survey = random.pickItem([null, ...phone.select(selectSurveys)]);
  if (!survey) {
    return;
  }
  const [draft] = phone.select(selectDrafts, survey.id);
  if (!draft || random.getBoolean(0.3)) {
    await dispatch(startInterview(survey.id));
  } else if (random.getBoolean(0.9)) {
    await dispatch(resumeInterview(draft.id));
  } else {
    oracle.recordDeletion(draft.id);
    await dispatch(deleteDraft(draft.id));
  }
}

async function answerQuestion({ phone, random }, dispatch, draft, question) {
  if (question.type === 'photo') {
    phone.devices.photoPicker.nextPhoto = `${draft.id}/${question.id}`;
    await dispatch(attachPhoto(question.id, 'camera'));
  } else {
    const value =
      question.type === 'single'
        ? random.pickItem(['yes', 'no'])
        : `Note ${random.getInteger(0, 9999)}`;
    await dispatch(changeInput(question.id, { value }));
  }
  await dispatch(continueInterview(question.id));
}

async function finishOrEdit({ phone, random, oracle }, dispatch) {
  const { survey, draft } = phone.select(selectInterview);
  const items = phone.select(selectReviewItems);
  const itemToEdit = random.getBoolean(0.15)
    ? random.pickItem(items)
    : items.find(item => item.status === 'toFix');
  if (itemToEdit) {
    await dispatch(editFromReview(itemToEdit.question.id));
    return;
  }
  oracle.recordFinishTap(survey, draft);
  if (await dispatch(finishInterview())) {
    oracle.recordFinish(draft.id);
  }
}

/** Does one thing that an interviewer could do next. */
export async function takeInterviewerStep(simulation) {
  const { phone, random, oracle } = simulation;
  // A step that a process end interrupts must not continue on the next store.
  const { dispatch } = phone.store;
  const { status, draft } = phone.select(selectInterview);
  if (status !== 'open') {
    await openInterview(simulation, dispatch);
    return;
  }
  oracle.recordStart(draft.id, draft.interviewerId);
  const question = phone.select(selectCurrentQuestion);
  if (random.getBoolean(0.05)) {
    if ((await dispatch(exitInterview())) && hasDraftInput(draft)) {
      oracle.recordSavedDraft(draft.id);
    }
  } else if (random.getBoolean(0.05)) {
    await dispatch(goBack());
  } else if (question) {
    await answerQuestion(simulation, dispatch, draft, question);
  } else {
    await finishOrEdit(simulation, dispatch);
  }
}
