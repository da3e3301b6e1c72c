import { seededRandom, shuffled, type Random } from '../random';
import { BOARD_MM, GOAL_DISTANCE_MM, GOAL_RADIUS_MM, OPEN_RADIUS_MM, type Point } from './geometry';

export interface Trial {
  target: Point;
  goal: Point;
}

/** Leaves room for a finger on every side of the target. */
const TARGET_MARGIN_MM = OPEN_RADIUS_MM + 2;

const between = (random: Random, low: number, high: number) => low + random() * (high - low);

function downwardTrial(random: Random): Trial {
  const targetX = between(random, TARGET_MARGIN_MM, BOARD_MM.width - TARGET_MARGIN_MM);
  const goalX = between(random, GOAL_RADIUS_MM, BOARD_MM.width - GOAL_RADIUS_MM);
  const fallMm = Math.sqrt(GOAL_DISTANCE_MM ** 2 - (goalX - targetX) ** 2);
  const targetY = between(random, TARGET_MARGIN_MM, BOARD_MM.height - GOAL_RADIUS_MM - fallMm);
  return { target: { x: targetX, y: targetY }, goal: { x: goalX, y: targetY + fallMm } };
}

const flipped = ({ x, y }: Point): Point => ({ x, y: BOARD_MM.height - y });

/** Each pair of trials has one drag towards the patient and one away, so that no seed is easier than another. */
export function seededTrials(seed: number, count: number): Trial[] {
  const random = seededRandom(seed);
  const pair = () => {
    const { target, goal } = downwardTrial(random);
    return shuffled([downwardTrial(random), { target: flipped(target), goal: flipped(goal) }], random);
  };
  return Array.from({ length: Math.ceil(count / 2) }, pair)
    .flat()
    .slice(0, count);
}
