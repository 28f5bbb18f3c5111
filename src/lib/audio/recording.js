import { fadeFrames } from '../dsp/fade.js';
import { msToFrames } from '../dsp/frames.js';
import { createTake } from '../dsp/take.js';

const JOURNAL_EVERY_MS = 250;
// The end of a take is still on its way from the microphone when the closing press is handled.
const TAIL_PATIENCE_MS = 1000;

/** Feeds one take from the microphone, and journals the same samples as they come. */
export function startRecording({ capture, plan, length, onJournal, onComplete }) {
  const { sampleRate, startFrame, loopFrame } = plan;
  const fade = fadeFrames(sampleRate);
  const take = createTake({ sampleRate, length, loopFrame });
  // Fixed for the whole take: a fresh estimate halfway through would cut or repeat samples.
  const clockOffset = capture.clockOffset();
  const firstMicFrame = startFrame - clockOffset - fade;
  let folded = firstMicFrame;
  let journalled = firstMicFrame;
  let tailTimer;

  function journal() {
    if (folded > journalled) onJournal(capture.read(journalled, folded));
    journalled = folded;
  }

  function pull() {
    if (capture.end() > folded) {
      take.append(capture.read(folded, capture.end()));
      folded = capture.end();
    }
    if (take.isComplete() || folded - journalled >= msToFrames(JOURNAL_EVERY_MS, sampleRate)) journal();
    if (!take.isComplete()) return;
    cancel();
    onComplete();
  }

  const stopListening = capture.listen(pull);
  const capturedUntil = () => folded + clockOffset;

  function cancel() {
    stopListening();
    clearTimeout(tailTimer);
  }

  /** Ends the take with what has been captured, for when no more is coming. */
  function cutShort() {
    take.close(Math.max(0, capturedUntil() - startFrame));
    take.append(new Int16Array(fade));
    pull();
  }

  return {
    take,
    cancel,
    capturedUntil,

    /** Lets a take that has been closed run on to its last frame. */
    finish() {
      tailTimer = setTimeout(cutShort, TAIL_PATIENCE_MS);
      pull();
      journal();
    },
  };
}
