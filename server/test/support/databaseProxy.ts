import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to `databaseUrl`, through which a test simulates an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let isConnected = true;

  const proxy = createServer((socket) => {
    if (!isConnected) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: proxyUrl.href,
    dropConnections() {
      isConnected = false;
      sockets.forEach((socket) => socket.destroy());
    },
    acceptConnections() {
      isConnected = true;
    },
  };
}
