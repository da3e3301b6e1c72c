const isFull = process.env.MODE === 'full';

/** `npm run test:faults` runs the full size, and `npm test` the short one. */
export const SIZE = {
  isFull,
  seed: Number(process.env.FAULT_SEED ?? 1),
  sessions: isFull ? 10_000 : 300,
  kills: isFull ? 20 : 2,
  options: { timeout: (isFull ? 30 : 5) * 60_000 },
};
