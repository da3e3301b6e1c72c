import type { Clock } from '../../data/device';

/** Time that passes only when a test says so. */
export class ManualClock implements Clock {
  private timers = new Set<{ atMs: number; run: () => void }>();

  constructor(private ms = Date.parse('2026-03-02T10:00:00Z')) {}

  nowMs = () => this.ms;

  after = (delayMs: number, run: () => void) => {
    const timer = { atMs: this.ms + delayMs, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  get nextTimerInMs() {
    return Math.min(...[...this.timers].map(({ atMs }) => atMs - this.ms));
  }

  advance(ms: number) {
    this.ms += ms;
    for (const timer of [...this.timers].filter(({ atMs }) => atMs <= this.ms)) {
      this.timers.delete(timer);
      timer.run();
    }
  }
}
