const { COLORS, FONTS } = require('./constants/tokens');

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: COLORS,
    fontFamily: { regular: [FONTS.regular], strong: [FONTS.bold] },
  },
};
