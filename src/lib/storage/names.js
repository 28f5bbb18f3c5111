import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NAME_LENGTH } from '../../constants/limits.js';

// With the extension, this stays under the 255 bytes that file systems allow.
const MAX_FILE_NAME_UNITS = 80;

const characters = (text) => [...splitGraphemes(text)];

export const tidyName = (name) =>
  name
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    .trim();

export const isNameTooLong = (name) => characters(tidyName(name)).length > MAX_NAME_LENGTH;

// Upper case first, so that "ß" matches "SS".
const comparable = (name) => name.normalize('NFKC').toUpperCase().toLowerCase();

/** The name, or the name with the next free " (n)", shortened by whole characters to fit. */
export function uniqueName(wanted, takenNames) {
  const taken = new Set(takenNames.map(comparable));
  const name = tidyName(wanted);
  if (!name || isNameTooLong(name)) throw new RangeError(`A name has 1 to ${MAX_NAME_LENGTH} characters`);

  let candidate = name;
  for (let number = 2; taken.has(comparable(candidate)); number++) {
    const suffix = ` (${number})`;
    candidate = `${characters(name)
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd()}${suffix}`;
  }
  return candidate;
}

/** A form of the name that any file system takes as one plain file. */
export function exportFileName(name) {
  const kept = characters(name.replace(/[/\\:*?"<>|%#\p{Cc}\u202a-\u202e\u2066-\u2069]/gu, ' '));
  while (kept.join('').length > MAX_FILE_NAME_UNITS) kept.pop();
  const stem = tidyName(kept.join('')).replace(/^[. ]+|[. ]+$/g, '') || 'Riffwheel';
  return `${/^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(stem) ? '_' : ''}${stem}.wav`;
}
