// The part of expo-file-system that the adapter uses. Where iOS and Android differ, it is the stricter.

import assert from 'node:assert/strict';
import { posix } from 'node:path';

const DOCUMENTS = 'file:///data/Riffwheel%20files/';
// What java.net.URI accepts in a path.
const PARSABLE = /^([\w\-.!~*'():@&=+$,;/]|%[\dA-F]{2})*$/i;
const FileMode = { ReadOnly: 'r', Append: 'wa' };

/** Later parts are escaped only as far as a URL needs, which leaves brackets bare. */
export function pathOf([first, ...rest]) {
  const url = new URL(first.uri ?? first);
  url.pathname = posix.join(
    url.pathname,
    ...rest.map((part) => part.replace(/[%?#\\]/g, encodeURIComponent)),
  );
  assert.match(url.href, PARSABLE, 'Illegal character in path');
  assert.ok(url.href.startsWith(DOCUMENTS), 'Missing permission');
  return decodeURIComponent(url.href.slice(DOCUMENTS.length));
}

const foldersAbove = (path) =>
  path.includes('/') ? [posix.dirname(path), ...foldersAbove(posix.dirname(path))] : [];

/**
 * `disk.contents` maps a path to its chunks. A write past `disk.capacity` bytes keeps what fits and
 * throws, or with `disk.writesShort` says nothing.
 */
export function modelFileSystem(disk) {
  const { contents, folders } = disk;
  const sizeOf = (path) => contents.get(path).reduce((size, chunk) => size + chunk.length, 0);
  const freeBytes = () =>
    [...contents.keys()].reduce((free, path) => Math.max(0, free - sizeOf(path)), disk.capacity);

  function write(path, bytes) {
    const written = Buffer.from(bytes.subarray(0, freeBytes()));
    contents.set(path, [...contents.get(path), written]);
    if (written.length < bytes.length && !disk.writesShort) throw new Error('No space left on device');
  }

  function openHandle(path, mode) {
    assert.ok(contents.has(path), 'No such file');
    disk.openHandles++;
    return {
      offset: 0,
      get size() {
        return mode && sizeOf(path);
      },
      readBytes(length) {
        assert.equal(mode, FileMode.ReadOnly);
        assert.ok([this.offset, length].every((number) => Number.isInteger(number) && number >= 0));
        if (contents.get(path).length !== 1) contents.set(path, [Buffer.concat(contents.get(path))]);
        const bytes = new Uint8Array(contents.get(path)[0].subarray(this.offset, this.offset + length));
        this.offset += bytes.length;
        return bytes;
      },
      writeBytes(bytes) {
        assert.ok(mode === FileMode.Append && bytes instanceof Uint8Array);
        write(path, bytes);
      },
      close() {
        mode = null;
        disk.openHandles--;
      },
    };
  }

  class Entry {
    constructor(...parts) {
      this.path = pathOf(parts);
      this.name = posix.basename(this.path);
    }

    delete() {
      assert.ok(this.exists, 'Unable to delete: the path does not exist');
      for (const entries of [contents, folders]) {
        for (const path of entries.keys()) if (`${path}/`.startsWith(`${this.path}/`)) entries.delete(path);
      }
    }
  }

  class File extends Entry {
    get exists() {
      return contents.has(this.path);
    }

    get size() {
      return this.exists ? sizeOf(this.path) : null;
    }

    create({ intermediates } = {}) {
      assert.ok(!this.exists && !folders.has(this.path), 'Unable to create: it already exists');
      for (const folder of foldersAbove(this.path)) {
        assert.ok(intermediates || folders.has(folder), 'No such folder');
        folders.add(folder);
      }
      contents.set(this.path, []);
    }

    async copy(target, { overwrite } = {}) {
      assert.ok(this.exists && folders.has(posix.dirname(target.path)), 'No such file or folder');
      assert.ok(overwrite || !target.exists, 'The destination already exists');
      contents.set(target.path, []);
      write(target.path, Buffer.concat(contents.get(this.path)));
    }

    open(mode) {
      return openHandle(this.path, mode);
    }
  }

  class Directory extends Entry {
    get exists() {
      return folders.has(this.path);
    }

    // Newest first, since a real folder promises no order.
    list() {
      assert.ok(this.exists, 'No such folder');
      const children = [...folders, ...contents.keys()].filter((path) => posix.dirname(path) === this.path);
      return children.reverse().map((path) => ({ name: posix.basename(path) }));
    }
  }

  return { File, Directory, FileMode, Paths: { document: { uri: DOCUMENTS } } };
}
