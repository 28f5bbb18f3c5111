import { msToFrames } from './frames.js';

const CLICK_MS = 30;
const FIRST_CLICK_HZ = 1500;
const CLICK_HZ = 1000;
const CLICK_LEVEL = 0.5;

/** A metronome's clicks, the first one higher. */
export function makeClicks(count, beatFrames, sampleRate) {
  const clickFrames = msToFrames(CLICK_MS, sampleRate);
  const sound = new Float32Array((count - 1) * beatFrames + clickFrames);
  for (let beat = 0; beat < count; beat++) {
    const turn = (2 * Math.PI * (beat ? CLICK_HZ : FIRST_CLICK_HZ)) / sampleRate;
    for (let i = 0; i < clickFrames; i++) {
      sound[beat * beatFrames + i] = CLICK_LEVEL * Math.sin(turn * i) * (1 - i / clickFrames) ** 2;
    }
  }
  return sound;
}
