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
const entriesIn = (store, range) => Promise.all([store.getAllKeys(range), store.getAll(range)]);
const sizeOf = async (store, path) => (await store.openKeyCursor(chunksOf(path), 'prev'))?.key[1] ?? 0;

async function findRange(store, path, offset, length) {
  if (!length) return new Blob();
  const lastKey = await store.getKey(chunksOf(path, offset + length - 1));
  const [keys, chunks] = await entriesIn(store, chunksOf(path, offset, lastKey?.[1]));
  const joined = new Blob(chunks);
  const start = offset - ((keys.at(-1)?.[1] ?? 0) - joined.size);
  return joined.slice(start, start + length);
}

// A Blob is stored and read a third sooner, but costs a file, which a journal's many small chunks are not worth.
const SMALLEST_BLOB_BYTES = 2 ** 16;
const toChunk = (bytes) => (bytes.length < SMALLEST_BLOB_BYTES ? bytes.slice() : new Blob([bytes]));

export const files = {
  append: (path, bytes) =>
    inTransaction('readwrite', async (store) =>
      store.add(toChunk(bytes), [path, (await sizeOf(store, path)) + bytes.length]),
    ),
  copy: (from, to) =>
    inTransaction('readwrite', async (store) => {
      const [keys, chunks] = await entriesIn(store, chunksOf(from));
      await Promise.all(chunks.map((chunk, index) => store.add(chunk, [to, keys[index][1]])));
    }),
  async read(path, offset, length) {
    const range = await inTransaction('readonly', (store) => findRange(store, path, offset, length));
    return new Uint8Array(await range.arrayBuffer());
  },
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
