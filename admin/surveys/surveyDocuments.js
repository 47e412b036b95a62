import { FieldValue } from 'firebase-admin/firestore';
import { AdminError } from '../AdminError.js';
import { getListReference } from '../cascadeLists/listDocuments.js';
import { assertDocumentId } from '../documentIds.js';

export function getSurveyReference({ firestore }, surveyId) {
  assertDocumentId(surveyId, 'Survey id');
  return firestore.collection('surveys').doc(surveyId);
}

/** Returns the survey's snapshot, and throws if it does not exist. */
export async function fetchSurvey(connection, surveyId) {
  const snapshot = await getSurveyReference(connection, surveyId).get();
  if (!snapshot.exists) {
    throw new AdminError(`Survey "${surveyId}" does not exist.`);
  }
  return snapshot;
}

/** Phones find changed surveys by `updatedAt`, so every write must set it. */
export function withUpdatedAt(fields) {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

/** Returns the current `{ id, version }` of each list, and throws if the workspace lacks one. */
export function fetchListVersions(
  connection,
  transaction,
  { workspaceId, listIds },
) {
  return Promise.all(
    listIds.map(async id => {
      const snapshot = await transaction.get(getListReference(connection, id));
      if (snapshot.get('workspaceId') !== workspaceId) {
        throw new AdminError(
          `Cascade list "${id}" does not exist in workspace "${workspaceId}". ` +
            'Publish it first with publish-cascade-list.',
        );
      }
      return { id, version: snapshot.get('version') };
    }),
  );
}

/** Writes the survey document, and the record of its version that exports decode against. */
export function writeSurveyVersion(
  transaction,
  reference,
  survey,
  cascadeLists,
) {
  const { version, questions } = survey;
  transaction.set(reference, withUpdatedAt(survey));
  transaction.create(reference.collection('versions').doc(String(version)), {
    version,
    questions,
    cascadeLists,
    publishedAt: FieldValue.serverTimestamp(),
  });
}
