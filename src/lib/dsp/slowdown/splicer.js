// Stretches the air, which is mostly pick and string noise, by playing it at full speed and
// stepping back between grains. That costs a small part of what a vocoder would.

import { msToFrames } from '../frames.js';
import { createBacklog } from './backlog.js';
import { bestMatch } from './match.js';

const SPLICE_MS = 5;
// A cycle of the lowest air either way, so that a partial can always be met in phase.
const SEARCH_MS = 0.15;
const PATTERN_MS = 2;

/** Fades `out` into `incoming` at a steady power, given their correlation. */
export function crossfade(out, incoming, likeness) {
  for (let i = 0, count = out.length; i < count; i++) {
    const share = (i + 0.5) / count;
    const power = 1 - 2 * (1 - likeness) * share * (1 - share);
    out[i] = (out[i] + share * (incoming[i] - out[i])) / Math.sqrt(power);
  }
}

export function createSplicer({ readAir, stride }, sampleRate) {
  const [splice, search, patternLength] = [SPLICE_MS, SEARCH_MS, PATTERN_MS].map((ms) =>
    msToFrames(ms, sampleRate),
  );
  const sound = createBacklog();
  const choices = new Float32Array(splice + 2 * search);
  let previous = { source: 0, output: 0 };
  let written = 0;
  let delay = 0;

  function playUntil(frame) {
    if (frame <= written) return;
    readAir(sound.between(written, frame), written - delay);
    written = frame;
  }

  function spliceTo(wanted, reach) {
    const from = written;
    playUntil(from + splice);
    const outgoing = sound.between(from, written);
    readAir(choices, from - wanted - reach);
    const middle = (splice - patternLength) >> 1;
    const pattern = outgoing.subarray(middle, middle + patternLength);
    const { place, likeness } = bestMatch(pattern, choices.subarray(middle), 0, 2 * reach);
    crossfade(outgoing, choices.subarray(place), likeness);
    delay = wanted + reach - place;
  }

  return {
    add(grain) {
      const { note, source, output } = grain;
      if (output - source !== previous.output - previous.source) {
        const halfway = Math.floor(((previous.output + output) * stride + splice) / 2);
        playUntil(Math.min(halfway, note.end * stride + delay) - splice);
        // The last splice leads into the next attack, where air and body must line up exactly.
        const isLast = output - source === note.outEnd - note.end;
        spliceTo((output - source) * stride, isLast ? 0 : search);
      }
      previous = grain;
    },
    takeUntil(place) {
      playUntil(place * stride);
      return sound.takeUntil(place * stride);
    },
  };
}
