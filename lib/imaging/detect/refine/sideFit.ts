import { distance, type Point } from '@/lib/imaging/geometry';

import { findSteps, type Step } from './steps';
import { DEPTHS, placeOf, STATIONS, type Strip } from './strips';

/** A side of the page. Paper curls, so each end has its own straight line, given by two points. */
export interface SideFit {
  start: [Point, Point];
  end: [Point, Point];
  /** 0 to 1: how much of a straight edge was found. */
  support: number;
  /** The steps that the edge runs through. */
  chain: Step[];
}

/** A straight line in a strip: its depths at the first and the last station boundary. */
interface Course {
  first: number;
  last: number;
}

const MIDDLE = DEPTHS / 2;
const LONGEST_GAP = 8;
const STEEPEST_BEND = 0.35;
const STIFFNESS = 3;
/** What a chain pays: for each step, and for moving sideways on entry, across a gap, or between neighbours. */
const COST = { step: 0.1, entry: 0.5, jump: 1.5, bend: 0.4 };
/** The share of its weight that a step keeps when it is far off the course, or goes the other way in brightness. */
const WORTH = { far: 0.6, reversed: 0.4 };
/** In stations: how far from a corner the side still decides where that corner is. */
const END_SPAN = 4;
const ANCHOR = 0.02;

const depthAt = ({ first, last }: Course, station: number) => first + ((last - first) * station) / STATIONS;

/** Steps vote for straight courses. One `doubt` samples from the guess needs twice the votes. */
function straightCourse(steps: Step[], doubt: number) {
  let best = { first: MIDDLE, last: MIDDLE, rising: true, support: 0, merit: 0 };
  const votes = new Float32Array(2 * DEPTHS + 2);
  const widest = Math.min(DEPTHS - 8, 4 * doubt);
  for (let lean = -widest; lean <= widest; lean += 2) {
    votes.fill(0);
    for (let at = 0; at < steps.length; at++) {
      const { station, depth, weight, rising } = steps[at];
      const middle = depth - lean * (station / STATIONS - 0.5);
      if (middle >= 0 && middle < DEPTHS) votes[2 * (middle | 0) + (rising ? 1 : 0)] += weight;
    }
    for (let middle = 1; middle < DEPTHS; middle++) {
      const falling = votes[2 * middle - 2] + votes[2 * middle];
      const rising = votes[2 * middle - 1] + votes[2 * middle + 1];
      const support = (rising > falling ? rising + 0.5 * falling : falling + 0.5 * rising) / STATIONS;
      if (support <= best.merit) continue;
      const merit = support / (1 + ((middle - MIDDLE) ** 2 + (lean * lean) / 12) / (doubt * doubt));
      if (merit > best.merit)
        best = {
          first: middle - lean / 2,
          last: middle + lean / 2,
          rising: rising > falling,
          support,
          merit,
        };
    }
  }
  return best;
}

/** The best chain of steps that keeps near the course, bending only where the edge does. */
function follow(steps: Step[], course: Course & { rising: boolean }, slenderness: number): Step[] {
  const offsets = steps.map(({ station, depth }) => depth - depthAt(course, station));
  const totals = new Float32Array(steps.length);
  const previous = new Int16Array(steps.length).fill(-1);
  const stiffness = STIFFNESS * slenderness;
  let best = -1;
  for (let at = 0; at < steps.length; at++) {
    const { station, weight, rising } = steps[at];
    const offset = offsets[at];
    // A chain starts and ends on the course unless it pays for the distance.
    let most = -stiffness * Math.abs(offset) * (station < 3 ? 0 : COST.entry);
    for (let from = at - 1; from >= 0 && station - steps[from].station <= LONGEST_GAP; from--) {
      const gap = station - steps[from].station;
      const shift = Math.abs(offset - offsets[from]);
      if (gap === 0 || shift * slenderness > STEEPEST_BEND * gap + slenderness) continue;
      const total = totals[from] - stiffness * shift * (gap > 1 ? COST.jump : COST.bend);
      if (total > most) [most, previous[at]] = [total, from];
    }
    const nearness = WORTH.far + (1 - WORTH.far) / (1 + (offset * offset) / 4);
    totals[at] = most + weight * nearness * (rising === course.rising ? 1 : WORTH.reversed) - COST.step;
    if (best < 0 || totals[at] > totals[best]) best = at;
  }
  const chain: Step[] = [];
  for (let at = best; at >= 0; at = previous[at]) chain.push(steps[at]);
  return chain;
}

/** A robust line through the chain, which listens most to the steps near one end. */
function courseNear(end: number, chain: Step[], whole: Course): Course {
  const heed = chain.map(({ station, weight }) => weight * Math.exp(-Math.abs(station - end) / END_SPAN));
  let course = whole;
  for (const tolerance of [12, 4, 2, 1]) {
    // Two light anchors hold the line to the whole side's where that end shows no edge.
    let [total, sumX, sumY, sumXX, sumXY] = [
      2 * ANCHOR,
      ANCHOR,
      ANCHOR * (whole.first + whole.last),
      ANCHOR,
      ANCHOR * whole.last,
    ];
    for (let at = 0; at < chain.length; at++) {
      const { station, depth } = chain[at];
      const miss = (depth - depthAt(course, station)) / tolerance;
      const trust = heed[at] / (1 + miss * miss) ** 2;
      const x = station / STATIONS;
      total += trust;
      sumX += trust * x;
      sumY += trust * depth;
      sumXX += trust * x * x;
      sumXY += trust * x * depth;
    }
    const lean = (total * sumXY - sumX * sumY) / (total * sumXX - sumX * sumX);
    const first = (sumY - lean * sumX) / total;
    course = { first, last: first + lean };
  }
  return course;
}

/** Finds the page's edge in a strip. `doubt` is how far off the guess may well be, as a share of its reach. */
export function fitSide(strip: Strip, doubt: number): SideFit {
  const steps = findSteps(strip);
  const course = straightCourse(steps, doubt * MIDDLE);
  const slenderness = strip.reach / MIDDLE / (distance(strip.from, strip.to) / STATIONS);
  const chain = follow(steps, course, slenderness);
  const lineNear = (end: number): [Point, Point] => {
    const { first, last } = courseNear(end, chain, course);
    return [placeOf(strip, 0, first), placeOf(strip, STATIONS, last)];
  };
  return { start: lineNear(0), end: lineNear(STATIONS), support: course.support, chain };
}
