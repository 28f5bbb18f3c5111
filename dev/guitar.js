// A synthesised guitar, for the demo input, the tests and the benchmark.

export const midiToHz = (midi) => 440 * 2 ** ((midi - 69) / 12);

/** Repeatable numbers in [0, 1). */
export function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    const stirred = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    const mixed = Math.imul(stirred ^ (stirred >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
}

const PARTIALS = 24;
const PICK_POSITION = 0.17;
const PICK_SECONDS = 0.003;
const DAMPING_SECONDS = 0.02;

/** One picked note: decaying harmonics at an exact pitch, and the pick's own noise. */
export function pluck({ hz, seconds, sampleRate, level = 0.3, seed = 1 }) {
  const note = new Float32Array(Math.round(seconds * sampleRate));
  for (let partial = 1; partial <= PARTIALS && partial * hz < sampleRate / 2.2; partial++) {
    const turn = (2 * Math.PI * partial * hz) / sampleRate;
    const decay = Math.exp(-(1.2 + 0.7 * partial) / sampleRate);
    const [cos, sin] = [decay * Math.cos(turn), decay * Math.sin(turn)];
    let re = (0.7 * level * Math.sin(Math.PI * partial * PICK_POSITION)) / partial;
    let im = 0;
    for (let i = 0; i < note.length; i++) {
      note[i] += im;
      const turned = re * cos - im * sin;
      im = re * sin + im * cos;
      re = turned;
    }
  }
  const random = seededRandom(seed);
  const pickFrames = PICK_SECONDS * sampleRate;
  for (let i = 0; i < Math.min(note.length, 8 * pickFrames); i++) {
    note[i] += level * (random() - 0.5) * Math.exp(-i / pickFrames);
  }
  const dampingFrames = Math.min(note.length, Math.round(DAMPING_SECONDS * sampleRate));
  for (let i = 0; i < dampingFrames; i++) note[note.length - 1 - i] *= i / dampingFrames;
  return note;
}

/** Mixes notes `{ at, hz, seconds, level }` into a phrase. What rings past its end wraps to its start. */
export function phrase(notes, { seconds, sampleRate }) {
  const sound = new Float32Array(Math.round(seconds * sampleRate));
  notes.forEach((note, index) => {
    const start = Math.round(note.at * sampleRate) + sound.length;
    const samples = pluck({ seed: index + 1, ...note, sampleRate });
    for (let i = 0; i < samples.length; i++) sound[(start + i) % sound.length] += samples[i];
  });
  return sound;
}
