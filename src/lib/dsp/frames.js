export const msToFrames = (ms, sampleRate) => Math.round((ms * sampleRate) / 1000);

export const framesToMs = (frames, sampleRate) => (frames * 1000) / sampleRate;

/** The place of any frame, negative ones too, in a loop of that length. */
export const wrap = (frame, length) => ((frame % length) + length) % length;

export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
