// The stored formats, which docs/formats.md describes. A change to one needs a new version and a migration.

// Metro bundles all of what is imported, and Zod's main entry is 500 KB larger than this one.
import { z } from 'zod/v3';

import { SPEEDS } from '../../constants/limits.js';

export const DRAFT = { key: 'riffwheel.draft', version: 1 };
export const LIBRARY = { key: 'riffwheel.library', version: 1 };

const count = z.number().int().nonnegative();
const sampleRate = z.number().int().min(8000).max(192_000);
const speed = z.union(SPEEDS.map((each) => z.literal(each)));
const path = z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/);
const grid = z
  .object({ beats: count.min(1), beatsPerBar: count.min(1), firstBeatFrame: z.number() })
  .nullish();

const savedLayer = z.object({
  id: z.string(),
  index: count,
  pcmPath: path,
  createdAt: z.string(),
  peakData: z.array(z.number()),
});

const draftLayer = savedLayer.extend({ loopFrame: count.optional(), takeFrames: count.optional() });

const take = z.object({
  id: z.string(),
  createdAt: z.string(),
  sampleRate,
  startFrame: z.number().int(),
  loopFrame: count,
  limitFrames: count,
});

export const draftRecord = z.object({
  version: z.literal(DRAFT.version),
  id: z.string(),
  session: z.object({
    id: z.string().nullable(),
    state: z.enum(['empty', 'recording', 'playing', 'overdubbing', 'stopped']),
    lengthMs: count,
    lengthFrames: count,
    sampleRate,
    layers: z.array(draftLayer),
    undoStack: z.array(z.string()),
    redoStack: z.array(draftLayer),
    speed,
    abEnabled: z.boolean(),
    aMs: count,
    bMs: count,
    playheadMs: count,
    take: take.nullable(),
    grid,
    countInBpm: z.number().positive(),
    savedAs: z.object({ id: z.string(), layerIds: z.array(z.string()) }).nullable(),
  }),
});

export const libraryIndex = z.object({
  version: z.literal(LIBRARY.version),
  loops: z.array(
    z.object({
      id: z.string(),
      name: z.string().min(1),
      lengthMs: count,
      lengthFrames: count.min(1),
      sampleRate,
      layerCount: count,
      mixPath: z.string(),
      layersDir: path,
      speed,
      aMs: count.nullable(),
      bMs: count.nullable(),
      createdAt: z.string().datetime(),
      updatedAt: z.string().datetime(),
    }),
  ),
});

export const loopManifest = z.object({
  version: z.literal(LIBRARY.version),
  layers: z.array(savedLayer).min(1),
  grid,
});
