// Only a browser finds the control under a point, so Jest cannot test this.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, MINUTES_PER_DAY } from '@kerbline/domain';
import { PREVIEW_START_TIME } from '../support/preview.js';
import { openPhone, preview } from '../support/sharedPreview.js';
import { waitUntilIdle } from '../support/waitUntilIdle.js';

/** Runs in the page. No timer can fire between the two taps, so the result does not depend on the machine's speed. */
async function doubleTap(control) {
  const { x, y, width, height } = control.getBoundingClientRect();
  control.click();
  await Promise.resolve();
  document.elementFromPoint(x + width / 2, y + height / 2).click();
}

test('a double tap on "Take job" opens the fee sheet without confirming it', async (testContext) => {
  const { backend } = preview;
  await backend.setClock(PREVIEW_START_TIME);
  const agency = await backend.registerAgency();
  const job = await backend.postJob(agency, { pickupAt: addMinutes(PREVIEW_START_TIME, MINUTES_PER_DAY), fee: 0 });
  const { page, openJob } = await openPhone(testContext);
  await openJob(await backend.registerDriver(), job);

  await page.getByRole('button', { name: /^Take job/ }).evaluate(doubleTap);

  await waitUntilIdle(page);
  assert.equal((await backend.fetchJob(agency, job)).status, 'open');
  assert.equal(await page.getByRole('dialog').count(), 1);
});
