import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createText, regionOf } from '../../src/lib/language.js';
import { isNameTooLong } from '../../src/lib/storage/names.js';
import { TRANSLATIONS } from '../../src/locales/index.js';

const textFor = (languageTag) => createText([{ languageTag }]);

const outline = (words, path = '') =>
  typeof words === 'string'
    ? `${path} ${words.length > 0} ${words.match(/%\{\w+\}/g)?.sort()}`
    : Object.entries(words).flatMap(([key, value]) => outline(value, `${path}.${key}`));

describe('languages', () => {
  it('number ten, each with every key and placeholder', () => {
    assert.equal(Object.keys(TRANSLATIONS).length, 10);
    for (const words of Object.values(TRANSLATIONS))
      assert.deepEqual(outline(words), outline(TRANSLATIONS.en));
  });

  it('follow the device, with English for any other', () => {
    const TAGS = {
      'zh-Hant': ['zh-TW', 'zh-HK', 'zh-MO', 'zh-Hant', 'zh-Hant-CN'],
      'zh-Hans': ['zh', 'zh-CN', 'zh-SG', 'zh-Hans-HK'],
      pt: ['pt-BR', 'pt-PT'],
      de: ['de', 'de-AT', 'de_CH'],
      en: ['en-GB', 'en-US@posix', 'nl-NL', 'ar-EG'],
    };
    for (const [language, tags] of Object.entries(TAGS)) {
      for (const tag of tags) assert.equal(textFor(tag).language, language, tag);
    }
  });

  it('have their own plurals, decimal marks and dates', () => {
    const { t, tenths, speed, day } = textFor('de-DE');
    assert.deepEqual(
      [1, 2].map((count) => t('library.layerCount', { count })),
      ['1 Spur', '2 Spuren'],
    );
    assert.deepEqual(
      [tenths(5.25), speed(1), speed(0.75), day(new Date(2020, 2, 7))],
      ['5,3', '1,0x', '0,75x', '7. März 2020'],
    );
  });

  it('give a default loop name that is within the limit', () => {
    for (const { t, moment } of Object.keys(TRANSLATIONS).map(textFor)) {
      assert.ok(!isNameTooLong(t('library.defaultName', { moment: moment(new Date(2027, 8, 28, 22, 48)) })));
    }
  });

  it('put a player’s name into a message as it is', () => {
    for (const name of ['$& $1 $$', '%{name}', '{{x}}', '_#$#_']) {
      assert.equal(textFor('en').t('library.saved', { name }), `Saved as “${name}”`);
    }
  });

  it('take the region from the first locale that has one', () => {
    assert.equal(regionOf([{ regionCode: null }, { regionCode: 'de' }]), 'DE');
    assert.equal(regionOf([{ regionCode: null }]), null);
  });
});
