import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { CURRENCIES, formatDecimalAmount, idSchema, instantSchema, parseAmount } from '@kerbline/domain';
import { stringify } from 'csv-stringify/sync';
import { z } from 'zod';
import { listBatches } from './batchRepository.js';
import { markPayoutsReceived } from './markPayoutsReceived.js';
import { createBatch, markBatchPaid, readBatch } from './payoutBatches.js';
import { listAmountsDue } from './payoutRepository.js';

const USAGE = `Usage: npm run payouts -- COMMAND
  list-due
  mark-received --poster ID --currency CODE --amount AMOUNT --through TIME
  export --output FILE [--batch ID]
  list-batches
  mark-paid --batch ID`;

/** Each option's schema, and the description of a valid value for the error message. */
const OPTIONS = {
  poster: [idSchema, 'the id in the "poster" column of list-due'],
  currency: [z.string().toUpperCase().pipe(z.enum(CURRENCIES)), `one of ${CURRENCIES.join(', ')}`],
  amount: [
    z
      .string()
      .transform((text) => parseAmount(text).amount)
      .pipe(z.int().positive()),
    'a positive amount such as 1250.00 or 1.250,00; "1.250" could mean 1.25 or 1250',
  ],
  through: [instantSchema, 'the time in the "through" column of list-due, such as 2027-01-08T06:08:00.000Z'],
  output: [z.string().min(1), 'the path of a new file'],
  batch: [idSchema, 'an id from list-batches'],
};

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

function formatSkipWarning({ skippedJobCount, unreadableAccountCount }) {
  const jobLine = `\nFunded jobs whose driver has no usable bank account: ${skippedJobCount}.`;
  const accountLine = `\nAccounts that IBAN_ENCRYPTION_KEY does not decrypt: ${unreadableAccountCount}.`;
  return (skippedJobCount > 0 ? jobLine : '') + (unreadableAccountCount > 0 ? accountLine : '');
}

async function exportNewBatch(context, outputPath) {
  const { batchId, ...skipCounts } = await createBatch(context);
  const warning = formatSkipWarning(skipCounts);
  if (!batchId) {
    return `There is nothing to pay.${warning}`;
  }
  try {
    return (await writeBatch(context, batchId, outputPath)) + warning;
  } catch (cause) {
    const recoveryHint = `The batch is stored. Write it with: export --batch ${batchId} --output FILE`;
    throw new Error(`${cause.message}\n${recoveryHint}`, { cause });
  }
}

function exportBatch(context, { batch, output }) {
  return batch ? writeBatch(context, batch, output) : exportNewBatch(context, output);
}

const COMMANDS = [
  { name: 'list-due', run: formatAmountsDue },
  {
    name: 'mark-received',
    requiredOptions: ['poster', 'currency', 'amount', 'through'],
    run: async (context, { poster, ...payment }) =>
      `Recorded the payment. Funded jobs: ${await markPayoutsReceived(context, { ...payment, posterId: poster })}.`,
  },
  { name: 'export', requiredOptions: ['output'], optionalOptions: ['batch'], run: exportBatch },
  {
    name: 'list-batches',
    run: async ({ database }) => formatCsv(await listBatches(database), ['id', 'createdAt', 'paidAt']),
  },
  {
    name: 'mark-paid',
    requiredOptions: ['batch'],
    run: async (context, { batch }) =>
      `Batch ${batch} was paid at ${(await markBatchPaid(context, batch)).toISOString()}.`,
  },
];

/** Throws one error that lists every missing or invalid option. */
function parseOptions({ requiredOptions = [], optionalOptions = [] }, args) {
  const options = Object.fromEntries(
    [...requiredOptions, ...optionalOptions].map((name) => [name, { type: 'string' }]),
  );
  const texts = parseArgs({ args, options }).values;
  const values = {};
  const errorMessages = [];
  for (const name of new Set([...requiredOptions, ...Object.keys(texts)])) {
    const [schema, expectation] = OPTIONS[name];
    const { success, data } = schema.safeParse(texts[name]?.trim());
    values[name] = data;
    if (!success) {
      errorMessages.push(`--${name} is ${name in texts ? 'invalid' : 'missing'}: expected ${expectation}`);
    }
  }
  if (errorMessages.length > 0) {
    throw new Error([...errorMessages, USAGE].join('\n'));
  }
  return values;
}

/** Runs the command that the command-line arguments name, and returns its output. */
export async function runPayoutsCommand(context, [commandName, ...args]) {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command) {
    throw new Error(USAGE);
  }
  return command.run(context, parseOptions(command, args));
}
