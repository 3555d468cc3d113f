import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { openPostgres } from './db/postgres';
import { rotateKeys } from './db/rotateKeys';
import { sweep } from './db/sweep';
import { logFault } from './errors';
import { googleIssuer } from './google';
import { listen } from './listen';
import { readSettings } from './settings';

// The production entry point. Nothing under demo/ may be imported from here; a test holds to that.
async function start() {
  const settings = readSettings(process.env);
  const connection = await openPostgres(settings.databaseUrl, settings.keys);
  await rotateKeys(connection);
  const app = createApp({ issuer: googleIssuer(settings.clientIds), store: async () => connection });
  const server = await listen(app, settings.host, settings.port);

  setInterval(() => sweep(connection.db).catch((fault) => logFault('sweep', fault)), 3_600_000).unref();
  function stop() {
    server.close(connection.close);
    // Or a connection whose request ends from now on would be kept alive for another minute.
    setInterval(() => server.closeIdleConnections(), 250).unref();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, stop);
  // Last, since whoever reads this line may send a signal at once.
  console.log(`Listening on ${settings.host}:${(server.address() as AddressInfo).port}`);
}

start().catch(({ message, code }: NodeJS.ErrnoException) => {
  console.error(`The server cannot start: ${message || code}`);
  process.exit(1);
});
