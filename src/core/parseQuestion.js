import {
  createFieldReader,
  FIELD_TYPES,
  isNonBlankString,
} from './fieldReader.js';
import { isValidDocumentId, isValidId } from './ids.js';
import { describeValue } from './surveyErrors.js';

const DEFAULT_MAX_TEXT_LENGTH = 10_000;
const MAX_SCALE_POINT_COUNT = 101;
const OTHER_OPTION_ID = 'other';

function parseOptions({ source, report }) {
  if (!Array.isArray(source.options) || source.options.length === 0) {
    report('noOptions');
    return [];
  }
  const optionsById = new Map();
  for (const [index, option] of source.options.entries()) {
    if (!isValidId(option?.id) || !isNonBlankString(option.label)) {
      report('invalidOption', { position: index + 1 });
    } else if (optionsById.has(option.id)) {
      report('duplicateOptionId', { optionId: option.id });
    } else {
      const { id, label, isOther } = option;
      optionsById.set(id, { id, label, isOther: isOther === true });
    }
  }
  return [...optionsById.values()];
}

/** An option that already has the id `other` becomes the Other option. */
function addOtherOption(options) {
  if (options.some(({ id }) => id === OTHER_OPTION_ID)) {
    return options.map(option => ({
      ...option,
      isOther: option.id === OTHER_OPTION_ID,
    }));
  }
  return [
    ...options,
    {
      id: OTHER_OPTION_ID,
      label: 'Other',
      isOther: true,
      hasDefaultLabel: true,
    },
  ];
}

function checkRange(min, max, report) {
  if (min !== null && max !== null && min > max) {
    report('minAboveMax', { min, max });
  }
}

function parseChoiceFields(context) {
  const options = parseOptions(context);
  const allowOther = context.read('allowOther', FIELD_TYPES.boolean, false);
  const needsOther = allowOther && !options.some(({ isOther }) => isOther);
  return {
    options: needsOther ? addOtherOption(options) : options,
    allowOther,
  };
}

function parseMatrixFields(context) {
  const { source, report } = context;
  if (!Array.isArray(source.rows) || source.rows.length === 0) {
    report('noRows');
  } else if (!source.rows.every(isNonBlankString)) {
    report('invalidField', { field: 'rows', expected: 'non-blank strings' });
  }
  return { options: parseOptions(context), rows: source.rows };
}

function parseScaleFields({ read, report }) {
  const scaleMin = read('scaleMin', FIELD_TYPES.integer, 1);
  const scaleMax = read('scaleMax', FIELD_TYPES.integer, 5);
  checkRange(scaleMin, scaleMax, report);
  const count = scaleMax - scaleMin + 1;
  if (count > MAX_SCALE_POINT_COUNT) {
    report('scaleTooWide', { count, max: MAX_SCALE_POINT_COUNT });
  }
  return { scaleMin, scaleMax };
}

function parseNumberFields({ read, report }) {
  const numberMin = read('numberMin', FIELD_TYPES.number, null);
  const numberMax = read('numberMax', FIELD_TYPES.number, null);
  const isInteger = read('isInteger', FIELD_TYPES.boolean, false);
  // A range such as 0.2 to 0.8 holds no integer.
  const lowestValue = isInteger ? numberMin && Math.ceil(numberMin) : numberMin;
  checkRange(lowestValue, numberMax, report);
  return { numberMin, numberMax, isInteger };
}

function parseDateFields({ read, report }) {
  const dateMin = read('dateMin', FIELD_TYPES.date, null);
  const dateMax = read('dateMax', FIELD_TYPES.date, null);
  checkRange(dateMin, dateMax, report);
  return { dateMin, dateMax };
}

function parseTextFields({ read }) {
  const { positiveInteger } = FIELD_TYPES;
  return {
    maxLength: read('maxLength', positiveInteger, DEFAULT_MAX_TEXT_LENGTH),
  };
}

function parseCascadeFields({ source: { cascadeListId }, report }) {
  if (!isValidDocumentId(cascadeListId)) {
    report('noCascadeList');
  }
  return { cascadeListId };
}

const FIELD_PARSERS = new Map([
  ['single', parseChoiceFields],
  ['multi', parseChoiceFields],
  ['scale', parseScaleFields],
  ['matrix', parseMatrixFields],
  ['ranking', context => ({ options: parseOptions(context) })],
  ['date', parseDateFields],
  ['number', parseNumberFields],
  ['text', parseTextFields],
  ['photo', () => ({})],
  ['file', () => ({})],
  ['cascade', parseCascadeFields],
]);

export function isKnownQuestionType(type) {
  return FIELD_PARSERS.has(type);
}

function parseSkipRule({ questionId, operator, value, targetQuestionId }) {
  return {
    questionId,
    operator,
    value: operator === 'answered' ? null : value,
    targetQuestionId,
  };
}

/**
 * Returns the question with its defaults and only the fields of its type.
 * Calls `report(code, params)` for each fault; skip rules are checked later.
 */
export function parseQuestion(source, report) {
  const read = createFieldReader(source, params =>
    report('invalidField', params),
  );
  const parseFields = FIELD_PARSERS.get(source.type);
  if (!parseFields) {
    report('unknownType', { type: describeValue(source.type) });
  }
  return {
    id: source.id,
    type: source.type,
    label: read('label', FIELD_TYPES.label),
    hint: read('hint', FIELD_TYPES.string, ''),
    required: read('required', FIELD_TYPES.boolean, false),
    ...parseFields?.({ source, read, report }),
    skipRules: read('skipRules', FIELD_TYPES.records, []).map(parseSkipRule),
  };
}
