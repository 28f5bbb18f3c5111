import pLimit from 'p-limit';

import { pcmToBytes } from '../dsp/pcm.js';
import { newId } from '../ids.js';
import { EMPTY_SESSION } from '../looper/session.js';
import { DRAFT_FOLDER, journalPath } from './paths.js';
import { copyPcm, readPcm, sweep, writePcm } from './pcmFiles.js';
import { recoverDraft } from './recoverDraft.js';
import { DRAFT } from './schemas.js';

const pathsOf = ({ layers, redoStack, take }) =>
  [...layers, ...redoStack, ...(take ? [take] : [])].flatMap(({ id, pcmPath }) =>
    [journalPath(id), pcmPath ?? []].flat(),
  );

/**
 * Keeps the session on disk as it changes. A take's journal goes only once the record names its
 * layer and that layer's file is whole, so a kill at any write leaves one or the other.
 */
export function createDraft({ files, records, onFailure }) {
  const inTurn = pLimit(1);
  // Layers queue apart, so that a long one does not hold up the next take's journal.
  const layersInTurn = pLimit(1);
  const unwritten = new Map();
  const brokenJournals = new Set();
  const beingCopied = [];
  let latest = EMPTY_SESSION;
  let stored = EMPTY_SESSION;
  let isUnread = false;

  const pathsInUse = () => [stored, latest, ...beingCopied].flatMap(pathsOf);

  async function writeRecord() {
    const session = latest;
    isUnread &&= !session.layers.length;
    if (session === stored || isUnread) return;
    await records.setItem(DRAFT.key, JSON.stringify({ version: DRAFT.version, id: newId(), session }));
    stored = session;
    await removeOrphans();
  }

  const removeOrphans = () => sweep(files, DRAFT_FOLDER, (path) => pathsInUse().includes(path));

  // A layer that storage refuses stays in memory, and is tried again at the next change.
  async function writeLayers() {
    for (const [path, { id, samples }] of unwritten) {
      await inTurn(writeRecord);
      if (pathsInUse().includes(path)) await writePcm(files, path, samples);
      unwritten.delete(path);
      await files.remove(journalPath(id));
    }
  }

  function keepLayer({ id, pcmPath }, samples) {
    unwritten.set(pcmPath, { id, samples });
    layersInTurn(writeLayers).catch(onFailure);
  }

  return {
    keepLayer,
    pathsInUse,

    save(session) {
      latest = session;
      inTurn(writeRecord).catch(onFailure);
      layersInTurn(writeLayers).catch(onFailure);
    },

    appendJournal(id, samples) {
      inTurn(async () => {
        // What followed a failed append would be out of time with what came before it.
        if (brokenJournals.has(id)) return;
        brokenJournals.add(id);
        await files.append(journalPath(id), pcmToBytes(samples));
        brokenJournals.delete(id);
      }).catch(onFailure);
    },

    /** Keeps a session's layers until `copy` is done with them, even if the loop is cleared meanwhile. */
    whileKeeping(session, copy) {
      beingCopied.push(session);
      return copy().finally(() => beingCopied.splice(beingCopied.indexOf(session), 1));
    },

    readLayer: async ({ pcmPath }, frames) =>
      unwritten.get(pcmPath)?.samples ?? readPcm(files, pcmPath, frames),

    copyLayer: ({ pcmPath }, to, frames) =>
      unwritten.has(pcmPath)
        ? writePcm(files, to, unwritten.get(pcmPath).samples)
        : copyPcm(files, pcmPath, to, frames),

    /** Resolves to `{ session, isDamaged }`. */
    async restore() {
      const recover = () => recoverDraft({ files, records });
      try {
        const { session, rebuilt, isDamaged } = await recover().catch(recover);
        latest = session;
        rebuilt.forEach(({ layer, samples }) => keepLayer(layer, samples));
        inTurn(removeOrphans).catch(onFailure);
        return { session, isDamaged };
      } catch {
        // Storage itself is failing, so the draft stays as it is until a new loop replaces it.
        isUnread = true;
        return { session: EMPTY_SESSION, isDamaged: true };
      }
    },
  };
}
