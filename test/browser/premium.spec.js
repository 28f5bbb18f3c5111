import { query } from '../server/support/servers.js';
import { expect, test } from './support/fixtures.js';

const UNREACHABLE = /Failed to load resource/;

async function buy(app) {
  await app.byId('tab-library').click();
  await app.byId('buy').click();
}

async function expectTier(app, tier) {
  await app.byId('tab-library').click();
  await expect(tier === 'premium' ? app.page.getByText('No saved loops yet') : app.byId('buy')).toBeVisible();
}

const cutOffServer = (page) => page.route('**/entitlement/verify', (route) => route.abort());

test('buying unlocks at once, and lasts through an offline relaunch', async ({ app, page, server }) => {
  app.expectedErrors.push(UNREACHABLE);
  const countRows = async () => (await query(server.databaseUrl, 'SELECT * FROM purchases')).length;
  const rowsBefore = await countRows();
  await app.open({ server: server.port });
  const place = await app.byId('loop-button').boundingBox();
  await buy(app);
  await expect(app.byId('toast')).toHaveText('Premium is unlocked.');
  await expect(app.byId('banner')).toBeHidden();
  await expect.poll(() => app.byId('loop-button').boundingBox()).toEqual(place);
  expect(await countRows()).toBe(rowsBefore + 1);
  expect(await app.callsTo('billing')).toContain('finish');

  await cutOffServer(page);
  await app.reopen();
  await expectTier(app, 'premium');
  expect(await app.callsTo('banners')).toEqual([]);
});

for (const [billing, message] of Object.entries({
  cancel: 'Purchase cancelled.',
  fail: 'did not complete',
  pending: 'The payment is pending',
  refused: 'could not be confirmed',
})) {
  test(`a purchase that ends in "${billing}" says so and unlocks nothing`, async ({ app, page, server }) => {
    await app.open({ server: server.port, billing });
    await buy(app);
    await expect(page.getByRole('alert')).toContainText(message);
    expect(await app.callsTo('billing')).not.toContain('finish');
    await app.button('Back').click();
    await expectTier(app, 'free');
  });
}

test('a slow purchase can be cancelled, and still unlocks if it was paid', async ({ app, server }) => {
  await app.open({ server: server.port, billing: 'slow' });
  await buy(app);
  await expect(app.byId('buy')).toHaveAttribute('aria-busy', 'true');
  await app.button('Cancel').click();
  await expect(app.button('Restore purchase')).toBeVisible();
  await expect(app.byId('toast')).toHaveText('Premium is unlocked.');
});

test('a purchase that could not be verified unlocks at the next launch', async ({ app, page, server }) => {
  app.expectedErrors.push(UNREACHABLE);
  await cutOffServer(page);
  await app.open({ server: server.port });
  await buy(app);
  await expect(page.getByRole('alert')).toContainText('tried again at the next launch');
  await page.unrouteAll();
  await Promise.all([page.waitForResponse('**/entitlement/verify'), app.reopen()]);
  await expect(page.getByText('/ 300')).toBeVisible();
});

test('Restore in Settings unlocks only an account that owns Premium', async ({ app, server }) => {
  for (const [switches, message] of [
    [{}, 'No purchase was found'],
    [{ billing: 'owned', hasRoom: false }, 'Premium is unlocked.'],
  ]) {
    await app.open({ server: server.port, ...switches });
    await app.byId('tab-settings').click();
    await app.button('Restore purchase').click();
    await expect(app.byId('toast')).toContainText(message);
  }
  await expectTier(app, 'premium');
});

test('offline, Upgrade says "Needs connection" until a retry succeeds', async ({ app, page, context }) => {
  await app.open();
  await page.locator('canvas').first().waitFor();
  await context.setOffline(true);
  await app.byId('save').click();
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  await context.setOffline(false);
  await app.button('Try again').click();
  await expect(app.byId('buy')).toBeEnabled();
});
