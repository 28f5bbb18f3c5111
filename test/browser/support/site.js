import { once } from 'node:events';

import express from 'express';

/** Serves a web export on a free loopback port. */
export async function serveExport(folder) {
  const server = express().use(express.static(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}
