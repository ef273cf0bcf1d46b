import { EventEmitter } from 'node:events';
import net from 'node:net';
import { listenOnLoopback } from './loopbackServers.js';

/**
 * Forwards to the server of `targetUrl` until the test `t` ends.
 * `traffic` emits "request" after each chunk that a client sends, before the server can respond to it.
 */
export async function startTcpProxy(t, targetUrl, defaultPort) {
  const { hostname, port } = new URL(targetUrl);
  const clientSockets = new Set();
  const traffic = new EventEmitter();
  let isAvailable = true;
  let isResponsive = true;

  /** While it is not available, the proxy drops every connection. */
  function setAvailable(value) {
    isAvailable = value;
    if (!isAvailable) {
      clientSockets.forEach((socket) => socket.destroy());
    }
  }

  /** While it is not responsive, neither side receives data or learns of a close, as in a network partition. */
  function setResponsive(value) {
    isResponsive = value;
  }

  function forwardSocket(source, destination) {
    source.on('data', (chunk) => isResponsive && destination.write(chunk));
    source.on('close', () => (isResponsive ? destination.end() : destination.unref()));
    source.on('error', () => source.destroy());
  }

  const server = net.createServer({ noDelay: true }, (clientSocket) => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = net.connect({ port: port || defaultPort, host: hostname, noDelay: true });
    forwardSocket(clientSocket, targetSocket);
    forwardSocket(targetSocket, clientSocket);
    clientSockets.add(clientSocket);
    clientSocket.on('data', () => traffic.emit('request'));
    clientSocket.on('close', () => clientSockets.delete(clientSocket));
  });
  t.after(() => server.close());
  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server)}`;
  return { url: proxyUrl.href, traffic, setAvailable, setResponsive };
}
