// Splits the source into its body (to about 6 kHz, at a reduced rate) and the air above it.
// The air is whatever the body leaves, so the two add up to the source again.

import { nearestPowerOfTwo } from '../fft.js';
import { createDoubler, halve } from './halfBand.js';

// A guitar's partials lie below half of this. The vocoder's cost grows in step with it.
const BODY_RATE = 12000;
// In body samples. A block takes about 2 ms of a phone's time.
const BLOCK = 1024;
const SETTLING = 64;
// Enough for the longest window and the search before it.
const BLOCKS_KEPT = 6;

/** Both bands count from the source frame `origin`. A body sample lasts `stride` frames. */
export function splitBands(circle, sampleRate, origin) {
  const stride = Math.max(1, nearestPowerOfTwo(sampleRate / BODY_RATE));
  const halvings = Math.log2(stride);
  const blocks = new Map();

  function split(index) {
    const air = new Float32Array((BLOCK + 2 * SETTLING) * stride);
    circle.read(air, origin + (index * BLOCK - SETTLING) * stride);
    let halved = air;
    for (let i = 0; i < halvings; i++) halved = halve(halved);
    const body = new Float32Array(halved.length);
    const inverted = new Float32Array(halved.length);
    for (let i = 0, count = body.length; i < count; i++) inverted[i] = -(body[i] = halved[i] / stride);
    createDoubler(halvings)(inverted, air);
    return { body: body.subarray(SETTLING), air: air.subarray(SETTLING * stride) };
  }

  function blockAt(index) {
    if (!blocks.has(index)) {
      blocks.set(index, split(index));
      if (blocks.size > BLOCKS_KEPT) blocks.delete(blocks.keys().next().value);
    }
    return blocks.get(index);
  }

  const reader = (band, size) => (out, from) => {
    for (let done = 0; done < out.length;) {
      const index = Math.floor((from + done) / size);
      const start = from + done - index * size;
      const count = Math.min(size - start, out.length - done);
      out.set(blockAt(index)[band].subarray(start, start + count), done);
      done += count;
    }
    return out;
  };

  const readBody = reader('body', BLOCK);
  const addBodyToAir = createDoubler(halvings);
  // Filters that started from rest would click at the origin.
  addBodyToAir(readBody(new Float32Array(SETTLING), -SETTLING), new Float32Array(SETTLING * stride));

  return {
    stride,
    bodyRate: sampleRate / stride,
    readBody,
    readAir: reader('air', BLOCK * stride),
    addBodyToAir,
  };
}
