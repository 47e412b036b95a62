import { countUtf8Bytes, parseSurvey } from '../../src/core/index.js';
import { AdminError, assertNoProblems } from '../AdminError.js';
import { assertDocumentId } from '../documentIds.js';
import { readTextFile, withFileContext } from '../textFiles.js';

/** Leaves room for `assigneeIds` within Firestore's 1 MiB document limit. */
const MAX_SURVEY_BYTES = 900000;
const MAX_FILE_BYTES = 20 * 1024 * 1024;

const QUESTION_FIELDS = [
  'id',
  'type',
  'label',
  'hint',
  'required',
  'skipRules',
  'options',
  'allowOther',
  'rows',
  'scaleMin',
  'scaleMax',
  'numberMin',
  'numberMax',
  'isInteger',
  'dateMin',
  'dateMax',
  'maxLength',
  'cascadeListId',
];

/** `parseSurvey` ignores unknown fields, so a misspelled one would silently drop a limit or a rule. */
function findUnknownFields(question) {
  return Object.keys(question)
    .filter(field => !QUESTION_FIELDS.includes(field))
    .map(
      field => `Question "${question.id}" has the unknown field "${field}".`,
    );
}

/** The app adds the default Other option itself, in the interviewer's language. */
function omitDefaultOption(question) {
  const options = question.options?.filter(option => !option.hasDefaultLabel);
  return options ? { ...question, options } : question;
}

/**
 * Validates a survey with the app's parser, and returns the fields to publish
 * with defaults applied: `{ id, title, description, status, questions }`.
 */
export function parseSurveyDefinition(definition) {
  // The publisher assigns versions, whatever the file says.
  const { survey, errors } = parseSurvey({ ...definition, version: 1 });
  assertNoProblems(
    'The survey is invalid',
    survey
      ? definition.questions.flatMap(findUnknownFields)
      : errors.map(error => error.message),
  );
  const { id, title, description, status, questions } = survey;
  assertDocumentId(id, 'Survey id');
  const sizeBytes = countUtf8Bytes(JSON.stringify(survey));
  if (sizeBytes > MAX_SURVEY_BYTES) {
    throw new AdminError(
      `The survey takes ${sizeBytes} bytes; the limit is ${MAX_SURVEY_BYTES}. ` +
        'Split it, or move long option lists to a cascade list.',
    );
  }
  return {
    id,
    title,
    description,
    status,
    questions: questions.map(omitDefaultOption),
  };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = error.message
      .replace(/\s+/g, ' ')
      .replace(
        /at position (\d+).*/,
        (_match, position) =>
          `on line ${text.slice(0, position).split('\n').length}`,
      );
    throw new AdminError(`The file is not valid JSON: ${cause}`);
  }
}

export function readSurveyFile(path) {
  return withFileContext(path, async () =>
    parseSurveyDefinition(parseJson(await readTextFile(path, MAX_FILE_BYTES))),
  );
}
