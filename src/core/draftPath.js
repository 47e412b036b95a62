import { getEntry } from './answers.js';
import { memoizeByObject } from './memoizeByObject.js';
import { evaluateRule } from './operators.js';
import { END } from './questions.js';
import { computePath } from './skipLogic.js';

const pathsByAnswers = new WeakMap();

/** `computePath`, cached: a draft replaces its `answers`, never mutates them. */
export function getDraftPath(survey, { answers }) {
  if (!pathsByAnswers.has(answers)) {
    pathsByAnswers.set(answers, computePath(survey, answers));
  }
  return pathsByAnswers.get(answers);
}

const listSkipRules = memoizeByObject(questions =>
  questions.flatMap(({ skipRules }) => skipRules),
);

/**
 * Returns the draft's answers with `answer` confirmed. They keep the cached
 * path unless the answer changes the outcome of a rule.
 */
export function replaceAnswer(survey, draft, question, answer) {
  const answers = { ...draft.answers, [question.id]: answer };
  const previousAnswer = getEntry(draft.answers, question.id);
  const isPathUnchanged = listSkipRules(survey.questions).every(
    rule =>
      rule.questionId !== question.id ||
      evaluateRule(rule, question, answer) ===
        evaluateRule(rule, question, previousAnswer),
  );
  if (isPathUnchanged) {
    pathsByAnswers.set(answers, getDraftPath(survey, draft));
  }
  return answers;
}

/** Returns the first question on the path with no confirmed answer, or END. */
export function findFirstUnaskedId(survey, draft) {
  return (
    getDraftPath(survey, draft).find(id => !getEntry(draft.answers, id)) ?? END
  );
}

/** Returns the path up to the first unasked or the current question. */
export function getPathSoFar(survey, draft) {
  const path = getDraftPath(survey, draft);
  const unaskedIndex = path.indexOf(findFirstUnaskedId(survey, draft));
  const currentIndex = path.indexOf(draft.currentQuestionId);
  return unaskedIndex === -1
    ? path
    : path.slice(0, Math.max(unaskedIndex, currentIndex) + 1);
}
