// Measures the delay from output to input: play the probe, then find its chirps in what was heard.

import { MAX_LATENCY_MS } from '../../constants/limits.js';
import { fft, ifft } from './fft.js';
import { clamp, framesToMs, msToFrames } from './frames.js';

// A phone's speaker carries this band, and so does a Bluetooth headset's microphone.
const [LOW_HZ, HIGH_HZ] = [500, 3800];
const CHIRP_LEVEL = 0.5;
const CHIRP_MS = 100;
const CHIRP_FADE_MS = 15;
// Every gap differs, so late chirps never line up with the ones that follow them.
const CHIRP_STARTS_MS = [50, 720, 1553, 2294];
const [EARLIEST_MS, LATEST_MS] = [-50, 605];
// One chirp may be lost to a knock or to a headset that is waking up.
const CHIRPS_THAT_MAY_BE_LOST = 1;

// Enough for the band at a fifth of the work. The transform holds a chirp at any rate near it.
const ANALYSIS_RATE = 10000;
const FFT_SIZE = 2048;
const POINTS_PER_SLICE = 1024;

// Noise alone stays under this many times its median.
const ABOVE_NOISE = 4;
// The loudest arrival must be so clear that a direct sound four times weaker would show too.
const CLEAR_OF_NOISE = 20;
// A chirp correlates to a spike, and a note to a hump about as wide as the chirp.
const CLEAR_OF_NEIGHBOURS = 6;
// Chirps that line up keep their height. The reverb of late ones does not.
const LEAST_AGREEMENT = 0.7;
const FAINTEST_DIRECT_SHARE = 0.08;
// A spike's side lobes stay under its height times this, over their distance from it.
const SIDE_LOBE_MS = 0.35;
// The clocks of input and output can disagree by this much.
const JITTER_MS = 8;

function makeChirp(sampleRate) {
  const chirp = new Float32Array(msToFrames(CHIRP_MS, sampleRate));
  const fadeFrames = msToFrames(CHIRP_FADE_MS, sampleRate);
  const hzPerSecond = ((HIGH_HZ - LOW_HZ) * 1000) / CHIRP_MS;
  return chirp.map((_, i) => {
    const time = i / sampleRate;
    const fade = Math.sin((Math.PI / 2) * (Math.min(i, chirp.length - i, fadeFrames) / fadeFrames)) ** 2;
    return CHIRP_LEVEL * fade * Math.sin(2 * Math.PI * time * (LOW_HZ + (hzPerSecond * time) / 2));
  });
}

export function makeProbe(sampleRate) {
  const chirp = makeChirp(sampleRate);
  const probe = new Float32Array(msToFrames(Math.max(...CHIRP_STARTS_MS) + CHIRP_MS + LATEST_MS, sampleRate));
  for (const ms of CHIRP_STARTS_MS) probe.set(chirp, msToFrames(ms, sampleRate));
  return probe;
}

/** The spectrum from `from` on, with each run of `stride` frames summed into one point. */
function spectrumOf(samples, from, stride) {
  const points = new Float64Array(FFT_SIZE);
  for (let point = 0, i = from; point < FFT_SIZE; point++) {
    let sum = 0;
    for (const end = Math.min(i + stride, samples.length); i < end; i++) sum += samples[i];
    points[point] = sum;
  }
  return fft(points);
}

/** How much of the chirp begins at each point. As an envelope it is blind to polarity and phase. */
function* correlate(heard, from, points, { spectrum: [chirpRe, chirpIm], stride, length }) {
  const envelope = new Float32Array(points);
  const hop = FFT_SIZE - Math.ceil(length / stride);
  for (let start = 0; start < points; start += hop) {
    const [re, im] = spectrumOf(heard, from + start * stride, stride);
    const crossRe = re.map((value, bin) => value * chirpRe[bin] + im[bin] * chirpIm[bin]);
    const crossIm = im.map((value, bin) => value * chirpRe[bin] - re[bin] * chirpIm[bin]);
    const minusCrossRe = crossRe.map((value) => -value);
    yield;
    const inPhase = ifft(crossRe, crossIm).slice();
    yield;
    const quadrature = ifft(crossIm, minusCrossRe);
    const count = Math.min(hop, points - start);
    for (let i = 0; i < count; i++) envelope[start + i] = Math.hypot(inPhase[i], quadrature[i]);
    yield;
  }
  return envelope;
}

const ascending = (a, b) => a - b;
const levelOfMost = (levels) => levels.sort(ascending)[CHIRPS_THAT_MAY_BE_LOST];
const highestOf = (levels) => levels.reduce((highest, level) => Math.max(highest, level), 0);

/** The median of every fourth level, as neighbours say much the same and sorting is slow. */
function typicalOf(levels) {
  const some = levels.filter((_, i) => i % 4 === 0).sort();
  return some[some.length >> 1];
}

/** The point of the first arrival that most chirps share, or -1. An echo may be louder, but not sooner. */
function* findFirstArrival(envelopes, pointRate) {
  const shared = new Float32Array(envelopes[0].length);
  for (let point = 0; point < shared.length; point++) {
    shared[point] = levelOfMost(envelopes.map((envelope) => envelope[point]));
    if (point % POINTS_PER_SLICE === 0) yield;
  }
  const peak = highestOf(shared);
  if (!(peak > LEAST_AGREEMENT * levelOfMost(envelopes.map(highestOf)))) return -1;
  yield;

  const [loudest, reach] = [shared.indexOf(peak), msToFrames(CHIRP_MS / 2, pointRate)];
  const neighbours = typicalOf(shared.subarray(Math.max(0, loudest - reach), loudest + reach));
  const noise = typicalOf(shared);
  if (peak < CLEAR_OF_NOISE * noise || peak < CLEAR_OF_NEIGHBOURS * neighbours) return -1;

  const faintest = Math.max(ABOVE_NOISE * noise, FAINTEST_DIRECT_SHARE * peak);
  const lobe = (SIDE_LOBE_MS * pointRate) / 1000;
  const isOwnPeak = (level, point) =>
    shared
      .subarray(point, point + lobe / FAINTEST_DIRECT_SHARE)
      .every((later, distance) => level >= later * Math.min(1, lobe / distance));
  return shared.findIndex((level, point) => level >= faintest && isOwnPeak(level, point));
}

/** Takes the input from the probe's first frame on. Returns `{ frames }`, or `{ problem }`. */
export function* findRoundTrip(heard, sampleRate) {
  const stride = Math.max(1, Math.round(sampleRate / ANALYSIS_RATE));
  const points = msToFrames(LATEST_MS - EARLIEST_MS, sampleRate / stride);
  const earliest = msToFrames(EARLIEST_MS, sampleRate);
  const sound = makeChirp(sampleRate);
  yield;
  const chirp = {
    spectrum: spectrumOf(sound, 0, stride).map((part) => part.slice()),
    stride,
    length: sound.length,
  };
  yield;

  const envelopes = [];
  for (const ms of CHIRP_STARTS_MS) {
    envelopes.push(yield* correlate(heard, msToFrames(ms, sampleRate) + earliest, points, chirp));
  }
  const point = yield* findFirstArrival(envelopes, sampleRate / stride);
  const frames = earliest + point * stride;
  const ms = Math.round(framesToMs(frames, sampleRate));
  if (point < 0 || ms < -JITTER_MS) return { problem: 'unheard' };
  if (ms > MAX_LATENCY_MS + JITTER_MS) return { problem: 'tooLate' };
  return { frames: clamp(frames, 0, msToFrames(MAX_LATENCY_MS, sampleRate)) };
}
