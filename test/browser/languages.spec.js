import { createText } from '../../src/lib/language.js';
import { TRANSLATIONS } from '../../src/locales/index.js';
import { expect, test } from './support/fixtures.js';
import { labelFit } from './support/looks.js';

/** Makes the stored draft's one layer stand for all fifty. */
function fillLayers() {
  const draft = JSON.parse(localStorage.getItem('riffwheel.draft'));
  const layers = Array(50).fill(draft.session.layers[0]);
  Object.assign(draft.session, { layers, speed: 1, abEnabled: false });
  localStorage.setItem('riffwheel.draft', JSON.stringify(draft));
}

for (const locale of Object.keys(TRANSLATIONS)) {
  test.describe(() => {
    test.use({ locale, viewport: { width: 320, height: 568 } });

    test(`every label fits inside the smallest button in ${locale}`, async ({ app, page }) => {
      const { t } = createText([{ languageTag: locale }]);
      async function expectFit(key) {
        await expect(app.label).toHaveText(t(`button.${key}`));
        await expect.poll(async () => (await labelFit(app)).reach, { message: key }).toBeLessThan(1);
        expect((await labelFit(app)).size).toBeGreaterThanOrEqual(14);
      }

      await app.open({ premium: true });
      await expectFit('record');
      await app.listening();
      await app.tap(400);
      await expectFit('play');
      await app.tap();
      await expectFit('overdub');
      await app.byId('ab-toggle').click();
      await expectFit('needsWholeLoop');
      await app.byId('speed').click();
      await expectFit('needsFullSpeed');
      await page.keyboard.down('Space');
      await expectFit('stop');
      await expectFit('resume');
      await page.keyboard.up('Space');

      await page.addInitScript(fillLayers);
      await app.reopen();
      await app.tap();
      await expectFit('layerLimit');
    });
  });
}
