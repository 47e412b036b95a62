import { useContext, useEffect, useReducer } from 'react';
import { PlatformContext } from './PlatformContext.js';

const TICK_INTERVAL_MS = 15_000;

/** Returns the time in epoch ms, and renders again as it advances. */
export function useNow() {
  const { clock } = useContext(PlatformContext);
  const [tickCount, countTick] = useReducer(count => count + 1, 0);
  useEffect(
    () => clock.setTimeout(countTick, TICK_INTERVAL_MS),
    [clock, tickCount],
  );
  return clock.now();
}
