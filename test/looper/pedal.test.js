import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { autoClosed, RESTING_PEDAL, stillDown, touchDown, touchUp } from '../../src/lib/looper/pedal.js';

const down = (at, state, finger = 1) => [touchDown, { at, state, finger }];
const up = (at, finger = 1) => [touchUp, { at, finger }];
const wait = (at) => [stillDown, { at }];

function gesturesOf(touches) {
  let pedal = RESTING_PEDAL;
  return touches.flatMap(([rule, touch]) => {
    const result = rule(pedal, touch);
    pedal = result.pedal;
    return result.gesture && result.gesture !== 'release' ? `${result.gesture}@${touch.at}` : [];
  });
}

describe('the press rules', () => {
  const CASES = {
    'a tap acts on touch-down': [[down(0, 'playing'), up(999)], 'tap@0'],
    'a second down is a hold, once': [
      [down(0, 'playing'), wait(1000), wait(2000), up(3000)],
      'tap@0 hold@1000',
    ],
    'a hold counts when its timer was late': [[down(0, 'recording'), up(1200)], 'tap@0 hold@1200'],
    'a hold while empty is a tap': [[down(0, 'empty'), wait(1000), up(2000)], 'tap@0'],
    'a hold while stopped is a tap': [[down(0, 'stopped'), wait(1000)], 'tap@0'],
    'a bounce is the same press': [
      [down(0, 'playing'), up(10), down(59, 'overdubbing'), wait(1000)],
      'tap@0 hold@1000',
    ],
    'a bounce on lifting is ignored': [[down(0, 'empty'), up(200), down(210, 'recording'), up(215)], 'tap@0'],
    'extra fingers are ignored': [
      [down(0, 'playing'), down(200, 'overdubbing', 2), up(300, 2), wait(1000)],
      'tap@0 hold@1000',
    ],
    'a double-tap while stopped': [
      [down(0, 'stopped'), up(80), down(300, 'playing'), up(1500)],
      'tap@0 doubleTap@300',
    ],
    'two slower taps are taps': [[down(0, 'stopped'), up(80), down(301, 'playing')], 'tap@0 tap@301'],
    'two quick taps while playing are a punch': [
      [down(0, 'playing'), up(50), down(150, 'overdubbing')],
      'tap@0 tap@150',
    ],
    'taps just after auto-close are ignored': [
      [[autoClosed, { at: 0 }], down(400, 'playing'), up(450), down(500, 'playing')],
      'tap@500',
    ],
    'a hold just after auto-close stops': [
      [[autoClosed, { at: 0 }], down(100, 'playing'), wait(1100)],
      'hold@1100',
    ],
  };
  for (const [name, [touches, expected]] of Object.entries(CASES)) {
    it(name, () => assert.equal(gesturesOf(touches).join(' '), expected));
  }
});
