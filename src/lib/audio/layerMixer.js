import pLimit from 'p-limit';

import { createMix } from '../dsp/mix.js';
import { createPacer, runInSlices } from '../slices.js';

/** Keeps the mix equal to the sum of the session's layers, with at most two of them in memory. */
export function createLayerMixer({ readLayer, onChange, onProgress, onUnreadable }) {
  const inTurn = pLimit(1);
  const pace = createPacer();
  let loop = null;
  let merging = Promise.resolve();

  /** Merges in the background, once the merge before it is done. */
  async function merge(overlay) {
    await merging;
    merging = runInSlices(overlay.merge(), pace);
  }

  async function apply(target, layer, sign) {
    const samples = await readLayer(layer, target.mix.length);
    if (target !== loop) return;
    const overlay = target.mix.overlay(samples, sign);
    if (sign > 0) target.layers.set(layer.pcmPath, layer);
    else target.layers.delete(layer.pcmPath);
    onChange();
    await merge(overlay);
  }

  async function removeExtras(target, layers) {
    const extras = [...target.layers.values()].filter(
      ({ pcmPath }) => !layers.some((l) => l.pcmPath === pcmPath),
    );
    try {
      for (const layer of extras) await apply(target, layer, -1);
    } catch {
      // What cannot be read cannot be subtracted, so the others are summed afresh.
      await merging;
      target.mix.clearMerged();
      target.layers.clear();
    }
  }

  async function addMissing(target, layers) {
    const missing = layers.filter(({ pcmPath }) => !target.layers.has(pcmPath));
    for (const [index, layer] of missing.entries()) {
      if (target !== loop) break;
      if (missing.length > 1) onProgress(index / missing.length);
      await apply(target, layer, 1).catch((error) => target === loop && onUnreadable(error));
    }
    if (missing.length > 1) onProgress(null);
  }

  return {
    mix: () => loop?.mix,

    /** Names the loop being mixed. Another loop starts from silence. */
    select(id, length) {
      if (loop?.id !== id) loop = id && { id, mix: createMix(length), layers: new Map() };
    },

    /** Takes in a layer that already sounds as an overlay, once its take is complete. */
    adopt(layer, overlay, completion) {
      const target = loop;
      inTurn(async () => {
        await completion;
        target.layers.set(layer.pcmPath, layer);
        await merge(overlay);
      });
    },

    setLayers(layers) {
      const target = loop;
      return inTurn(async () => {
        if (!target || target !== loop) return;
        await removeExtras(target, layers);
        await addMissing(target, layers);
      });
    },

    settled: () => inTurn(() => merging),
  };
}
