import { fadeFrames } from '../dsp/fade.js';
import { msToFrames, wrap } from '../dsp/frames.js';
import { SLICE_MS } from '../slices.js';
import { createStream } from './stream.js';

const LOOK_AHEAD_MS = 1000;
// Nothing starts with less than this ready: the screen redraws straight after most changes.
const HEAD_START_MS = 350;
// Slowed sound takes long enough to warm up that the redraw is over by then.
const SLOWED_HEAD_START_MS = 100;
const TOP_UP_MS = 20;

/**
 * Keeps a program queued ahead of the audio clock, and crossfades to the next at the same place in
 * the music. `settledUntil()` is the frame beyond which an open take may still change the sound.
 */
export function createPlayer(line, settledUntil) {
  const { output, clock } = line;
  const toFrames = (ms) => msToFrames(ms, output.context.sampleRate);
  const fade = fadeFrames(output.context.sampleRate);
  let sounding = null;
  let waiting = null;
  let crossfadeEnd = 0;
  let timer;

  const soonest = () => Math.max(clock.now() + output.leadFrames, crossfadeEnd + 1);
  const cue = (program, entry) => (waiting = createStream(line, program, entry));

  function rejoin() {
    const frame = soonest();
    if (!waiting) cue(sounding.program, { frame, position: sounding.positionAt(frame), rate: 1 });
    silence(frame);
  }

  function silence(frame) {
    sounding?.fadeOut(frame);
    sounding = null;
  }

  /** How much more of a stream may be rendered, if it has less than `aheadMs` ready. */
  function shortfall(stream, aheadMs) {
    const frame = soonest();
    const ready = stream.framesReadyAfter(frame);
    // A microphone that has gone quiet must not starve playback.
    const settled = Math.max(settledUntil() - frame, toFrames(3 * TOP_UP_MS));
    return ready < toFrames(aheadMs) ? settled - ready : 0;
  }

  function advanceWaiting() {
    waiting.skipTo(soonest());
    const frames = shortfall(waiting, waiting.program.speed === 1 ? HEAD_START_MS : SLOWED_HEAD_START_MS);
    if (frames > 0) return waiting.extend(frames);
    const frame = soonest();
    silence(frame);
    [sounding, waiting, crossfadeEnd] = [waiting, null, frame + fade];
    if (!sounding.start(frame)) rejoin();
  }

  function step() {
    const frames = sounding ? shortfall(sounding, waiting ? HEAD_START_MS / 2 : LOOK_AHEAD_MS) : 0;
    if (frames <= 0 && !waiting) return false;
    if (frames <= 0) advanceWaiting();
    else if (!sounding.extend(frames)) rejoin();
    return true;
  }

  function pump() {
    clearTimeout(timer);
    const deadline = performance.now() + SLICE_MS;
    let isBusy = step();
    // Full speed is cheap, and must start before the press that asked for it has been drawn.
    while (isBusy && (performance.now() < deadline || waiting?.program.speed === 1)) isBusy = step();
    timer = setTimeout(pump, isBusy ? 0 : TOP_UP_MS);
  }

  return {
    /** Plays on from the same place in the music, or from the top if there is none in its range. */
    play(program, { fromTop } = {}) {
      const frame = soonest();
      const current = fromTop ? null : (sounding ?? waiting);
      const position = current && program.positionOf(current.program.loopFrameAt(current.positionAt(frame)));
      if (position === null) cue(program, { frame, position: -fade, rate: 0 });
      else cue(program, { frame, position, rate: current.program.speed / program.speed });
      pump();
    },

    /** Joins a program as though it had been playing since `originFrame`. */
    join(program, originFrame) {
      const frame = soonest();
      cue(program, { frame, position: wrap(frame - originFrame, program.sound.length), rate: 1 });
      pump();
    },

    /** Queues the program afresh if sound from `frame` on was rendered before it changed. */
    requeueFrom(frame) {
      if (sounding?.framesReadyAfter(frame) > 0) this.play((waiting ?? sounding).program);
    },

    stop() {
      clearTimeout(timer);
      silence(soonest());
      waiting = null;
    },

    /** The program and the position in it at a frame, or null in silence. */
    placeAt(frame) {
      const stream = sounding ?? waiting;
      return stream && { program: stream.program, position: stream.positionAt(frame) };
    },
  };
}
