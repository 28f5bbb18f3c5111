import { msToFrames } from './frames.js';

// Long enough to hide a cut in a low B, short enough to leave a pick alone.
const FADE_MS = 10;

export const fadeFrames = (sampleRate) => msToFrames(FADE_MS, sampleRate);
