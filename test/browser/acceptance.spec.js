import { stateColours } from '../../src/constants/theme.js';
import ja from '../../src/locales/ja.js';
import { pitchOf } from '../support/pitch.js';
import { levelOf, noteStarts } from '../support/signals.js';
import { expect, test } from './support/fixtures.js';
import { colourColumns, labelFit } from './support/looks.js';
import { scale, SCALE_HZ, tone } from './support/sounds.js';

/** Each whole note in the next `seconds` of output, as `{ frame, hz }`. */
async function hearNotes(app, seconds) {
  const rate = await app.listening();
  const heard = await app.listen(seconds);
  return noteStarts(heard, rate)
    .filter((frame) => frame + 0.3 * rate < heard.length)
    .map((frame) => ({ frame, hz: pitchOf(heard.subarray(frame + 0.05 * rate, frame + 0.3 * rate), rate) }));
}

const nearestNote = (hz) => SCALE_HZ.find((note) => Math.abs(1200 * Math.log2(hz / note)) < 2);

test('1. a four-second take loops, with its waveform and playhead moving', async ({ app }) => {
  await app.open();
  await app.take(4, scale);
  await expect(app.label).toHaveText('Overdub');
  const { lengthMs, lengthFrames } = await app.storedSession();
  expect(Math.abs(lengthMs - 4000)).toBeLessThan(300);

  const notes = await hearNotes(app, 5.6);
  expect(notes[4].frame - notes[0].frame).toBe(lengthFrames);
  expect(new Set(notes.map(({ hz }) => nearestNote(hz)))).toEqual(new Set(SCALE_HZ));

  const playheadX = async () => (await app.byId('playhead').boundingBox()).x;
  const firstX = await playheadX();
  await expect.poll(async () => Math.abs((await playheadX()) - firstX)).toBeGreaterThan(50);
  const tallestPlayed = async () =>
    Math.max(...(await colourColumns(app.byId('waveform'), stateColours.playing)));
  await expect.poll(tallestPlayed).toBeGreaterThan(0.5);
});

test('2. the free tier closes the loop at 30.0 s', async ({ app }) => {
  await app.open();
  const rate = await app.listening();
  await app.play(scale(rate));
  await app.tap();
  await expect(app.label).toHaveText('Overdub', { timeout: 45_000 });
  await expect(app.byId('loop-seconds')).toHaveText('30.0');
  await expect(app.byId('advice')).toContainText('Premium');
  expect((await app.storedSession()).lengthFrames).toBe(30 * rate);
});

test('3. an overdub makes two layers, undo leaves one and redo restores two', async ({ app }) => {
  await app.open();
  const rate = await app.listening();
  async function expectLayers(count, tones) {
    await expect(app.byId('layer-count')).toHaveText(count);
    await app.listen(0.3);
    const heard = await app.listen(1.5);
    expect([220, 550].filter((hz) => levelOf(heard, hz, rate) > 0.05)).toEqual(tones);
  }
  await app.take(1.2, tone(220, 1.5));
  await app.take(0.8, tone(550));
  await expectLayers('2', [220, 550]);
  await app.byId('undo').click();
  await expectLayers('1', [220]);
  await app.byId('redo').click();
  await expectLayers('2', [220, 550]);
});

test('4. a new overdub after an undo disables Redo', async ({ app }) => {
  await app.open();
  await app.take(1, tone(220));
  await app.take(0.6, tone(330));
  await app.byId('undo').click();
  await expect(app.byId('redo')).toBeEnabled();
  await app.take(0.6, tone(440));
  await expect(app.byId('layer-count')).toHaveText('2');
  await expect(app.byId('redo')).toBeDisabled();
});

test('5. the speed chip opens Upgrade for a free player', async ({ app }) => {
  await app.open();
  await app.byId('speed').click();
  await expect(app.byId('buy')).toHaveText('Buy · $4.99');
});

test('6. 0.5x doubles the lap at the same pitch, and refuses an overdub', async ({ app }) => {
  await app.open({ premium: true });
  await app.take(2, scale);
  await app.byId('speed').click();
  await app.byId('speed').click();
  await expect(app.byId('speed')).toHaveText('0.5x');
  // The rest of the lap in which the speed changed is rendered apart, so the period is read after it.
  const { lengthFrames, lengthMs } = await app.storedSession();
  await app.listen(1 + (2 * lengthMs) / 1000);

  const notes = await hearNotes(app, 7);
  expect(Math.abs(notes[2].frame - notes[0].frame - 2 * lengthFrames)).toBeLessThanOrEqual(1);
  expect(new Set(notes.map(({ hz }) => nearestNote(hz)))).toEqual(new Set(SCALE_HZ.slice(0, 2)));

  await app.tap();
  await expect(app.label).toHaveText('Set 1.0x to overdub');
  expect(await app.storedSession()).toMatchObject({ state: 'playing', take: null });
});

test('7. A-B repeats only 1 s to 2 s, and a 100 ms section is rejected', async ({ app }) => {
  await app.open({ premium: true });
  await app.take(3, scale);
  await app.byId('ab-toggle').click();
  const { lengthMs, sampleRate } = await app.storedSession();
  const pixelsPerMs = (await app.byId('waveform').boundingBox()).width / lengthMs;
  await app.drag(app.byId('handle-a'), 1000 * pixelsPerMs);
  await app.drag(app.byId('handle-b'), (2000 - lengthMs) * pixelsPerMs);
  await expect.poll(app.storedSession).toMatchObject({ aMs: 1000, bMs: 2000 });
  await app.listen(0.5);

  const notes = await hearNotes(app, 3.6);
  expect(new Set(notes.map(({ hz }) => nearestNote(hz)))).toEqual(new Set([SCALE_HZ[1]]));
  expect(notes[2].frame - notes[0].frame).toBe(2 * sampleRate);

  await app.drag(app.byId('handle-b'), -900 * pixelsPerMs);
  await expect(app.byId('toast')).toContainText('250 ms');
  await expect.poll(app.storedSession).toMatchObject({ aMs: 1000, bMs: 1250 });
});

test('8. "Riff A" loads with the same length after the app is killed', async ({ app }) => {
  await app.open({ premium: true });
  await app.take(2, scale);
  const { lengthFrames } = await app.storedSession();
  await app.save('Riff A');
  await app.byId('clear').click();
  await app.byId('confirm').click();
  await app.reopen();

  await app.byId('tab-library').click();
  await app.page.getByText('Riff A').click();
  await expect(app.label).toHaveText('Resume');
  await app.tap();
  const notes = await hearNotes(app, 3.6);
  expect(notes[2].frame - notes[0].frame).toBe(lengthFrames);
});

test('9. export gives an audio file of the loop’s duration', async ({ app }) => {
  await app.open({ premium: true });
  await app.take(2, scale);
  await app.save('Riff A');
  await app.byId('tab-library').click();
  const { name, wav } = await app.download();
  const { lengthFrames, sampleRate } = await app.storedSession();
  const samples = Float32Array.from(wav.getSamples(), (sample) => sample / 32768);
  expect([name, wav.fmt.sampleRate, samples.length]).toEqual(['Riff A.wav', sampleRate, lengthFrames]);
  expect(noteStarts(samples, sampleRate)).toHaveLength(2);
});

test.describe(() => {
  test.use({ locale: 'en-DE' });

  test('10. refusing consent in Germany asks for no ad, and Settings shows it', async ({
    app,
    page,
    site,
  }) => {
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await app.open();
    await app.byId('consent-refuse').click();
    await app.byId('tab-settings').click();
    await expect(app.byId('ad-privacy')).toHaveText(/Ad privacy settings.*Denied/);
    expect(await app.callsTo('banners')).toEqual([]);
    expect([...origins]).toEqual([site]);
  });
});

test.describe(() => {
  test.use({ locale: 'ja-JP', viewport: { width: 320, height: 568 } });

  test('11. a Japanese device gets Japanese, with the label inside the circle', async ({ app }) => {
    await app.open();
    await expect(app.label).toHaveText('録音');
    await expect(app.byId('tab-settings')).toContainText(ja.tabs.settings);
    const { reach, size } = await labelFit(app);
    expect(reach).toBeLessThan(1);
    expect(size).toBeGreaterThanOrEqual(14);
  });
});

test('12. Record with the microphone denied shows the card and changes nothing', async ({ app, context }) => {
  // With no answer set, headless Chromium refuses as soon as it is asked.
  await context.clearPermissions();
  await app.open();
  await expect(app.byId('microphone-card')).toBeHidden();
  await app.tap();
  await expect(app.byId('microphone-card')).toContainText('The microphone is blocked');
  await expect(app.byId('loop-button')).toBeDisabled();
  await app.tap();
  await expect(app.label).toHaveText('Record');

  await context.grantPermissions(['microphone']);
  await app.button('Try again').click();
  await expect(app.byId('loop-button')).toBeEnabled();
  await expect(app.byId('layer-count')).toHaveText('0');
});
