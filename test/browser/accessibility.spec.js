import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures.js';
import { tone } from './support/sounds.js';

async function expectAccessible(page) {
  const findViolations = async () => {
    const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  };
  await expect.poll(findViolations, { timeout: 30_000 }).toEqual([]);
}

test.use({ locale: 'en-GB', contextOptions: { reducedMotion: 'reduce' } });

test('a free player’s screens pass the automated checks of WCAG AA', async ({ app, page }) => {
  await app.open();
  await expectAccessible(page);
  for (const testID of ['consent-accept', 'tab-settings', 'tab-library']) {
    await app.byId(testID).click();
    await expectAccessible(page);
  }
});

test('a Premium player’s screens pass the automated checks of WCAG AA', async ({ app, page }) => {
  await app.open({ premium: true });
  await app.take(1, tone(220));
  await app.hold();
  for (const testID of ['ab-toggle', 'save', 'save-confirm', 'tab-library']) {
    await app.byId(testID).click();
    await expectAccessible(page);
  }
});
