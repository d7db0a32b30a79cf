import { configDefaults, defineConfig } from 'vitest/config';

const isOnPostgres = process.env.TEST_DATABASE_URL !== undefined;

export default defineConfig({
  test: {
    include: isOnPostgres
      ? ['apps/server/**/*.test.ts']
      : ['{packages,apps/server,tests/simulation}/**/*.test.ts'],
    // Races need several connections, which only a PostgreSQL server has.
    exclude: [
      ...configDefaults.exclude,
      isOnPostgres ? '**/*.embedded.test.ts' : '**/*.postgres.test.ts',
    ],
    // Neither UTC nor any test household's zone, so that leaning on the machine's own shows up.
    env: { TZ: 'Pacific/Auckland' },
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
});
