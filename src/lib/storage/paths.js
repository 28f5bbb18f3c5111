// Paths are relative, since an app's folder moves when a phone updates it.

export const DRAFT_FOLDER = 'draft';
export const LIBRARY_FOLDER = 'library';
export const EXPORT_FOLDER = 'export';

export const journalPath = (id) => `${DRAFT_FOLDER}/${id}.journal`;

// The rate is in the name so that layers can be salvaged without the draft's record.
export const draftLayerPath = (id, sampleRate) => `${DRAFT_FOLDER}/${id}.${sampleRate}.pcm`;

export function parseLayerName(name) {
  const [id, sampleRate, extension] = name.split('.');
  return extension === 'pcm' ? { id, sampleRate: Number(sampleRate) } : null;
}
