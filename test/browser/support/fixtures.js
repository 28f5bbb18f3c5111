import { test as base, expect } from '@playwright/test';

import { createScratchDatabase } from '../../../dev/database.js';
import { launch } from '../../server/support/servers.js';
import { driveApp } from './driver.js';
import { serveExport } from './site.js';

// Chromium's software renderer says this of any WebGL canvas.
const RENDERER_NOTICE = /GL Driver Message/;

export const test = base.extend({
  site: [
    async ({ browserName: _ }, provide) => {
      const site = await serveExport('dev/dist');
      await provide(site.url);
      site.close();
    },
    { scope: 'worker' },
  ],

  /** The port of the verification server, on a database of its own. */
  server: [
    async ({ browserName: _ }, provide) => {
      const database = await createScratchDatabase();
      const server = launch('dev/server.js', { DATABASE_URL: database.url });
      await provide({ port: await server.port(), databaseUrl: database.url });
      await server.stop();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** Every test also fails on a console error or warning that it has not named in `app.expectedErrors`. */
  async app({ page, site }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (line) => ['error', 'warning'].includes(line.type()) && complaints.push(line.text()));
    const app = { ...driveApp(page, site), expectedErrors: [RENDERER_NOTICE] };
    await provide(app);
    expect(complaints.filter((text) => !app.expectedErrors.some((known) => known.test(text)))).toEqual([]);
  },
});

export { expect };
