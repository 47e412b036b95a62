import {
  collection,
  doc,
  documentId,
  getCount,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';
import mapValues from 'lodash-es/mapValues.js';
import { ApiError } from '../core/errors.js';
import { isValidDocumentId } from '../core/ids.js';
import { readDocument } from './readDocument.js';

/** Small, because one survey can be 1 MiB and a cut page is fetched again. */
const SURVEY_PAGE_SIZE = 5;

function buildAssignedQuery(firestore, { workspaceId, userId }) {
  return query(
    collection(firestore, 'surveys'),
    where('workspaceId', '==', workspaceId),
    where('assigneeIds', 'array-contains', userId),
    orderBy('updatedAt'),
    orderBy(documentId()),
  );
}

function toSurvey(snapshot) {
  const fields = mapValues(snapshot.data(), value =>
    value instanceof Timestamp ? value.toDate().toISOString() : value,
  );
  return { ...fields, id: snapshot.id };
}

function toCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('updatedAt');
  return { seconds, nanoseconds, id: snapshot.id };
}

function startAfterCursor({ seconds, nanoseconds, id }) {
  return startAfter(new Timestamp(seconds, nanoseconds), id);
}

export function createSurveyApi(client) {
  function readListDocument(listId, ...subpath) {
    return client.runAsUser(async firestore => {
      const path = ['cascadeLists', listId, ...subpath].join('/');
      // A list id is the office's text, and must not be read as a path.
      const data =
        isValidDocumentId(listId) && (await readDocument(doc(firestore, path)));
      if (!data) {
        throw new ApiError('not-found', `${path} is not in this workspace.`);
      }
      return data;
    });
  }

  return {
    fetchWorkspace({ workspaceId }) {
      return client.runAsUser(async firestore => {
        const snapshot = await getDoc(
          doc(firestore, 'workspaces', workspaceId),
        );
        return { name: snapshot.get('name') ?? workspaceId };
      });
    },

    /** Returns the assigned surveys after `cursor`, ordered by (updatedAt, id). */
    fetchSurveyPage(session, cursor) {
      return client.runAsUser(async firestore => {
        const { docs } = await getDocs(
          query(
            buildAssignedQuery(firestore, session),
            ...(cursor ? [startAfterCursor(cursor)] : []),
            limit(SURVEY_PAGE_SIZE),
          ),
        );
        return {
          surveys: docs.map(toSurvey),
          cursor: docs.length > 0 ? toCursor(docs[docs.length - 1]) : cursor,
          hasMore: docs.length === SURVEY_PAGE_SIZE,
        };
      });
    },

    countSurveys(session) {
      return client.runAsUser(async firestore => {
        const snapshot = await getCount(buildAssignedQuery(firestore, session));
        return snapshot.data().count;
      });
    },

    async fetchCascadeList(listId) {
      const list = await readListDocument(listId);
      const { version = 1, levels = [], nodes = [], chunkCount = 0 } = list;
      return { id: listId, version, levels, nodes, chunkCount };
    },

    async fetchCascadeChunk(listId, version, index) {
      const chunkId = `${version}-${index}`;
      const { nodes } = await readListDocument(listId, 'chunks', chunkId);
      return nodes;
    },
  };
}
