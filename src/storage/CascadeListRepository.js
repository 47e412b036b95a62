import range from 'lodash-es/range.js';
import { StorageError } from '../core/errors.js';
import { buildKey } from './JsonDatabase.js';

const BUCKET_COUNT = 64;

/** The first level has a bucket of its own, since every interview opens it. */
function getBucket(parentId) {
  if (parentId === null) {
    return 'root';
  }
  let hash = 0;
  for (let index = 0; index < parentId.length; index += 1) {
    hash = (hash * 31 + parentId.charCodeAt(index)) % 1_000_003;
  }
  return hash % BUCKET_COUNT;
}

/** Returns a Map from bucket to `[parentId, [id, label][]][]`. */
function groupNodes(nodes) {
  const childrenByParent = new Map();
  for (const node of nodes) {
    if (typeof node?.id !== 'string' || typeof node.label !== 'string') {
      throw new StorageError(
        'invalid-list',
        `Cascade node ${JSON.stringify(node)} needs a string id and label`,
      );
    }
    const parentId = node.parentId || null;
    if (!childrenByParent.has(parentId)) {
      childrenByParent.set(parentId, []);
    }
    childrenByParent.get(parentId).push([node.id, node.label]);
  }
  const buckets = new Map();
  for (const entry of childrenByParent) {
    const bucket = getBucket(entry[0]);
    if (!buckets.has(bucket)) {
      buckets.set(bucket, []);
    }
    buckets.get(bucket).push(entry);
  }
  return buckets;
}

const buildListKey = (list, ...segments) =>
  buildKey('list', list.id, list.version, ...segments);

/**
 * Cascade lists, stored in parts as they download: part 0 is the inline nodes,
 * and each chunk is one more. A part is split into buckets by a hash of the
 * parent id, so the children of one node are in one small value per part.
 * `list` is `{ id, version, chunkCount }`.
 */
export class CascadeListRepository {
  constructor(database) {
    this.database = database;
  }

  async readStoredPartCount(list) {
    return (await this.database.readValue(buildListKey(list, 'parts'))) ?? 0;
  }

  /** Parts must be saved in order. */
  savePart(list, partIndex, nodes) {
    const valuesByKey = { [buildListKey(list, 'parts')]: partIndex + 1 };
    for (const [bucket, entries] of groupNodes(nodes)) {
      valuesByKey[buildListKey(list, partIndex, bucket)] = entries;
    }
    return this.database.writeValues(valuesByKey);
  }

  /** Returns `{ id, label }` of each child; a null `parentId` is the first level. */
  async readChildren(list, parentId) {
    const bucket = getBucket(parentId);
    const texts = await this.database.readTexts(
      range(list.chunkCount + 1).map(partIndex =>
        buildListKey(list, partIndex, bucket),
      ),
    );
    return texts
      .flatMap(text => JSON.parse(text) ?? [])
      .filter(([storedParentId]) => storedParentId === parentId)
      .flatMap(([, children]) => children)
      .map(([id, label]) => ({ id, label }));
  }

  async deleteList(list) {
    // The part count goes first, so that a half-deleted list is not reused.
    await this.database.removeKeys([buildListKey(list, 'parts')]);
    await this.database.removeKeys(
      await this.database.listKeys('list', list.id, list.version),
    );
  }
}
