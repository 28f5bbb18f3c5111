import { phrase } from '../../../dev/guitar.js';
import { sine } from '../../support/signals.js';

// Each of these takes the page's sample rate.

/** One note a second, each clear of the whole seconds on either side. */
export const SCALE_HZ = [110, 165, 220, 330];
export const scale = (sampleRate) =>
  phrase(
    SCALE_HZ.map((hz, second) => ({ at: second + 0.35, hz, seconds: 0.4 })),
    { seconds: SCALE_HZ.length, sampleRate },
  );

export const tone =
  (hz, seconds = 4, level = 0.2) =>
  (sampleRate) =>
    sine(hz, seconds * sampleRate, sampleRate, { level });
