/** Exports the iOS and Android bundles as Hermes bytecode, and fails if either contains development code. */
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';
import { DEMO_ACCOUNT } from '../demo/seedDemoAccount';
import { ROOT_DIRECTORY } from '../paths';
import { exportExpoProject } from './exportExpoProject';

const PLATFORMS = ['ios', 'android'];
/** Source paths are relative to the repository's root. */
const ENTRY_SOURCE = '/apps/mobile/index.ts';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|(apps|packages)\/[^/]+\/test|node_modules\/react-native-web)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function checkBundle(platform: string): Promise<void> {
  const directory = join(ROOT_DIRECTORY, 'apps/mobile/dist/_expo/static/js', platform);
  const bundleName = (await readdir(directory)).find((fileName) => fileName.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`${directory} has no Hermes bytecode file`);

  const bytecode = await readFile(join(directory, bundleName));
  const { sources } = sourceMapSchema.parse(
    JSON.parse(await readFile(join(directory, `${bundleName}.map`), 'utf8')),
  );
  if (!sources.includes(ENTRY_SOURCE))
    throw new Error(`the ${platform} source map does not list ${ENTRY_SOURCE}`);

  const violations = [
    ...sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    ...[DEMO_ACCOUNT.email, DEMO_ACCOUNT.password].filter((text) => bytecode.includes(text)),
  ];
  if (violations.length > 0) throw new Error(`the ${platform} bundle contains ${violations.join(', ')}`);
  console.log(
    `${platform}: ${sources.length} modules, ${bytecode.length} bytes, no development code or demo login`,
  );
}

await exportExpoProject(
  'apps/mobile',
  ['--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])],
  {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  },
);
for (const platform of PLATFORMS) await checkBundle(platform);
