import { wrap } from '../dsp/frames.js';

const EVEN_TICKS = 4;

/**
 * The ticks to draw, as `{ place, label, isBar }` with `place` a fraction of the loop. They are beats
 * numbered within their bar, or, where more than `most` would crowd, bars numbered through the loop.
 */
export function beatMarks({ grid, lengthFrames }, most) {
  if (!grid)
    return Array.from({ length: EVEN_TICKS }, (_, i) => ({ place: i / EVEN_TICKS, label: '', isBar: false }));

  const { beats, beatsPerBar, firstBeatFrame } = grid;
  let step = beats <= most ? 1 : beatsPerBar;
  while (beats / step > most * (step === 1 ? 1 : 0.7)) step *= 2;
  // A late tap puts beat one just before the start, where it would be drawn at the far end.
  const first = Math.max(0, firstBeatFrame) / lengthFrames;
  return Array.from({ length: Math.ceil(beats / step) }, (_, i) => i * step)
    .map((beat) => ({
      place: wrap(first + beat / beats, 1),
      label: `${(step === 1 ? beat % beatsPerBar : beat / beatsPerBar) + 1}`,
      isBar: beat % beatsPerBar === 0,
    }))
    .sort((a, b) => a.place - b.place);
}
