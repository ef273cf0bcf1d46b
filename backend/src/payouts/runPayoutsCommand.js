import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { CURRENCIES, formatDecimalAmount, idSchema, instantSchema, parseAmount } from '@kerbline/domain';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { toValidationError } from '../http/schemaCompilers.js';
import { listBatches } from './batchRepository.js';
import { markReceived } from './markReceived.js';
import { createBatch, markBatchPaid, readBatch } from './payoutBatches.js';
import { listAmountsDue } from './payoutRepository.js';

const USAGE = `Usage: npm run payouts -- COMMAND
  list-due
  mark-received --poster ID --currency CODE --amount AMOUNT --through TIME
  export --output FILE [--batch ID]
  list-batches
  mark-paid --batch ID`;

const amountSchema = z
  .string()
  .transform((text) => parseAmount(text).amount ?? NaN)
  .pipe(z.int().positive());

/** `escape_formulas` keeps a name such as "=1+1" text in a spreadsheet. */
function formatCsv(rows, columns, options) {
  const cast = { date: (date) => date.toISOString() };
  return stringify(rows, { header: true, columns, cast, escape_formulas: true, ...options });
}

async function formatAmountsDue({ database }) {
  const rows = (await listAmountsDue(database)).map((row) => ({
    ...row,
    poster: row.posterId,
    name: row.companyName ?? row.displayName,
    amount: formatDecimalAmount(row.amount),
  }));
  return formatCsv(rows, ['poster', 'currency', 'amount', 'through', 'jobCount', 'name', 'email']);
}

async function writeBatch(context, batchId, outputPath) {
  const { transfers, paidAt } = await readBatch(context, batchId);
  // Without a byte order mark, Excel misreads non-ASCII names.
  const csv = formatCsv(transfers, ['holder', 'iban', 'currency', 'amount'], { bom: true });
  await writeFile(outputPath, csv, { flag: 'wx', mode: 0o600 });
  const warning = paidAt ? ` It was already paid at ${paidAt.toISOString()}.` : '';
  return `Wrote batch ${batchId} to ${outputPath}. Transfers: ${transfers.length}.${warning}`;
}

async function exportNewBatch(context, outputPath) {
  const { batchId, skippedJobCount } = await createBatch(context);
  const warning = skippedJobCount > 0 ? `\nFunded jobs whose driver has no bank account: ${skippedJobCount}.` : '';
  if (!batchId) {
    return `There is nothing to pay.${warning}`;
  }
  try {
    return (await writeBatch(context, batchId, outputPath)) + warning;
  } catch (cause) {
    const advice = `The batch is stored. Write it with: export --batch ${batchId} --output FILE`;
    throw new Error(`${cause.message}\n${advice}`, { cause });
  }
}

function exportBatch(context, { batch, output }) {
  return batch ? writeBatch(context, batch, output) : exportNewBatch(context, output);
}

const COMMANDS = [
  { name: 'list-due', options: {}, run: formatAmountsDue },
  {
    name: 'mark-received',
    options: {
      poster: idSchema,
      currency: z.string().toUpperCase().pipe(z.enum(CURRENCIES)),
      amount: amountSchema,
      through: instantSchema,
    },
    run: async (context, { poster, ...payment }) =>
      `Recorded the payment. Funded jobs: ${await markReceived(context, { ...payment, posterId: poster })}.`,
  },
  { name: 'export', options: { output: z.string().min(1), batch: idSchema.optional() }, run: exportBatch },
  {
    name: 'list-batches',
    options: {},
    run: async ({ database }) => formatCsv(await listBatches(database), ['id', 'createdAt', 'paidAt']),
  },
  {
    name: 'mark-paid',
    options: { batch: idSchema },
    run: async (context, { batch }) =>
      `Batch ${batch} was paid at ${(await markBatchPaid(context, batch)).toISOString()}.`,
  },
];

/** Runs the command that the command-line arguments name, and returns its output. */
export async function runPayoutsCommand(context, [commandName, ...args]) {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new Error(USAGE);
  }
  const options = Object.fromEntries(Object.keys(command.options).map((name) => [name, { type: 'string' }]));
  const { data, error } = z.object(command.options).safeParse(parseArgs({ args, options }).values);
  if (error) {
    throw new Error(`${toValidationError(error).message}\n${USAGE}`);
  }
  return command.run(context, data);
}
