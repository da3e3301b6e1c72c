import type { Point } from '../../src/dexterity/geometry';
import type { RoundPlan, TouchFrame } from '../../src/dexterity/round';
import type { Trial } from '../../src/dexterity/trials';
import { seededRandom } from '../../src/random';

/*
 * A patient who decides beforehand how each try will go, and moves a trembling hand to match.
 * The true score is a tally of those decisions. The method's figures are written out here on purpose.
 */

const MISHAPS = ['landsTooNear', 'givesUp', 'liftsTooLong', 'opensFingers', 'cancelled'] as const;
type Fate = 'succeeds' | (typeof MISHAPS)[number];
type Contact = 'thumb' | 'index' | 'stray';

export interface Happening {
  atMs: number;
  what: 'attempt' | 'grip' | 'success' | 'drop' | 'cancel' | 'bounce' | 'stray';
  /** A success's time since its target showed, or a grip's lag between the fingers. */
  ms: number;
}

const along = (from: Point, to: Point, share: number) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});
const apart = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);

export function simulatePatient(seed: number, { trials, durationMs }: RoundPlan, startMs: number) {
  const random = seededRandom(seed);
  const between = (low: number, high: number) => low + random() * (high - low);
  const pick = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)]!;

  const sampleMs = pick([8, 11, 16]);
  const slowness = between(1, 4);
  const mishapRate = between(0, 0.5);
  const tremor = { hz: between(4, 8), angle: between(0, Math.PI) };

  const frames: TouchFrame[] = [];
  const happenings: Happening[] = [];
  const ids = new Map<Contact, number>();
  const hand = { centre: { x: 0, y: 0 }, reachMm: 0, angle: 0 };
  let nowMs = startMs;

  const note = (what: Happening['what'], ms = 0, atMs = nowMs) => happenings.push({ what, ms, atMs });
  const offset = (from: Point, angle: number, mm: number) => ({
    x: from.x + Math.cos(angle) * mm,
    y: from.y + Math.sin(angle) * mm,
  });
  const shaken = (at: Point) => offset(at, tremor.angle, 2 * Math.sin((2 * Math.PI * tremor.hz * nowMs) / 1000));
  const placeOf = (contact: Contact) =>
    shaken(
      contact === 'stray'
        ? { x: 62, y: 84 }
        : offset(hand.centre, hand.angle, contact === 'thumb' ? hand.reachMm : -hand.reachMm),
    );
  const report = () =>
    frames.push({ atMs: nowMs, touches: [...ids].map(([contact, id]) => ({ id, ...placeOf(contact) })) });
  const lift = (contact: Contact) => ids.delete(contact) && report();
  // Like the platforms, it gives each new touch the lowest free id.
  const press = (contact: Contact) => {
    if (!ids.has(contact))
      ids.set(
        contact,
        [0, 1, 2].find((id) => ![...ids.values()].includes(id))!,
      );
    report();
  };
  const wait = (ms: number) => {
    const untilMs = nowMs + ms;
    while (nowMs < untilMs) {
      nowMs = Math.min(untilMs, nowMs + sampleMs);
      if (ids.size > 0) report();
    }
  };
  const liftBoth = () => {
    const [first, second] = pick([['thumb', 'index'] as const, ['index', 'thumb'] as const]);
    lift(first);
    wait(Math.round(between(0, 400)));
    lift(second);
  };
  const maybeStray = () => {
    if (random() > 0.15) return;
    if (ids.has('stray')) lift('stray');
    else press('stray');
    note('stray');
  };
  const bounce = (contact: Contact) => {
    lift(contact);
    wait(Math.round(between(10, 150)));
    press(contact);
    note('bounce');
  };
  const closeTo = (reachMm: number) => {
    hand.reachMm = reachMm;
    wait(sampleMs);
  };

  /** Drags `share` of the way, sometimes with a finger in the air. Stops when the hand is over the goal. */
  function drag({ target, goal }: Trial, share: number) {
    const steps = Math.ceil((between(120, 250) * slowness) / sampleMs);
    const liftStep = random() < 0.3 ? Math.floor(random() * steps) : -1;
    const returnStep = liftStep + 1 + Math.floor(between(0, 150 / sampleMs - 1));
    const flighty = pick(['thumb', 'index'] as const);
    for (let step = 0; step < steps; step++) {
      if (step === liftStep && lift(flighty)) note('bounce');
      if (step === returnStep) press(flighty);
      maybeStray();
      hand.centre = along(target, goal, (share * (step + 1)) / steps);
      wait(sampleMs);
      if (apart(shaken(hand.centre), goal) <= 12) return;
    }
    press(flighty);
  }

  function tryOnce(trial: Trial, shownMs: number, fate: Fate) {
    // The pause outlasts a forgiven lift, so that a new try is not the old one going on.
    wait(Math.max(0, shownMs - nowMs) + Math.round(between(160, 250) * slowness));
    const reachMm = fate === 'landsTooNear' ? between(12.5, 13.5) : between(21, 26);
    Object.assign(hand, { centre: trial.target, reachMm, angle: between(0, Math.PI) });
    const lagMs = Math.round(between(0, 120) * slowness);
    maybeStray();
    press('thumb');
    wait(lagMs);
    press('index');
    if (random() < 0.3) bounce(pick(['thumb', 'index'] as const));
    wait(Math.round(between(20, 80) * slowness));
    if (fate === 'givesUp') return liftBoth();

    // The fingers pass the marks for an attempt and for a grip in one sample each, so that both have a known time.
    if (fate !== 'landsTooNear' && reachMm > 23) {
      closeTo(13.5);
      note('attempt');
      wait(Math.round(between(20, 80) * slowness));
      closeTo(between(4, 8.5));
    } else {
      closeTo(fate === 'landsTooNear' ? 3 : between(4, 8.5));
      note('attempt');
    }
    if (fate === 'landsTooNear') return liftBoth();
    note('grip', lagMs);

    drag(trial, fate === 'succeeds' ? 1 : between(0.1, 0.5));
    if (fate === 'succeeds') note('success', nowMs - shownMs);
    if (fate === 'liftsTooLong') note('drop', 0, nowMs + 150);
    if (fate === 'opensFingers') {
      closeTo(18);
      note('drop');
    }
    if (fate === 'cancelled') {
      ids.clear();
      frames.push({ atMs: nowMs, touches: [], cancelled: true });
      note('cancel');
    }
    liftBoth();
  }

  const successes = () => happenings.filter(({ what }) => what === 'success');
  while (nowMs < startMs + durationMs + 1000) {
    const last = successes().at(-1);
    const fate = random() < mishapRate ? pick(MISHAPS) : 'succeeds';
    tryOnce(trials[successes().length]!, last ? last.atMs + 250 : startMs, fate);
  }
  return { frames, happenings };
}
