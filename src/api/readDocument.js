import { getDoc } from 'firebase/firestore/lite';

/**
 * Returns the data of a document, or null if it is missing or not readable.
 * A rule that inspects the document refuses both cases alike.
 */
export async function readDocument(reference) {
  try {
    const snapshot = await getDoc(reference);
    return snapshot.data() ?? null;
  } catch (error) {
    if (error.code === 'permission-denied') {
      return null;
    }
    throw error;
  }
}
