import { fadeFrames } from '../dsp/fade.js';
import { startRecording } from './recording.js';

/** Opens, commits and drops takes, and makes each lap of one sound on the next. */
export function createRecorder({ connection, mixer, draft, events }) {
  const incomplete = new Set();
  let open = null;

  /** The frame at which what the microphone heard at `frame` comes round. */
  const nextLap = ({ plan, take }, frame) => frame - plan.latencyFrames + take.samples().length;

  function requeueAround(recording, frame) {
    connection.line()?.player.requeueFrom(nextLap(recording, frame - fadeFrames(recording.plan.sampleRate)));
  }

  function start(plan) {
    const mix = mixer.mix();
    const recording = {
      plan,
      ...startRecording({
        capture: connection.capture(),
        plan,
        length: mix?.length ?? plan.limitFrames,
        onJournal: (samples) => draft.appendJournal(plan.id, samples),
        onComplete() {
          incomplete.delete(recording);
          if (recording === open) events.emit('limitReached', plan.startFrame + plan.limitFrames);
          else recording.onCommitted();
        },
      }),
    };
    open = recording;
    incomplete.add(recording);
    if (mix) recording.overlay = mix.overlay(recording.take.samples());
    else recording.take.close(plan.limitFrames);
    requeueAround(recording, plan.startFrame);
  }

  function commit(layer, lengthFrames) {
    const recording = open;
    const { plan, take } = recording;
    open = null;
    take.close(layer.takeFrames, lengthFrames);
    if (!recording.overlay) {
      mixer.select(plan.id, lengthFrames);
      recording.overlay = mixer.mix().overlay(take.samples());
    }
    const completion = new Promise((resolve) => (recording.onCommitted = resolve)).then(() => {
      draft.keepLayer(layer, take.samples());
      events.emit('layerComplete', { id: layer.id, peakData: take.peakData() });
    });
    mixer.adopt(layer, recording.overlay, completion);
    recording.finish();
    requeueAround(recording, plan.startFrame + layer.takeFrames);
  }

  function cancel() {
    open.cancel();
    open.overlay?.drop();
    incomplete.delete(open);
    requeueAround(open, open.plan.startFrame);
    open = null;
  }

  return {
    start,
    commit,
    cancel,
    peakData: (frames) => open?.take.peakData(frames) ?? [],
    settledUntil: () => Math.min(...[...incomplete].map((each) => nextLap(each, each.capturedUntil()))),
  };
}
