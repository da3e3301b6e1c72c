import { normal, seededRandom, type Random } from '../../src/random';
import { mean, standardDeviation, sum } from '../../src/statistics';
import { LETTERS } from '../../src/vision/letters';
import type { Key } from '../../src/vision/line';
import { beginRun, currentChart, stepRun, visionOutcome, type VisionPlan, type VisionRun } from '../../src/vision/run';
import { CHARTS, LINE_COUNT, type ChartId } from '../../src/vision/schema';
import { logMarOf } from '../../src/vision/stimulus';

const MEAN_THRESHOLD = { 1: 0.05, 0.025: 0.45, 0.0125: 0.65 };

/** A simulated reader: the logMAR threshold on each chart, in the order of `CHARTS`. */
type Observer = number[];

const drawObserver = (random: Random): Observer =>
  CHARTS.map(({ contrast }) => normal(random, MEAN_THRESHOLD[contrast], 0.12));

const chanceOfReading = (threshold: number, line: number) =>
  0.1 + 0.88 / (1 + Math.exp((threshold - logMarOf(line)) / 0.04));

export const planOf = (changes: Partial<VisionPlan> = {}): VisionPlan => ({
  seed: 1,
  pointsPerMm: 6,
  linesShown: LINE_COUNT,
  earlier: [],
  untestable: [],
  carried: [],
  ...changes,
});

/** Takes a whole test through the real engine, one key at a time. */
export function takeTest(start: VisionRun, readsLetter: (chart: ChartId, line: number, position: number) => boolean) {
  let run = start;
  let answers = 0;
  let atMs = 0;
  const press = (key: Key) =>
    (run = stepRun(run, { type: 'key', key, by: 'keypad', atMs: (atMs += 1000), brightnessForced: true }));

  while (currentChart(run)) {
    run = stepRun(run, { type: 'showChart', atMs });
    const { chart, line, letters } = run.reading!;
    letters.forEach((letter, position) =>
      press(readsLetter(chart, line, position) ? letter : LETTERS.find((other) => other !== letter)!),
    );
    press('next');
    answers += letters.length;
  }
  const { results } = visionOutcome(run)!;
  const charts = [...results, ...run.plan.earlier];
  return { run, answers, charts, scores: results.map((chart) => chart.correctLetters) };
}

/** Every figure compares tests that start near the last score with tests read from the top. Scores are per chart. */
export function simulateObservers(seed: number, count: number, slips = 0) {
  const random = seededRandom(seed);
  const sit = (observer: Observer, earlier: VisionPlan['earlier'] = []) =>
    takeTest(
      beginRun(planOf({ seed: Math.floor(random() * 2 ** 31), earlier })),
      (chart, line) => random() < (1 - slips) * chanceOfReading(observer[CHARTS.indexOf(chart)]!, line),
    );

  const people = Array.from({ length: count }, () => {
    const observer = drawObserver(random);
    const worse = observer.map((threshold) => threshold + 0.3);
    const full = sit(observer);
    const repeat = sit(observer, full.charts);
    return {
      full,
      fullAgain: sit(observer),
      repeat,
      repeatAgain: sit(observer, repeat.charts),
      // Method 1 credited in full and counted no slips.
      afterMethod1: sit(
        observer,
        repeat.run.finished.map(({ eye, contrast, correctLetters }) => ({ eye, contrast, correctLetters })),
      ),
      fullAfterLoss: sit(worse),
      repeatAfterLoss: sit(worse, repeat.charts),
      guessing: sit(
        CHARTS.map(() => Infinity),
        repeat.charts,
      ),
    };
  });

  type Sitting = keyof (typeof people)[number];
  const answers = (sitting: Sitting) => sum(people.map((person) => person[sitting].answers));
  const differences = (a: Sitting, b: Sitting, charts = CHARTS) =>
    people.flatMap((person) =>
      charts.map((chart) => person[a].scores[CHARTS.indexOf(chart)]! - person[b].scores[CHARTS.indexOf(chart)]!),
    );
  const biasAt = (contrast: number) =>
    mean(
      differences(
        'repeat',
        'fullAgain',
        CHARTS.filter((chart) => chart.contrast === contrast),
      ),
    );

  return {
    answerRatio: answers('repeat') / answers('fullAgain'),
    answersFromTop: answers('fullAgain') / count,
    answersOnRepeat: answers('repeat') / count,
    biasLetters: mean(differences('repeat', 'fullAgain')),
    biasAfterMethod1: mean(differences('afterMethod1', 'fullAgain')),
    biasByContrast: [1, 0.025, 0.0125].map(biasAt),
    retestSdFromTop: standardDeviation(differences('full', 'fullAgain')),
    retestSdOnRepeat: standardDeviation(differences('repeat', 'repeatAgain')),
    lossFromTop: mean(differences('fullAgain', 'fullAfterLoss')),
    lossOnRepeat: mean(differences('repeat', 'repeatAfterLoss')),
    guessingLetters: mean(people.flatMap((person) => person.guessing.scores)),
  };
}
