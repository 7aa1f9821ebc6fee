import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { whenFileEnds } from './testServer';

/** A relay in front of PostgreSQL that can drop every connection, as a restart does. */
export async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let isUp = true;
  const relay = createServer({ noDelay: true }, (socket) => {
    if (!isUp) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  whenFileEnds(() => relay.close());

  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    databaseUrl: url.href,
    goDown() {
      isUp = false;
      for (const socket of sockets) socket.destroy();
    },
    comeBack() {
      isUp = true;
    },
  };
}
