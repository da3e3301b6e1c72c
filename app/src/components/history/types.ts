import type { Session } from '@ms-monitoring/core/session/schema';
import type { Sharing } from '../../data/localSession';

export type Audience = 'patient' | 'clinician';

/** A phone knows how each session was shared, and a dashboard when it was received. */
export type ShownSession = Session & { sharing?: Sharing; receivedAt?: string };
