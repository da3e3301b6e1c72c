import type { z } from 'zod';
import type { Role } from './account';

export type Access = 'public' | 'signedIn' | readonly Role[];

export interface RouteSchemas {
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Of a successful reply; 200 unless given. */
  status?: number;
  reply: z.ZodType;
  /** The app hands this reply on as it came, with whatever it does not know. */
  keptWhole?: boolean;
  /** How long the app waits for a reply that may take longer than others. */
  patienceMs?: number;
}

export interface RouteHead {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
}

export function route<Schemas extends RouteSchemas>(
  method: RouteHead['method'],
  path: string,
  access: Access,
  summary: string,
  schemas: Schemas,
): RouteHead & Schemas {
  return { method, path, access, summary, ...schemas };
}
