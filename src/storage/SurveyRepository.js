import pLimit from 'p-limit';
import { buildKey } from './JsonDatabase.js';

const SUMMARIES_KEY = 'surveySummaries';

const buildVersionKey = (surveyId, version) =>
  buildKey('survey', surveyId, version);

/**
 * One account's surveys: one key for the questions of each version, and one
 * for all summaries (see `sync/surveySummary.js`).
 */
export class SurveyRepository {
  constructor(database) {
    this.database = database;
    this.enqueue = pLimit(1);
    this.summaries = null;
  }

  /** Reads the summaries, and must precede every other call. */
  open() {
    return this.enqueue(async () => {
      this.summaries = (await this.database.readValue(SUMMARIES_KEY)) ?? [];
    });
  }

  getSummaries() {
    return this.summaries;
  }

  getSummary(surveyId) {
    return this.summaries.find(summary => summary.id === surveyId);
  }

  readVersion(surveyId, version) {
    return this.database.readValue(buildVersionKey(surveyId, version));
  }

  /**
   * Stores `update(summary)`, where `summary` is undefined for a new survey.
   * An optional `surveyVersion` is stored in the same batch.
   */
  updateSummary(surveyId, update, surveyVersion) {
    return this.enqueue(async () => {
      const previous = this.getSummary(surveyId);
      const next = update(previous);
      const summaries = previous
        ? this.summaries.map(summary => (summary === previous ? next : summary))
        : [...this.summaries, next];
      await this.database.writeValues({
        [SUMMARIES_KEY]: summaries,
        ...(surveyVersion && {
          [buildVersionKey(surveyId, surveyVersion.version)]: surveyVersion,
        }),
      });
      this.summaries = summaries;
    });
  }

  async deleteVersion(surveyId, version) {
    await this.updateSummary(surveyId, summary => ({
      ...summary,
      storedVersions: summary.storedVersions.filter(
        storedVersion => storedVersion.version !== version,
      ),
    }));
    await this.database.removeKeys([buildVersionKey(surveyId, version)]);
  }
}
