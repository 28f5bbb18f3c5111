import { wrap } from '../dsp/frames.js';
import { limited } from '../dsp/limiter.js';
import { sectionOf } from '../dsp/section.js';
import { slowDown } from '../dsp/slowdown/index.js';

/** What is played: mix → range → speed → gain and limiter. A position is a frame of `sound`. */
export function createProgram(mix, { sampleRate, speed, range }) {
  const { from, to } = range ?? { from: 0, to: mix.length };
  const section = sectionOf(mix, from, to, sampleRate);
  const sound = limited(speed === 1 ? section : slowDown(section, { sampleRate, speed }));
  const pace = section.length / sound.length;
  return {
    sound,
    speed,
    from,
    to,
    loopFrameAt: (position) => from + wrap(position, sound.length) * pace,
    positionOf: (loopFrame) =>
      loopFrame >= from && loopFrame < to ? Math.round((loopFrame - from) / pace) : null,
  };
}
