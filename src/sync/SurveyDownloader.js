import sortBy from 'lodash-es/sortBy.js';
import { serializeError } from '../core/errors.js';
import {
  downloadEnded,
  downloadsStarted,
  surveyListStatusChanged,
} from '../redux/surveysSlice.js';
import { isInterruption } from './Authorizer.js';
import { CascadeDownload } from './CascadeDownload.js';
import { coalesceCalls } from './coalesceCalls.js';
import { queryAllSurveys, queryChangedSurveys } from './surveyQuery.js';
import { needsDownload } from './surveySummary.js';

/**
 * Keeps one account's surveys up to date. Queries and list downloads run apart,
 * so that a national list on a slow link does not hide a new assignment.
 */
export class SurveyDownloader {
  constructor(context, authorizer) {
    this.context = context;
    this.authorizer = authorizer;
    this.needsFullQuery = false;
    this.downloads = Promise.resolve();
    this.querySurveys = coalesceCalls(() => this.runQuery());
    this.downloadLists = coalesceCalls(signal => this.runDownloads(signal));
  }

  /**
   * Resolves after the query; the list downloads that it starts can take hours.
   * Never rejects: failures are shown on the list or on their survey.
   */
  async update({ isFullQuery, signal }) {
    if (isFullQuery) {
      this.needsFullQuery = true;
      this.context.dispatch(surveyListStatusChanged({ isRefreshing: true }));
    }
    await this.querySurveys();
    this.downloads = this.resumeDownloads(signal);
  }

  /** Waits for the list downloads that the last update started. */
  waitForDownloads() {
    return this.downloads;
  }

  async resumeDownloads(signal) {
    if (this.listPendingSummaries().length > 0) {
      await this.downloadLists(signal);
    }
  }

  listPendingSummaries() {
    return this.context.storage.surveys.getSummaries().filter(needsDownload);
  }

  async runQuery() {
    const { context, authorizer } = this;
    const query = this.needsFullQuery ? queryAllSurveys : queryChangedSurveys;
    this.needsFullQuery = false;
    let outcome = { hasLoaded: true, error: null };
    try {
      await query(context, authorizer);
    } catch (error) {
      outcome = { error: serializeError(error) };
    }
    context.dispatch(
      surveyListStatusChanged({
        ...outcome,
        isRefreshing: this.needsFullQuery,
      }),
    );
  }

  async runDownloads(signal) {
    const { context, authorizer } = this;
    const summaries = this.listPendingSummaries();
    context.dispatch(downloadsStarted(summaries.map(summary => summary.id)));

    const pinnedDownloads = [];
    for (const summary of summaries) {
      const download = new CascadeDownload(
        context,
        authorizer,
        summary,
        signal,
      );
      await download.pinLists().then(
        () => pinnedDownloads.push(download),
        error => this.endDownload(download, error),
      );
    }
    for (const download of sortBy(pinnedDownloads, pinned =>
      pinned.getChunkCount(),
    )) {
      await download.downloadChunks().then(
        () => this.endDownload(download),
        error => this.endDownload(download, error),
      );
    }
  }

  endDownload({ surveyId }, error) {
    const hasFailed = error !== undefined && !isInterruption(error);
    this.context.dispatch(
      downloadEnded({
        surveyId,
        error: hasFailed ? serializeError(error) : null,
      }),
    );
  }
}
