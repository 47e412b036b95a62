import { useSelector } from 'react-redux';

const isSameOrNull = (previous, next) => next === null || next === previous;

/**
 * Like `useSelector`, but keeps the last value while `selector` returns null,
 * so that a screen keeps its content during a navigation transition.
 */
export function useRetainedSelector(selector) {
  return useSelector(selector, isSameOrNull);
}
