import assert from 'node:assert/strict';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createTransfer, uploadPhoto } from '../../__tests__/support/jobRequests.js';
import { assertError, createTestContext, listRows } from '../../__tests__/support/testContext.js';
import { ServiceUnavailableError } from '../../http/errors.js';

const PHOTO_ID = '0b0f4f5e-7a51-4c1e-9d53-3f0c1f6f2a10';

const context = createTestContext();

/** Replaces the evidence directory with a file during `operation`, because permissions would not stop root. */
async function runWithUnwritableDirectory(operation) {
  await rm(context.directory, { recursive: true });
  await writeFile(context.directory, '');
  const result = await operation();
  await rm(context.directory);
  await mkdir(context.directory);
  return result;
}

test('responds 503 and stores no row while the directory is unwritable', async () => {
  const { job, driver } = await createTransfer(context, 'taken');

  const response = await runWithUnwritableDirectory(() => uploadPhoto(context, driver, job));

  assertError(response, 503, 'service_unavailable');
  assert.match(response.body.message, /^EVIDENCE_DIRECTORY is unavailable/);
  assert.deepEqual(await listRows(context, 'evidence'), []);
});

test('accepts the same photo once the directory is writable again', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  await runWithUnwritableDirectory(() => uploadPhoto(context, driver, job, { id: PHOTO_ID }));

  const { status } = await uploadPhoto(context, driver, job, { id: PHOTO_ID });

  assert.equal(status, 201);
});

test('leaves no file when only one size of a photo can be written', async (t) => {
  const { job, driver } = await createTransfer(context, 'taken');
  const rejectWrite = () => Promise.reject(new ServiceUnavailableError('The disk is full'));
  t.mock.method(context.gateways.evidenceStorage, 'writeFile', rejectWrite, { times: 1 });

  await uploadPhoto(context, driver, job);

  assert.deepEqual(await readdir(path.join(context.directory, job.assignmentId)), []);
});
