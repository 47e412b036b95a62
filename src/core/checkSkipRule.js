import { isCalendarDate } from './calendarDate.js';
import {
  findRuleOptionIds,
  getRuleThreshold,
  isKnownOperator,
  isOperatorAllowed,
  isOrderingOperator,
} from './operators.js';
import { isKnownQuestionType } from './parseQuestion.js';
import { END, getQuestion, getQuestionIndex } from './questions.js';
import { describeValue } from './surveyErrors.js';

function checkTarget(survey, ownerIndex, { targetQuestionId }, report) {
  if (targetQuestionId === END) {
    return;
  }
  const params = { targetQuestionId: describeValue(targetQuestionId) };
  const targetIndex = getQuestionIndex(survey, targetQuestionId);
  if (targetIndex === undefined) {
    report('unknownRuleTarget', params);
  } else if (targetIndex <= ownerIndex) {
    report('targetNotLater', params);
  }
}

function isComparableValue(question, { operator, value }) {
  if (typeof value !== 'string' && !Number.isFinite(value)) {
    return false;
  }
  if (question.type === 'date') {
    return isCalendarDate(value);
  }
  const isNumeric =
    question.type === 'number' ||
    question.type === 'scale' ||
    isOrderingOperator(operator);
  return !isNumeric || Number.isFinite(getRuleThreshold(question, value));
}

function checkCondition(question, rule, report) {
  const { operator } = rule;
  const value = describeValue(rule.value);
  if (!isOperatorAllowed(operator, question.type)) {
    report('operatorNotAllowed', { operator, type: question.type });
  } else if (!isComparableValue(question, rule)) {
    report('invalidRuleValue', { value });
  } else if (
    question.options &&
    !isOrderingOperator(operator) &&
    findRuleOptionIds(question, rule.value).length === 0
  ) {
    report('unknownRuleOption', { value });
  }
}

/** Reports each fault of a rule that the question at `ownerIndex` holds. */
export function checkSkipRule(survey, ownerIndex, rule, report) {
  checkTarget(survey, ownerIndex, rule, report);
  const question = getQuestion(survey, rule.questionId);
  if (!question) {
    report('unknownRuleQuestion', {
      ruleQuestionId: describeValue(rule.questionId),
    });
  } else if (!isKnownOperator(rule.operator)) {
    report('unknownOperator', { operator: describeValue(rule.operator) });
  } else if (
    rule.operator !== 'answered' &&
    isKnownQuestionType(question.type)
  ) {
    checkCondition(question, rule, report);
  }
}
