/**
 * The place from `first` to `last` at which `samples` is most like `pattern`, looking at every
 * `step`th place and sample. `likeness` is their correlation, from 0 to 1, and `gain` scales that
 * part of `samples` to the pattern.
 */
export function bestMatch(pattern, samples, first, last, step = 1) {
  const count = pattern.length;
  let patternEnergy = 0;
  for (let i = 0; i < count; i += step) patternEnergy += pattern[i] * pattern[i];

  let best = { place: first, likeness: 0, gain: 0 };
  for (let place = first; place <= last; place += step) {
    let shared = 0;
    for (let i = 0; i < count; i += step) shared += samples[place + i] * pattern[i];
    if (shared <= 0) continue;
    let energy = 0;
    for (let i = place, end = place + count; i < end; i += step) {
      const sample = samples[i];
      energy += sample * sample;
    }
    const likeness = shared / Math.sqrt(energy * patternEnergy);
    if (likeness > best.likeness) best = { place, likeness, gain: shared / energy };
  }
  return best;
}
