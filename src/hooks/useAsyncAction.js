import { useCallback, useRef, useState } from 'react';

/**
 * Tracks an action that the user starts. `run` ignores a call while another is
 * in progress, and reports a rejection through `error` instead of rejecting.
 */
export function useAsyncAction(action) {
  const [status, setStatus] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  const run = useCallback(
    async (...args) => {
      if (isRunningRef.current) {
        return;
      }
      isRunningRef.current = true;
      setStatus({ isRunning: true, error: null });
      try {
        await action(...args);
        setStatus({ isRunning: false, error: null });
      } catch (error) {
        setStatus({ isRunning: false, error });
      } finally {
        isRunningRef.current = false;
      }
    },
    [action],
  );

  return { ...status, run };
}
