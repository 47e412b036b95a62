import sum from 'lodash-es/sum.js';
import { getStatusLabel } from '../../components/responseStatuses.js';

/** Counts the finished responses that the office has not confirmed. */
export const countUnsynced = counts =>
  counts.completed + counts.uploading + counts.failed;

export const countFinished = counts => countUnsynced(counts) + counts.synced;

export const countAll = counts => sum(Object.values(counts));

/** The short form of `counts`: uploading is pending, and failures replace "0 pending". */
export function condenseCounts({
  draft,
  completed,
  uploading,
  synced,
  failed,
}) {
  const pendingCount = completed + uploading;
  return {
    draft,
    ...((pendingCount > 0 || failed === 0) && { completed: pendingCount }),
    synced,
    ...(failed > 0 && { failed }),
  };
}

/** Returns the text of CountPills, for a button's accessible name. */
export function describeCounts(t, counts) {
  return Object.entries(counts)
    .map(([status, count]) => getStatusLabel(t, status, count))
    .join(', ');
}
