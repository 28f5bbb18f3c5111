import { fft, hann, ifft } from '../../src/lib/dsp/fft.js';

const LOWEST_HZ = 25;
// The period is the shortest lag that repeats nearly as well as the best one.
const NEARLY_BEST = 0.9;
// Padding makes the spectrum fine enough to read hundredths of a cent.
const PADDING = 4;

const indexOfLargest = (values, from, to) =>
  values.subarray(from, to).reduce((best, value, i) => (value > values[best] ? from + i : best), from);

function roughPeriod(power, longest) {
  const likeness = ifft(power, new Float64Array(power.length)).slice(0, longest);
  const pastFirstLobe = likeness.findIndex((value) => value < 0);
  if (pastFirstLobe < 0) return NaN;
  const enough = NEARLY_BEST * likeness[indexOfLargest(likeness, pastFirstLobe, longest)];
  const period = likeness.findIndex(
    (value, lag) => lag > pastFirstLobe && value >= enough && value >= likeness[lag + 1],
  );
  return period < 0 ? NaN : period;
}

/** The fundamental of one note in Hz, or NaN for silence. It needs about eight periods or more. */
export function pitchOf(samples, sampleRate) {
  const padded = new Float64Array(PADDING * 2 ** Math.ceil(Math.log2(samples.length)));
  padded.set(hann(samples.length).map((weight, i) => weight * samples[i]));
  const [re, im] = fft(padded);
  const power = re.map((value, bin) => value ** 2 + im[bin] ** 2);

  const period = roughPeriod(power, Math.floor(Math.min(sampleRate / LOWEST_HZ, samples.length / 2)));
  if (Number.isNaN(period)) return NaN;
  const near = padded.length / period;
  const peak = indexOfLargest(power, Math.floor(0.9 * near), Math.ceil(1.1 * near));
  const [below, top, above] = power.slice(peak - 1, peak + 2).map(Math.log);
  return ((peak + (below - above) / (2 * (below - 2 * top + above))) * sampleRate) / padded.length;
}

export const centsBetween = (fromHz, toHz) => 1200 * Math.log2(toHz / fromHz);
