import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,tools,apps/mobile}/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        // NestJS's dependency injection needs the decorator metadata that SWC emits.
        plugins: [swc.vite()],
        test: {
          name: 'api',
          include: ['{apps/server,dev}/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
