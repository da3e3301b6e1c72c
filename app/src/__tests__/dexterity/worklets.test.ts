import { runInNewContext } from 'node:vm';
import * as rounds from '@ms-monitoring/core/dexterity/round';
import { sceneAt } from '@ms-monitoring/core/dexterity/scene';
import { timedPlan } from '@ms-monitoring/core/dexterity/scoring';
import { simulatePatient } from '@ms-monitoring/core/test/dexterity/simulatedPatient';

const eachValue = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** As on the UI thread, a worklet gets its compiled text and what it captured, and nothing else of the app. */
function onUiThread(value) {
  if (typeof value !== 'function') return value;
  const compiled = runInNewContext(`(${value.__initData.code})`);
  return compiled.bind({ __closure: eachValue(value.__closure, onUiThread) });
}

function play({ startRound, noteAlive, applyTouches, sceneAt }) {
  const plan = timedPlan(3);
  let round = startRound(plan, 0);
  const scenes = simulatePatient(3, plan, 0).frames.map((frame) => {
    round = applyTouches(plan, noteAlive(round, frame.atMs), frame);
    return sceneAt(plan, round, frame.atMs);
  });
  return { round, scenes };
}

test('the engine scores and draws the same from its compiled worklets alone', () => {
  const engine = { ...rounds, sceneAt };
  const played = play(eachValue(engine, onUiThread));
  expect(played.round.pinchTimesMs.length).toBeGreaterThan(3);
  expect(played).toEqual(play(engine));
});
