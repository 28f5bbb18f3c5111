/**
 * Files and records in memory. `beforeWrite(name, path)` is awaited ahead of every change, so that a
 * test can stall it, fail it, or take a `snapshot()` as a kill at that moment would leave it.
 */
export function createMemoryStorage(contents = new Map(), values = new Map()) {
  const within = (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));

  function whole(path) {
    if (contents.get(path)?.length > 1) contents.set(path, [Buffer.concat(contents.get(path))]);
    return contents.get(path)?.[0] ?? Buffer.alloc(0);
  }

  const storage = {
    beforeWrite: () => {},
    snapshot: () => createMemoryStorage(new Map(contents), new Map(values)),
    paths: () => [...contents.keys()].sort(),
    cut: (path, bytes) => contents.set(path, [whole(path).subarray(0, bytes)]),
    files: {
      async append(path, bytes) {
        await storage.beforeWrite('append', path);
        contents.set(path, [...(contents.get(path) ?? []), Buffer.from(bytes)]);
      },
      copy: (from, to) => storage.files.append(to, whole(from)),
      read: async (path, offset, length) => new Uint8Array(whole(path).subarray(offset, offset + length)),
      size: async (path) => whole(path).length,
      list: async (folder) => [
        ...new Set(within(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
      ],
      async remove(path) {
        await storage.beforeWrite('remove', path);
        [path, ...within(path)].forEach((each) => contents.delete(each));
      },
    },
    records: {
      getItem: async (key) => values.get(key) ?? null,
      async setItem(key, value) {
        await storage.beforeWrite('setItem', key);
        values.set(key, value);
      },
    },
  };
  return storage;
}
