import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSmtpServer } from '../../__tests__/support/loopbackServers.js';
import { createSmtpMailGateway } from '../smtpMailGateway.js';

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
