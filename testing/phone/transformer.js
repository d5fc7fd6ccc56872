const { createTransformer } = require(
  require.resolve('babel-jest', { paths: [require.resolve('jest-expo/jest-preset')] }),
);
const { expo } = require('../../app.json');
const { markOverlaySites } = require('./overlay-sites');

/** Compiles as Metro does: the React Compiler runs on the app's files, and not on its libraries. */
exports.createTransformer = ({ platform }) => {
  const [app, library] = [false, true].map((isNodeModule) =>
    createTransformer({
      caller: {
        name: 'metro',
        bundler: 'jest',
        platform,
        isNodeModule,
        supportsReactCompiler: expo.experiments.reactCompiler,
      },
    }),
  );
  const delegate = (method) => (source, path, options) =>
    path.includes('node_modules')
      ? library[method](source, path, options)
      : app[method](path.endsWith('.tsx') ? markOverlaySites(source, path) : source, path, options);
  return { getCacheKey: delegate('getCacheKey'), process: delegate('process') };
};
