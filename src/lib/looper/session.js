// A loop session, and what can be read off it. docs/formats.md lists the fields.

import { DEFAULT_BPM, MAX_LAYERS } from '../../constants/limits.js';
import { framesToMs } from '../dsp/frames.js';

export const EMPTY_SESSION = {
  id: null,
  state: 'empty',
  lengthMs: 0,
  lengthFrames: 0,
  sampleRate: 48000,
  layers: [],
  undoStack: [],
  redoStack: [],
  speed: 1,
  abEnabled: false,
  aMs: 0,
  bMs: 0,
  playheadMs: 0,
  take: null,
  grid: null,
  countInBpm: DEFAULT_BPM,
  savedAs: null,
};

export const isSounding = ({ state }) => state === 'playing' || state === 'overdubbing';

export const isRunning = (session) => isSounding(session) || session.state === 'recording';

export const isEditable = ({ layers, take }) => layers.length > 0 && !take;

export const bpmOf = ({ grid, lengthFrames, sampleRate }) =>
  grid ? (grid.beats * 60 * sampleRate) / lengthFrames : null;

/** Why a tap cannot start an overdub, or null if it can. */
export function overdubObstacle({ speed, abEnabled, layers }) {
  if (speed !== 1) return 'needsFullSpeed';
  if (abEnabled) return 'needsWholeLoop';
  return layers.length >= MAX_LAYERS ? 'layerLimit' : null;
}

/** `playheadMs` is where a resume starts. The moving playhead lives on the audio clock. */
export function withPractice(session, changes) {
  const next = { ...session, ...changes };
  return { ...next, playheadMs: next.abEnabled ? next.aMs : 0 };
}

export const withoutPractice = (session) =>
  withPractice(session, { speed: 1, abEnabled: false, aMs: 0, bMs: session.lengthMs });

/** An emptied loop keeps its frame count, rate and grid, since redo may bring it back. */
export function withLayers(session, layers) {
  const lengthMs = layers.length ? Math.round(framesToMs(session.lengthFrames, session.sampleRate)) : 0;
  const numbered = layers.map((layer, index) => (layer.index === index ? layer : { ...layer, index }));
  const next = { ...session, layers: numbered, lengthMs, undoStack: layers.map(({ id }) => id) };
  if (!layers.length) return withoutPractice({ ...next, state: 'empty' });
  return session.layers.length ? next : withoutPractice({ ...next, state: 'stopped' });
}

export function hasUnsavedWork({ undoStack, savedAs }, savedLoops) {
  const isSaved = savedLoops.some(({ id }) => id === savedAs?.id) && `${savedAs.layerIds}` === `${undoStack}`;
  return undoStack.length > 0 && !isSaved;
}

const SHORTEST_SPAN_MS = 5000;

/** How much time the waveform shows while a first take grows. It doubles just before it fills. */
export function recordingSpanMs({ limitFrames, sampleRate }, takeMs) {
  let spanMs = SHORTEST_SPAN_MS;
  while (takeMs > 0.95 * spanMs) spanMs *= 2;
  return Math.min(spanMs, framesToMs(limitFrames, sampleRate));
}
