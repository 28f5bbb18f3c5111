// A score is the logarithm of a likelihood, so the scores of independent evidence add up.

export const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

export const meanOf = (values) => sumOf(values) / values.length;

export function varianceOf(values) {
  const mean = meanOf(values);
  return meanOf(values.map((value) => (value - mean) ** 2));
}

export const scoreOfError = (error, variance) =>
  -0.5 * ((error * error) / variance + Math.log(2 * Math.PI * variance));

/** The score of evidence that has several explanations, each as likely beforehand. */
export function scoreOfAny(scores) {
  const best = Math.max(...scores);
  return best + Math.log(meanOf(scores.map((score) => Math.exp(score - best))));
}

/** Each value in standard deviations from the mean, or zero if all are alike. */
export function standardise(values) {
  const [mean, spread] = [meanOf(values), Math.sqrt(varianceOf(values))];
  return values.map((value) => (spread > 0 ? (value - mean) / spread : 0));
}
