/**
 * Finds the U-turns in a walker's heading. docs/walking.md explains the method.
 * 1. For each direction, follow every swing for as long as it keeps gaining ground.
 * 2. Keep those of 135 degrees or more that take at most 25 s, unless the phone was being pocketed or taken out.
 * 3. Time each over its middle 90 degrees, since where a turn starts and ends is a matter of opinion.
 */
import { clamp } from '../statistics';
import { SLOWEST_TURN_S } from './heading';
import { wasTurnedOver } from './posture';
import { type Axes, mapTriple, scaled, type Series, TICKS_PER_S } from './series';

const U_TURN_DEGREES = 135;
const TIMED_DEGREES = 90;
/** Smoothing and sway add a little to the slowest turn. Anything longer is a bend in the route. */
const LONGEST_TICKS = (SLOWEST_TURN_S + 5) * TICKS_PER_S;
/** Slower than this is not turning. */
const VEERING_PER_TICK = 4 / TICKS_PER_S;
/** A turn may stall for as long as it takes over this angle, so a slow one can hesitate and two corners stay two. */
const PAUSE = { degrees: 60, shortestTicks: TICKS_PER_S, longestTicks: 4 * TICKS_PER_S };
/** A U-turn is over once it slows to this share of its peak, which keeps it apart from the next in a short hall. */
const FINISHED_SHARE = 0.25;

interface Turn {
  startTick: number;
  endTick: number;
  degPerS: number;
}

const longestPause = (degreesPerTick: number) =>
  clamp(PAUSE.degrees / degreesPerTick, PAUSE.shortestTicks, PAUSE.longestTicks);

/** Follows a rising heading forward in time (1) to its end, or back (-1) to its start. */
function edgeOfSwing(heading: Series, from: number, step: 1 | -1): number {
  const turnedIn = (ticks: number) => step * (heading[from + step * ticks]! - heading[from]!);
  const room = step > 0 ? heading.length - 1 - from : from;
  let length = 0;
  let best = 0;
  let peak = 0;
  for (let ticks = 1; ticks <= room; ticks++) {
    const rate = turnedIn(ticks) - turnedIn(ticks - 1);
    peak = Math.max(peak, rate);
    if (turnedIn(length) >= U_TURN_DEGREES && rate < FINISHED_SHARE * peak) break;

    const gain = turnedIn(ticks) - VEERING_PER_TICK * ticks;
    if (gain > best) {
      best = gain;
      length = ticks;
    } else if (gain <= 0 || ticks - length > longestPause(turnedIn(length) / length)) break;
  }
  return from + step * length;
}

function timed(heading: Series, startTick: number, endTick: number): Turn {
  const middle = (heading[startTick]! + heading[endTick]!) / 2;
  const passes = (degrees: number) => {
    let tick = startTick;
    while (heading[tick + 1]! < degrees) tick++;
    return tick + (degrees - heading[tick]!) / (heading[tick + 1]! - heading[tick]!);
  };
  const ticks = passes(middle + TIMED_DEGREES / 2) - passes(middle - TIMED_DEGREES / 2);
  return { startTick, endTick, degPerS: (TIMED_DEGREES * TICKS_PER_S) / ticks };
}

function risingTurns(heading: Series): Turn[] {
  const turns: Turn[] = [];
  for (let tick = 0; tick < heading.length - 1; tick++) {
    if (heading[tick + 1]! - heading[tick]! <= VEERING_PER_TICK) continue;
    const furthest = edgeOfSwing(heading, tick, 1);
    // Looking back from the end leaves out the veering that led up to a turn.
    for (let endTick = furthest; heading[endTick]! - heading[tick]! >= U_TURN_DEGREES;) {
      const trimmed = Math.max(tick, edgeOfSwing(heading, endTick, -1));
      const startTick = heading[endTick]! - heading[trimmed]! >= U_TURN_DEGREES ? trimmed : tick;
      if (endTick - startTick <= LONGEST_TICKS) turns.push(timed(heading, startTick, endTick));
      endTick = startTick;
    }
    tick = furthest;
  }
  return turns;
}

export function findTurns(heading: Series, gravity: Axes): Turn[] {
  const postureAt = (tick: number) => mapTriple(gravity, (axis) => axis[tick]!);
  return [heading, scaled(heading, -1)]
    .flatMap(risingTurns)
    .filter(({ startTick, endTick }) => !wasTurnedOver([postureAt(startTick), postureAt(endTick)]))
    .sort((a, b) => a.startTick - b.startTick);
}
