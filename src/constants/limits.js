export const MIN_LOOP_MS = 500;
const FREE_LOOP_MS = 30_000;
const PREMIUM_LOOP_MS = 300_000;
export const MAX_LAYERS = 50;

export const SPEEDS = [1, 0.75, 0.5];
export const MIN_SECTION_MS = 250;
export const SECTION_SNAP_MS = 10;

export const MAX_LATENCY_MS = 300;
// For a device that reports none: a guess at a phone with wired headphones.
export const DEFAULT_LATENCY_MS = 40;

export const COUNT_IN_BEATS = 4;
export const DEFAULT_BPM = 100;

export const MAX_NAME_LENGTH = 40;

export const loopLimitMs = (premium) => (premium ? PREMIUM_LOOP_MS : FREE_LOOP_MS);
