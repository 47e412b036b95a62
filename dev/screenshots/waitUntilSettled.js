const QUIET_MS = 150;
/** An endless animation never lets the page become quiet. */
const MAX_WAIT_MS = 1200;

async function waitForQuietPage({ quietMs, maxWaitMs }) {
  await document.fonts.ready;
  let lastChangeAt = performance.now();
  const deadline = lastChangeAt + maxWaitMs;
  const observer = new MutationObserver(() => {
    lastChangeAt = performance.now();
  });
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  // On a busy machine the time can pass before any layout has run.
  for (
    let frameCount = 0;
    frameCount < 4 ||
    performance.now() < Math.min(lastChangeAt + quietMs, deadline);
    frameCount++
  ) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Resolves when fonts have loaded and the page has stopped changing. */
export function waitUntilSettled(page) {
  return page.evaluate(waitForQuietPage, {
    quietMs: QUIET_MS,
    maxWaitMs: MAX_WAIT_MS,
  });
}
