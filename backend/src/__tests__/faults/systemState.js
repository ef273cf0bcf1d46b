// A system is `{ database, stripe, acknowledgedWrites }`: what the backend stored, charged and told its clients.
import assert from 'node:assert/strict';
import { listRows } from '../support/testContext.js';

// A table precedes the tables that it references.
const JOB_TABLES = ['evidence', 'jobEvents', 'notifications', 'payouts', 'feePayments', 'assignments', 'jobs'];

/** The row that a successful POST acknowledges, by the last segment of its path. */
const ACKNOWLEDGED_WRITE_GETTERS = {
  jobs: (requestBody) => ({ table: 'jobs', id: requestBody.id }),
  events: (requestBody) => ({ table: 'jobEvents', id: requestBody.id }),
  evidence: (requestBody) => ({ table: 'evidence', id: requestBody.get('id') }),
  'fee-payments': (requestBody, payment) => ({ table: 'feePayments', id: payment.id }),
  confirm: (requestBody, job) => ({ table: 'assignments', id: job.assignment.id }),
};

/** Returns a `sendRequest` that fails on a server error and appends to `acknowledgedWrites`. */
export function trackRequests(sendRequest, acknowledgedWrites) {
  return async function sendTrackedRequest(method, path, options) {
    const response = await sendRequest(method, path, options);
    assert.ok(response.status < 500, `${method} ${path} responded ${response.status} ${response.body?.message}`);
    const getAcknowledgedWrite = ACKNOWLEDGED_WRITE_GETTERS[path.split('/').at(-1)];
    if (method === 'POST' && response.status < 300 && getAcknowledgedWrite) {
      acknowledgedWrites.push(getAcknowledgedWrite(options.body, response.body));
    }
    return response;
  };
}

/** Returns the rows of each job table, in order of insertion where it has one, with Stripe's `charges` and `refunds`. */
export async function readSystemState(system) {
  const readTable = async (table) => [table, (await listRows(system, table)).sort((a, b) => a.sequence - b.sequence)];
  const { intents, refunds } = system.stripe.state;
  return {
    ...Object.fromEntries(await Promise.all(JOB_TABLES.map(readTable))),
    charges: [...intents.values()].filter(({ status }) => status === 'succeeded'),
    refunds: [...refunds.values()],
    acknowledgedWrites: system.acknowledgedWrites,
  };
}

/** The database rolls back a dropped connection asynchronously, and until then the monitor would skip its rows. */
export async function waitForRowLocks({ database }) {
  for (const table of JOB_TABLES) {
    await database.selectFrom(table).selectAll().forUpdate().execute();
  }
}

export async function deleteJobRows(database) {
  for (const table of ['jobRoutes', ...JOB_TABLES]) {
    await database.deleteFrom(table).execute();
  }
}

/** Removes everything but the accounts, whose password hashes are slow to compute. */
export async function resetSystem({ database, stripe, acknowledgedWrites }) {
  await deleteJobRows(database);
  stripe.state.intents.clear();
  stripe.state.refunds.clear();
  stripe.requests.length = 0;
  acknowledgedWrites.length = 0;
}
