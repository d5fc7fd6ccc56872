// Stand-ins for the native modules. Where a library ships its own, that one is used.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
jest.mock('expo-font', () => {
  const { fontFiles } = jest.requireActual('./fonts');
  return {
    useFonts: (files) => [Boolean(Object.assign(fontFiles, files)), null],
    loadAsync: async (files) => void Object.assign(fontFiles, files),
    isLoaded: (family) => family in fontFiles,
  };
});
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: async () => {} }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation'),
  dispatchCommand: jest.fn(),
}));

// The preset is always light. This phone has a theme of its own, which the app may override.
jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => {
  const schemes = { system: 'light', app: 'auto' };
  const getColorScheme = () => (schemes.app === 'auto' ? schemes.system : schemes.app);
  const setter = (whose) => (scheme) => {
    const before = getColorScheme();
    schemes[whose] = scheme;
    const colorScheme = getColorScheme();
    const { DeviceEventEmitter } = jest.requireActual('react-native');
    if (colorScheme !== before)
      setTimeout(() => DeviceEventEmitter.emit('appearanceChanged', { colorScheme }));
  };
  return {
    __esModule: true,
    default: { getColorScheme, setColorScheme: setter('app'), addListener() {}, removeListeners() {} },
    setSystemScheme: setter('system'),
  };
});
