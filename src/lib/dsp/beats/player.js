import { scoreOfError } from './statistics.js';

// The player taps on beat one, and the microphone hears the note up to about 100 ms later.
const USUAL_LAG_SECONDS = 0.04;
const LAG_VARIANCE = 0.045 ** 2;
// How far two presses miss the true length.
const LENGTH_VARIANCE = 0.035 ** 2;

/**
 * Kinds of timekeeping, as standard deviations: of a note's time (s), of the opening tempo (a
 * fraction of the mean), and of what one second adds to the lag (s) and to the tempo.
 */
export const PLAYERS = Object.values({
  steady: { share: 0.4, note: 0.01, tempo: 0, slip: 0.001, wander: 0 },
  good: { share: 0.35, note: 0.013, tempo: 0.015, slip: 0.006, wander: 0.003 },
  loose: { share: 0.25, note: 0.02, tempo: 0.025, slip: 0.012, wander: 0.008 },
});

/** A Kalman filter on how many seconds a player lags behind an even grid, and how fast that grows. */
export class Lag {
  constructor(player, takeSeconds) {
    this.player = player;
    this.takeSeconds = takeSeconds;
    this.now = 0;
    this.seconds = USUAL_LAG_SECONDS;
    this.slope = 0;
    this.variance = LAG_VARIANCE;
    this.covariance = 0;
    this.slopeVariance = player.tempo ** 2 + LENGTH_VARIANCE / takeSeconds ** 2;
  }

  advanceTo(time) {
    const { slip, wander } = this.player;
    const step = time - this.now;
    const wandered = wander * wander * step;
    this.now = time;
    this.seconds += this.slope * step;
    this.variance += step * (2 * this.covariance + slip * slip + step * (this.slopeVariance + wandered / 3));
    this.covariance += step * (this.slopeVariance + wandered / 2);
    this.slopeVariance += wandered;
  }

  learn(error, errorVariance) {
    const gain = this.variance / errorVariance;
    const slopeGain = this.covariance / errorVariance;
    this.seconds += gain * error;
    this.slope += slopeGain * error;
    this.slopeVariance -= slopeGain * this.covariance;
    this.covariance *= 1 - gain;
    this.variance *= 1 - gain;
  }

  /** The closing press falls on beat one too, so the lag should end about where it began. */
  scoreOfClosing(openingLag) {
    const uninformed = new Lag(this.player, this.takeSeconds);
    uninformed.advanceTo(this.takeSeconds);
    this.advanceTo(this.takeSeconds);
    return (
      scoreOfError(this.seconds - openingLag, this.variance + LENGTH_VARIANCE) -
      scoreOfError(0, uninformed.variance - LAG_VARIANCE + LENGTH_VARIANCE)
    );
  }
}
