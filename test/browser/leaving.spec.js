import { levelOf } from '../support/signals.js';
import { expect, test } from './support/fixtures.js';
import { tone } from './support/sounds.js';

test('the draft reopens stopped, with its undo and redo', async ({ app }) => {
  await app.open();
  await app.take(1, tone(220, 1.3));
  await app.take(0.7, tone(550));
  await app.byId('undo').click();
  await expect(app.byId('layer-count')).toHaveText('1');
  await app.reopen();

  await expect(app.label).toHaveText('Resume');
  await app.byId('redo').click();
  await app.tap();
  const [rate, heard] = [await app.listening(), await app.listen(1.2)];
  expect([220, 550].filter((hz) => levelOf(heard, hz, rate) > 0.05)).toEqual([220, 550]);
});

test('a take that was open when the page died comes back', async ({ app }) => {
  await app.open();
  await app.play(tone(220)(await app.listening()));
  await app.tap();
  await app.listen(2.5);
  await app.reopen();
  await expect(app.byId('layer-count')).toHaveText('1');
  expect(Number(await app.byId('loop-seconds').textContent())).toBeGreaterThan(1.8);
});

test('another tab commits the take and plays on, and the background stops', async ({ app, page }) => {
  await app.open();
  const rate = await app.listening();
  await app.play(tone(220)(rate));
  await app.tap();
  await app.listen(0.7);
  await app.byId('tab-settings').click();
  expect(levelOf(await app.listen(0.7), 220, rate)).toBeGreaterThan(0.1);

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(app.storedSession).toMatchObject({ state: 'stopped', layers: [{ index: 0 }] });
});

test('a second browser tab waits until the first is closed', async ({ app, page, context, site }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto(site);
  await expect(second.getByText('Riffwheel is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('loop-button')).toBeVisible();
});

test('a crash offers a restart, and the loop is kept', async ({ app, page }) => {
  app.expectedErrors.push(/a broken screen/);
  await app.open();
  await app.take(1, tone(220));
  await page.evaluate(() => {
    Math.hypot = () => {
      throw new Error('a broken screen');
    };
  });
  await app.take(0.6, tone(330));
  await app.button('Restart').click();
  await expect(app.byId('layer-count')).toHaveText('2');
});

for (const [error, title] of [
  ['NotFoundError', 'No input found'],
  ['NotReadableError', 'The microphone is busy'],
]) {
  test(`a ${error} from the microphone says "${title}"`, async ({ app, page }) => {
    await page.addInitScript((name) => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', name));
    }, error);
    await app.open();
    await app.tap();
    await expect(app.byId('microphone-card')).toContainText(title);
    await expect(app.label).toHaveText('Record');
  });
}

for (const [input, switches] of [
  ['the browser’s own microphone', {}],
  ['the demo guitar', { input: 'demo' }],
]) {
  test(`${input} is recorded`, async ({ app, page }) => {
    await app.open({ hasRoom: false, ...switches });
    await app.tap();
    await expect(app.label).toHaveText('Play');
    await page.waitForTimeout(1500);
    await app.tap();
    expect(Math.max(...(await app.storedSession()).layers[0].peakData)).toBeGreaterThan(1000);
  });
}

test('looping works when the connection was lost before Skia arrived', async ({ app, page }) => {
  app.expectedErrors.push(/wasm|Failed to load|ArrayBuffer|Aborted/i);
  await page.route('**/canvaskit.wasm', (route) => route.abort());
  await app.open();
  await app.take(1, tone(220));
  await expect(app.label).toHaveText('Overdub');
});
