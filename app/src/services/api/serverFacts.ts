import { replaceEqualDeep } from '@tanstack/react-query';
import { Observable } from '../../data/observable';

interface Facts {
  version?: string;
  /** A reply held something that this build does not know, and so cannot show. */
  isNewer: boolean;
}

/** What the replies since launch have told of the server. */
export class ServerFacts extends Observable {
  known: Facts = { isNewer: false };

  learn(facts: Partial<Facts>): void {
    const known = replaceEqualDeep(this.known, { ...this.known, ...facts });
    if (known === this.known) return;
    this.known = known;
    this.notify();
  }
}
