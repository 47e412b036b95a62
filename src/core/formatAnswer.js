import { isAnswered } from './answers.js';
import { getOption } from './questions.js';

function formatChoices(question, optionIds, otherText, otherLabel) {
  return optionIds
    .map(optionId => {
      const { label, isOther, hasDefaultLabel } = getOption(question, optionId);
      const shownLabel = hasDefaultLabel ? otherLabel : label;
      return isOther ? `${shownLabel}: ${otherText}` : shownLabel;
    })
    .join(', ');
}

function formatRanking(question, optionIds) {
  return optionIds
    .map((id, index) => `${index + 1}. ${getOption(question, id).label}`)
    .join('\n');
}

function formatMatrix(question, optionIdsByRow) {
  return Object.entries(optionIdsByRow)
    .map(
      ([rowIndex, id]) =>
        `${question.rows[rowIndex]}: ${getOption(question, id).label}`,
    )
    .join('\n');
}

/**
 * Returns a confirmed answer as display text, or '' for a blank. `locale` has
 * the language-dependent parts: `otherLabel`, `formatNumber`, `formatDate`,
 * `formatScale` and `formatAttachment`.
 */
export function formatAnswer(question, answer, locale) {
  if (!isAnswered(answer)) {
    return '';
  }
  const { value, otherText, labels } = answer;
  switch (question.type) {
    case 'single':
      return formatChoices(question, [value], otherText, locale.otherLabel);
    case 'multi':
      return formatChoices(question, value, otherText, locale.otherLabel);
    case 'ranking':
      return formatRanking(question, value);
    case 'matrix':
      return formatMatrix(question, value);
    case 'scale':
      return locale.formatScale(value, question);
    case 'number':
      return locale.formatNumber(value);
    case 'date':
      return locale.formatDate(value);
    case 'photo':
    case 'file':
      return locale.formatAttachment(value, question);
    case 'cascade':
      return labels.join(' › ');
    default:
      return value;
  }
}
