import type {Mark} from './ink';
import {heightOf} from './marks';

const DEGREE = Math.PI / 180;
const MOST_DEGREES = 45;
const STEP_DEGREES = 0.25;
const BAND = 3;
const CLEAR_GAIN = 1.15;

/** How many letters' tops and bottoms fall on shared rules when seen at this angle. */
function alignment(letters: Mark[], radians: number): number {
  const [sin, cos] = [Math.sin(radians), Math.cos(radians)];
  const counts = new Map<number, number>();
  let pairs = 0;
  for (const {left, right, top, bottom} of letters) {
    [top, bottom].forEach((y, edge) => {
      const rule = 2 * Math.round((y * cos - ((left + right) / 2) * sin) / BAND) + edge;
      const count = counts.get(rule) ?? 0;
      pairs += count;
      counts.set(rule, count + 1);
    });
  }
  return pairs;
}

/** The clockwise angle of the lines of text, in radians. */
export function tiltOf(marks: Mark[]): number {
  const letters = marks.filter(mark => heightOf(mark) >= 12 && mark.depth > 60).slice(0, 1500);
  let best = {radians: 0, score: CLEAR_GAIN * alignment(letters, 0)};
  for (let degrees = -MOST_DEGREES; degrees <= MOST_DEGREES; degrees += STEP_DEGREES) {
    const score = alignment(letters, degrees * DEGREE);
    if (score > best.score) best = {radians: degrees * DEGREE, score};
  }
  return Math.abs(best.radians) > 0.6 * DEGREE ? best.radians : 0;
}
