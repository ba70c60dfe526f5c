import { defineConfig } from 'rolldown';
import packageJson from './package.json' with { type: 'json' };

// The workspace packages export TypeScript source, so they are inlined together with their own dependencies.
const externalPackages = Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@glosa/'));

export default defineConfig({
  input: {
    main: 'src/main.ts',
    importCatalog: 'src/importCatalog.ts',
    bundledCatalogProcess: 'src/bundledCatalogProcess.ts',
    dictionaryBuildProcess: 'src/dictionaryBuildProcess.ts',
    translationWorker: 'src/translationWorker.ts',
  },
  platform: 'node',
  tsconfig: '../../tsconfig.json',
  external: (id) => externalPackages.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: 'dist', cleanDir: true, keepNames: true },
});
