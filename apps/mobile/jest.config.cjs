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
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  })),
};
