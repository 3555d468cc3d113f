import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { ApiEnv } from './routes/context';

export async function listen(app: Hono<ApiEnv>, host: string, port: number): Promise<Server> {
  // Node's own limit of five minutes a request would cut off a large upload on a slow line.
  const options = { requestTimeout: 2 * 3_600_000, keepAliveTimeout: 65_000 };
  const server = createServer(options, getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  // A connection on which nothing moves is dropped much sooner.
  server.setTimeout(60_000);
  await once(server.listen(port, host), 'listening');
  return server;
}
