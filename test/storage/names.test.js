import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { exportFileName, uniqueName } from '../../src/lib/storage/names.js';

const FAMILY = '👨‍👩‍👧';

describe('loop names', () => {
  it('stay as typed', () => {
    for (const name of [
      '🎸 riff',
      'リフ１',
      '"quoted" it’s',
      '<b>bold</b>',
      '../up',
      '%{name} $&',
      FAMILY.repeat(40),
    ]) {
      assert.equal(uniqueName(name, ['Other']), name);
    }
  });

  it('count as the same whatever their spaces, case or composition', () => {
    assert.equal(uniqueName('  Cafe\u0301\u00a0 riff\n', ['CAFÉ RIFF']), 'Café riff (2)');
    assert.equal(uniqueName('Straße', ['STRASSE']), 'Straße (2)');
    assert.equal(uniqueName('Ｒｉｆｆ', ['riff']), 'Ｒｉｆｆ (2)');
  });

  it('take the next free number, shortened by whole characters', () => {
    assert.equal(uniqueName('Riff', ['Riff', 'riff (2)', 'Riff (4)']), 'Riff (3)');
    assert.equal(uniqueName(FAMILY.repeat(40), [FAMILY.repeat(40)]), `${FAMILY.repeat(36)} (2)`);
  });

  it('are refused when blank or past 40 characters', () => {
    for (const name of [' \u200b', 'x'.repeat(41)]) assert.throws(() => uniqueName(name, []), RangeError);
  });

  it('export under one safe file name', () => {
    const CASES = {
      '../../etc/passwd': 'etc passwd.wav',
      '<b>"Riff"</b>': 'b Riff b.wav',
      'Loop Jan 7, 9:05': 'Loop Jan 7, 9 05.wav',
      '🎸 リフ é': '🎸 リフ é.wav',
      '...': 'Riffwheel.wav',
      con: '_con.wav',
    };
    for (const [name, expected] of Object.entries(CASES)) assert.equal(exportFileName(name), expected);
    assert.ok(Buffer.byteLength(exportFileName(FAMILY.repeat(40))) <= 255);
  });
});
