import { findDuplicateLabels } from '../../../core/index.js';

/** A list of more items than this gets a search field. */
const MAX_UNSEARCHABLE_COUNT = 12;

export function needsSearch(items) {
  return items.length > MAX_UNSEARCHABLE_COUNT;
}

/** Appends its id to each label that another item shares. */
export function disambiguateLabels(items) {
  const duplicateLabels = findDuplicateLabels(items);
  if (duplicateLabels.size === 0) {
    return items;
  }
  return items.map(item =>
    duplicateLabels.has(item.label)
      ? { ...item, label: `${item.label} (${item.id})` }
      : item,
  );
}

export function getItemId(item) {
  return item.id;
}
