// The tests are the steps of one transfer, and run in order in an agency's and a driver's browser tab.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DEMO_PASSWORD } from '@kerbline/dev/seed/demoAccounts.js';
import { addLocalDays, findZonedInstants, getLocalDate, parseLocalDate } from '@kerbline/domain';
import { clickButton, clickControl, fillField } from '../support/pageActions.js';
import { startPreview } from '../support/preview.js';

const TIME_ZONE = 'Europe/Malta';

// After the last demo job, so that the new job is the only one in the pool.
const TRANSFER_DATE = addLocalDays(getLocalDate(Date.now(), TIME_ZONE), 30);

let preview;
let agencyPage;
let driverPage;

async function openSignedInPage(email) {
  const page = await preview.openPage();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', DEMO_PASSWORD);
  await clickButton(page, 'Sign in');
  return page;
}

async function selectAddress(fieldName, searchText, suggestionName) {
  await clickButton(agencyPage, fieldName);
  await fillField(agencyPage, 'Airport, hotel or address', searchText);
  await clickButton(agencyPage, suggestionName);
}

async function assertTextAppears(page, text) {
  await assert.doesNotReject(page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor());
}

before(async () => {
  preview = await startPreview();
  await preview.backend.setClock(findZonedInstants(TRANSFER_DATE, '09:00', TIME_ZONE)[0]);
  agencyPage = await openSignedInPage('lantern.bay@example.com');
  driverPage = await openSignedInPage('luke.borg@example.com');
});
after(() => preview.stop());

test("the agency's new job appears in the driver's pool", async () => {
  await clickControl(agencyPage, 'tab', 'New job');
  await selectAddress('Pickup', 'hilton', /^Hilton Malta/);
  await selectAddress('Drop-off', 'xara', /^The Xara Palace/);
  await clickButton(agencyPage, 'Date');
  await clickButton(agencyPage, new RegExp(parseLocalDate(TRANSFER_DATE).format('dddd D MMMM')));
  await clickButton(agencyPage, 'Time in Malta');
  await fillField(agencyPage, 'HH:MM', '14:30');
  await clickButton(agencyPage, 'Done');
  await fillField(agencyPage, 'Passenger name', 'Helen Ashworth');
  await clickControl(agencyPage, 'radio', 'Van');
  await fillField(agencyPage, 'Earnings', '65,50');
  await fillField(agencyPage, 'Fee', '15');
  await clickButton(agencyPage, 'Post job');

  await assertTextAppears(driverPage, '€65.50');
});

test('the agency sees the driver who paid the fee', async () => {
  for (const name of [/€65\.50/, 'Take job · fee €15.00', 'Pay €15.00', 'Pay with Visa 4242']) {
    await clickButton(driverPage, name);
  }

  await assertTextAppears(agencyPage, 'Luke Borg');
});

test("the agency follows the driver's stages", async () => {
  for (const name of ["I'm arriving", 'En route', 'Passenger picked up']) {
    await clickButton(driverPage, name);
  }

  await assertTextAppears(agencyPage, 'On board');
});

test('the agency sees the completed job with its photo', async () => {
  for (const name of ['Take photo', 'Shutter', 'Use photo', 'Passenger dropped off']) {
    await clickButton(driverPage, name);
  }

  await assertTextAppears(agencyPage, 'Completed');
  assert.match(await agencyPage.getByTestId('evidence-image').locator('img').getAttribute('src'), /^data:image\/jpeg/);
});

test('neither tab logged a warning or an error', () => {
  assert.deepEqual([...agencyPage.consoleProblems, ...driverPage.consoleProblems], []);
});
