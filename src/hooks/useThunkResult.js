import { useEffect, useReducer, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches `createThunk(argument)` and returns `{ data, error, isLoading,
 * reload }`. The previous result stays in place during a reload.
 */
export function useThunkResult(createThunk, argument) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  const [reloadCount, reload] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    const storeResult = outcome => {
      if (isCurrent) {
        setResult({ argument, ...outcome });
      }
    };
    dispatch(createThunk(argument)).then(
      data => storeResult({ data }),
      error => storeResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, argument, reloadCount]);

  const isLoading = result === null || result.argument !== argument;
  const { data = null, error = null } = isLoading ? {} : result;
  return { data, error, isLoading, reload };
}
