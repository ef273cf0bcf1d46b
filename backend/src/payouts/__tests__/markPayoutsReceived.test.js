import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTransfer } from '../../__tests__/support/jobRequests.js';
import { buildReceiptArguments } from '../../__tests__/support/payoutBuilders.js';
import { createTestContext, START_TIME } from '../../__tests__/support/testContext.js';
import { runPayoutsCommand } from '../runPayoutsCommand.js';

const context = createTestContext();

test('lists the gross earnings of card jobs as due, and no cash job', async () => {
  const { poster } = await createTransfer(context, 'completed', { earnings: 9000 });
  await createTransfer(context, 'completed', { poster, earnings: 4050 });
  await createTransfer(context, 'completed', { poster, paymentMethod: 'cash' });

  const [, ...rows] = (await runPayoutsCommand(context, ['list-due'])).trim().split('\n');

  assert.deepEqual(rows, [`${poster.id},EUR,130.50,${START_TIME},2,Lantern Bay Transfers,${poster.email}`]);
});

test('does not mark a job as received that was completed after the listing', async () => {
  const { poster } = await createTransfer(context, 'completed');
  const receiptArguments = await buildReceiptArguments(context);
  context.clock.advanceMinutes(1);
  await createTransfer(context, 'completed', { poster, earnings: 4000 });

  await runPayoutsCommand(context, receiptArguments);

  assert.match(await runPayoutsCommand(context, ['list-due']), /,EUR,40\.00,/);
});

test('refuses a received amount that differs from the amount due', async () => {
  await createTransfer(context, 'completed');
  const receiptArguments = await buildReceiptArguments(context);

  await assert.rejects(
    runPayoutsCommand(context, [...receiptArguments, '--amount', '89,50']),
    /owes 90.00 EUR .* not 89.50/,
  );
});

test('explains why an ambiguous amount is refused', async () => {
  await createTransfer(context, 'completed');
  const receiptArguments = await buildReceiptArguments(context);

  await assert.rejects(
    runPayoutsCommand(context, [...receiptArguments, '--amount', '1.250']),
    /--amount is invalid.*could mean 1\.25 or 1250/,
  );
});

test('refuses to record a payment twice', async () => {
  await createTransfer(context, 'completed');
  const receiptArguments = await buildReceiptArguments(context);
  await runPayoutsCommand(context, receiptArguments);

  await assert.rejects(runPayoutsCommand(context, receiptArguments), /already recorded/);
});
