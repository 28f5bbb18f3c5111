// A file is a run of chunks in IndexedDB, each keyed by [path, the offset at which it ends].

import { openDB } from 'idb';

const CHUNKS = 'chunks';
let database;

async function inTransaction(mode, work) {
  database ??= openDB('riffwheel', 1, { upgrade: (db) => db.createObjectStore(CHUNKS) });
  const transaction = (await database).transaction(CHUNKS, mode);
  const [result] = await Promise.all([work(transaction.store), transaction.done]);
  return result;
}

const chunksOf = (path, after = 0, upTo = Infinity) => IDBKeyRange.bound([path, after], [path, upTo], true);
const chunksWithin = (folder) => IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);
const sizeOf = async (store, path) => (await store.openKeyCursor(chunksOf(path), 'prev'))?.key[1] ?? 0;

async function readRange(store, path, offset, length) {
  if (!length) return new Uint8Array();
  const lastKey = await store.getKey(chunksOf(path, offset + length - 1));
  const range = chunksOf(path, offset, lastKey?.[1]);
  const [keys, chunks] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
  if (chunks.length === 1 && chunks[0].length === length && keys[0][1] === offset + length) return chunks[0];

  const bytes = new Uint8Array(Math.min(length, (keys.at(-1)?.[1] ?? offset) - offset));
  chunks.forEach((chunk, index) => {
    const start = keys[index][1] - chunk.length - offset;
    bytes.set(chunk.subarray(Math.max(0, -start), bytes.length - start), Math.max(0, start));
  });
  return bytes;
}

export const files = {
  // Sliced, because storing a view would store the whole buffer behind it.
  append: (path, bytes) =>
    inTransaction('readwrite', async (store) =>
      store.add(bytes.slice(), [path, (await sizeOf(store, path)) + bytes.length]),
    ),
  read: (path, offset, length) =>
    inTransaction('readonly', (store) => readRange(store, path, offset, length)),
  size: (path) => inTransaction('readonly', (store) => sizeOf(store, path)),
  async list(folder) {
    const keys = await inTransaction('readonly', (store) => store.getAllKeys(chunksWithin(folder)));
    return [...new Set(keys.map(([path]) => path.slice(folder.length + 1).split('/')[0]))];
  },
  remove: (path) =>
    inTransaction('readwrite', (store) =>
      Promise.all([store.delete(chunksOf(path)), store.delete(chunksWithin(path))]),
    ),
};

// A reload holds the lock for a moment too, which is not worth a message.
const OTHER_TAB_AFTER_MS = 500;

/** Waits until no other tab has the app open, since two would clean up each other's takes. */
export const claimStorage = (onObstacle) =>
  new Promise((resolve) => {
    // Such a page has no locks, and no microphone either.
    if (!window.isSecureContext) return onObstacle('insecure');
    const timer = setTimeout(onObstacle, OTHER_TAB_AFTER_MS, 'elsewhere');
    navigator.locks.request('riffwheel', () => {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    });
  });
