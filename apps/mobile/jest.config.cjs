/** Packages that publish only ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'uuid',
  'image-meta',
  'make-plural',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
  'franc-min',
  'trigram-utils',
  'n-gram',
  'collapse-white-space',
];

module.exports = {
  // On a cold cache, every worker would transform the same React Native modules.
  maxWorkers: 1,
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
    transform: {
      '\\.m?[jt]sx?$': [
        '<rootDir>/test/babelTransformer.cjs',
        // `engine` selects the transforms of a phone build, which are fewer than the preset's default.
        { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
