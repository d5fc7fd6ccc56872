const { resolve } = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

/** NativeWind's own two steps, without the wait for Metro. CI checks the result against the export's. */
module.exports = async function compileStyles(platform) {
  const css = await tailwindCli(() => {}).getCSSForPlatform({
    platform,
    input: resolve('global.css'),
    browserslist: 'last 1 version',
    browserslistEnv: 'native',
  });
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
};
