import {
  buildParsedSurvey,
  buildQuestion,
  buildRule,
} from '../../test/support/questionBuilders.js';
import { computePath, getNextQuestionId } from './skipLogic.js';

function buildSurvey(rulesById, ids = ['a', 'b', 'c', 'd']) {
  const rules = new Map(Object.entries(rulesById));
  return buildParsedSurvey(
    ids.map(id => buildQuestion(id, 'number', { skipRules: rules.get(id) })),
  );
}

test('without a match the next question follows, and END after the last', () => {
  const survey = buildSurvey({ a: [buildRule('a', 'equals', 1, 'd')] });
  expect(getNextQuestionId(survey, 'a', { a: { value: 2 } })).toBe('b');
  expect(getNextQuestionId(survey, 'd', {})).toBe('END');
});

test('the first matching rule wins', () => {
  const survey = buildSurvey({
    a: [
      buildRule('a', 'equals', 2, 'END'),
      buildRule('a', 'greaterThan', 0, 'c'),
      buildRule('a', 'answered', null, 'd'),
    ],
  });
  expect(getNextQuestionId(survey, 'a', { a: { value: 1 } })).toBe('c');
});

test('a rule can read an earlier question and end the path', () => {
  const survey = buildSurvey({ b: [buildRule('a', 'equals', 1, 'END')] });
  expect(computePath(survey, { a: { value: 1 } })).toEqual(['a', 'b']);
});

test('a skipped answer affects no rule', () => {
  const survey = buildSurvey({
    a: [buildRule('a', 'equals', 1, 'c')],
    c: [buildRule('b', 'answered', null, 'END')],
  });
  const answers = { a: { value: 1 }, b: { value: 1 } };
  expect(computePath(survey, answers)).toEqual(['a', 'c', 'd']);
});

test('a later answer affects no earlier rule', () => {
  const survey = buildSurvey({ a: [buildRule('c', 'answered', null, 'END')] });
  expect(computePath(survey, { c: { value: 1 } })).toHaveLength(4);
});

test('a question named constructor is unanswered until it has an answer', () => {
  const survey = buildSurvey(
    { constructor: [buildRule('constructor', 'answered', null, 'END')] },
    ['constructor', 'toString'],
  );
  expect(computePath(survey, {})).toEqual(['constructor', 'toString']);
  expect(computePath(survey, { constructor: { value: 1 } })).toHaveLength(1);
});
