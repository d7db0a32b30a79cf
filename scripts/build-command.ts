import { build } from 'esbuild';
import { ROOT } from './run';

export async function buildCommand(outfile: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['apps/server/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // PGlite finds its WebAssembly beside its own files, and the others are optional add-ons.
    external: ['@electric-sql/pglite', 'pg-native', 'bufferutil', 'utf-8-validate'],
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);`,
    },
    logLevel: 'warning',
  });
}
