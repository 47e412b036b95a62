import { useCallback } from 'react';
import { useFormatters } from '../../../hooks/useFormatters.js';

const MIN_GROUPED_INTEGER = 10_000;

/** Formats a number locally, but leaves four digits ungrouped: 1985 is a year. */
export function useAnswerNumberFormatter() {
  const { formatNumber } = useFormatters();
  return useCallback(
    number =>
      Number.isInteger(number) && Math.abs(number) < MIN_GROUPED_INTEGER
        ? String(number)
        : formatNumber(number),
    [formatNumber],
  );
}
