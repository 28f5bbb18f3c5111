import { msToFrames } from '../dsp/frames.js';
import { createVoice } from './voice.js';

const BLOCK_FRAMES = 4096;
// Slowed sound costs far more to render, so a smaller block lets it start sooner.
export const SLOWED_BLOCK_FRAMES = 2048;
const RENDER_QUANTUM = 128;
// Slowed sound cannot skip ahead, so it stops chasing the music and starts where it has got to.
const LONGEST_CHASE_MS = 400;

/**
 * A program being rendered block by block. Until it starts, it chases the place in the music that
 * `entry` describes: `position` at `frame`, moving on by `rate` positions per frame.
 */
export function createStream({ output, clock }, program, entry) {
  const isSlowed = program.speed !== 1;
  const longestChase = isSlowed ? msToFrames(LONGEST_CHASE_MS, output.context.sampleRate) : Infinity;
  const unplayed = [];
  let preparation = program.sound.prepare?.(entry.position);
  let cursor = entry.position;
  let origin = null;
  let voice = null;

  const positionAt = (frame) =>
    voice
      ? frame - origin
      : entry.position + Math.round(entry.rate * Math.min(frame - entry.frame, longestChase));

  // A block that starts late does not catch up, so one that missed its time is reported.
  function schedule(samples, position) {
    const isInTime = () => origin + position >= clock.now() + RENDER_QUANTUM;
    if (isInTime()) voice.play(samples, origin + position);
    return isInTime();
  }

  return {
    program,
    positionAt,

    framesReadyAfter: (frame) => cursor - positionAt(frame),

    /** Full speed can be read from anywhere, so what a stall made late is never rendered. */
    skipTo(frame) {
      if (!isSlowed) cursor = Math.max(cursor, positionAt(frame));
    },

    /** Renders one more block of at most `frames`, or a step towards it. False means that it came too late. */
    extend(frames) {
      const count = Math.min(frames, isSlowed ? SLOWED_BLOCK_FRAMES : BLOCK_FRAMES);
      preparation ??= program.sound.prepare?.(cursor + count - 1);
      if (preparation?.next().done === false) return true;
      preparation = null;

      const samples = new Float32Array(count);
      const position = cursor;
      program.sound.read(samples, position);
      cursor += samples.length;
      if (voice) return schedule(samples, position);
      unplayed.push({ samples, position });
      return true;
    },

    /** Sounds what is ready from `frame` on. False means that it came too late. */
    start(frame) {
      const first = positionAt(frame);
      origin = frame - first;
      voice = createVoice(output, frame);
      return unplayed.splice(0).every(({ samples, position }) => {
        const missed = Math.max(0, first - position);
        return missed >= samples.length || schedule(samples.subarray(missed), position + missed);
      });
    },

    fadeOut: (frame) => voice.fadeOut(frame),
  };
}
