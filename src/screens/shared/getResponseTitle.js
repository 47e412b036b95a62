/** The interviewer's note, else the label from the answers, else `fallback`. */
export function getResponseTitle(summary, fallback) {
  return summary.note || summary.label || fallback;
}
