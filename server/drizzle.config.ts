import { defineConfig } from 'drizzle-kit';

// After a change of schema, run `npx drizzle-kit generate --name WHAT` in this folder.
export default defineConfig({ dialect: 'postgresql', schema: './src/db/schema/index.ts', out: './migrations' });
