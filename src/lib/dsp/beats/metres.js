// The ways to divide a bar and a beat. `share` is how common each is.

/** `weights` say how much likelier than the usual beat each one is to be played. */
export const METRES = [
  { beats: 3, share: 0.3, weights: [6, 1, 1] },
  { beats: 4, share: 0.7, weights: [6, 0.9, 1.4, 0.9] },
];

/** `places` are fractions of the beat, and `odds` those of a note against a rest on each. */
export const FEELS = Object.values({
  quarters: { share: 0.12, places: [0], odds: [3] },
  eighths: { share: 0.42, places: [0, 1 / 2], odds: [3, 0.7] },
  sixteenths: { share: 0.28, places: [0, 1 / 4, 1 / 2, 3 / 4], odds: [3, 0.25, 1.5, 0.45] },
  lightSwing: { share: 0.04, places: [0, 0.59], odds: [3, 0.8] },
  shuffle: { share: 0.09, places: [0, 2 / 3], odds: [3, 0.8] },
  triplets: { share: 0.05, places: [0, 1 / 3, 2 / 3], odds: [6, 1.2, 2] },
});
