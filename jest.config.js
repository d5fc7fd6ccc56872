const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.output', '<rootDir>/dist'];

const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gluestack-ui',
  'nativewind',
  'd3-',
  'internmap',
  'uuid',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/phone/stand-ins.ts',
    '<rootDir>/testing/phone/file-stand-ins.ts',
  ],
  // Reading a global through Jest's sandbox is slow.
  sandboxInjectedGlobals: ['Math'],
  setupFilesAfterEnv: ['<rootDir>/testing/phone/shortcuts.ts', '<rootDir>/testing/phone/setup.ts'],
  testEnvironment: '<rootDir>/testing/phone/environment.js',
  transform: {
    '\\.(mjs|[jt]sx?)$': ['<rootDir>/testing/phone/transformer.js', { platform }],
    '\\.ttf$': '<rootDir>/testing/phone/font-transformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/testing/phone/.*\\.js$',
    '/dist/(metro|css-to-rn)/',
    '/node_modules/react-native-reanimated/plugin/',
  ],
  moduleNameMapper,
  modulePathIgnorePatterns,
});

module.exports = {
  testTimeout: 180_000,
  // Each phone's tests are one long file. Jest's default would run them in turn on two cores.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      transform: { '\\.ts$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }] },
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
