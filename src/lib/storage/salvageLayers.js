import { MAX_LAYERS, MIN_LOOP_MS } from '../../constants/limits.js';
import { msToFrames } from '../dsp/frames.js';
import { createPeakTrack } from '../dsp/peaks.js';
import { EMPTY_SESSION, withLayers } from '../looper/session.js';
import { DRAFT_FOLDER, draftLayerPath, journalPath, parseLayerName } from './paths.js';
import { eachPiece, framesIn, WORKED_PIECE_FRAMES } from './pcmFiles.js';

async function measurePeaks(files, path, frames) {
  const [samples, peaks] = [new Int16Array(frames), createPeakTrack(frames)];
  const scan = (piece, from) => {
    samples.set(piece, from);
    peaks.rescan(samples, from, from + piece.length);
  };
  await eachPiece(files, path, frames, scan, WORKED_PIECE_FRAMES);
  return peaks.points(frames);
}

async function findWholeLayers(files, isWanted) {
  const found = [];
  for (const name of (await files.list(DRAFT_FOLDER)).sort()) {
    const { id, sampleRate } = parseLayerName(name) ?? {};
    if (!id || !isWanted(id) || (await files.size(journalPath(id)))) continue;
    const pcmPath = draftLayerPath(id, sampleRate);
    const frames = await framesIn(files, pcmPath);
    if (frames >= msToFrames(MIN_LOOP_MS, sampleRate)) found.push({ id, sampleRate, pcmPath, frames });
  }
  return found;
}

/**
 * Adds the layer files from `sinceId` on that the session does not name. They are there when its
 * record is unreadable, or out of date because a browser died before flushing it.
 */
export async function salvageLayers(files, session, sinceId) {
  const named = [...session.layers, ...session.redoStack].map(({ id }) => id);
  const found = await findWholeLayers(files, (id) => id >= sinceId && !named.includes(id));
  if (!found.length) return session;

  const lengthFrames = Math.max(...found.map(({ frames }) => frames));
  const strays = found.filter(({ frames }) => frames === lengthFrames);
  const [{ id, sampleRate }] = strays;
  const loop =
    lengthFrames === session.lengthFrames ? session : { ...EMPTY_SESSION, id, sampleRate, lengthFrames };
  const layers = [...loop.layers];
  for (const stray of strays.slice(0, MAX_LAYERS - layers.length)) {
    const peakData = await measurePeaks(files, stray.pcmPath, lengthFrames);
    layers.push({ id: stray.id, pcmPath: stray.pcmPath, createdAt: new Date().toISOString(), peakData });
  }
  return withLayers(loop, layers);
}
