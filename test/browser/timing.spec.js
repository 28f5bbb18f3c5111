import { stateColours } from '../../src/constants/theme.js';
import { framesAbove, impulse, noteStarts } from '../support/signals.js';
import { expect, test } from './support/fixtures.js';
import { colourColumns } from './support/looks.js';

for (const roundTripMs of [23, 300]) {
  test(`after Measure, an overdub lands within 1 ms over a ${roundTripMs} ms round trip`, async ({
    app,
    page,
  }) => {
    const setBleed = (gain) => page.evaluate((bleed) => window.room.setBleed(bleed), gain);
    await app.open({ roundTripMs });
    const rate = await app.listening();
    await setBleed(0.5);
    await app.byId('tab-settings').click();
    await app.byId('measure-latency').click();
    await expect(app.byId('latency-value')).toHaveText(`${roundTripMs} ms`);

    // The microphone hears the loop itself, as it would a player who is exactly in time.
    await app.byId('tab-looper').click();
    await app.take(1.5, () => impulse(rate));
    const [before] = (await app.listen(1.8)).sort().slice(-1);
    await app.take(1.8, () => impulse(0, 0));
    const heard = await app.listen(1.8);
    const ticks = framesAbove(heard, 0.05).filter((frame, _, [first]) => frame - first < rate);
    expect(ticks.at(-1) - ticks[0]).toBeLessThanOrEqual(rate / 1000);
    expect(ticks.reduce((sum, frame) => sum + heard[frame], 0)).toBeGreaterThan(1.3 * before);

    await app.reopen();
    await app.byId('tab-settings').click();
    await expect(app.byId('latency-value')).toHaveText(`${roundTripMs} ms`);
  });
}

test('Measure changes nothing in a silent room, and says what to do', async ({ app, page }) => {
  await app.open();
  await app.listening();
  await app.byId('tab-settings').click();
  const offset = await app.byId('latency-value').textContent();
  await app.byId('measure-latency').click();
  await expect(page.getByText('Turn the volume up')).toBeVisible();
  await expect(app.byId('latency-value')).toHaveText(offset);
});

test('the count-in clicks four times and counts on the button', async ({ app }) => {
  await app.open();
  const rate = await app.listening();
  await app.byId('tab-settings').click();
  await app.byId('count-in').click();
  await app.byId('tab-looper').click();
  const hearing = app.listen(4);
  await app.listen(0.2);
  await app.tap();
  await expect(app.label).toHaveText(/^[1-4]$/);
  await expect(app.label).toHaveText('Play');
  expect(noteStarts(await hearing, rate)).toHaveLength(4);
});

test('a quiet tick is drawn at full height, where it sounds', async ({ app }) => {
  await app.open({ premium: true });
  await app.take(2, (rate) => impulse(1.3 * rate, 0.01));
  await app.save();
  await app.byId('tab-library').click();
  const samples = (await app.download()).wav.getSamples();
  await app.byId('tab-looper').click();

  await expect(async () => {
    const columns = await colourColumns(app.byId('waveform'), stateColours.playing);
    const soundsAt = (samples.findIndex(Boolean) / samples.length) * columns.length;
    expect(Math.abs(columns.findIndex((share) => share > 0.7) - soundsAt)).toBeLessThan(4.5);
  }).toPass({ intervals: [100], timeout: 20_000 });
});
