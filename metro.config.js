const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind needs these on a phone. In a browser only gesture-handler asks for them, and does without.
const PHONE_ONLY = ['react-native-reanimated', 'react-native-worklets'];

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' && PHONE_ONLY.includes(name) ? `absent-${name}` : name,
    platform,
  );
// A module runs when it is first used, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
