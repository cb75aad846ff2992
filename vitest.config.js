import { defineConfig } from 'vitest/config';

const project = (name, folder, env) => ({
  extends: true,
  test: { name, include: [`${folder}/test/**/*.test.ts`], env },
});

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 20_000 } },
    projects: [
      project('domain', 'packages/domain'),
      project('sqlite', 'apps/server', { TEST_ENGINE: 'sqlite' }),
      ...(process.env.TEST_DATABASE_URL
        ? [project('postgres', 'apps/server', { TEST_ENGINE: 'postgres' })]
        : []),
    ],
  },
});
