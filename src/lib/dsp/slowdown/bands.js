// Splits the source into its body (to about 6 kHz, at a reduced rate) and the air above it.
// The air is whatever the body leaves, so the two add up to the source again.

import { nearestPowerOfTwo } from '../fft.js';
import { wrap } from '../frames.js';
import { createDoubler, createHalver } from './halfBand.js';

// A guitar's partials lie below half of this. The vocoder's cost grows in step with it.
const BODY_RATE = 12000;
// In body samples. A block takes about 2 ms of a phone's time.
const BLOCK = 1024;
const SETTLING = 64;
// Enough for a window and the search before it.
const BLOCKS_KEPT = 4;

/** Both bands count from the source frame `origin`. A body sample lasts `stride` frames. */
export function splitBands(circle, sampleRate, origin) {
  const stride = Math.max(1, nearestPowerOfTwo(sampleRate / BODY_RATE));
  const halvings = Math.log2(stride);
  const halve = createHalver(halvings);
  const padded = BLOCK + 2 * SETTLING;
  const halved = new Float32Array(padded);
  const blocks = Array.from({ length: BLOCKS_KEPT }, () => ({
    index: null,
    body: new Float32Array(padded),
    air: new Float32Array(padded * stride),
  }));

  function split({ index, body, air }) {
    circle.read(air, origin + (index * BLOCK - SETTLING) * stride);
    halve(air, halved);
    for (let i = 0; i < padded; i++) halved[i] = -(body[i] = halved[i] / stride);
    createDoubler(halvings)(halved, air);
  }

  function blockAt(index) {
    const block = blocks[wrap(index, BLOCKS_KEPT)];
    if (block.index !== index) split(Object.assign(block, { index }));
    return block;
  }

  const reader = (band, perBodySample) => (out, from) => {
    const [size, padding] = [BLOCK * perBodySample, SETTLING * perBodySample];
    for (let done = 0; done < out.length;) {
      const index = Math.floor((from + done) / size);
      const start = from + done - index * size;
      const count = Math.min(size - start, out.length - done);
      out.set(blockAt(index)[band].subarray(padding + start, padding + start + count), done);
      done += count;
    }
    return out;
  };

  const readBody = reader('body', 1);
  const addBodyToAir = createDoubler(halvings);
  // Filters that started from rest would click at the origin.
  addBodyToAir(readBody(new Float32Array(SETTLING), -SETTLING), new Float32Array(SETTLING * stride));

  return {
    stride,
    bodyRate: sampleRate / stride,
    readBody,
    readAir: reader('air', stride),
    addBodyToAir,
  };
}
