/** babel-jest, except that the iOS and Android projects share their results. Jest's own cache is per project. */
const babelJest = require('babel-jest');

/** Outside a production build, this is the only expression that babel-preset-expo compiles differently for each. */
const PLATFORM_VARIABLE = 'EXPO_OS';

const resultsByPath = new Map();

exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    process(source, path, options) {
      if (source.includes(PLATFORM_VARIABLE)) return transformer.process(source, path, options);
      if (resultsByPath.get(path)?.source !== source) {
        resultsByPath.set(path, { source, output: transformer.process(source, path, options) });
      }
      return resultsByPath.get(path).output;
    },
  };
};
