// Sound goes to and from files a piece at a time, since a phone's file calls block.

import { BYTES_PER_FRAME, bytesToPcm, pcmToBytes } from '../dsp/pcm.js';
import { createPacer } from '../slices.js';

// A 30 s layer is one piece, since each call costs a browser a round trip to its storage.
export const PIECE_FRAMES = 30 * 48000;
// For pieces that are then worked through sample by sample.
export const WORKED_PIECE_FRAMES = 2 ** 15;

/** Stored sound is missing or cut, as opposed to storage refusing a call. */
export class DamagedError extends Error {}

export const framesIn = async (files, path) => Math.floor((await files.size(path)) / BYTES_PER_FRAME);

export async function readPiece(files, path, from, frames) {
  const pcm = bytesToPcm(await files.read(path, from * BYTES_PER_FRAME, frames * BYTES_PER_FRAME));
  if (pcm.length < frames) throw new DamagedError(`${path} is missing or cut short`);
  return pcm;
}

/** Awaits `visit(pcm, from)` for each piece of a file's first `frames`. */
export async function eachPiece(files, path, frames, visit, pieceFrames = PIECE_FRAMES) {
  const pace = createPacer();
  for (let from = 0; from < frames; from += pieceFrames) {
    await visit(await readPiece(files, path, from, Math.min(pieceFrames, frames - from)), from);
    await pace();
  }
}

export async function readPcm(files, path, frames) {
  const pcm = new Int16Array(frames);
  await eachPiece(files, path, frames, (piece, from) => pcm.set(piece, from));
  return pcm;
}

/** Writes the whole file, or leaves none of it. */
export async function writePcm(files, path, pcm) {
  const pace = createPacer();
  await files.remove(path);
  try {
    for (let from = 0; from < pcm.length; from += PIECE_FRAMES) {
      await files.append(path, pcmToBytes(pcm.subarray(from, from + PIECE_FRAMES)));
      await pace();
    }
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

export async function copyPcm(files, from, to, frames) {
  if ((await framesIn(files, from)) !== frames) throw new DamagedError(`${from} is missing or cut short`);
  await files.copy(from, to);
  if ((await framesIn(files, to)) !== frames) throw new Error(`Only part of a copy reached ${to}`);
}

/** Removes each entry of a folder whose path `isNeeded` turns down. */
export async function sweep(files, folder, isNeeded) {
  for (const name of await files.list(folder)) {
    if (!isNeeded(`${folder}/${name}`)) await files.remove(`${folder}/${name}`);
  }
}
