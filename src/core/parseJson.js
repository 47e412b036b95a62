/** Returns the value that `text` holds, or null if it is absent or not JSON. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
