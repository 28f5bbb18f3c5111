import { fadeFrames } from '../dsp/fade.js';

/** One run of back-to-back blocks behind its own fader, which opens from `startFrame`. */
export function createVoice({ context, secondsAt }, startFrame) {
  const fade = fadeFrames(context.sampleRate);
  const fader = context.createGain();
  const blocks = [];

  function ramp(from, to, frame) {
    fader.gain.setValueAtTime(from, secondsAt(frame));
    fader.gain.linearRampToValueAtTime(to, secondsAt(frame + fade));
  }

  // On phones a fader that is not closed at creation clicks before its first ramp.
  fader.gain.value = 0;
  ramp(0, 1, startFrame);
  fader.connect(context.destination);

  return {
    play(samples, frame) {
      const buffer = context.createBuffer(1, samples.length, context.sampleRate);
      buffer.getChannelData(0).set(samples);
      const source = context.createBufferSource();
      source.buffer = buffer;
      source.connect(fader);
      source.start(secondsAt(frame));
      blocks.push({ source, endsAt: secondsAt(frame + samples.length) });
      while (blocks[0]?.endsAt < context.currentTime) blocks.shift().source.disconnect();
    },

    fadeOut(frame) {
      const from = Math.max(frame, startFrame + fade + 1);
      const silentAt = secondsAt(from + fade);
      ramp(1, 0, from);
      blocks.forEach(({ source }) => source.stop(silentAt));
      setTimeout(() => fader.disconnect(), (silentAt - context.currentTime + 1) * 1000);
    },
  };
}
