import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {name: 'packages', include: ['packages/**/*.test.ts', 'translations/*.test.ts']},
      },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'dev/server/**/*.test.ts', 'test/server/**/*.test.ts'],
        },
      },
    ],
  },
});
