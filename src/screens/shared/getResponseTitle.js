/** A note says how to resume a draft; a finished interview goes by its answers. */
export function getResponseTitle({ status, note, label }, fallback) {
  return (status === 'draft' ? note || label : label || note) || fallback;
}
