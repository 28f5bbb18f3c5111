import { expect, test } from './support/fixtures.js';
import { tone } from './support/sounds.js';

test.beforeEach(async ({ app }) => {
  await app.open({ premium: true });
  await app.take(1, tone(220));
});

test('names stay text, stay unique and export as a safe file', async ({ app }) => {
  for (const name of ['  Caf\u00e9 🎸 ', 'CAFE\u0301 🎸', ' ', '<b>"リフ"</b> ../x']) await app.save(name);
  await app.byId('tab-library').click();
  await expect(app.byId('saved-loop')).toContainText([
    '<b>"リフ"</b> ../x',
    'Loop ',
    'CAFÉ 🎸 (2)',
    'Café 🎸',
  ]);
  expect((await app.download()).name).toBe('b リフ b .. x.wav');
});

test('Space types in the name field, and a 41-character name is refused', async ({ app, page }) => {
  await app.byId('save').click();
  await app.byId('save-name').fill('x'.repeat(39));
  await page.keyboard.type(' y');
  await expect(page.getByText('Use 40 characters or fewer.')).toBeVisible();
  await expect(app.byId('save-confirm')).toBeDisabled();
  expect((await app.storedSession()).state).toBe('playing');
});

test('a swipe renames, and deleting asks first and spares the draft', async ({ app, page }) => {
  await app.save('Verse');
  await app.byId('tab-library').click();
  await app.drag(app.byId('saved-loop'), -160);
  await app.button('Rename').click();
  await app.byId('save-name').fill('Chorus');
  await app.byId('save-name').press('Enter');
  await expect(app.byId('saved-loop')).toContainText('Chorus');
  await expect(app.button('Rename')).toBeHidden();

  await app.choose('Delete');
  await app.byId('confirm').click();
  await expect(page.getByText('No saved loops yet — save one from the Looper.')).toBeVisible();
  await app.reopen();
  await expect(app.byId('layer-count')).toHaveText('1');
});

test('loading asks before replacing unsaved work, and brings layers, speed and A-B', async ({ app }) => {
  await app.take(0.6, tone(330));
  await app.byId('speed').click();
  await app.byId('ab-toggle').click();
  await app.save('Drill');
  await app.byId('undo').click();
  await app.byId('undo').click();
  await app.take(1, tone(440));

  await app.byId('tab-library').click();
  await app.byId('saved-loop').click();
  await expect(app.byId('confirm')).toHaveText('Replace');
  await app.byId('confirm').click();
  await expect(app.byId('layer-count')).toHaveText('2');
  await expect(app.byId('speed')).toHaveText('0.75x');
  await expect(app.byId('ab-toggle')).toBeChecked();
});

test('a full disk fails the save with a message, and keeps the typed name', async ({ app, page }) => {
  await page.evaluate(() => {
    IDBObjectStore.prototype.add = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await app.byId('save').click();
  await app.byId('save-name').fill('Riff A');
  await app.byId('save-confirm').click();
  await expect(app.byId('toast')).toContainText('Could not save');
  await expect(app.byId('save-name')).toHaveValue('Riff A');
  await app.reopen();
  await expect(app.byId('layer-count')).toHaveText('1');
});
