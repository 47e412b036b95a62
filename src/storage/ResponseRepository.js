import chunk from 'lodash-es/chunk.js';
import pLimit from 'p-limit';
import { StorageError } from '../core/errors.js';
import { parseJson } from '../core/parseJson.js';
import { summarizeResponse } from '../core/responseSummary.js';
import { buildKey } from './JsonDatabase.js';
import {
  EMPTY_INDEX,
  addUnsyncedId,
  clearStoredCounts,
  countFinishedResponse,
  countSyncedResponse,
  removeUnsyncedId,
} from './responseIndex.js';

const INDEX_KEY = 'responseIndex';
/** Bounds how many whole responses are in memory during a scan. */
const SCAN_BATCH_SIZE = 200;

const buildResponseKey = id => buildKey('response', id);
const getLastSegment = key => decodeURIComponent(key.split('/').pop());

function parseResponse(text) {
  const record = parseJson(text);
  return record?.status && Array.isArray(record.attachments) ? record : null;
}

/** One account's responses. Writes are applied in the order of the calls. */
export class ResponseRepository {
  constructor(database) {
    this.database = database;
    this.enqueue = pLimit(1);
    this.index = null;
    /** Drafts that this process has finished or deleted. */
    this.closedDraftIds = new Set();
    /** The save of each draft that has not started yet. */
    this.queuedSaves = new Map();
  }

  /** Reads the index, and must precede every other call. */
  open() {
    return this.enqueue(async () => {
      const [text] = await this.database.readTexts([INDEX_KEY]);
      this.index =
        text === null
          ? EMPTY_INDEX
          : parseJson(text) ?? (await this.rebuildIndex());
    });
  }

  getCounters() {
    const { syncedSurveys, lastFinishDay } = this.index;
    return { syncedSurveys, lastFinishDay };
  }

  /** Calls `handleRecord({ key, text, response })`; an unreadable `response` is null. */
  async scanRecords(keys, handleRecord) {
    for (const batch of chunk(keys, SCAN_BATCH_SIZE)) {
      const texts = await this.database.readTexts(batch);
      for (const [batchIndex, text] of texts.entries()) {
        if (text !== null) {
          const response = parseResponse(text);
          await handleRecord({ key: batch[batchIndex], text, response });
        }
      }
    }
  }

  /** Calls `handleRecord` for each draft and each response that is not synced. */
  scanUnsyncedRecords(handleRecord) {
    const keys = this.index.unsyncedIds.map(buildResponseKey);
    return this.scanRecords(keys, handleRecord);
  }

  async readResponse(id) {
    const [text] = await this.enqueue(() =>
      this.database.readTexts([buildResponseKey(id)]),
    );
    return parseResponse(text);
  }

  async listSyncedSummaries(surveyId) {
    const keys = await this.database.listKeys('synced', surveyId);
    const texts = await this.database.readTexts(keys);
    return texts.map(parseJson).filter(Boolean);
  }

  /** Saves of one draft that wait for the same write store only the newest. */
  saveDraft(draft) {
    const queuedSave = this.queuedSaves.get(draft.id);
    if (queuedSave) {
      queuedSave.draft = draft;
      return queuedSave.promise;
    }
    const save = { draft };
    save.promise = this.enqueue(() => {
      if (this.queuedSaves.get(draft.id) === save) {
        this.queuedSaves.delete(draft.id);
      }
      this.assertDraftOpen(draft.id);
      const isIndexed = this.index.unsyncedIds.includes(draft.id);
      return this.write(
        { [buildResponseKey(draft.id)]: save.draft },
        isIndexed ? this.index : addUnsyncedId(this.index, draft.id),
      );
    });
    this.queuedSaves.set(draft.id, save);
    return save.promise;
  }

  completeDraft(response) {
    return this.closeDraft(response.id, () =>
      this.write(
        { [buildResponseKey(response.id)]: response },
        countFinishedResponse(this.index, response),
      ),
    );
  }

  deleteDraft(id) {
    return this.closeDraft(id, async () => {
      await this.database.removeKeys([buildResponseKey(id)]);
      // An indexed id without a record is skipped, so the next write of the
      // index can drop it. Deleting then also works on a full disk.
      this.index = removeUnsyncedId(this.index, id);
    });
  }

  /** Stores and returns `update(response)`. A synced response is read-only. */
  updateResponse(id, update) {
    return this.enqueue(async () => {
      const key = buildResponseKey(id);
      const response = await this.database.readValue(key);
      if (response === null || response.status === 'synced') {
        throw new StorageError(
          'response-closed',
          `Response ${id} is deleted or synced`,
        );
      }
      const nextResponse = update(response);
      await this.write({ [key]: nextResponse }, this.index);
      return nextResponse;
    });
  }

  /** Stores `response`, whose status is synced, and counts it once. */
  saveSyncedResponse(response) {
    return this.enqueue(() => {
      const { id, surveyId } = response;
      const isCounted = !this.index.unsyncedIds.includes(id);
      return this.write(
        {
          [buildResponseKey(id)]: response,
          [buildKey('synced', surveyId, id)]: summarizeResponse(response),
        },
        isCounted ? this.index : countSyncedResponse(this.index, response),
      );
    });
  }

  clearSyncedResponses() {
    return this.enqueue(async () => {
      const summaryKeys = await this.database.listKeys('synced');
      await this.database.removeKeys(
        summaryKeys.flatMap(key => [
          buildResponseKey(getLastSegment(key)),
          key,
        ]),
      );
      await this.write({}, clearStoredCounts(this.index));
    });
  }

  closeDraft(id, operation) {
    // A later save must queue behind this operation, not join an earlier save.
    this.queuedSaves.delete(id);
    return this.enqueue(async () => {
      this.assertDraftOpen(id);
      await operation();
      this.closedDraftIds.add(id);
    });
  }

  assertDraftOpen(id) {
    if (this.closedDraftIds.has(id)) {
      throw new StorageError(
        'response-closed',
        `Draft ${id} is already finished or deleted`,
      );
    }
  }

  async write(valuesByKey, nextIndex) {
    await this.database.writeValues(
      nextIndex === this.index
        ? valuesByKey
        : { ...valuesByKey, [INDEX_KEY]: nextIndex },
    );
    this.index = nextIndex;
  }

  async rebuildIndex() {
    let index = EMPTY_INDEX;
    const keys = await this.database.listKeys('response');
    await this.scanRecords(keys, ({ key, response }) => {
      index =
        response?.status === 'synced'
          ? countSyncedResponse(index, response)
          : addUnsyncedId(index, getLastSegment(key));
    });
    return index;
  }
}
