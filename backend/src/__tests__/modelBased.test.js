import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMinutes, groupBy } from '@kerbline/domain';
import * as fc from 'fast-check';
import { assertSettledInvariants } from './faults/invariants.js';
import { COMMANDS } from './faults/model/commands.js';
import { DRIVER_COUNT, readModel } from './faults/model/defineCommand.js';
import { FAULT_SEED, MODEL_COMMAND_COUNT, RAISED_REQUEST_LIMITS } from './faults/settings.js';
import { resetSystem, trackRequests } from './faults/systemState.js';
import { registerAgency, registerDriver, updateProfile } from './support/accountBuilders.js';
import { createStubbedFeeGateway } from './support/stripeClient.js';
import { startStripeStub } from './support/stripeStub.js';
import { createTestContext, START_TIME, startExtraInstance } from './support/testContext.js';

const MAX_SEQUENCE_LENGTH = 250;

// About 1 command in 100 completes a job, and the winners of races decide which. A short run continues until one has.
const MAX_COMMAND_COUNT_WITHOUT_COMPLETION = 3000;

const context = createTestContext();

async function startSystem(t) {
  const stripe = await startStripeStub(t);
  const instance = await startExtraInstance(t, context, {
    config: { requestLimits: RAISED_REQUEST_LIMITS },
    gatewayOverrides: { fee: createStubbedFeeGateway(stripe) },
  });
  const agencies = await Promise.all([registerAgency(instance), registerAgency(instance)]);
  const drivers = await Promise.all(Array.from({ length: DRIVER_COUNT }, () => registerDriver(instance)));
  await updateProfile(instance, drivers[1], { whatsappOptIn: true });
  const acknowledgedWrites = [];
  return {
    ...instance,
    sendRequest: trackRequests(instance.sendRequest, acknowledgedWrites),
    stripe,
    acknowledgedWrites,
    drivers,
    posters: [...agencies, drivers[0]],
    users: [...agencies, ...drivers],
    outcomes: [],
  };
}

async function runSequence(system, commands) {
  await resetSystem(system);
  system.clock.setTime(START_TIME);

  await fc.asyncModelRun(async () => ({ model: await readModel(system), real: system }), commands);

  await system.runMonitorAt(addMinutes(system.clock.now(), 5));
  assertSettledInvariants(await readModel(system));
}

function hasCompletedJob({ outcomes }) {
  return outcomes.some(({ name, hasSucceeded }) => name === 'driver dropped_off' && hasSucceeded);
}

test('follows the reference rules and keeps the invariants for random commands', async (t) => {
  const system = await startSystem(t);
  const sequences = fc.commands(COMMANDS, { maxCommands: MAX_SEQUENCE_LENGTH, size: 'max' });
  const property = fc.asyncProperty(sequences, (commands) => runSequence(system, commands));

  // Each sequence has its own seed, so that FAULT_SEED repeats it. A race's winner varies, so shrinking is off.
  for (let seed = FAULT_SEED; system.outcomes.length < MODEL_COMMAND_COUNT || !hasCompletedJob(system); seed += 1) {
    assert.ok(
      hasCompletedJob(system) || system.outcomes.length < MAX_COMMAND_COUNT_WITHOUT_COMPLETION,
      `No job was completed within ${system.outcomes.length} commands`,
    );
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: true });
  }

  for (const [name, outcomes] of [...groupBy(system.outcomes, (outcome) => outcome.name)].sort()) {
    t.diagnostic(`${name}: ${outcomes.filter(({ hasSucceeded }) => hasSucceeded).length} of ${outcomes.length}`);
  }
});
