import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { groupBy } from '@kerbline/domain';
import { startKillableSystem } from './faults/crashes/killableSystem.js';
import {
  arrangeWorkload,
  assertRecovery,
  registerWorkloadUsers,
  runSteps,
  sampleStepNumbers,
} from './faults/interruptions.js';
import { KILL_COUNT } from './faults/settings.js';
import { readSystemState } from './faults/systemState.js';
import { WORKLOADS } from './faults/workloads.js';
import { createTestContext } from './support/testContext.js';

const KILLS_PER_WORKLOAD = Math.ceil(KILL_COUNT / Object.keys(WORKLOADS).length);

const context = createTestContext();

/** Resolves to false if the workload ended first, as it can when concurrent requests need fewer steps than before. */
async function killAtStep(system, workload, killStepNumber) {
  try {
    await runSteps(system, workload, (stepNumber) => stepNumber === killStepNumber && system.kill());
    return false;
  } catch (error) {
    assert.equal(error.message, 'fetch failed', error);
    return true;
  } finally {
    system.kill();
  }
}

/** Names the partial work that a kill left behind, to show which states the run has reached. */
async function listPartialWork(system) {
  const { feePayments, charges, refunds, evidence, assignments, notifications } = await readSystemState(system);
  const getState = (intentId) => feePayments.find(({ providerIntentId }) => providerIntentId === intentId)?.state;
  const isRefunded = (intentId) => refunds.some((refund) => refund.payment_intent === intentId);
  const owedCharges = charges.filter(({ id }) => getState(id) === 'refund_pending');
  const filePaths = await readdir(system.directory, { recursive: true });
  const photoPaths = filePaths.filter((filePath) => filePath.endsWith('.full.jpg'));
  const photoCount = photoPaths.filter((filePath) => assignments.some(({ id }) => filePath.startsWith(id))).length;
  const conditions = {
    'intent created, not stored': [...system.stripe.state.intents.keys()].some((id) => !getState(id)),
    'card charged, not settled': charges.some(({ id }) => getState(id) === 'pending'),
    'refund owed, not sent': owedCharges.some(({ id }) => !isRefunded(id)),
    'refund sent, not stored': owedCharges.some(({ id }) => isRefunded(id)),
    'photo written, not stored': photoCount > evidence.length,
    'notification stored, not delivered': notifications.some(({ nextAttemptAt }) => nextAttemptAt !== null),
  };
  return Object.keys(conditions).filter((name) => conditions[name]);
}

test('recovers from SIGKILL', async (t) => {
  const system = await startKillableSystem(t, context);
  const users = await registerWorkloadUsers(system);
  const observations = [];

  for (const [name, arrange] of Object.entries(WORKLOADS)) {
    const stepCount = await runSteps(system, await arrangeWorkload(system, arrange, users));
    for (const stepNumber of sampleStepNumbers(stepCount, KILLS_PER_WORKLOAD)) {
      const workload = await arrangeWorkload(system, arrange, users);

      const isInterrupted = await killAtStep(system, workload, stepNumber);
      await system.restart();

      observations.push(`killed ${isInterrupted ? 'during' : 'after'} ${name}`, ...(await listPartialWork(system)));
      await assertRecovery(system, workload).catch((cause) => {
        throw new Error(`No recovery from a kill at step ${stepNumber} of ${name}`, { cause });
      });
    }
  }

  for (const [observation, occurrences] of [...groupBy(observations, (text) => text)].sort()) {
    t.diagnostic(`${observation}: ${occurrences.length}`);
  }
  assert.ok(
    observations.some((text) => text.startsWith('killed during')),
    'No kill interrupted a workload',
  );
});
