// The looper's rules. A step takes a session and an event and returns the next session, on which
// it may leave a `notice` for the player.

import { DEFAULT_BPM, MIN_LOOP_MS, SPEEDS } from '../../constants/limits.js';
import { msToFrames } from '../dsp/frames.js';
import { draftLayerPath } from '../storage/paths.js';
import { isValidSection } from './section.js';
import {
  bpmOf,
  EMPTY_SESSION,
  overdubObstacle,
  withLayers,
  withoutPractice,
  withPractice,
} from './session.js';

const inOrder = (first, second) => (session, event) => second(first(session, event), event);

const play = (session) => (session.layers.length ? { ...session, state: 'playing' } : session);
const stop = (session) => (session.layers.length ? { ...session, state: 'stopped' } : session);
const clear = ({ countInBpm }) => ({ ...EMPTY_SESSION, countInBpm });

const record = (session, { take }) => ({ ...session, state: 'recording', take });
const overdub = (session, { take }) =>
  overdubObstacle(session) ? session : { ...session, state: 'overdubbing', take };
const dropTake = (session) => play({ ...session, state: 'empty', take: null });

function commit(session, { frame, peakData }) {
  const { id, createdAt, sampleRate, startFrame, loopFrame } = session.take;
  const takeFrames = frame - startFrame;
  if (takeFrames <= 0) return dropTake(session);
  const layer = { id, pcmPath: draftLayerPath(id, sampleRate), createdAt, peakData, loopFrame, takeFrames };
  return play(withLayers({ ...session, take: null, redoStack: [] }, [...session.layers, layer]));
}

function closeLoop(session, event) {
  const { id, sampleRate, startFrame, limitFrames } = session.take;
  const lengthFrames = Math.min(event.frame - startFrame, limitFrames);
  const isCountingIn = lengthFrames < 0;
  if (isCountingIn) return dropTake(session);
  if (lengthFrames < msToFrames(MIN_LOOP_MS, sampleRate)) return { ...dropTake(session), notice: 'tooShort' };
  const loop = { id, sampleRate, lengthFrames, grid: undefined, savedAs: null };
  return commit({ ...session, ...loop }, { ...event, frame: startFrame + lengthFrames });
}

const undo = (session) =>
  withLayers(
    { ...session, redoStack: [...session.redoStack, session.layers.at(-1)] },
    session.layers.slice(0, -1),
  );

function redo(session) {
  const { layers, redoStack } = session;
  if (!redoStack.length) return session;
  return withLayers({ ...session, redoStack: redoStack.slice(0, -1) }, [...layers, redoStack.at(-1)]);
}

const setSpeed = (session, { speed }) =>
  SPEEDS.includes(speed) ? withPractice(session, { speed }) : session;
const toggleSection = (session) => withPractice(session, { abEnabled: !session.abEnabled });

function setSection(session, { aMs = session.aMs, bMs = session.bMs }) {
  const next = withPractice(session, { aMs, bMs });
  return isValidSection(next) ? next : { ...session, notice: 'sectionTooShort' };
}

function setGrid(session, { id, grid }) {
  if (id !== session.id) return session;
  return { ...session, grid, countInBpm: bpmOf({ ...session, grid }) ?? DEFAULT_BPM };
}

function setPeaks(session, { id, peakData }) {
  const redraw = (layer) => (layer.id === id ? { ...layer, peakData } : layer);
  return { ...session, layers: session.layers.map(redraw), redoStack: session.redoStack.map(redraw) };
}

const markSaved = (session, { id, layerIds }) => ({ ...session, savedAs: { id, layerIds } });

function load(_, { loop: { id, sampleRate, lengthFrames, layers, grid, speed, aMs, bMs } }) {
  const session = withLayers({ ...EMPTY_SESSION, id, sampleRate, lengthFrames }, layers);
  const practised = withPractice(session, aMs === null ? { speed } : { speed, abEnabled: true, aMs, bMs });
  return markSaved(setGrid(practised, { id, grid }), { id, layerIds: session.undoStack });
}

const ALWAYS = { setPeaks, setGrid, markSaved, endPractice: withoutPractice };
const EDITS = { undo, redo, clear, load, setSpeed, toggleSection, setSection };

// A hold arrives a second after its own touch-down was taken as a tap. So the only take that it
// can find open is the overdub that it began.
const TRANSITIONS = {
  empty: { tap: record, redo, clear, load },
  recording: { tap: closeLoop, closeTake: closeLoop, stop: inOrder(closeLoop, stop), undo: dropTake },
  playing: { tap: overdub, hold: stop, stop, ...EDITS },
  overdubbing: {
    tap: commit,
    closeTake: commit,
    stop: inOrder(commit, stop),
    hold: inOrder(dropTake, stop),
    undo: dropTake,
  },
  stopped: { tap: play, ...EDITS },
};

/** Returns `{ session, notice }`. An event that the state has no use for changes nothing. */
export function transition(session, event) {
  const step = TRANSITIONS[session.state][event.type] ?? ALWAYS[event.type];
  const stepped = step ? step(session, event) : session;
  const { notice, ...next } = stepped;
  return { session: stepped === session ? session : next, notice };
}
