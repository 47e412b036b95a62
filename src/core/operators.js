import { isAnswered } from './answers.js';
import { getOption } from './questions.js';

/** Converts a rule value or option id to a number, or to NaN. */
function toNumber(value) {
  return String(value).trim() === '' ? NaN : Number(value);
}

/** Returns the ids that a rule value names: one id, or else exact labels. */
export function findRuleOptionIds(question, ruleValue) {
  const name = String(ruleValue);
  return getOption(question, name)
    ? [name]
    : question.options
        .filter(({ label }) => label === name)
        .map(({ id }) => id);
}

/** Returns the number to compare with: the value, or the id of that label. */
export function getRuleThreshold(question, ruleValue) {
  const number = toNumber(ruleValue);
  return Number.isNaN(number) && question.options
    ? toNumber(findRuleOptionIds(question, ruleValue)[0])
    : number;
}

function foldText(value) {
  return String(value).normalize('NFC').toLowerCase();
}

function equalsNumber(question, value, ruleValue) {
  return value === toNumber(ruleValue);
}

function equalsOption(question, optionId, ruleValue) {
  return findRuleOptionIds(question, ruleValue).includes(optionId);
}

function includesOption(question, value, ruleValue) {
  const optionIds = findRuleOptionIds(question, ruleValue);
  return Object.values(value).some(optionId => optionIds.includes(optionId));
}

function compareNumber(question, value, ruleValue) {
  return toNumber(value) - getRuleThreshold(question, ruleValue);
}

// Each table maps a question type to `(question, value, ruleValue) => result`.
const EQUALS = {
  number: equalsNumber,
  scale: equalsNumber,
  text: (question, text, ruleValue) =>
    foldText(text).trim() === foldText(ruleValue).trim(),
  single: equalsOption,
  date: (question, date, ruleValue) => date === ruleValue,
  multi: (question, optionIds, ruleValue) =>
    optionIds.length === 1 && equalsOption(question, optionIds[0], ruleValue),
  cascade: (question, nodeIds, ruleValue) =>
    nodeIds[nodeIds.length - 1] === String(ruleValue),
};

const INCLUDES = {
  multi: includesOption,
  ranking: includesOption,
  matrix: includesOption,
  cascade: (question, nodeIds, ruleValue) =>
    nodeIds.includes(String(ruleValue)),
  single: equalsOption,
  text: (question, text, ruleValue) =>
    foldText(text).includes(foldText(ruleValue)),
};

const COMPARE = {
  number: compareNumber,
  scale: compareNumber,
  single: compareNumber,
  date: (question, date, ruleValue) => Date.parse(date) - Date.parse(ruleValue),
};

/** `test` receives the table's result, which is false when unanswered. */
const VALUE_OPERATORS = new Map([
  ['equals', { table: EQUALS, test: result => result }],
  ['notEquals', { table: EQUALS, test: result => !result }],
  ['includes', { table: INCLUDES, test: result => result }],
  ['greaterThan', { table: COMPARE, test: result => result > 0 }],
  ['lessThan', { table: COMPARE, test: result => result < 0 }],
]);

export function isKnownOperator(operator) {
  return operator === 'answered' || VALUE_OPERATORS.has(operator);
}

export function isOperatorAllowed(operator, questionType) {
  return (
    operator === 'answered' ||
    questionType in VALUE_OPERATORS.get(operator).table
  );
}

export function isOrderingOperator(operator) {
  return VALUE_OPERATORS.get(operator)?.table === COMPARE;
}

/** Whether `rule` holds for `answer`, the answer to the question it reads. */
export function evaluateRule(rule, question, answer) {
  if (rule.operator === 'answered') {
    return isAnswered(answer);
  }
  const { table, test } = VALUE_OPERATORS.get(rule.operator);
  return test(
    isAnswered(answer) &&
      table[question.type](question, answer.value, rule.value),
  );
}
