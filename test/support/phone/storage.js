import { createPhoneFiles } from '../../../src/platform/phone/files.js';
import { createMemoryStorage } from '../memoryStorage.js';
import { modelFileSystem } from './fileSystem.js';

/** Memory storage whose files go through the real phone adapter, with the model's `disk` to control. */
export function createPhoneStorage(contents = new Map(), values = new Map(), folders = new Set()) {
  const storage = createMemoryStorage(contents, values);
  const disk = { contents, folders, capacity: Infinity, writesShort: false, openHandles: 0 };
  const files = createPhoneFiles(modelFileSystem(disk));

  const announced = (name) => async (path, other) => {
    await storage.beforeWrite(name, name === 'copy' ? other : path);
    return files[name](path, other);
  };

  return Object.assign(storage, {
    disk,
    files: { ...files, append: announced('append'), copy: announced('copy'), remove: announced('remove') },
    snapshot: () => createPhoneStorage(new Map(contents), new Map(values), new Set(folders)),
  });
}
