import { files } from './files.js';

const DOWNLOAD_GRACE_MS = 60_000;

export async function share(path) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([await files.read(path, 0, await files.size(path))], { type: 'audio/wav' }),
  );
  link.download = path.split('/').at(-1);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}
