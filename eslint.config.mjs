import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/test/**', 'e2e/**'];

const DEV_IMPORTS = {
  group: ['@glosa/dev', '@glosa/dev/*', '@glosa/preview', '**/dev/**', '**/e2e/**'],
  message: 'Only dev/, e2e/ and tests may import dev/ or e2e/.',
};
const NODE_IMPORTS = { group: ['node:*'], message: 'Hermes has no Node.js modules.' };
const REACT_IMPORTS = {
  regex: '^(react|expo|@react-|@expo)',
  message: 'This layer is plain TypeScript. Pass platform behavior in through an adapter.',
};

/** Ordered from the top layer down. A layer imports only the layers after it. */
const APP_LAYERS = [['screens'], ['hooks', 'components'], ['stores'], ['services']];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictLayerImports(layerIndex, patterns = []) {
  const upperLayerImports = {
    group: APP_LAYERS.slice(0, layerIndex).flatMap((layer) => layer.map((name) => `**/${name}/**`)),
    message: 'Imports run one way: screens -> hooks, components -> stores -> services -> packages.',
  };
  const files = APP_LAYERS[layerIndex].map((name) => `apps/mobile/src/${name}/**`);
  return restrictImports(files, [NODE_IMPORTS, upperLayerImports, ...patterns]);
}

const hermesMessage = 'Hermes does not implement this API.';
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'DOMParser', 'Iterator', 'crypto', 'document', 'window'].map((name) => ({
      name,
      message: hermesMessage,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'throwIfAborted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'DisplayNames' },
    ].map((restriction) => ({ ...restriction, message: hermesMessage })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        ':not([object.callee.object.name="Object"])' +
        '[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]',
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.generated', 'apps/mobile/{android,ios}', '**/test-results']),
  {
    files: ['apps/mobile/**', 'dev/preview/**'],
    extends: [expoConfig],
    // tsc checks module resolution and exports.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx,mts}'], extends: [typescriptEslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowTypedFunctionExpressions: true },
      ],
    },
  },
  {
    files: ['apps/server/**/*.ts'],
    rules: { '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }] },
  },
  { files: ['apps/mobile/src/**', 'packages/**'], ignores: TEST_FILES, rules: hermesRules },
  {
    files: ['apps/mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'react/jsx-no-literals': ['error', { noStrings: true, ignoreProps: true }] },
  },
  restrictImports(['apps/server/**', 'tools/**'], []),
  restrictImports(['packages/**'], [NODE_IMPORTS, REACT_IMPORTS]),
  restrictImports(['apps/mobile/index.ts', 'apps/mobile/src/**'], [NODE_IMPORTS]),
  restrictLayerImports(1),
  restrictLayerImports(2, [REACT_IMPORTS]),
  restrictLayerImports(3, [REACT_IMPORTS]),
);
