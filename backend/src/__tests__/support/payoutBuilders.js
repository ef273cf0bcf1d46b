import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runPayoutsCommand } from '../../payouts/runPayoutsCommand.js';

export const IBAN = 'MT84MALT011000012345MTLCAST001S';

export function savePayoutAccount(context, driver, overrides) {
  const body = { holderName: 'Luke Borg', iban: IBAN, ...overrides };
  return context.sendRequest('PUT', '/me/payout-account', { user: driver, body });
}

/** Returns the `mark-received` arguments for the first row of `list-due`. */
export async function buildReceiptArguments(context) {
  const [, firstRow] = (await runPayoutsCommand(context, ['list-due'])).split('\n');
  const [poster, currency, amount, through] = firstRow.split(',');
  return ['mark-received', '--poster', poster, '--currency', currency, '--amount', amount, '--through', through];
}

export async function markFirstRowReceived(context) {
  await runPayoutsCommand(context, await buildReceiptArguments(context));
}

/** Returns the command's `output` and, if it wrote a batch, the `batchId` and the `lines` of the file. */
export async function exportBatch(context, ...extraArguments) {
  const filePath = path.join(context.directory, `${randomUUID()}.csv`);
  const output = await runPayoutsCommand(context, ['export', '--output', filePath, ...extraArguments]);
  const batchId = /^Wrote batch (\S+)/.exec(output)?.[1];
  return { output, batchId, lines: batchId && (await readFile(filePath, 'utf8')).trim().split('\n') };
}

export async function settleAllPayouts(context) {
  await markFirstRowReceived(context);
  const { batchId } = await exportBatch(context);
  await runPayoutsCommand(context, ['mark-paid', '--batch', batchId]);
}
