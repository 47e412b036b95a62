import memoize from 'lodash-es/memoize.js';
import { DEFAULT_PREFERENCES } from '../core/preferences.js';
import { AccountStorage } from './AccountStorage.js';
import { FieldRepository } from './FieldRepository.js';
import { JsonDatabase } from './JsonDatabase.js';

export function createStorageServices({ openDatabase, fileSystem }) {
  return {
    // One instance per account keeps all of its writes in one queue.
    getAccountStorage: memoize(
      ({ userId }) => new AccountStorage({ openDatabase, fileSystem }, userId),
      ({ userId }) => userId,
    ),
    preferenceStorage: new FieldRepository(
      new JsonDatabase(openDatabase('device')),
      'preferences',
      DEFAULT_PREFERENCES,
    ),
  };
}
