import { once } from 'node:events';
import net from 'node:net';

import { Client } from 'pg';

/** A loopback TCP relay to PostgreSQL, so that a test can take the database away. */
export async function startRelay(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<net.Socket>();
  let state = 'open';

  function forward(from, to) {
    sockets.add(from);
    from.on('data', (chunk) => state === 'open' && to.write(chunk));
    from.on('error', () => to.destroy());
    from.on('close', () => to.destroy());
  }

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  const relay = net.createServer((client) => {
    if (state === 'cut') return client.destroy();
    const database = net.connect(target);
    forward(client, database);
    forward(database, client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((relay.address() as net.AddressInfo).port));
  return {
    url: url.href,
    cut,
    /** Keeps connections up but loses their data, like a dead network link. */
    silence: () => (state = 'silent'),
    restore: () => (state = 'open'),
    close() {
      cut();
      relay.close();
    },
  };
}
