import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Test files share a worker's loaded modules, which saves most of the import time.
    isolate: false,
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
