module.exports = (api) =>
  // In a browser class names are plain CSS, so NativeWind's wrapper around every element has no work.
  api.caller((caller) => caller?.platform === 'web')
    ? { presets: ['babel-preset-expo'] }
    : { presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'] };
