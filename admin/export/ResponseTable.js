import {
  decodeAnswer,
  getQuestionParts,
  makeNamesUnique,
  VALUE_PART,
} from './answerCells.js';
import {
  formatUtcTime,
  Literal,
  NOT_IN_VERSION,
  SKIPPED,
} from './csvFormat.js';

function toTimeCell(timestamp) {
  return timestamp && new Literal(formatUtcTime(timestamp.toDate()));
}

const METADATA_COLUMNS = {
  response_id: response => response.id,
  interviewer: response => response.interviewerEmail,
  interviewer_id: response => response.interviewerId,
  survey_version: response => response.surveyVersion,
  started_at_utc: response => toTimeCell(response.startedAt),
  completed_at_utc: response => toTimeCell(response.completedAt),
  received_at_utc: response => toTimeCell(response.receivedAt),
  gps_latitude: response => response.gps?.lat,
  gps_longitude: response => response.gps?.lng,
  gps_accuracy_m: response => response.gps?.accuracyM,
  gps_taken_at_utc: response => toTimeCell(response.gps?.takenAt),
};

/** Holds, as JSON, the answers that fit no question of the response's version, so none is dropped. */
const UNMATCHED_COLUMN = 'unmatched_answers';

/** Lays out the responses to every version of one survey under one header. */
export class ResponseTable {
  /** `{ questionId, part, versions }`, in the order of the newest version that has each. */
  #columns;

  constructor(questionsByVersion, valueFormat) {
    this.questionsByVersion = questionsByVersion;
    this.valueFormat = valueFormat;

    const columnsByQuestion = new Map();
    for (const [version, questionsById] of questionsByVersion) {
      for (const [questionId, question] of questionsById) {
        const columnsByPart = columnsByQuestion.get(questionId) ?? new Map();
        columnsByQuestion.set(questionId, columnsByPart);
        for (const part of getQuestionParts(question)) {
          if (!columnsByPart.has(part)) {
            columnsByPart.set(part, { questionId, part, versions: new Set() });
          }
          columnsByPart.get(part).versions.add(version);
        }
      }
    }
    this.#columns = [...columnsByQuestion.values()].flatMap(columnsByPart => [
      ...columnsByPart.values(),
    ]);
  }

  getHeader() {
    return makeNamesUnique([
      ...Object.keys(METADATA_COLUMNS),
      ...this.#columns.map(({ questionId, part }) =>
        part === VALUE_PART ? questionId : `${questionId}[${part}]`,
      ),
      UNMATCHED_COLUMN,
    ]);
  }

  /** `response` is the document with `id` and `interviewerEmail`. Returns `{ cells, hasUnmatchedAnswers }`. */
  async buildRow(response, attachmentCells) {
    const { cellsByQuestion, unmatchedAnswers } = await this.#decodeAnswers(
      response,
      attachmentCells,
    );
    const askedIds = new Set([...response.path, ...cellsByQuestion.keys()]);
    const answerCells = this.#columns.map(({ questionId, part, versions }) => {
      if (!versions.has(response.surveyVersion)) {
        return NOT_IN_VERSION;
      }
      return askedIds.has(questionId)
        ? cellsByQuestion.get(questionId)?.get(part)
        : SKIPPED;
    });
    const hasUnmatchedAnswers = unmatchedAnswers.length > 0;
    return {
      cells: [
        ...Object.values(METADATA_COLUMNS).map(getCell => getCell(response)),
        ...answerCells,
        hasUnmatchedAnswers ? JSON.stringify(unmatchedAnswers) : null,
      ],
      hasUnmatchedAnswers,
    };
  }

  async #decodeAnswers(response, attachmentCells) {
    const questionsById = this.questionsByVersion.get(response.surveyVersion);
    const context = { valueFormat: this.valueFormat, attachmentCells };
    const cellsByQuestion = new Map();
    const unmatchedAnswers = [];
    for (const answer of response.answers) {
      const question = questionsById?.get(answer?.questionId);
      const cells = question && (await decodeAnswer(question, answer, context));
      if (cells) {
        cellsByQuestion.set(question.id, new Map(cells));
      } else {
        unmatchedAnswers.push(answer);
      }
    }
    return { cellsByQuestion, unmatchedAnswers };
  }
}
