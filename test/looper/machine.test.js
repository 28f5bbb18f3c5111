import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { beatMarks } from '../../src/lib/looper/beatMarks.js';
import { transition } from '../../src/lib/looper/machine.js';
import { placeHandle } from '../../src/lib/looper/section.js';
import { EMPTY_SESSION, hasUnsavedWork, overdubObstacle } from '../../src/lib/looper/session.js';

const open = (id) => ({
  type: 'tap',
  take: { id, sampleRate: 48000, startFrame: 0, limitFrames: 1_440_000 },
});
const close = (ms, type = 'tap') => ({ type, frame: ms * 48 });
const [UNDO, REDO, HOLD, CLEAR, SECTION] = ['undo', 'redo', 'hold', 'clear', 'toggleSection'].map((type) => ({
  type,
}));
const SLOW = { type: 'setSpeed', speed: 0.5 };
const ONE_LAYER = [open('a'), close(4003)];
const TWO_LAYERS = [...ONE_LAYER, open('b'), close(100)];

const after = (...events) =>
  events.reduce((session, event) => transition(session, event).session, EMPTY_SESSION);
const summary = ({ state, undoStack, redoStack }) =>
  `${state} [${undoStack}] [${redoStack.map(({ id }) => id)}]`;

describe('the looper’s rules', () => {
  const CASES = {
    'a tap records': [[open('a')], 'recording [] []'],
    'a second tap loops': [ONE_LAYER, 'playing [a] []'],
    'a third overdubs': [[...ONE_LAYER, open('b')], 'overdubbing [a] []'],
    'a short overdub is kept': [TWO_LAYERS, 'playing [a,b] []'],
    'exactly 500 ms is a loop': [[open('a'), close(500)], 'playing [a] []'],
    'a hold stops': [[...ONE_LAYER, HOLD], 'stopped [a] []'],
    'a tap resumes': [[...ONE_LAYER, HOLD, close(0)], 'playing [a] []'],
    'a hold drops its own overdub and keeps redo': [
      [...TWO_LAYERS, UNDO, open('c'), HOLD],
      'stopped [a] [b]',
    ],
    'a stop keeps a first take': [[open('a'), close(900, 'stop')], 'stopped [a] []'],
    'a stop keeps an overdub': [[...ONE_LAYER, open('b'), close(9, 'stop')], 'stopped [a,b] []'],
    'redo restores in order': [[...TWO_LAYERS, UNDO, UNDO, REDO, REDO], 'stopped [a,b] []'],
    'undoing the first layer empties': [[...ONE_LAYER, UNDO], 'empty [] [a]'],
    'an overdub clears redo': [[...TWO_LAYERS, UNDO, open('c'), close(50)], 'playing [a,c] []'],
    'a take that is too short keeps redo': [
      [...ONE_LAYER, UNDO, open('b'), close(499), REDO],
      'stopped [a] []',
    ],
    'undo during a take drops only the take': [[...TWO_LAYERS, open('c'), UNDO], 'playing [a,b] []'],
    'clear takes redo too': [[...TWO_LAYERS, UNDO, CLEAR], 'empty [] []'],
  };
  for (const [name, [events, expected]] of Object.entries(CASES)) {
    it(name, () => assert.equal(summary(after(...events)), expected));
  }

  it('says "Too short" under 500 ms', () => {
    assert.equal(transition(after(open('a')), close(499)).notice, 'tooShort');
  });

  it('turns redo, clear, speed and A-B off during a take', () => {
    const taking = after(...TWO_LAYERS, UNDO, open('c'));
    for (const event of [REDO, CLEAR, SLOW, SECTION]) assert.equal(transition(taking, event).session, taking);
  });

  it('refuses to overdub when slowed or in A-B, and resets both when the loop empties', () => {
    assert.equal(overdubObstacle(after(...ONE_LAYER, SLOW, SECTION)), 'needsFullSpeed');
    assert.equal(overdubObstacle(after(...ONE_LAYER, SECTION)), 'needsWholeLoop');
    for (const event of [SLOW, SECTION]) assert.equal(after(...ONE_LAYER, event, open('b')).state, 'playing');
    const { speed, abEnabled, lengthMs } = after(...ONE_LAYER, SLOW, SECTION, UNDO, REDO);
    assert.deepEqual([speed, abEnabled, lengthMs], [1, false, 4003]);
  });

  it('starts A-B as the whole loop, and rejects a section that is short or outside it', () => {
    const session = after(...ONE_LAYER, SECTION);
    assert.deepEqual([session.aMs, session.bMs], [0, 4003]);
    const set = (aMs, bMs) => transition(session, { type: 'setSection', aMs, bMs });
    for (const range of [
      [1000, 1100],
      [2000, 1000],
      [-10, 500],
      [0, 4010],
      [NaN, 900],
    ]) {
      assert.deepEqual(set(...range), { session, notice: 'sectionTooShort' });
    }
    assert.equal(set(1000, 1250).session.playheadMs, 1000);
  });

  it('snaps a handle to 10 ms, 250 ms short of the other', () => {
    const section = { aMs: 1000, bMs: 4003, lengthMs: 4003 };
    assert.deepEqual(
      [-50, 1234, 9000].map((ms) => placeHandle(section, 'aMs', ms)),
      [0, 1230, 3750],
    );
    assert.deepEqual(
      [1100, 1996, 9000].map((ms) => placeHandle(section, 'bMs', ms)),
      [1250, 2000, 4003],
    );
  });

  it('counts work as saved only while the same layers are in the library', () => {
    const saved = [...TWO_LAYERS, { type: 'markSaved', id: 'x', layerIds: ['a', 'b'] }];
    assert.equal(hasUnsavedWork(after(...saved), [{ id: 'x' }]), false);
    assert.equal(hasUnsavedWork(after(...saved), []), true);
    assert.equal(hasUnsavedWork(after(...saved, open('c'), close(9)), [{ id: 'x' }]), true);
  });
});

describe('beat marks', () => {
  const labels = (grid) => beatMarks({ grid, lengthFrames: 1000 }, 16).map(({ label }) => label);
  const grid = (beats, beatsPerBar) => ({ beats, beatsPerBar, firstBeatFrame: 10 });

  it('are four bare ticks when unsure', () => assert.deepEqual(labels(null), ['', '', '', '']));
  it('count within the bar', () => assert.equal(`${labels(grid(6, 3))}`, '1,2,3,1,2,3'));
  it('thin to bar numbers on a long loop', () =>
    assert.equal(`${labels(grid(128, 4))}`, '1,5,9,13,17,21,25,29'));
});
