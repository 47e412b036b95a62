import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash-es/isEqual.js';

/**
 * Like `createSelector`, but keeps the previous result when the new one is
 * deeply equal, so that an autosave does not render the screens beneath it.
 */
export const createStableSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: isEqual },
  devModeChecks: { inputStabilityCheck: 'never' },
});
