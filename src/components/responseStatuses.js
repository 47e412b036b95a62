/** The icon and tone of each response status, in display order. */
const STATUS_APPEARANCES = {
  draft: { icon: 'create-outline', tone: 'neutral' },
  completed: { icon: 'time-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'accent' },
  synced: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
};

export const RESPONSE_STATUSES = Object.keys(STATUS_APPEARANCES);

/** A count of 0 needs no attention, so it has no color. */
export function getStatusAppearance(status, count) {
  const appearance = STATUS_APPEARANCES[status];
  return count === 0 ? { ...appearance, tone: 'neutral' } : appearance;
}

/** Returns "3 pending", or "Pending" when `count` is undefined. */
export function getStatusLabel(t, status, count) {
  return count === undefined
    ? t(`common.status.${status}`)
    : t(`common.statusCount.${status}`, { count });
}
