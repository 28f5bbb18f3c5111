// Halves and doubles the sample rate with a 13th-order elliptic half-band filter (flat to 0.22 of
// the higher rate, 85 dB down from 0.28), as two chains of all-passes: three multiplies a sample.
// Halving runs backward in time and doubling forward, so their delays cancel at every frequency.

const EVEN_CHAIN = [0.054506404, 0.384525375, 0.749927401];
const ODD_CHAIN = [0.197718763, 0.574682869, 0.914782169];

/** Returns a function that gives silent samples, in the same memory each time. */
function createScratch() {
  let samples = new Float32Array(0);
  return (count) => {
    if (count > samples.length) samples = new Float32Array(count);
    return samples.subarray(0, count).fill(0);
  };
}

/** Returns a filter that adds `count` samples into `output` and carries on where it left off. */
function allPassChain(coefficients) {
  // Rounding the state to 32 bits lets it die away fully. Denormal doubles are very slow.
  const state = new Float32Array(4);
  return (count, input, from, inputStep, output, to, outputStep) => {
    // Array destructuring would box every number in the loop.
    const { 0: a, 1: b, 2: c } = coefficients;
    let { 0: sample, 1: first, 2: second, 3: third } = state;
    for (const end = to + count * outputStep; to !== end; from += inputStep, to += outputStep) {
      const next = input[from];
      const nextFirst = sample + a * (next - first);
      const nextSecond = first + b * (nextFirst - second);
      third = second + c * (nextSecond - third);
      output[to] += third;
      sample = next;
      first = nextFirst;
      second = nextSecond;
    }
    state.set([sample, first, second, third]);
  };
}

/**
 * Returns a function that halves the rate of a block `times` times, into `out`. Each halving
 * doubles the level. The last 64 samples or so are the filter settling.
 */
export function createHalver(times) {
  if (times === 0) return (samples, out) => out.set(samples);

  const halveFurther = times > 1 && createHalver(times - 1);
  const blank = createScratch();
  return (samples, out) => {
    const count = samples.length / 2;
    const halved = halveFurther ? blank(count) : out.fill(0);
    allPassChain(EVEN_CHAIN)(count, samples, samples.length - 2, -2, halved, count - 1, -1);
    allPassChain(ODD_CHAIN)(count, samples, samples.length - 1, -2, halved, count - 1, -1);
    if (halveFurther) halveFurther(halved, out);
  };
}

/** Returns a function that doubles the rate of consecutive blocks `times` times, adding into `out`. */
export function createDoubler(times) {
  if (times === 0) return (samples, out) => samples.forEach((sample, i) => (out[i] += sample));

  const [even, odd] = [allPassChain(EVEN_CHAIN), allPassChain(ODD_CHAIN)];
  const doubleFurther = times > 1 && createDoubler(times - 1);
  const blank = createScratch();
  return (samples, out) => {
    const doubled = doubleFurther ? blank(2 * samples.length) : out;
    even(samples.length, samples, 0, 1, doubled, 0, 2);
    odd(samples.length, samples, 0, 1, doubled, 1, 2);
    if (doubleFurther) doubleFurther(doubled, out);
  };
}
