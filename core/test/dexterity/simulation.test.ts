import { afterEach, expect, test, vi } from 'vitest';
import { applyTouches, noteAlive, startRound, type RoundPlan, type TouchFrame } from '../../src/dexterity/round';
import { sceneAt } from '../../src/dexterity/scene';
import { dexterityResultSchema } from '../../src/dexterity/schema';
import { scoreHand, timedPlan } from '../../src/dexterity/scoring';
import { mean, median } from '../../src/statistics';
import { simulatePatient, type Happening } from './simulatedPatient';

const RUNS = 1000;
const rowSchema = dexterityResultSchema.omit({ sessionId: true });

function trueScore(happenings: Happening[], deadlineMs: number) {
  const all = (kind: Happening['what']) =>
    happenings.filter(({ what, atMs }) => what === kind && atMs < deadlineMs).map(({ ms }) => ms);
  return {
    hand: 'dominant',
    pinches: all('success').length,
    meanMs: all('success').length > 0 ? Math.round(mean(all('success'))) : undefined,
    attempts: all('attempt').length - all('cancel').length,
    drops: all('drop').length,
    medianFingerLagMs: all('grip').length > 0 ? Math.round(median(all('grip'))) : undefined,
  };
}

/** Draws now and then, as a screen would. For 3 s nothing is delivered or drawn, and the wall clock jumps. */
function play(plan: RoundPlan, startMs: number, frames: TouchFrame[], stallFromMs: number) {
  let round = startRound(plan, startMs);
  frames.forEach((frame, index) => {
    const stalled = frame.atMs >= stallFromMs && frame.atMs < stallFromMs + 3000;
    round = applyTouches(plan, round, frame);
    if (index % 50 !== 0) return;
    if (stalled) vi.setSystemTime(Date.now() - 3_600_000);
    sceneAt(plan, round, stalled ? stallFromMs + 3000 : frame.atMs);
  });
  return scoreHand('dominant', round);
}

/** The screen freezes for 3 s while the hand is off it, and the patient waits for it to come back. */
function playWithFreeze(plan: RoundPlan, startMs: number, frames: TouchFrame[], freezeFromMs: number) {
  let round = startRound(plan, startMs);
  let delayMs = 0;
  for (const frame of frames) {
    while (round.lastAliveMs + 100 < frame.atMs + delayMs) round = noteAlive(round, round.lastAliveMs + 100);
    round = noteAlive(round, frame.atMs + delayMs);
    if (frame.atMs >= freezeFromMs && round.fingers.length === 0) delayMs = 3000;
    const atMs = frame.atMs + delayMs;
    round = applyTouches(plan, noteAlive(round, atMs), { ...frame, atMs });
  }
  return scoreHand('dominant', round);
}

afterEach(() => vi.useRealTimers());

test(`${RUNS} simulated patients with tremor, bounces, strays, cancels and a stall are scored exactly`, () => {
  const seen = new Set<string>();
  for (let seed = 1; seed <= RUNS; seed++) {
    const startMs = seed * 7919;
    const fullPlan = timedPlan(seed);
    const { frames, happenings } = simulatePatient(-seed, fullPlan, startMs);

    // In half of the runs the deadline falls on a success, or one millisecond after it.
    const lastSuccess = happenings.findLast(({ what, atMs }) => what === 'success' && atMs < startMs + 30_000);
    const atDeadline = lastSuccess && seed % 4 < 2;
    const plan = atDeadline ? { ...fullPlan, durationMs: lastSuccess.atMs - startMs + (seed % 2) } : fullPlan;

    const score = (seed % 3 === 0 ? playWithFreeze : play)(plan, startMs, frames, startMs + (seed % 27) * 1000);
    expect(rowSchema.parse(score), `seed ${seed}`).toEqual(trueScore(happenings, startMs + plan.durationMs));
    happenings.forEach(({ what }) => seen.add(what));
  }
  expect([...seen].sort()).toEqual(['attempt', 'bounce', 'cancel', 'drop', 'grip', 'stray', 'success']);
}, 120_000);
