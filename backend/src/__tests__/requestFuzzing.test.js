import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createCorruptBytesArbitrary, hubTextArbitrary } from './faults/fuzzing/invalidValues.js';
import {
  createChangesArbitrary,
  getOperationPath,
  listOperationsWithInput,
  sendOperation,
} from './faults/fuzzing/operations.js';
import { createValidValueSource } from './faults/fuzzing/validValues.js';
import { FAULT_SEED, FUZZ_RUN_COUNT, RAISED_REQUEST_LIMITS } from './faults/settings.js';
import { registerDriver } from './support/accountBuilders.js';
import { connectToHub, openHubSocket } from './support/hubClient.js';
import { buildImage } from './support/jobBuilders.js';
import { createTransfer, fetchResource } from './support/jobRequests.js';
import { createTestContext } from './support/testContext.js';

const PROPERTY_OPTIONS = { seed: FAULT_SEED, numRuns: FUZZ_RUN_COUNT, unbiased: true };

const BODIES_BY_CONTENT_TYPE = {
  'application/json': '{"email":"luke@example.com","ids":[],"__proto__":{},"version":1e999}',
  'application/json; charset=utf-16': '[{"alertArea":{"lat":0,"lng":0,"radiusKm":1}}]',
  'application/x-www-form-urlencoded': 'email=%E0%A4%A&ids[]=1&token=a&token=b',
  'multipart/form-data; boundary=b':
    '--b\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\nbytes\r\n--b--\r\n',
  'multipart/form-data': '--',
  'text/plain': 'text',
  ';': '{}',
};

const context = createTestContext({ requestLimits: RAISED_REQUEST_LIMITS });

async function fetchOperations() {
  return listOperationsWithInput(await fetchResource(context, undefined, '/openapi.json'));
}

function assertSuccessOrClientError({ status, body }, operation) {
  const isClientError = status >= 400 && status < 500 && typeof body.code === 'string';
  assert.ok(status < 300 || isClientError, `${operation.name} responded ${status} ${JSON.stringify(body)}`);
}

/** Resolves to the number of changed requests that `operation` accepted. */
async function fuzzOperation(operation, arrangeValidValues) {
  const photo = await buildImage().jpeg().toBuffer();
  let validValues = await arrangeValidValues(operation);
  let acceptedCount = 0;

  async function sendWithChanges(changes) {
    const response = await sendOperation(context, operation, { ...validValues, photo, ...changes });
    // These methods consume an id, a version or a token.
    if (response.status < 300 && ['POST', 'PATCH'].includes(operation.method)) {
      validValues = await arrangeValidValues(operation);
    }
    return response;
  }

  const { status, body } = await sendWithChanges({});
  assert.ok(status < 300, `validValues.js lacks the values of ${operation.name}: ${body.message}`);
  const property = fc.asyncProperty(createChangesArbitrary(operation, photo), async (changes) => {
    const response = await sendWithChanges(changes);
    assertSuccessOrClientError(response, operation);
    acceptedCount += response.status < 300 ? 1 : 0;
  });
  await fc.assert(property, PROPERTY_OPTIONS);
  return acceptedCount;
}

test('responds without a server error when fields of a valid request are replaced', async (t) => {
  const arrangeValidValues = await createValidValueSource(context);
  const operations = await fetchOperations();
  let acceptedCount = 0;

  for (const operation of operations) {
    acceptedCount += await fuzzOperation(operation, arrangeValidValues);
  }

  t.diagnostic(
    `${operations.length} operations accepted ${acceptedCount} of ${operations.length * FUZZ_RUN_COUNT} requests`,
  );
});

test('responds without a server error to a corrupt body of any content type', async () => {
  const { job, driver } = await createTransfer(context, 'taken');
  const operations = (await fetchOperations()).filter(({ method }) => method !== 'GET');
  const requestArbitraries = Object.entries(BODIES_BY_CONTENT_TYPE).map(([contentType, text]) =>
    fc.record({
      headers: fc.constant({ 'content-type': contentType }),
      body: fc.oneof(fc.constant(text), createCorruptBytesArbitrary(Buffer.from(text)), fc.json()),
    }),
  );

  const property = fc.asyncProperty(
    fc.constantFrom(...operations),
    fc.oneof(...requestArbitraries),
    async (operation, request) => {
      const path = getOperationPath(operation, job.id);

      assertSuccessOrClientError(
        await context.sendRequest(operation.method, path, { ...request, user: driver }),
        operation,
      );
    },
  );

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5 * FUZZ_RUN_COUNT });
});

test('keeps serving a hub client while others send arbitrary frames', async () => {
  const driver = await registerDriver(context);
  const healthyClient = await connectToHub(context, driver);
  const framesArbitrary = fc.array(fc.oneof(hubTextArbitrary, fc.uint8Array({ maxLength: 5000, size: 'max' })), {
    maxLength: 4,
  });
  const property = fc.asyncProperty(fc.boolean(), framesArbitrary, async (hasHandshake, frames) => {
    const { socket, closed } = await (hasHandshake ? connectToHub : openHubSocket)(context, driver);
    frames.forEach((frame) => socket.send(frame));
    socket.close();
    await closed;
  });

  await fc.assert(property, PROPERTY_OPTIONS);
  await createTransfer(context, 'open', { driver });

  assert.equal((await healthyClient.readEvents('jobChanged')).length, 1);
});
