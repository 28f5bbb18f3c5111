/** The library's own joining leaves brackets bare, and Android then cannot parse the address. */
export const documentUri = ({ Paths }, path) =>
  Paths.document.uri + path.split('/').map(encodeURIComponent).join('/');

/** Files under the document folder, over expo-file-system. */
export function createPhoneFiles(fileSystem) {
  const { Directory, File, FileMode } = fileSystem;
  const fileAt = (path) => new File(documentUri(fileSystem, path));
  const folderAt = (path) => new Directory(documentUri(fileSystem, path));

  function withHandle(file, mode, work) {
    const handle = file.open(mode);
    try {
      return work(handle);
    } finally {
      handle.close();
    }
  }

  return {
    // Through a handle, since `File.write` does not report a full disk safely on either system.
    async append(path, bytes) {
      const file = fileAt(path);
      if (!file.exists) file.create({ intermediates: true });
      withHandle(file, FileMode.Append, (handle) => {
        const expectedSize = handle.size + bytes.length;
        handle.writeBytes(bytes);
        if (handle.size !== expectedSize) throw new Error(`Only part of a write reached ${path}`);
      });
    },

    async copy(from, to) {
      // Created first only to make its folders.
      fileAt(to).create({ intermediates: true });
      await fileAt(from).copy(fileAt(to), { overwrite: true });
    },

    async read(path, offset, length) {
      const file = fileAt(path);
      if (!file.exists) return new Uint8Array();
      return withHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      });
    },

    size: async (path) => fileAt(path).size ?? 0,

    async list(path) {
      const folder = folderAt(path);
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    },

    remove: async (path) => [fileAt(path), folderAt(path)].find(({ exists }) => exists)?.delete(),
  };
}
