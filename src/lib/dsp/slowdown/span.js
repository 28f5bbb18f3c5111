// Renders one span of the source. A span starts and ends as the source itself does, at full speed
// and in its own phase, so any span follows on from the one that ends where it starts.

import { msToFrames } from '../frames.js';
import { splitBands } from './bands.js';
import { planGrains } from './grains.js';
import { createNotes } from './notes.js';
import { BLEND_MS, createOverlap } from './overlap.js';
import { createSplicer, crossfade } from './splicer.js';
import { createVocoder } from './vocoder.js';

const NOTHING = new Float32Array(0);

/**
 * Slows the frames `[from, to)` to `outFrames` frames, and yields them in order, a few
 * milliseconds of work at a time. A piece may be empty, and lasts until the next.
 */
export function* renderSpan(circle, span) {
  const { sampleRate, from, to, outFrames } = span;
  const bands = splitBands(circle, sampleRate, from);
  const { stride, bodyRate } = bands;
  const notes = createNotes(span, stride);
  const vocode = createVocoder(bands);
  const [body, air] = [createOverlap(bodyRate), createSplicer(bands, sampleRate)];
  let done = 0;

  function takeUntil(place) {
    const sound = air.takeUntil(place);
    bands.addBodyToAir(body.takeUntil(place), sound);
    const piece = sound.subarray(0, outFrames - done);
    done += piece.length;
    return piece;
  }

  let last = null;
  for (const grain of planGrains(notes, { speed: (to - from) / outFrames, bodyRate })) {
    if (grain) {
      body.add(grain, vocode(grain));
      air.add(grain);
      last = grain;
    }
    yield grain ? takeUntil(body.startOf(grain)) : NOTHING;
  }

  const ending = takeUntil(last.note.outEnd);
  const source = new Float32Array(Math.min(ending.length, msToFrames(BLEND_MS, sampleRate)));
  circle.read(source, to - source.length);
  crossfade(ending.subarray(ending.length - source.length), source, 1);
  yield ending;
}
