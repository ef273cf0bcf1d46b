import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { registerDriver } from '../../__tests__/support/accountBuilders.js';
import { IBAN, savePayoutAccount } from '../../__tests__/support/payoutBuilders.js';
import { createTestContext, listRows } from '../../__tests__/support/testContext.js';
import { decryptIban, encryptIban } from '../ibanEncryption.js';

const context = createTestContext();

test('accepts a pasted IBAN and returns only its mask', async () => {
  const { body } = await savePayoutAccount(context, await registerDriver(context), {
    iban: ' de89 3704 0044 0532 0130 00',
  });

  assert.equal(body.iban, '******************3000');
});

test('does not store the IBAN in plain text', async () => {
  await savePayoutAccount(context, await registerDriver(context));

  const [account] = await listRows(context, 'payoutAccounts');

  assert.doesNotMatch(JSON.stringify(account), /MALT0110/);
});

test('rejects an IBAN that fails the checksum and stores nothing', async () => {
  const { body } = await savePayoutAccount(context, await registerDriver(context), { iban: 'DE88370400440532013000' });

  assert.deepEqual([body.fieldErrors, await listRows(context, 'payoutAccounts')], [{ iban: 'invalid_iban' }, []]);
});

test("does not decrypt one user's ciphertext for another user", () => {
  const key = randomBytes(32);

  assert.throws(() => decryptIban(key, 'user-2', encryptIban(key, 'user-1', IBAN)), /does not decrypt/);
});
