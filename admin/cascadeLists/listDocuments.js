import { assertDocumentId } from '../documentIds.js';

export function getListReference({ firestore }, listId) {
  assertDocumentId(listId, 'Cascade list id');
  return firestore.collection('cascadeLists').doc(listId);
}

export function getChunkReference(listReference, version, index) {
  return listReference.collection('chunks').doc(`${version}-${index}`);
}
