import { eachArc } from './circle.js';
import { fadeFrames } from './fade.js';

/** Frames [from, to) of a circle as a circle of their own. Its end fades into what led up to its start. */
export function sectionOf(circle, from, to, sampleRate) {
  const length = to - from;
  if (length === circle.length) return circle;

  const leadIn = new Float32Array(fadeFrames(sampleRate));
  const seam = length - leadIn.length;
  circle.read(leadIn, from - leadIn.length);
  return {
    length,
    read(out, position) {
      eachArc(length, position, out.length, (start, end, done) => {
        const arc = out.subarray(done, done + end - start);
        circle.read(arc, from + start);
        for (let i = Math.max(start, seam); i < end; i++) {
          arc[i - start] += ((leadIn[i - seam] - arc[i - start]) * (i - seam + 1)) / (leadIn.length + 1);
        }
      });
    },
  };
}
