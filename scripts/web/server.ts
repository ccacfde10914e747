import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { WEB_BUILD } from './exportWeb';

// The browser itself then refuses any request to another host.
const POLICY =
  "default-src 'self' blob: data:; script-src 'self' 'unsafe-eval'; style-src 'self' 'unsafe-inline'";

/** Serves the browser build on loopback. Port 0 takes any free one. */
export async function serveWeb(port: number): Promise<{ server: Server; origin: string }> {
  const serveFile = sirv(WEB_BUILD, {
    single: true,
    etag: true,
    setHeaders(response) {
      response.setHeader('Content-Security-Policy', POLICY);
      response.setHeader('Cache-Control', 'no-cache');
    },
  });
  const server = createServer(serveFile).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}` };
}
