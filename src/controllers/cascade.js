import { getQuestion } from '../core/index.js';
import { createAccountThunk } from '../redux/createAccountThunk.js';
import {
  selectCascadeLevels,
  selectInput,
  selectInterviewId,
  selectInterviewSurvey,
} from '../redux/interviewSelectors.js';
import { changeInput } from './interviewInput.js';

/**
 * Resolves to `[{ id, label }]`, from the list version that the open survey
 * pins. A null `parentId` gives the first level.
 */
export const loadCascadeChildren = createAccountThunk(
  async ({ getState, storage }, questionId, parentId) => {
    const survey = selectInterviewSurvey(getState());
    const id = getQuestion(survey, questionId).cascadeListId;
    const list = { ...survey.cascadeLists[id], id };
    return storage.cascadeLists.readChildren(list, parentId);
  },
);

/** Clears the levels below `levelIndex`, unless `node` was already chosen. */
export const selectCascadeNode = createAccountThunk(
  async ({ dispatch, getState }, questionId, levelIndex, node) => {
    const getInput = () => selectInput(getState(), questionId);
    const interviewId = selectInterviewId(getState());
    const { value, labels = [] } = getInput();
    const nodeIds = value ?? [];
    if (nodeIds[levelIndex] === node.id || levelIndex > nodeIds.length) {
      return;
    }
    const isLastLevel =
      levelIndex === selectCascadeLevels(getState(), questionId).length - 1;
    const isLeaf =
      isLastLevel ||
      (await dispatch(loadCascadeChildren(questionId, node.id)))?.length === 0;
    const isParentUnchanged =
      selectInterviewId(getState()) === interviewId &&
      getInput().value?.[levelIndex - 1] === nodeIds[levelIndex - 1];
    if (isParentUnchanged) {
      await dispatch(
        changeInput(questionId, {
          value: [...nodeIds.slice(0, levelIndex), node.id],
          labels: [...labels.slice(0, levelIndex), node.label],
          isLeaf,
        }),
      );
    }
  },
);
