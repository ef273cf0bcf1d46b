import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startHttpStub, startSmtpServer } from '../../__tests__/support/loopbackServers.js';
import { createSmtpMailGateway } from '../smtpMailGateway.js';
import { createWhatsappMessageGateway } from '../whatsappMessageGateway.js';

describe('SMTP', () => {
  const MAIL = {
    to: 'elif@example.com',
    subject: 'Şifrenizi sıfırlayın',
    text: `Bağlantı: https://example.com/?token=${'a'.repeat(80)}`,
  };

  function sendMail({ url }) {
    return createSmtpMailGateway({ url, from: 'Kerbline <no-reply@example.com>' }).send(MAIL);
  }

  test('delivers non-ASCII text and a long link unchanged', async (t) => {
    const server = await startSmtpServer(t);

    await sendMail(server);

    const { from, to, subject, text } = await server.firstMail;
    assert.deepEqual({ to: to.text, subject, text: text.trim() }, MAIL);
    assert.deepEqual(from.value, [{ name: 'Kerbline', address: 'no-reply@example.com' }]);
  });

  for (const [protocol, secure] of [
    ['smtps', true],
    ['smtp', false],
  ]) {
    test(`signs in over TLS with the percent-encoded credentials of an ${protocol}:// URL`, async (t) => {
      const onAuth = t.mock.fn((credentials, session, callback) => callback(null, { user: credentials.username }));
      const { host } = new URL((await startSmtpServer(t, { secure, disabledCommands: [], onAuth })).url);

      // The loopback server's certificate is self-signed.
      await sendMail({ url: `${protocol}://jobs%40example.com:50%25%3Aoff@${host}?tls.rejectUnauthorized=false` });

      const [{ username, password }, session] = onAuth.mock.calls[0].arguments;
      assert.deepEqual([username, password, session.secure], ['jobs@example.com', '50%:off', true]);
    });
  }

  test('rejects a server whose certificate is not trusted', async (t) => {
    const server = await startSmtpServer(t, { disabledCommands: ['AUTH'] });

    await assert.rejects(sendMail(server), /certificate/);
  });

  test('rejects a server without STARTTLS when the URL has requireTLS', async (t) => {
    const { url } = await startSmtpServer(t);

    await assert.rejects(sendMail({ url: `${url}?requireTLS=true` }), /STARTTLS/);
  });

  test('rejects when the server refuses the recipient', async (t) => {
    const server = await startSmtpServer(t, {
      onRcptTo: (address, session, callback) => callback(new Error('No such mailbox')),
    });

    await assert.rejects(sendMail(server), /No such mailbox/);
  });
});

describe('WhatsApp', () => {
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
});
