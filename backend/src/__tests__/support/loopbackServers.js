// Each server runs on a free loopback port until the test `t` ends.
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAIL_TIMEOUT_MS = 120_000;

export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** `getResponse({ method, url, headers, text })` returns `{ status?, body? }`, or nothing to let the request time out. */
export async function startHttpStub(t, getResponse) {
  const requests = [];
  const server = http.createServer(async (request, response) => {
    const { method, url, headers } = request;
    const text = await readText(request);
    requests.push({ method, url, headers, text });
    const result = await getResponse({ method, url, headers, text });
    if (result) {
      response.writeHead(result.status ?? 200, { 'content-type': 'application/json' }).end(JSON.stringify(result.body));
    }
  });
  t.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${await listenOnLoopback(server)}`, requests };
}

/** `firstMail` resolves to the first mail that the server accepts, parsed. */
export async function startSmtpServer(t, options) {
  const emitter = new EventEmitter();
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      emitter.emit('mail', await simpleParser(stream));
      callback();
    },
    ...options,
  });
  // A client that refuses the certificate ends the handshake, which the server reports as an error.
  smtpServer.on('error', () => {});
  t.after(() => smtpServer.close());
  const firstMail = once(emitter, 'mail', { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) }).then(([mail]) => mail);
  // A test that expects no mail never awaits `firstMail`.
  firstMail.catch(() => {});
  return { url: `smtp://127.0.0.1:${await listenOnLoopback(smtpServer.server)}`, firstMail };
}
