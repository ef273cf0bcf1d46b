import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startHttpStub } from '../../__tests__/support/loopbackServers.js';
import { createWhatsappMessageGateway } from '../whatsappMessageGateway.js';

const ACCEPTED_RESPONSE = { body: { messages: [{ id: 'wamid.1' }] } };
const DETAILS = {
  pickupAt: '2027-01-12T11:00:00.000Z',
  tz: 'Europe/Malta',
  pickupArea: 'Malta\n Airport',
  dropoffArea: 'Mdina',
};

/** Resolves to the request that the API received. */
async function sendMessage(t, { response, timeoutMs, ...overrides }) {
  const { url, requests } = await startHttpStub(t, () => response);
  const gateway = createWhatsappMessageGateway({
    apiUrl: `${url}/v23.0`,
    phoneNumberId: '1001',
    accessToken: 'secret',
    timeoutMs,
  });
  await gateway.send({
    phone: '+35679000142',
    language: 'en',
    kind: 'confirm_reminder',
    details: DETAILS,
    ...overrides,
  });
  return requests[0];
}

test("posts to the sender's messages endpoint with the access token", async (t) => {
  const { url, headers, text } = await sendMessage(t, { response: ACCEPTED_RESPONSE });

  assert.deepEqual([url, headers.authorization], ['/v23.0/1001/messages', 'Bearer secret']);
  assert.partialDeepStrictEqual(JSON.parse(text), {
    messaging_product: 'whatsapp',
    to: '+35679000142',
    type: 'template',
  });
});

const TEMPLATE_CASES = [
  { kind: 'confirm_reminder', language: 'en', values: ['Malta Airport → Mdina', '12 Jan, 12:00', '11:00'] },
  { kind: 'cancelled', language: 'tr', values: ['Malta Airport → Mdina', '12 Oca 12:00'] },
];

for (const { kind, language, values } of TEMPLATE_CASES) {
  test(`fills the ${kind} template in language ${language} with times in the job's zone`, async (t) => {
    const { text } = await sendMessage(t, { response: ACCEPTED_RESPONSE, kind, language });

    assert.deepEqual(JSON.parse(text).template, {
      name: `kerbline_${kind}`,
      language: { policy: 'deterministic', code: language },
      components: [{ type: 'body', parameters: values.map((value) => ({ type: 'text', text: value })) }],
    });
  });
}

test('rejects with the code of an API error', async (t) => {
  const response = { status: 400, body: { error: { code: 132001, message: 'Template does not exist' } } };

  await assert.rejects(sendMessage(t, { response }), /status 400, code 132001/);
});

test('rejects an empty response', async (t) => {
  await assert.rejects(sendMessage(t, { response: {} }), /accepted no message: status 200/);
});

test('rejects when the API does not respond', async (t) => {
  await assert.rejects(sendMessage(t, { response: undefined, timeoutMs: 20 }), { name: 'TimeoutError' });
});
