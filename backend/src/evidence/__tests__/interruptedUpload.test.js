import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { test } from 'node:test';
import { RECOVERY_WAIT_OPTIONS } from '../../__tests__/faults/settings.js';
import { createTransfer } from '../../__tests__/support/jobRequests.js';
import { createTestContext } from '../../__tests__/support/testContext.js';

const PARTIAL_BODY = '--b\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\nfirst bytes';

const context = createTestContext();

test('ends an upload whose client disconnects in the middle of the photo', async (t) => {
  const { job, driver } = await createTransfer(context, 'taken');
  const origin = await context.app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { authorization: `Bearer ${driver.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const clientRequest = http.request(`${origin}/jobs/${job.id}/evidence`, { method: 'POST', headers });
  clientRequest.write(PARTIAL_BODY);
  const [serverRequest, serverResponse] = await once(context.app.server, 'request');
  await t.waitFor(() => assert.ok(serverRequest.readableDidRead), RECOVERY_WAIT_OPTIONS);

  await once(clientRequest.destroy(), 'error');

  await t.waitFor(() => assert.equal(serverResponse.statusCode, 400), RECOVERY_WAIT_OPTIONS);
});
