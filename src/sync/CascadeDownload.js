import keyBy from 'lodash-es/keyBy.js';
import sum from 'lodash-es/sum.js';
import sumBy from 'lodash-es/sumBy.js';
import { ApiError } from '../core/errors.js';
import {
  getStoredVersion,
  storeSummary,
  updateStoredVersion,
} from './surveySummary.js';

/** Downloads the cascade lists of a survey's newest version, and makes it ready. */
export class CascadeDownload {
  constructor(context, authorizer, summary, signal) {
    this.context = context;
    this.authorizer = authorizer;
    this.signal = signal;
    this.surveyId = summary.id;
    this.version = summary.version;
    const storedVersion = getStoredVersion(summary, summary.version);
    this.listIds = storedVersion.listIds;
    this.pinnedLists = storedVersion.pinnedLists;
  }

  /** Fixes the version of each list, so that a resumed download continues it. */
  async pinLists() {
    const { services, storage } = this.context;
    for (const listId of this.listIds) {
      if (this.pinnedLists.some(list => list.id === listId)) {
        continue;
      }
      const { version, levels, chunkCount, nodes } = await this.fetchPart(
        listId,
        () => services.surveyApi.fetchCascadeList(listId),
      );
      const list = { id: listId, version, levels, chunkCount };
      if ((await storage.cascadeLists.readStoredPartCount(list)) === 0) {
        await storage.cascadeLists.savePart(list, 0, nodes);
      }
      this.pinnedLists = [...this.pinnedLists, list];
      await this.storeChanges({ problems: [] });
    }
  }

  getChunkCount() {
    return sumBy(this.pinnedLists, 'chunkCount');
  }

  async downloadChunks() {
    const { services, storage } = this.context;
    for (const list of this.pinnedLists) {
      let partIndex = await storage.cascadeLists.readStoredPartCount(list);
      for (; partIndex <= list.chunkCount; partIndex += 1) {
        await this.storeProgress();
        const chunkIndex = partIndex - 1;
        const nodes = await this.fetchPart(list.id, () =>
          services.surveyApi.fetchCascadeChunk(
            list.id,
            list.version,
            chunkIndex,
          ),
        );
        await storage.cascadeLists.savePart(list, partIndex, nodes);
      }
    }
    await this.markReady();
  }

  async fetchPart(listId, request) {
    if (this.signal?.aborted) {
      throw new ApiError('aborted', 'The background run is out of time');
    }
    try {
      return await this.authorizer.send(request);
    } catch (error) {
      if (error.code === 'not-found') {
        await this.reportMissingList(listId, error);
      }
      throw error;
    }
  }

  /** The list is unpinned, so the next attempt takes its current version. */
  reportMissingList(listId, { message }) {
    this.pinnedLists = this.pinnedLists.filter(list => list.id !== listId);
    return this.storeChanges({
      progress: null,
      problems: [
        { questionId: null, code: 'missingList', params: { listId }, message },
      ],
    });
  }

  async storeProgress() {
    const storedPartCounts = await Promise.all(
      this.pinnedLists.map(list =>
        this.context.storage.cascadeLists.readStoredPartCount(list),
      ),
    );
    // The inline nodes arrive with the list document and are not counted.
    const completedPartCount = sum(storedPartCounts) - this.pinnedLists.length;
    await this.storeChanges({
      progress: { completedPartCount, partCount: this.getChunkCount() },
    });
  }

  async markReady() {
    const { surveys } = this.context.storage;
    const survey = await surveys.readVersion(this.surveyId, this.version);
    await this.storeChanges(
      { readyVersion: this.version, progress: null },
      { ...survey, cascadeLists: keyBy(this.pinnedLists, 'id') },
    );
  }

  /** `changes` are dropped if a newer version arrived during the download. */
  storeChanges(changes, readySurvey) {
    const { surveyId, version, pinnedLists } = this;
    return storeSummary(
      this.context,
      surveyId,
      summary => ({
        ...updateStoredVersion(summary, version, {
          pinnedLists,
          isReady: readySurvey !== undefined,
        }),
        ...(summary.version === version && changes),
      }),
      readySurvey,
    );
  }
}
