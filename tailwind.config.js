const { PALETTES } = require('./constants/palette');
const { fontList, LATIN_FONTS, TEXT_KINDS } = require('./constants/type');

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

const mapEntries = (object, entryOf) => Object.fromEntries(Object.entries(object).map(entryOf));
const dashed = (role) => role.replace(/[A-Z]/g, '-$&').toLowerCase();
const variables = (palette) => mapEntries(palette, ([role, hex]) => [`--${dashed(role)}`, hex]);
const [light, dark] = [PALETTES.light, PALETTES.dark].map(variables);
const family = (weight) => (isWeb ? fontList(weight) : LATIN_FONTS[weight]);

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // react-native-web has its own reset, and fifty variables on every element slow each restyle.
  corePlugins: { preflight: false },
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    colors: {
      transparent: 'transparent',
      scrim: '#000000',
      ...mapEntries(PALETTES.light, ([role]) => [dashed(role), `var(--${dashed(role)})`]),
    },
    fontFamily: { regular: family('regular'), strong: family('bold') },
    fontSize: mapEntries(TEXT_KINDS, ([kind, [size, line]]) => [kind, [`${size}px`, `${line}px`]]),
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': light,
        '@media (prefers-color-scheme: dark)': { ':root': dark },
        // A phone app can overrule the system's scheme itself; a page cannot.
        ...(isWeb && { ':root[data-scheme=light]': light, ':root[data-scheme=dark]': dark }),
      }),
  ],
};
