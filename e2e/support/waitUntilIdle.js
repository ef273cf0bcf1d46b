const QUIET_FRAME_COUNT = 3;

/** Runs in the page. Animations and layout callbacks change the DOM in every frame until they end. */
async function waitForQuietFrames(requiredFrameCount) {
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => {
    quietFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (quietFrameCount < requiredFrameCount) {
    await new Promise(requestAnimationFrame);
    quietFrameCount += 1;
  }
  observer.disconnect();
}

/** Resolves once `page`, from openPhonePage, has no pending request and has stopped rendering. */
export async function waitUntilIdle(page) {
  let hadPendingRequests;
  do {
    hadPendingRequests = page.pendingRequests.size > 0;
    await page.evaluate(waitForQuietFrames, QUIET_FRAME_COUNT);
  } while (hadPendingRequests || page.pendingRequests.size > 0);
}
