import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { createTransfer, fetchResource } from '../../__tests__/support/jobRequests.js';
import {
  exportBatch,
  IBAN,
  markFirstRowReceived,
  savePayoutAccount,
  settleAllPayouts,
} from '../../__tests__/support/payoutBuilders.js';
import { createTestContext } from '../../__tests__/support/testContext.js';
import { runPayoutsCommand } from '../runPayoutsCommand.js';

const OTHER_IBAN = 'DE89370400440532013000';
const NOTHING_TO_PAY = 'There is nothing to pay.';

const context = createTestContext();

async function createPayableTransfer(accountOverrides) {
  const transfer = await createTransfer(context, 'completed');
  await savePayoutAccount(context, transfer.driver, accountOverrides);
  return transfer;
}

async function createFundedTransfer(accountOverrides) {
  const transfer = await createPayableTransfer(accountOverrides);
  await markFirstRowReceived(context);
  return transfer;
}

function replaceEncryptionKey(testContext) {
  return { ...testContext, config: { ibanEncryptionKey: randomBytes(32) } };
}

test('exports nothing before the poster has paid', async () => {
  await createPayableTransfer();

  assert.equal((await exportBatch(context)).output, NOTHING_TO_PAY);
});

test("exports one transfer for a driver's funded jobs", async () => {
  const { driver } = await createFundedTransfer();
  await createTransfer(context, 'completed', { driver, earnings: 4050 });
  await markFirstRowReceived(context);

  const { lines } = await exportBatch(context);

  assert.deepEqual(lines, ['holder,iban,currency,amount', `Luke Borg,${IBAN},EUR,130.50`]);
});

test('keeps a holder name that looks like a formula as text', async () => {
  await createFundedTransfer({ holderName: '=SUM(1,2)' });

  const { lines } = await exportBatch(context);

  assert.equal(lines[1], `"'=SUM(1,2)",${IBAN},EUR,90.00`);
});

test('puts a job in one batch when two exports run at once', async () => {
  await createFundedTransfer();

  const results = await Promise.all([exportBatch(context), exportBatch(context)]);

  assert.equal(results.filter(({ output }) => output === NOTHING_TO_PAY).length, 1);
});

test('reports a funded job whose driver has no bank account', async () => {
  await createTransfer(context, 'completed');
  await markFirstRowReceived(context);

  assert.match((await exportBatch(context)).output, /no usable bank account: 1\./);
});

test('reports an account that the key does not decrypt', async () => {
  await createFundedTransfer();

  const { output } = await exportBatch(replaceEncryptionKey(context));

  assert.match(output, /IBAN_ENCRYPTION_KEY does not decrypt: 1\./);
});

test('leaves a job for a later batch if the key does not decrypt its account', async () => {
  await createFundedTransfer();
  await exportBatch(replaceEncryptionKey(context));

  const { lines } = await exportBatch(context);

  assert.equal(lines[1], `Luke Borg,${IBAN},EUR,90.00`);
});

test('names the stored batch when its file cannot be written', async () => {
  await createFundedTransfer();

  const result = runPayoutsCommand(context, ['export', '--output', context.directory]);

  await assert.rejects(result, /Write it with: export --batch [\w-]{36}/);
});

test('writes a batch again with the IBAN of its first export', async () => {
  const { driver } = await createFundedTransfer();
  const { batchId, lines } = await exportBatch(context);
  await savePayoutAccount(context, driver, { iban: OTHER_IBAN });

  assert.deepEqual((await exportBatch(context, '--batch', batchId)).lines, lines);
});

test("splits the driver's payouts into awaiting and paid", async () => {
  const { driver } = await createPayableTransfer();
  await settleAllPayouts(context);
  await createTransfer(context, 'completed', { driver, earnings: 4000 });

  const { payouts } = await fetchResource(context, driver, '/me/earnings');

  assert.deepEqual(payouts, [{ currency: 'EUR', awaitingAmount: 4000, paidAmount: 9000 }]);
});

for (const [iban, isVerified] of [
  [IBAN, true],
  [OTHER_IBAN, false],
]) {
  test(`a paid account has verified ${isVerified} after ${iban} is saved`, async () => {
    const { driver } = await createPayableTransfer({ iban: IBAN });
    await settleAllPayouts(context);

    const { body } = await savePayoutAccount(context, driver, { iban });

    assert.equal(body.verified, isVerified);
  });
}

test('does not verify an IBAN that was saved after the export', async () => {
  const { driver } = await createFundedTransfer();
  const { batchId } = await exportBatch(context);
  await savePayoutAccount(context, driver, { iban: OTHER_IBAN });

  await runPayoutsCommand(context, ['mark-paid', '--batch', batchId]);

  assert.equal((await fetchResource(context, driver, '/me/payout-account')).verified, false);
});

test('names a missing option and prints the usage', async () => {
  await assert.rejects(runPayoutsCommand(context, ['mark-paid']), /--batch is missing.*\nUsage/);
});
