import { availableParallelism } from 'node:os';
import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

/** Each worker's API opens up to 10 of PostgreSQL's 100 default connections. */
const MAX_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    // Test files share a worker's loaded modules, which saves most of the import time.
    isolate: false,
    // The default leaves one core unused, which is half of a two-core machine.
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    unstubEnvs: true,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages,tools,apps/mobile}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        // NestJS's dependency injection needs the decorator metadata that SWC emits.
        plugins: [swc.vite()],
        test: {
          name: 'api',
          include: ['{apps/server,dev}/**/*.test.ts'],
        },
      },
    ],
  },
});
