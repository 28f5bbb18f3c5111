import pLimit from 'p-limit';

import { pcmToBytes } from '../dsp/pcm.js';
import { wavHeader } from '../dsp/wav.js';
import { newId } from '../ids.js';
import { exportFileName, uniqueName } from './names.js';
import { EXPORT_FOLDER, LIBRARY_FOLDER } from './paths.js';
import { DamagedError, framesIn, readPiece, sweep } from './pcmFiles.js';
import { LIBRARY, libraryIndex, loopManifest } from './schemas.js';

const manifestPath = ({ layersDir }) => `${layersDir}/layers.json`;

function named(loop, name, others) {
  const unique = uniqueName(
    name,
    others.map((other) => other.name),
  );
  const mixPath = `${EXPORT_FOLDER}/${loop.id}/${exportFileName(unique)}`;
  return { ...loop, name: unique, mixPath, updatedAt: new Date().toISOString() };
}

/**
 * Saved loops: a folder of files each, and one index, newest first. Files are written first and
 * the index last, so a kill or a full disk leaves the old library or the new one.
 */
export function createLibrary({ files, records, draft, renderMix }) {
  const inTurn = pLimit(1);

  /** Rejects on an index that cannot be read, which stops every write that would replace it. */
  async function readIndex() {
    const text = await records.getItem(LIBRARY.key);
    return text === null ? [] : libraryIndex.parse(JSON.parse(text)).loops;
  }

  async function writeIndex(loops) {
    await records.setItem(LIBRARY.key, JSON.stringify({ version: LIBRARY.version, loops }));
    return loops;
  }

  // A draft plays a loaded loop's files where they are, so they outlive its deletion while in use.
  function removeOrphans(loops) {
    const indexed = new Set(loops.map(({ layersDir }) => layersDir));
    const isInDraft = (folder) => draft.pathsInUse().some((path) => path.startsWith(`${folder}/`));
    return sweep(files, LIBRARY_FOLDER, (folder) => indexed.has(folder) || isInDraft(folder));
  }

  async function orRemove(path, work) {
    try {
      return await work();
    } catch (error) {
      await files.remove(path);
      throw error;
    }
  }

  async function writeFiles(loop, session, onProgress) {
    const layers = [];
    for (const layer of session.layers) {
      const { id, index, createdAt, peakData } = layer;
      const pcmPath = `${loop.layersDir}/${index}.pcm`;
      await draft.copyLayer(layer, pcmPath, loop.lengthFrames);
      layers.push({ id, index, pcmPath, createdAt, peakData });
      onProgress(layers.length / loop.layerCount);
    }
    const manifest = JSON.stringify({ version: LIBRARY.version, layers, grid: session.grid });
    await files.append(manifestPath(loop), new TextEncoder().encode(manifest));
  }

  async function readManifest(loop) {
    const bytes = await files.read(manifestPath(loop), 0, await files.size(manifestPath(loop)));
    try {
      return loopManifest.parse(JSON.parse(new TextDecoder().decode(bytes)));
    } catch (cause) {
      throw new DamagedError(`${manifestPath(loop)} is missing or damaged`, { cause });
    }
  }

  async function open(loop) {
    const { layers, grid } = await readManifest(loop);
    const lengths = await Promise.all(layers.map(({ pcmPath }) => framesIn(files, pcmPath)));
    if (lengths.some((frames) => frames !== loop.lengthFrames)) {
      throw new DamagedError(`A layer in ${loop.layersDir} is missing or cut short`);
    }
    return { ...loop, layers, grid };
  }

  async function save(session, name, onProgress) {
    const loops = await readIndex();
    const { lengthMs, lengthFrames, sampleRate, layers, speed, abEnabled, aMs, bMs } = session;
    const id = newId();
    const details = { id, lengthMs, lengthFrames, sampleRate, layerCount: layers.length, speed };
    const section = abEnabled ? { aMs, bMs } : { aMs: null, bMs: null };
    const loop = named({ ...details, ...section, layersDir: `${LIBRARY_FOLDER}/${id}` }, name, loops);
    return orRemove(loop.layersDir, async () => {
      await writeFiles(loop, session, onProgress);
      return writeIndex([{ ...loop, createdAt: loop.updatedAt }, ...loops]);
    });
  }

  async function rename(id, name) {
    const loops = await readIndex();
    const others = loops.filter((loop) => loop.id !== id);
    return writeIndex(loops.map((loop) => (loop.id === id ? named(loop, name, others) : loop)));
  }

  async function remove(id) {
    const loops = await writeIndex((await readIndex()).filter((loop) => loop.id !== id));
    await Promise.allSettled([removeOrphans(loops), files.remove(`${EXPORT_FOLDER}/${id}`)]);
    return loops;
  }

  async function writeMix(loop, onProgress) {
    const opened = await open(loop);
    // Only the latest export is kept: another app may still be reading it.
    await files.remove(EXPORT_FOLDER);
    await orRemove(EXPORT_FOLDER, async () => {
      await files.append(loop.mixPath, wavHeader(loop.lengthFrames, loop.sampleRate));
      await renderMix(opened, {
        readFrames: ({ pcmPath }, from, frames) => readPiece(files, pcmPath, from, frames),
        async write(pcm, progress) {
          await files.append(loop.mixPath, pcmToBytes(pcm));
          onProgress(progress);
        },
      });
    });
  }

  return {
    async list() {
      const loops = await inTurn(readIndex);
      // What a failed clean-up leaves behind goes at the next one.
      Promise.allSettled([inTurn(async () => removeOrphans(await readIndex()))]);
      return loops;
    },
    open,
    save: (session, ...rest) => draft.whileKeeping(session, () => inTurn(save, session, ...rest)),
    rename: (...args) => inTurn(rename, ...args),
    remove: (id) => inTurn(remove, id),
    writeMix: (...args) => inTurn(writeMix, ...args),
  };
}
