import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 45_000;

/** Returns the first truthy result of `readValue()`. For emulator triggers. */
export async function pollUntil(readValue) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within ${TIMEOUT_MS} ms: ${readValue}`);
}
