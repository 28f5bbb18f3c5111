// Both transforms return views that the next transform of the same size overwrites.
export { fft, ifft } from 'fourier-transform';

export const nearestPowerOfTwo = (value) => 2 ** Math.round(Math.log2(value));

const windows = new Map();

/** The Hann window, which peaks at `size / 2`. It is shared, so leave it unchanged. */
export function hann(size) {
  if (!windows.has(size)) {
    const taper = new Float64Array(size);
    for (let i = 0; i < size; i++) taper[i] = 0.5 - 0.5 * Math.cos((2 * Math.PI * i) / size);
    windows.set(size, taper);
  }
  return windows.get(size);
}
