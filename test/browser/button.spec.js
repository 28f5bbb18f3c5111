import { peakOf } from '../support/signals.js';
import { expect, test } from './support/fixtures.js';
import { tone } from './support/sounds.js';

test('a take runs from touch-down to touch-down, however long the finger stays', async ({ app, page }) => {
  await app.open();
  await app.listening();
  await page.evaluate(() => {
    window.presses = [];
    addEventListener('pointerdown', () => window.presses.push(window.room.frame()), { capture: true });
  });
  await app.tap(700);
  await app.tap(200);
  const [opened, closed] = await page.evaluate(() => window.presses);
  const { lengthFrames, sampleRate } = await app.storedSession();
  // The page reads its clock late and in steps, so the 10 ms bound is held in test/engine.
  expect(Math.abs(lengthFrames - (closed - opened)) / sampleRate).toBeLessThan(0.1);
});

test('a hold reads Stop, falls silent and adds no layer', async ({ app, page }) => {
  await app.open();
  await app.take(1, tone(220));
  await page.mouse.down();
  await expect(app.label).toHaveText('Stop');
  await expect(app.label).toHaveText('Resume');
  await page.mouse.up();
  await app.listen(0.2);
  expect(peakOf(await app.listen(0.5))).toBe(0);
  await expect(app.byId('layer-count')).toHaveText('1');
});

test('a double-tap while stopped asks before it clears', async ({ app, page }) => {
  await app.open();
  await app.take(1, tone(220));
  await app.hold();
  await app.doubleTap();
  await app.button('Cancel').click();
  await expect(app.label).toHaveText('Resume');
  await page.waitForTimeout(400);
  await app.doubleTap();
  await app.byId('confirm').click();
  await expect(app.label).toHaveText('Record');
});

for (const key of ['Space', 'PageDown']) {
  test(`${key} works the button, hold included, and presses nothing else`, async ({ app, page }) => {
    await app.open();
    await app.listening();
    for (const label of ['Play', 'Overdub', 'Play', 'Overdub']) {
      await page.keyboard.press(key);
      await expect(app.label).toHaveText(label);
      await app.listen(0.6);
    }
    await app.byId('undo').click();
    await page.keyboard.press(key, { delay: 1200 });
    await expect(app.label).toHaveText('Resume');
    await expect(app.byId('layer-count')).toHaveText('1');
  });
}

test('Enter and Escape work the focused button', async ({ app }) => {
  await app.open();
  await app.listening();
  await app.byId('loop-button').press('Enter');
  await expect(app.label).toHaveText('Play');
  await app.listen(0.7);
  await app.byId('loop-button').press('Escape');
  await expect(app.label).toHaveText('Resume');
});

test.describe(() => {
  test.use({ hasTouch: true });

  test('a finger’s tap counts once', async ({ app }) => {
    await app.open();
    await app.listening();
    for (const state of ['recording', 'playing', 'overdubbing']) {
      await app.byId('loop-button').tap();
      await app.listen(0.7);
      expect((await app.storedSession()).state).toBe(state);
    }
  });
});

test('a first take under half a second is "Too short"', async ({ app }) => {
  await app.open();
  await app.listening();
  await app.doubleTap();
  await expect(app.byId('toast')).toHaveText('Too short');
  await expect(app.label).toHaveText('Record');
});

test('the button stays put as hints and the A-B row come and go', async ({ app }) => {
  await app.open({ premium: true });
  const place = await app.byId('loop-button').boundingBox();
  await app.take(1, tone(220));
  await app.take(0.6, tone(330));
  await expect(app.byId('advice')).toContainText('Measure');
  expect(await app.byId('loop-button').boundingBox()).toEqual(place);
  await app.byId('ab-toggle').click();
  await expect(app.button('Move A later')).toBeVisible();
  expect(await app.byId('loop-button').boundingBox()).toEqual(place);
});

test('A and B move in 10 ms steps by their buttons and by arrow keys', async ({ app }) => {
  await app.open({ premium: true });
  await app.take(1, tone(220));
  await app.byId('ab-toggle').click();
  await app.button('Move A later').click();
  await app.byId('handle-a').press('ArrowRight');
  await expect(app.byId('handle-a')).toHaveAttribute('aria-valuenow', '20');
});

test('the button still works after a pedal key lifts behind a sheet, and ignores a right-click', async ({
  app,
  page,
}) => {
  await app.open();
  await app.take(1, tone(220));
  await app.hold();
  await page.keyboard.down('PageDown');
  await app.byId('clear').click();
  await expect(app.byId('confirm')).toBeVisible();
  await page.keyboard.up('PageDown');
  await page.mouse.click(20, 20);
  await app.byId('loop-button').click({ button: 'right' });
  await app.listen(0.2);
  await app.tap();
  await expect(app.label).toHaveText('Play');
});

test('the Looper follows a resize down to 320 × 568 without overlap', async ({ app, page }) => {
  await app.open();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(app.byId('save')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const parts = ['waveform', 'bpm', 'loop-button', 'save', 'banner', 'tab-looper'];
    const boxes = await Promise.all(parts.map((part) => app.byId(part).boundingBox()));
    boxes.slice(1).forEach(({ y }, i) => expect(y).toBeGreaterThanOrEqual(boxes[i].y + boxes[i].height));
  }).toPass({ timeout: 10_000 });
});
