// The subset of Web Audio that the engine uses, rendered in memory. It refuses what a phone would
// get wrong: a second output from a node, or a buffer at another rate.

import assert from 'node:assert/strict';

function createParam(toFrame) {
  const events = [];
  return {
    value: 1,
    setValueAtTime: (value, time) => events.push({ value, frame: toFrame(time) }),
    linearRampToValueAtTime: (value, time) => events.push({ value, frame: toFrame(time), isRamp: true }),
    isSteady: (from, to) =>
      !events.some(({ frame, isRamp }, i) => frame >= from && (isRamp ? events[i - 1].frame : frame) < to),
    at(frame) {
      const index = events.findLastIndex((event) => event.frame <= frame);
      if (index < 0) return this.value;
      const [last, next] = [events[index], events[index + 1]];
      if (!next?.isRamp) return last.value;
      return last.value + ((next.value - last.value) * (frame - last.frame)) / (next.frame - last.frame);
    },
  };
}

const createNode = (fields) => ({
  ...fields,
  output: null,
  connect(node) {
    assert.equal(this.output, null, 'a node has one output');
    this.output = node;
  },
  disconnect() {
    this.output = null;
  },
});

/** Returns `{ context, render(frames) }`. `roundFrame` is how the device turns a time into a frame. */
export function createAudioGraph(sampleRate, roundFrame = Math.round) {
  const toFrame = (time) => roundFrame(time * sampleRate);
  const sources = new Set();
  let rendered = 0;

  const context = {
    sampleRate,
    destination: {},
    get currentTime() {
      return rendered / sampleRate;
    },
    createGain: () => createNode({ gain: createParam(toFrame) }),
    createBuffer(channels, length, rate) {
      assert.ok(
        channels === 1 && length > 0 && rate === sampleRate,
        'a buffer is mono, at the rate of its context',
      );
      const samples = new Float32Array(length);
      return { getChannelData: () => samples };
    },
    createBufferSource: () =>
      createNode({
        start(time) {
          this.samples = this.buffer.getChannelData(0);
          // A start that is already past does not catch up.
          this.from = Math.max(toFrame(time), rendered);
          this.to = this.from + this.samples.length;
          sources.add(this);
        },
        stop(time) {
          this.to = Math.min(this.to, toFrame(time));
        },
      }),
  };

  function addSource(out, { samples, from, to, output: { gain } }) {
    const [start, end, first] = [Math.max(from, rendered), Math.min(to, rendered + out.length), rendered];
    if (start >= end) return;
    const steadyGain = gain.isSteady(start, end) ? gain.at(start) : null;
    for (let frame = start; frame < end; frame++)
      out[frame - first] += samples[frame - from] * (steadyGain ?? gain.at(frame));
  }

  function render(frames) {
    const out = new Float32Array(frames);
    for (const source of sources) {
      if (source.output?.output === context.destination) addSource(out, source);
      if (source.to <= rendered + frames) sources.delete(source);
    }
    rendered += frames;
    return out;
  }

  return { context, render };
}
