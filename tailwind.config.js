const { LIGHT } = require('./constants/palette');
const { COLORS, FONTS } = require('./constants/tokens');

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // react-native-web has its own reset, and fifty variables on every element slow each restyle.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      ...COLORS,
      ...Object.fromEntries(
        Object.entries(LIGHT).map(([role, hex]) => [role.replace(/[A-Z]/g, '-$&').toLowerCase(), hex]),
      ),
    },
    fontFamily: { regular: [FONTS.regular], strong: [FONTS.bold] },
  },
};
