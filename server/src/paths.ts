import { fileURLToPath } from 'node:url';

// These hold from server/src and from the bundle in dist/server alike.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
