import isPlainObject from 'lodash-es/isPlainObject.js';
import { isCalendarDate } from '../../src/core/index.js';
import { Literal } from './csvFormat.js';

/** A question has one column per part: its value, its Other text, a matrix row or a cascade level. */
export const VALUE_PART = '';
const OTHER_PART = 'other';

/** Numbers each repeated name: "Rice", "Rice (2)". */
export function makeNamesUnique(names) {
  const uniqueNames = new Set();
  for (const name of names) {
    let uniqueName = name;
    for (let count = 2; uniqueNames.has(uniqueName); count += 1) {
      uniqueName = `${name} (${count})`;
    }
    uniqueNames.add(uniqueName);
  }
  return [...uniqueNames];
}

/** Matrix rows have no ids, so their labels identify them across versions. */
export function getQuestionParts(question) {
  switch (question.type) {
    case 'matrix':
      return makeNamesUnique(question.rows);
    case 'cascade':
      return question.list
        .getVersionsFrom(question.listVersion)
        .flatMap(({ levels }) => makeNamesUnique(levels));
    default:
      return question.options?.some(option => option.isOther)
        ? [VALUE_PART, OTHER_PART]
        : [VALUE_PART];
  }
}

/** Returns the options' labels or ids, or null if the question lacks one of them. */
function decodeOptions(question, optionIds, { valueFormat }) {
  const options = optionIds.map(id =>
    question.options.find(option => option.id === id),
  );
  return options.every(Boolean)
    ? options.map(option => (valueFormat === 'ids' ? option.id : option.label))
    : null;
}

function decodeChoice(question, { value, otherText }, context) {
  const names = decodeOptions(question, [value].flat(), context);
  return (
    names && [
      [VALUE_PART, names.join('; ')],
      [OTHER_PART, otherText],
    ]
  );
}

function decodeMatrix(question, { value }, context) {
  if (!isPlainObject(value)) {
    return null;
  }
  const parts = getQuestionParts(question);
  const rowParts = Object.keys(value).map(rowIndex => parts[Number(rowIndex)]);
  const names = decodeOptions(question, Object.values(value), context);
  return names && !rowParts.includes(undefined)
    ? rowParts.map((part, index) => [part, names[index]])
    : null;
}

async function decodeCascade(
  { list, listVersion },
  { value },
  { valueFormat },
) {
  const path =
    Array.isArray(value) && (await list.resolvePath(listVersion, value));
  if (!path) {
    return null;
  }
  const parts = makeNamesUnique(path.levels);
  const names = valueFormat === 'ids' ? value : path.labels;
  return names.map((name, index) => [parts[index], name]);
}

function decodeAttachment(_question, { value }, { attachmentCells }) {
  return attachmentCells.has(value)
    ? [[VALUE_PART, attachmentCells.get(value)]]
    : null;
}

function decodeNumber(_question, { value }) {
  return Number.isFinite(value) ? [[VALUE_PART, value]] : null;
}

const DECODERS = {
  single: decodeChoice,
  multi: decodeChoice,
  ranking: decodeChoice,
  matrix: decodeMatrix,
  cascade: decodeCascade,
  photo: decodeAttachment,
  file: decodeAttachment,
  scale: decodeNumber,
  number: decodeNumber,
  date: (_question, { value }) =>
    isCalendarDate(value) ? [[VALUE_PART, new Literal(value)]] : null,
  text: (_question, { value }) =>
    typeof value === 'string' ? [[VALUE_PART, value]] : null,
};

/**
 * Returns the answer's `[part, cell]` pairs, or null if the answer does not fit the question.
 * `context` has `valueFormat` ('labels' or 'ids') and `attachmentCells` (a Map by attachment id).
 */
export async function decodeAnswer(question, answer, context) {
  return DECODERS[question.type](question, answer, context);
}
