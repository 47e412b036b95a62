/** The list key of a review item. */
export function getItemKey(item) {
  return item.question.id;
}
