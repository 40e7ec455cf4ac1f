import { defineConfig } from 'vitest/config';

const SUITES: Record<string, string[]> = {
  test: ['{contract,backend,cli}/test/*.test.ts'],
  postgres: ['backend/test/**/*.test.ts', 'cli/test/*.test.ts'],
  package: ['cli/test/package/*.test.ts'],
};

export default defineConfig(({ mode }) => ({
  test: {
    include: SUITES[mode],
    globalSetup: mode === 'test' ? [] : ['backend/test/support/postgres-setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 25 } },
  },
}));
