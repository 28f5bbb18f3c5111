import { readdirSync, readFileSync, statSync } from 'node:fs';

import { createMemoryStorage } from './memoryStorage.js';

/** What a released version stored. Its fixture never changes, and every later release must open it. */
export function storedBy(version) {
  const at = (path) => new URL(`../fixtures/${version}/${path}`, import.meta.url);
  const files = readdirSync(at('files'), { recursive: true })
    .filter((path) => statSync(at(`files/${path}`)).isFile())
    .map((path) => [path, [readFileSync(at(`files/${path}`))]]);
  return createMemoryStorage(
    new Map(files),
    new Map(Object.entries(JSON.parse(readFileSync(at('records.json'))))),
  );
}
