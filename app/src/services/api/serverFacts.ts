import { TIME_HEADER, VERSION_HEADER } from '@ms-monitoring/core/api/stamp';
import { CLOCK_TOLERANCE_MS } from '@ms-monitoring/core/session/clock';
import { replaceEqualDeep } from '@tanstack/react-query';
import { Observable } from '../../data/observable';

/** A longer exchange means that the phone slept, or that its clock was changed meanwhile. */
const LONGEST_EXCHANGE_MS = 60_000;

export interface ClockReading {
  serverMs: number;
  /** What to add to the phone's clock. Zero if the two agree. */
  offsetMs: number;
}

interface Facts {
  version?: string;
  /** A reply held something that this build does not know, and so cannot show. */
  isNewer: boolean;
}

/** What the replies since launch have told of the server. */
export class ServerFacts extends Observable {
  known: Facts = { isNewer: false };
  /** From the latest reply. */
  clockReading?: ClockReading;

  readStamp(headers: Record<string, unknown>, sentMs: number, receivedMs: number): void {
    const version = headers[VERSION_HEADER];
    if (typeof version === 'string') this.learn({ version });
    const serverMs = Date.parse(String(headers[TIME_HEADER]));
    const gapMs = Math.round(serverMs - (sentMs + receivedMs) / 2);
    const isUsable = !Number.isNaN(serverMs) && Math.abs(receivedMs - sentMs) <= LONGEST_EXCHANGE_MS;
    this.clockReading = isUsable ? { serverMs, offsetMs: Math.abs(gapMs) > CLOCK_TOLERANCE_MS ? gapMs : 0 } : undefined;
  }

  learn(facts: Partial<Facts>): void {
    const known = replaceEqualDeep(this.known, { ...this.known, ...facts });
    if (known === this.known) return;
    this.known = known;
    this.notify();
  }
}
