import {
  getChunkReference,
  getListReference,
} from '../cascadeLists/listDocuments.js';

/** The published versions of one cascade list. A version's nodes load on first use. */
export class CascadeListHistory {
  #labelsByVersion = new Map();

  constructor(reference, versions) {
    this.reference = reference;
    this.versions = versions;
  }

  static async fetch(connection, listId) {
    const reference = getListReference(connection, listId);
    const { docs } = await reference
      .collection('versions')
      .orderBy('version')
      .get();
    // A version without `publishedAt` was reserved, but its publication did not finish.
    const published = docs.filter(snapshot => snapshot.get('publishedAt'));
    return new CascadeListHistory(
      reference,
      published.map(snapshot => snapshot.data()),
    );
  }

  /** A phone can download a newer list version than its survey version recorded, never an older one. */
  getVersionsFrom(recordedVersion) {
    return this.versions.filter(({ version }) => version >= recordedVersion);
  }

  /** Returns `{ levels, labels }` from the first candidate version that has all of `nodeIds`, or null. */
  async resolvePath(recordedVersion, nodeIds) {
    for (const listVersion of this.getVersionsFrom(recordedVersion)) {
      const labelsById = await this.#loadLabels(listVersion);
      if (
        nodeIds.length <= listVersion.levels.length &&
        nodeIds.every(id => labelsById.has(id))
      ) {
        const labels = nodeIds.map(id => labelsById.get(id));
        return { levels: listVersion.levels, labels };
      }
    }
    return null;
  }

  async #loadLabels({ version, nodes, chunkCount }) {
    if (!this.#labelsByVersion.has(version)) {
      const labelsById = new Map(nodes.map(({ id, label }) => [id, label]));
      for (let index = 0; index < chunkCount; index += 1) {
        const chunk = await getChunkReference(
          this.reference,
          version,
          index,
        ).get();
        chunk
          .get('nodes')
          .forEach(({ id, label }) => labelsById.set(id, label));
      }
      this.#labelsByVersion.set(version, labelsById);
    }
    return this.#labelsByVersion.get(version);
  }
}
