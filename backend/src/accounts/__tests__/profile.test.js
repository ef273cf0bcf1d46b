import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  registerAgency,
  registerDriver,
  signIn,
  signOut,
  updateProfile,
} from '../../__tests__/support/accountBuilders.js';
import { assertError, createTestContext } from '../../__tests__/support/testContext.js';

const ALERT_AREA = { name: 'Sliema', lat: 35.9117, lng: 14.5037, radiusKm: 10 };

const context = createTestContext();

test('changes only the fields in the request', async () => {
  const agency = await registerAgency(context);

  const { body } = await updateProfile(context, agency, { companyName: ' Bastion VIP ', phone: '+356 2100 0200' });

  assert.partialDeepStrictEqual(body, {
    displayName: agency.displayName,
    companyName: 'Bastion VIP',
    phone: '+35621000200',
  });
});

test('ignores fields that a user may not change', async () => {
  const driver = await registerDriver(context);

  const { body } = await updateProfile(context, driver, {
    role: 'agency',
    email: 'other@example.com',
    companyName: 'Borg Ltd',
  });

  assert.partialDeepStrictEqual(body, { role: 'driver', email: driver.email, companyName: null });
});

for (const alertArea of [{ ...ALERT_AREA, radiusKm: 25 }, null]) {
  test(`replaces the alert area with ${JSON.stringify(alertArea)}`, async () => {
    const driver = await registerDriver(context);
    await updateProfile(context, driver, { alertArea: ALERT_AREA });

    const { body } = await updateProfile(context, driver, { alertArea });

    assert.deepEqual(body.alertArea, alertArea);
  });
}

test('does not let an agency set an alert area', async () => {
  const agency = await registerAgency(context);

  assertError(await updateProfile(context, agency, { alertArea: ALERT_AREA }), 403, 'forbidden');
});

test('registers a push token with the push gateway', async () => {
  await updateProfile(context, await registerDriver(context), { pushToken: 'device-1' });

  assert.deepEqual(context.gateways.push.registeredTokens, ['device-1']);
});

test('clears the push token on sign-out', async () => {
  const driver = await registerDriver(context);
  await updateProfile(context, driver, { pushToken: 'device-1' });

  await signOut(context, driver);

  assert.equal((await signIn(context, driver.email)).body.user.pushToken, null);
});

test('reports WhatsApp as unavailable without a message gateway', async () => {
  delete context.gateways.message;

  assert.equal((await registerDriver(context)).isWhatsappAvailable, false);
});
