import { randomBytes } from 'node:crypto';
import type { SignedIn } from '@ms-monitoring/core/api/account';
import type { Services } from '../services';

// A proof shows that a device has signed in with an address before. It opens nothing: it only gives the device an
// allowance of codes and tries that nobody else can use up.

const proofOf = ({ keyedHash }: Services, email: string, nonce: string) =>
  `${nonce}.${keyedHash(`device ${email} ${nonce}`)}`;

/** A shared device holds proofs for several people, and cannot tell which is whose. */
export function findDeviceProof(services: Services, email: string, held: string[] = []): string | undefined {
  const { keyedHash } = services;
  // Hashed again, so that the time taken by the comparison says nothing about the right proof.
  return held.find((proof) => keyedHash(proof) === keyedHash(proofOf(services, email, proof.split('.')[0] ?? '')));
}

export function withDeviceProof(services: Services, signedIn: SignedIn, held?: string[]) {
  const email = signedIn.account.user.authSubject;
  const known = findDeviceProof(services, email, held);
  return { ...signedIn, deviceProof: known ?? proofOf(services, email, randomBytes(12).toString('base64url')) };
}
