import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getTimeBeforePickup } from '../../__tests__/support/jobBuilders.js';
import {
  createTransfer,
  fetchJob,
  fetchResource,
  getSuccessBody,
  sendEvent,
  takeJob,
  uploadPhoto,
} from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext } from '../../__tests__/support/testContext.js';

const context = createTestContext();

/** Returns the transfer with its new assignment. `earlierFields` names the one that ended. */
async function retakeJob({ job, driver }) {
  const retakenJob = getSuccessBody(await takeJob(context, driver, await fetchJob(context, driver, job)));
  return { job: retakenJob, driver, earlierFields: { assignmentId: job.assignmentId } };
}

async function retakeAfterAutomaticRelease() {
  const transfer = await createTransfer(context, 'taken');
  await context.runMonitorAt(getTimeBeforePickup(60));
  return retakeJob(transfer);
}

async function retakeAfterReplacement() {
  const transfer = await createTransfer(context, 'arriving');
  context.clock.setTime(getTimeBeforePickup(30));
  getSuccessBody(await sendEvent(context, transfer.poster, transfer.job, { type: 'released_manual' }));
  return retakeJob(transfer);
}

test("lists the driver's job with the id of its new assignment", async () => {
  const { job, driver } = await retakeAfterAutomaticRelease();

  const { items } = await fetchResource(context, driver, '/me/jobs');

  assert.equal(items[0].assignmentId, job.assignment.id);
});

test('rejects a release that was queued during the earlier assignment', async () => {
  const { job, driver, earlierFields } = await retakeAfterAutomaticRelease();

  const response = await sendEvent(context, driver, job, { ...earlierFields, type: 'released_manual' });

  assertError(response, 409, 'job_released');
});

test('rejects a photo that was queued during the earlier assignment', async () => {
  const { job, driver, earlierFields } = await retakeAfterAutomaticRelease();

  assertError(await uploadPhoto(context, driver, job, earlierFields), 409, 'job_released');
});

test('keeps the stage and photo of a replaced assignment out of the new one', async () => {
  const { job, driver, earlierFields } = await retakeAfterReplacement();

  getSuccessBody(await uploadPhoto(context, driver, job, earlierFields));
  const { body } = await sendEvent(context, driver, job, { ...earlierFields, type: 'en_route' });

  assert.deepEqual(body, job);
});

test("does not find an assignment that is not the driver's", async () => {
  const { job, driver } = await createTransfer(context, 'taken');

  const response = await sendEvent(context, driver, job, { assignmentId: randomUUID(), type: 'arriving' });

  assertError(response, 404, 'not_found');
});
