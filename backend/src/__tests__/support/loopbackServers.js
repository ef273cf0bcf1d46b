// Each server runs on a free loopback port until the test `t` ends.
import { EventEmitter, once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

async function listenOnLoopback(server) {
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
  t.after(() => smtpServer.close());
  const firstMail = once(emitter, 'mail').then(([mail]) => mail);
  return { url: `smtp://127.0.0.1:${await listenOnLoopback(smtpServer.server)}`, firstMail };
}

/** Forwards to the server of `targetUrl`. While it is not available, it drops every connection. */
export async function startTcpProxy(t, targetUrl, defaultPort) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  let isAvailable = true;

  function setAvailable(value) {
    isAvailable = value;
    if (!isAvailable) {
      sockets.forEach((socket) => socket.destroy());
    }
  }

  const server = net.createServer((socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, net.connect(port || defaultPort, hostname), socket, () => sockets.delete(socket));
  });
  t.after(() => server.close());
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  return { url: proxyUrl.href, setAvailable };
}
