const UNCHANGED_FRAME_COUNT = 3;
const IDLE_TIMEOUT_MS = 60_000;

/** Runs in the page. Animations and layout callbacks change the DOM in every frame until they end. */
async function waitForUnchangedFrames(requiredFrameCount) {
  let unchangedFrameCount = 0;
  const observer = new MutationObserver(() => {
    unchangedFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (unchangedFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    unchangedFrameCount += 1;
  }
  observer.disconnect();
}

/** Resolves once `page`, from openPhonePage, has no pending request and has stopped rendering. */
export async function waitUntilIdle(page) {
  const signal = AbortSignal.timeout(IDLE_TIMEOUT_MS);
  let hadPendingRequests;
  do {
    signal.throwIfAborted();
    hadPendingRequests = page.pendingRequests.size > 0;
    await page.evaluate(waitForUnchangedFrames, UNCHANGED_FRAME_COUNT);
  } while (hadPendingRequests || page.pendingRequests.size > 0);
}
