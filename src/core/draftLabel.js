import groupBy from 'lodash-es/groupBy.js';

import { getEntry, isAnswered } from './answers.js';
import { getDraftPath } from './draftPath.js';
import { memoizeByObject } from './memoizeByObject.js';

const MAX_PART_LENGTH = 60;

const groupQuestionsByType = memoizeByObject(questions =>
  groupBy(questions, 'type'),
);

function findFirstInput(survey, draft, questionType) {
  const path = getDraftPath(survey, draft);
  const questions = groupQuestionsByType(survey.questions)[questionType] ?? [];
  for (const { id } of questions) {
    const input =
      getEntry(draft.pendingInputs, id) ?? getEntry(draft.answers, id);
    if (isAnswered(input) && path.includes(id)) {
      return input;
    }
  }
  return undefined;
}

function shortenText(text) {
  // Two code units per character are enough to find out whether it is longer.
  const start = text.trim().slice(0, (MAX_PART_LENGTH + 1) * 2);
  const characters = [...start];
  const suffix = characters.length > MAX_PART_LENGTH ? '…' : '';
  return (
    characters.slice(0, MAX_PART_LENGTH).join('').replace(/\s+/g, ' ') + suffix
  );
}

/** Joins the first text and the first location on the path; '' with neither. */
export function buildDraftLabel(survey, draft) {
  const text = findFirstInput(survey, draft, 'text')?.value;
  const locationLabels = findFirstInput(survey, draft, 'cascade')?.labels ?? [];
  return [text, locationLabels[locationLabels.length - 1]]
    .filter(part => part !== undefined)
    .map(shortenText)
    .join(' · ');
}
