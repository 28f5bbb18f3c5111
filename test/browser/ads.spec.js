import { expect, test } from './support/fixtures.js';

test('outside the consent regions the banner loads unasked', async ({ app }) => {
  await app.open();
  await expect(app.byId('banner')).toBeVisible();
  await app.byId('tab-settings').click();
  await expect(app.byId('latency-value')).toBeVisible();
  await expect(app.byId('ad-privacy')).toBeHidden();
});

test('a slow or failed banner never moves the button', async ({ app }) => {
  await app.open({ banner: 'fail' });
  const place = await app.byId('loop-button').boundingBox();
  await expect(app.byId('banner')).toBeHidden();
  await app.open({ banner: 'slow', hasRoom: false });
  await expect(app.byId('banner')).toBeVisible();
  expect(await app.byId('loop-button').boundingBox()).toEqual(place);
});

for (const locale of ['en-GB', 'en']) {
  test.describe(`with the locale ${locale}`, () => {
    test.use({ locale });

    test('dismissing is not consent, accepting is, and withdrawing removes the banner', async ({
      app,
      page,
    }) => {
      await app.open();
      await expect(app.byId('consent-accept')).toBeVisible();
      await page.keyboard.press('Escape');
      await expect(app.byId('consent-accept')).toBeHidden();
      expect(await app.callsTo('banners')).toEqual([]);

      await app.reopen();
      await app.byId('consent-accept').click();
      await expect(app.byId('banner')).toBeVisible();
      await app.byId('tab-settings').click();
      await app.byId('ad-privacy').click();
      await app.byId('consent-refuse').click();
      await expect(app.byId('banner')).toHaveCount(0);
    });
  });
}
