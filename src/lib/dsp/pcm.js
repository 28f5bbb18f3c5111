// Stored sound is mono, 16-bit and little-endian.

import { circleOf } from './circle.js';

export const FULL_SCALE = 32768;
export const BYTES_PER_FRAME = 2;

export function toPcm(samples) {
  const pcm = new Int16Array(samples.length);
  for (let i = 0; i < pcm.length; i++) {
    const scaled = samples[i] * FULL_SCALE;
    if (scaled >= 0) pcm[i] = scaled < FULL_SCALE - 1 ? scaled + 0.5 : FULL_SCALE - 1;
    else pcm[i] = scaled < -FULL_SCALE ? -FULL_SCALE : scaled - 0.5;
  }
  return pcm;
}

export function circleOfPcm(pcm) {
  const { length, read } = circleOf(pcm);
  return {
    length,
    read(out, from) {
      read(out, from);
      for (let i = 0, count = out.length; i < count; i++) out[i] /= FULL_SCALE;
    },
  };
}

export const pcmToBytes = (pcm) => new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength);

export const bytesToPcm = (bytes) =>
  new Int16Array(bytes.buffer, bytes.byteOffset, Math.floor(bytes.length / BYTES_PER_FRAME));
