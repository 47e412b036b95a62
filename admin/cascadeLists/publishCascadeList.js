import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { getCascadeListIds } from '../../src/core/index.js';
import { AdminError } from '../AdminError.js';
import {
  fetchListVersions,
  writeSurveyVersion,
} from '../surveys/surveyDocuments.js';
import {
  assertAvailableToWorkspace,
  assertWorkspaceExists,
} from '../workspaces.js';
import { getChunkReference, getListReference } from './listDocuments.js';

/** Small enough for one request on a 2G link. */
const MAX_CHUNK_BYTES = 200000;
const CHUNK_WRITE_CONCURRENCY = 4;

function splitIntoChunks(nodes) {
  const chunks = [];
  let chunkBytes = Infinity;
  for (const node of nodes) {
    const nodeBytes = Buffer.byteLength(JSON.stringify(node));
    if (chunkBytes + nodeBytes > MAX_CHUNK_BYTES) {
      chunks.push([]);
      chunkBytes = 0;
    }
    chunks.at(-1).push(node);
    chunkBytes += nodeBytes;
  }
  return chunks;
}

/** Claims an unused version number, so concurrent publications never share a chunk. */
function reserveVersion({ firestore }, listReference, currentVersion) {
  const versions = listReference.collection('versions');
  return firestore.runTransaction(async transaction => {
    const newest = await transaction.get(
      versions.orderBy('version', 'desc').limit(1),
    );
    const reservedVersion = newest.docs[0]?.get('version') ?? 0;
    const version = Math.max(currentVersion, reservedVersion) + 1;
    transaction.create(versions.doc(String(version)), { version });
    return version;
  });
}

async function writeChunks(listReference, document, chunks, onProgress) {
  const { workspaceId, version } = document;
  let writtenCount = 0;
  await pLimit(CHUNK_WRITE_CONCURRENCY).map(chunks, async (nodes, index) => {
    const reference = getChunkReference(listReference, version, index);
    await reference.set({ workspaceId, nodes });
    writtenCount += 1;
    onProgress?.(writtenCount, chunks.length);
  });
}

/** Switches the list and the surveys that use it to the new version atomically. */
function activateVersion(connection, listReference, document) {
  const { firestore } = connection;
  const { workspaceId, version } = document;
  const listId = listReference.id;
  return firestore.runTransaction(async transaction => {
    const current = await transaction.get(listReference);
    assertAvailableToWorkspace(current, workspaceId, 'Cascade list');
    if (current.get('version') > version) {
      throw new AdminError(
        `Cascade list "${listId}" was published concurrently. Run the command again.`,
      );
    }
    const surveys = await transaction.get(
      firestore.collection('surveys').where('workspaceId', '==', workspaceId),
    );
    const updates = [];
    for (const snapshot of surveys.docs) {
      const listIds = getCascadeListIds(snapshot.data());
      if (listIds.includes(listId)) {
        const otherLists = await fetchListVersions(connection, transaction, {
          workspaceId,
          listIds: listIds.filter(id => id !== listId),
        });
        updates.push({ snapshot, otherLists });
      }
    }

    transaction.set(listReference, document);
    transaction.set(listReference.collection('versions').doc(String(version)), {
      ...document,
      publishedAt: FieldValue.serverTimestamp(),
    });
    return updates.map(({ snapshot, otherLists }) => {
      const survey = {
        ...snapshot.data(),
        version: snapshot.get('version') + 1,
      };
      writeSurveyVersion(transaction, snapshot.ref, survey, [
        ...otherLists,
        { id: listId, version },
      ]);
      return { id: snapshot.id, version: survey.version };
    });
  });
}

/**
 * Publishes `list` (`{ levels, nodes }`) as a new version, unless it equals the
 * current one. Returns `{ version, isChanged, updatedSurveys: [{ id, version }] }`.
 */
export async function publishCascadeList(
  connection,
  { workspaceId, listId, list: { levels, nodes }, onProgress },
) {
  const listReference = getListReference(connection, listId);
  await assertWorkspaceExists(connection, workspaceId);
  const current = await listReference.get();
  assertAvailableToWorkspace(current, workspaceId, 'Cascade list');

  const currentVersion = current.get('version') ?? 0;
  const contentHash = createHash('sha256')
    .update(JSON.stringify({ levels, nodes }))
    .digest('hex');
  if (current.get('contentHash') === contentHash) {
    return { version: currentVersion, isChanged: false, updatedSurveys: [] };
  }

  const chunks = splitIntoChunks(nodes);
  const document = {
    workspaceId,
    version: await reserveVersion(connection, listReference, currentVersion),
    levels,
    nodes: [],
    chunkCount: chunks.length,
    contentHash,
  };
  await writeChunks(listReference, document, chunks, onProgress);
  const updatedSurveys = await activateVersion(
    connection,
    listReference,
    document,
  );
  return { version: document.version, isChanged: true, updatedSurveys };
}
