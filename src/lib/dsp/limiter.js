const LAYER_GAIN = 0.8;
const KNEE = 0.631; // −4 dBFS
const CEILING = 0.891; // just under −1 dBFS, so that rounding cannot pass it
const HEADROOM = CEILING - KNEE;

/** The last stage before the speaker or an export: the mix gain, then a soft clip. */
export function limited(circle) {
  return {
    ...circle,
    read(out, from) {
      circle.read(out, from);
      for (let i = 0, count = out.length; i < count; i++) {
        const sample = out[i] * LAYER_GAIN;
        if (sample <= KNEE && sample >= -KNEE) out[i] = sample;
        else out[i] = Math.sign(sample) * (KNEE + HEADROOM * Math.tanh((Math.abs(sample) - KNEE) / HEADROOM));
      }
    },
  };
}
