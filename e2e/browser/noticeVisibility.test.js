// Jest has no layout, so it cannot tell whether a rendered notice is covered or scrolled out of view.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arrangeJob } from '../scenarios/support/arrangeJob.js';
import { SMALL_VIEWPORT } from '../support/browser.js';
import { openPhone, preview } from '../support/sharedPreview.js';

/** Runs in the page. */
function isTopmostAtCenter(element) {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
}

async function assertTextInView(phone, text) {
  await phone.waitForText(text);
  assert.ok(await phone.findText(text).evaluate(isTopmostAtCenter), `"${text}" is covered or out of view`);
}

test('the toast after a take leaves the confirmation deadline in view', async (testContext) => {
  const { job, driver } = await arrangeJob(preview.backend, { fee: 0 });
  const phone = await openPhone(testContext);
  await phone.openJob(driver, job);

  await phone.pressButtons('Take job · no fee', 'Take job');
  await phone.waitForText('The job is yours');

  await assertTextInView(phone, /CONFIRM BY/);
});

test('the warning about an unsent departure is in view on a small phone', async (testContext) => {
  const { job, driver } = await arrangeJob(preview.backend, { stage: 'arriving' });
  const phone = await openPhone(testContext, { viewport: SMALL_VIEWPORT });
  await phone.openJob(driver, job);
  await phone.waitForText('Helen Ashworth');
  await phone.setOffline(true);

  await phone.pressButtons('En route');

  await assertTextInView(phone, 'doesn’t know you’ve left');
});

test('Profile scrolls to the notice of a deletion request', async (testContext) => {
  const { driver } = await arrangeJob(preview.backend, { stage: 'taken', paymentMethod: 'cash' });
  const phone = await openPhone(testContext);
  await phone.startApp(driver);
  await phone.selectTab('Profile');

  await phone.pressButtons('Request data deletion', 'Delete my data');

  await assertTextInView(phone, 'Deletion requested');
});
