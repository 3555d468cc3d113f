import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { webBuild } from './webBuild';

/** Builds the app if need be, and serves it on loopback. */
export async function serve({ port }: { port: number; dataDir?: string }) {
  const server = createServer(sirv(webBuild(), { single: true }));
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, close: () => server.close() };
}
