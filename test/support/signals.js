// Making and measuring sound in tests.

export function sine(hz, frames, sampleRate, { level = 0.3, phase = 0 } = {}) {
  return new Float32Array(frames).map(
    (_, i) => level * Math.sin(phase + (2 * Math.PI * hz * i) / sampleRate),
  );
}

export const toDb = (amplitude) => 20 * Math.log10(amplitude);

export const peakOf = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export const rmsOf = (samples) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

/** The largest jump between neighbouring samples, which is where a click shows. */
export const largestStep = (samples) =>
  samples.reduce((step, sample, i) => (i ? Math.max(step, Math.abs(sample - samples[i - 1])) : 0), 0);

export function readCircle(circle, from, frames) {
  const samples = new Float32Array(frames);
  circle.read(samples, from);
  return samples;
}

/** The result of sliced work, without the pauses. */
export function finish(work) {
  for (;;) {
    const { done, value } = work.next();
    if (done) return value;
  }
}

/** A single-sample tick after `offset` frames of silence. */
export function impulse(offset = 0, level = 0.5) {
  const samples = new Float32Array(offset + 1);
  samples[offset] = level;
  return samples;
}

/** The frames that are louder than `level`. */
export const framesAbove = (samples, level) =>
  [...samples.keys()].filter((i) => Math.abs(samples[i]) > level);

/** A lap turned to start on its loudest sample, so that two hearings of it can be compared exactly. */
export function fromLoudest(lap) {
  const peak = peakOf(lap);
  const first = lap.findIndex((sample) => Math.abs(sample) === peak);
  return lap.map((_, i) => lap[(first + i) % lap.length]);
}

export const largestDifference = (a, b) =>
  a.length === b.length ? peakOf(a.map((sample, i) => sample - b[i])) : Infinity;

/** The frames at which notes start, where silence lies between them. */
export const noteStarts = (sound, sampleRate) =>
  framesAbove(sound, 0.05).filter((frame, i, all) => frame - (all[i - 1] ?? 0) > sampleRate / 10);

/** The amplitude of one frequency at its strongest, over windows of a tenth of a second. */
export function levelOf(sound, hz, sampleRate) {
  const window = sampleRate / 10;
  const waves = [0, Math.PI / 2].map((phase) => sine(hz, window, sampleRate, { level: 2 / window, phase }));
  const likeness = (wave, from) => wave.reduce((sum, value, i) => sum + value * sound[from + i], 0);
  return Math.max(
    ...Array.from({ length: Math.floor(sound.length / window) }, (_, n) =>
      Math.hypot(...waves.map((wave) => likeness(wave, n * window))),
    ),
  );
}
