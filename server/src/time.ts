export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const plusMs = (instant: Date, ms: number): Date => new Date(instant.getTime() + ms);

export const isoOrNull = (instant: Date | null | undefined): string | null => instant?.toISOString() ?? null;
