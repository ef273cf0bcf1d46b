// Interrupts a workload at a chosen step. A step is one statement to the database or one request to Stripe.
import assert from 'node:assert/strict';
import { addMinutes } from '@kerbline/domain';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { PhotoSize, readPhoto } from '../../evidence/photoFiles.js';
import { createFileStorage } from '../../gateways/fileStorage.js';
import { registerAgency, registerDriver } from '../support/accountBuilders.js';
import { START_TIME } from '../support/testContext.js';
import { assertSettledInvariants } from './invariants.js';
import { FAULT_SEED } from './settings.js';
import { readSystemState, resetSystem, waitForRowLocks } from './systemState.js';

export async function registerWorkloadUsers(system) {
  await system.runMonitorAt(START_TIME);
  const [poster, ...drivers] = await Promise.all([
    registerAgency(system),
    registerDriver(system),
    registerDriver(system),
  ]);
  return { poster, drivers };
}

export async function arrangeWorkload(system, arrange, users) {
  await resetSystem(system);
  await system.runMonitorAt(START_TIME);
  const workload = await arrange(system, users);
  await system.waitForBackgroundTasks();
  return workload;
}

/** Runs `workload.act` and its background tasks, calls `onStep(stepNumber)` after each step, and returns their count. */
export async function runSteps(system, workload, onStep) {
  let stepCount = 0;
  function countStep() {
    stepCount += 1;
    onStep?.(stepCount);
  }

  system.proxies.forEach(({ traffic }) => traffic.on('request', countStep));
  try {
    await workload.act();
    await system.waitForBackgroundTasks();
    return stepCount;
  } finally {
    system.proxies.forEach(({ traffic }) => traffic.off('request', countStep));
  }
}

/** Returns `sampleCount` of the step numbers up to `stepCount`, in seeded order. None repeats before all have occurred. */
export function sampleStepNumbers(stepCount, sampleCount) {
  const stepNumbers = Array.from({ length: stepCount }, (_, index) => index + 1);
  const permutations = fc.shuffledSubarray(stepNumbers, { minLength: stepCount });
  const options = { seed: FAULT_SEED, numRuns: Math.ceil(sampleCount / stepCount), unbiased: true };
  return fc.sample(permutations, options).flat().slice(0, sampleCount);
}

async function assertPhotosDecode({ directory }, { evidence }) {
  for (const { storageKey } of evidence) {
    for (const size of Object.values(PhotoSize)) {
      const bytes = await readPhoto(createFileStorage(directory), storageKey, size);
      assert.ok(bytes, `Photo "${storageKey}" has no file of size "${size}"`);
      await assert.doesNotReject(sharp(bytes).raw().toBuffer());
    }
  }
}

/** Asserts that one monitor run restores the invariants, and that the client's retry then completes the workload. */
export async function assertRecovery(system, workload) {
  await waitForRowLocks(system);
  await system.runMonitorAt(addMinutes(system.clock.now(), 5));
  assertSettledInvariants(await readSystemState(system));

  await runSteps(system, workload);

  const state = await readSystemState(system);
  assertSettledInvariants(state);
  await assertPhotosDecode(system, state);
  assert.deepEqual(
    state.notifications.filter(({ nextAttemptAt }) => nextAttemptAt !== null),
    [],
  );
  workload.verify(state);
}
