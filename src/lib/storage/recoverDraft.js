import { fadeFrames } from '../dsp/fade.js';
import { createTake } from '../dsp/take.js';
import { transition } from '../looper/machine.js';
import { EMPTY_SESSION, withLayers } from '../looper/session.js';
import { journalPath } from './paths.js';
import { eachPiece, framesIn, WORKED_PIECE_FRAMES } from './pcmFiles.js';
import { salvageLayers } from './salvageLayers.js';
import { DRAFT, draftRecord } from './schemas.js';

const journalledFrames = async (files, id, sampleRate) =>
  (await framesIn(files, journalPath(id))) - fadeFrames(sampleRate);

/** Folds a journal exactly as its take was folded while it was played. */
async function rebuildLayer(files, layer, { sampleRate, lengthFrames }) {
  const frames = Math.min(layer.takeFrames ?? 0, await journalledFrames(files, layer.id, sampleRate));
  if (frames <= 0) return null;
  const take = createTake({ sampleRate, length: lengthFrames, loopFrame: layer.loopFrame });
  take.close(frames);
  await eachPiece(
    files,
    journalPath(layer.id),
    frames + fadeFrames(sampleRate),
    take.append,
    WORKED_PIECE_FRAMES,
  );
  const isCut = layer.takeFrames - frames > sampleRate;
  return { layer: { ...layer, peakData: take.peakData() }, samples: take.samples(), isCut };
}

async function stopAtJournalEnd(files, session) {
  const { take } = session;
  const frame = take && take.startFrame + (await journalledFrames(files, take.id, take.sampleRate));
  return transition(session, { type: 'stop', frame, peakData: [] }).session;
}

async function recoverSession(files, stored) {
  const session = await stopAtJournalEnd(files, stored);
  const rebuilt = [];
  let isDamaged = false;

  async function keepWhole(layers) {
    const whole = [];
    for (const layer of layers) {
      if ((await framesIn(files, layer.pcmPath)) === session.lengthFrames) {
        whole.push(layer);
        await files.remove(journalPath(layer.id));
        continue;
      }
      const recovered = await rebuildLayer(files, layer, session);
      isDamaged ||= !recovered || recovered.isCut;
      if (!recovered) continue;
      whole.push(recovered.layer);
      rebuilt.push(recovered);
    }
    return whole;
  }

  const layers = await keepWhole(session.layers);
  const redoStack = await keepWhole(session.redoStack);
  return { session: withLayers({ ...session, redoStack }, layers), rebuilt, isDamaged };
}

function parseRecord(text) {
  try {
    return draftRecord.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The stored session, stopped, with `rebuilt` holding the samples of layers that only a journal had. */
export async function recoverDraft({ files, records }) {
  const text = await records.getItem(DRAFT.key);
  const record = parseRecord(text);
  const { session, rebuilt, isDamaged } = await recoverSession(files, record?.session ?? EMPTY_SESSION);
  return {
    session: await salvageLayers(files, session, record?.session.take?.id ?? record?.id ?? ''),
    rebuilt,
    isDamaged: isDamaged || (text !== null && !record),
  };
}
