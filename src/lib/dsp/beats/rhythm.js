import { scoreOfAny } from './statistics.js';

// Factors on every place's odds, from a sparse bass line to unbroken picking.
const DENSITIES = [0.3, 1, 3];
// How many bars it takes before a player's own habit outweighs the odds: a riff, or free invention.
const VARIETIES = [0.05, 1.5, 30];
// How closely loudness may follow the metre.
const ACCENT_CORRELATIONS = [0, 0.4, 0.75];

/** For each place in the bar: its odds, how often it came round, and what was played on it. */
function foldIntoBar({ slots, accents, heard }, metre, feel) {
  const bar = metre.weights.flatMap((weight) =>
    feel.odds.map((odds, place) => ({
      odds: place === 0 ? odds * weight : odds,
      turns: 0,
      played: 0,
      accent: 0,
    })),
  );
  for (const { from, to } of heard) {
    bar.forEach((place, i) => {
      place.turns += Math.ceil((to - i) / bar.length) - Math.ceil((from - i) / bar.length);
    });
  }
  for (let i = 0; i < slots.length; i++) {
    const place = bar[slots[i] % bar.length];
    place.played++;
    place.accent += accents[i];
  }
  return bar;
}

function scoreOfPattern(bar, density, variety) {
  let score = 0;
  for (let i = 0; i < bar.length; i++) {
    const { odds, turns, played } = bar[i];
    const forRest = variety / (1 + odds * density);
    const forNote = variety - forRest;
    let likelihood = 1;
    for (let turn = 0; turn < turns; turn++) {
      likelihood *= (turn < played ? forNote + turn : forRest + turn - played) / (variety + turn);
    }
    score += Math.log(likelihood);
  }
  return score;
}

function scoreOfAccents(bar) {
  let [count, stress, stressSquared, accent, product] = [0, 0, 0, 0, 0];
  for (const place of bar) {
    const placeStress = Math.log(place.odds);
    count += place.played;
    stress += place.played * placeStress;
    stressSquared += place.played * placeStress ** 2;
    accent += place.accent;
    product += place.accent * placeStress;
  }
  const stressVariance = stressSquared / count - (stress / count) ** 2;
  if (stressVariance < 0.01) return 0;
  const found = (product / count - (stress * accent) / count ** 2) / Math.sqrt(stressVariance);
  return scoreOfAny(
    ACCENT_CORRELATIONS.map((expected) => {
      const unexplained = 1 - expected ** 2;
      return count * ((expected * (found - expected)) / unexplained - Math.log(unexplained) / 2);
    }),
  );
}

/** How much a fit reads like music: notes and accents on strong beats, and bars that resemble each other. */
export function scoreOfRhythm(fit, metre, feel) {
  const bar = foldIntoBar(fit, metre, feel);
  const patterns = DENSITIES.flatMap((density) =>
    VARIETIES.map((variety) => scoreOfPattern(bar, density, variety)),
  );
  return scoreOfAny(patterns) + scoreOfAccents(bar);
}
