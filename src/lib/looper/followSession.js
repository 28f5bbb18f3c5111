import { sectionFrames } from './section.js';
import { isSounding } from './session.js';

/** Tells the engine whatever it takes to get from one session to the next. */
export function followSession(engine, before, after) {
  const changed = (...fields) => fields.some((field) => before[field] !== after[field]);

  if (isSounding(before) && !isSounding(after)) engine.stop();

  if (before.take && changed('take')) {
    const layer = after.layers.find(({ id }) => id === before.take.id);
    if (layer) engine.stopRecord(layer, after.lengthFrames);
    else engine.cancelRecord();
  }
  if (changed('undoStack')) engine.setLoop(after);
  if (changed('speed')) engine.setSpeed(after.speed);
  if (changed('id', 'abEnabled', 'aMs', 'bMs')) {
    // Hearing the new A at once is how a player knows that it is in the right place.
    engine.setLoopRange(sectionFrames(after), { fromTop: changed('aMs') });
  }
  if (after.take && changed('take')) engine.startRecord(after.take);

  if (!isSounding(before) && isSounding(after)) {
    engine.play(before.take ? before.take.startFrame - before.take.latencyFrames : undefined);
  }
}
