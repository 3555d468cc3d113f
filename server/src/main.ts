import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { openPostgres } from './db/postgres';
import { sweep } from './db/sweep';
import { logFault } from './errors';
import { googleIssuer } from './google';
import { listen } from './listen';
import { readSettings } from './settings';

// The production entry point. Nothing under demo/ may be imported from here; a test holds to that.
async function start() {
  const settings = readSettings(process.env);
  const { db, close } = await openPostgres(settings.databaseUrl);
  const app = createApp({ issuer: googleIssuer(settings.clientIds), database: async () => db });
  const server = await listen(app, settings.host, settings.port);
  console.log(`Listening on ${settings.host}:${(server.address() as AddressInfo).port}`);

  setInterval(() => sweep(db).catch((fault) => logFault('sweep', fault)), 3_600_000).unref();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close(close));
}

start().catch(({ message, code }: NodeJS.ErrnoException) => {
  console.error(`The server cannot start: ${message || code}`);
  process.exit(1);
});
