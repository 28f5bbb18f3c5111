import { limited } from '../dsp/limiter.js';
import { createMix } from '../dsp/mix.js';
import { toPcm } from '../dsp/pcm.js';
import { createPacer, runInSlices } from '../slices.js';
import { PIECE_FRAMES } from '../storage/pcmFiles.js';

const STEP_FRAMES = 2 ** 13;

function* toLimitedPcm(mix) {
  const pcm = new Int16Array(mix.length);
  for (let from = 0; from < pcm.length; from += STEP_FRAMES) {
    const samples = new Float32Array(Math.min(STEP_FRAMES, pcm.length - from));
    limited(mix).read(samples, from);
    pcm.set(toPcm(samples), from);
    yield;
  }
  return pcm;
}

/**
 * Renders one lap through the mix and limiter that playback uses. It goes a piece at a time, so
 * that it needs little memory beside a loop that is playing.
 */
export async function renderMix({ layers, lengthFrames }, { readFrames, write }) {
  const pace = createPacer();
  for (let from = 0; from < lengthFrames; from += PIECE_FRAMES) {
    const mix = createMix(Math.min(PIECE_FRAMES, lengthFrames - from));
    for (const layer of layers) {
      await runInSlices(mix.overlay(await readFrames(layer, from, mix.length)).merge(), pace);
    }
    await write(await runInSlices(toLimitedPcm(mix), pace), (from + mix.length) / lengthFrames);
  }
}
