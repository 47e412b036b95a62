import Share from 'react-native-share';
import { convertPathToUri } from './fileUri.js';

export const shareSheet = {
  /**
   * `path` must be in the cache directory, the only one that Android's file
   * provider exposes. Dismissing the sheet is not an error.
   */
  async shareFile(path, { mimeType, title }) {
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      title,
      failOnCancel: false,
    });
  },
};
