// The tests are the steps of one transfer, and run in order in an agency's and a driver's browser tab.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { PASSWORD } from '@kerbline/backend/src/__tests__/support/accountBuilders.js';
import { clickButton, clickControl, fillField } from '../support/pageActions.js';
import { PREVIEW_START_TIME } from '../support/preview.js';
import { preview } from '../support/sharedPreview.js';

let agencyPage;
let driverPage;

async function openSignedInPage({ email }) {
  const page = await preview.openPage();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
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

describe('main flow', () => {
  before(async () => {
    await preview.backend.setClock(PREVIEW_START_TIME);
    agencyPage = await openSignedInPage(await preview.backend.registerAgency());
    driverPage = await openSignedInPage(await preview.backend.registerDriver());
  });

  test("the agency's new job appears in the driver's pool", async () => {
    await clickControl(agencyPage, 'tab', 'New job');
    await selectAddress(/^Pickup:/, 'spinola', /^Spinola Steps Hotel/);
    await selectAddress(/^Drop-off:/, 'silent city', /^Silent City Palazzo/);
    await clickButton(agencyPage, /^Date:/);
    await clickButton(agencyPage, /12 January/);
    await clickButton(agencyPage, /^Time in Malta:/);
    await fillField(agencyPage, 'HH:MM', '12:15');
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
    for (const name of ['I’m arriving', 'En route', 'Passenger picked up']) {
      await clickButton(driverPage, name);
    }

    await assertTextAppears(agencyPage, 'On board');
  });

  test('the agency sees the completed job with its photo', async () => {
    for (const name of ['Take photo', 'Shutter', 'Use photo', 'Passenger dropped off']) {
      await clickButton(driverPage, name);
    }

    await assertTextAppears(agencyPage, 'Completed');
    assert.match(
      await agencyPage.getByTestId('evidence-image').locator('img').getAttribute('src'),
      /^data:image\/jpeg/,
    );
  });

  test('neither tab logged a warning or an error', () => {
    assert.deepEqual([...agencyPage.consoleProblems, ...driverPage.consoleProblems], []);
  });
});
