import { checkSkipRule } from './checkSkipRule.js';
import { createFieldReader, FIELD_TYPES, isRecord } from './fieldReader.js';
import { isValidId } from './ids.js';
import { parseQuestion } from './parseQuestion.js';
import { END } from './questions.js';
import { createSurveyError } from './surveyErrors.js';

const MAX_QUESTION_COUNT = 2000;

function parseQuestions(sources, createReporter) {
  const reportSurvey = createReporter(null);
  if (!Array.isArray(sources) || sources.length === 0) {
    reportSurvey('noQuestions');
    return [];
  }
  if (sources.length > MAX_QUESTION_COUNT) {
    reportSurvey('tooManyQuestions', {
      count: sources.length,
      max: MAX_QUESTION_COUNT,
    });
    return [];
  }
  const questionsById = new Map();
  for (const [index, source] of sources.entries()) {
    if (!isValidId(source?.id) || source.id === END) {
      reportSurvey('invalidQuestionId', { position: index + 1 });
    } else if (questionsById.has(source.id)) {
      createReporter(source.id)('duplicateQuestionId');
    } else {
      const question = parseQuestion(source, createReporter(source.id));
      questionsById.set(source.id, question);
    }
  }
  return [...questionsById.values()];
}

/**
 * Checks a survey document and applies its defaults. Returns
 * `{ survey, errors }`, where `survey` is null unless `errors` is empty. Each
 * error is `{ questionId, code, params, message }`. Never throws on bad data.
 */
export function parseSurvey(document) {
  const errors = [];
  const createReporter = questionId => (code, params) =>
    errors.push(createSurveyError(questionId, code, params));
  const reportInvalid = params => createReporter(null)('invalidSurvey', params);

  if (!isRecord(document)) {
    reportInvalid({ field: 'document', expected: 'an object' });
    return { survey: null, errors };
  }
  const read = createFieldReader(document, reportInvalid);
  const survey = {
    id: read('id', FIELD_TYPES.documentId),
    workspaceId: read('workspaceId', FIELD_TYPES.string, null),
    title: read('title', FIELD_TYPES.label),
    description: read('description', FIELD_TYPES.string, ''),
    version: read('version', FIELD_TYPES.positiveInteger, 1),
    status: read('status', FIELD_TYPES.status, 'active'),
    questions: parseQuestions(document.questions, createReporter),
  };
  survey.questions.forEach(({ id, skipRules }, index) => {
    for (const rule of skipRules) {
      checkSkipRule(survey, index, rule, createReporter(id));
    }
  });
  return { survey: errors.length === 0 ? survey : null, errors };
}
