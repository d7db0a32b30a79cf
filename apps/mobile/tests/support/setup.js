require('@shopify/flash-list/jestSetup');
require('react-native-gesture-handler/jestSetup');

jest.mock('expo-sqlite', () => require('./hardware').sqlite);
jest.mock('expo-secure-store', () => require('./hardware').secureStore);
jest.mock('expo-camera', () => require('./hardware').camera);
jest.mock('expo-file-system', () => require('./hardware').fileSystem);
jest.mock('@react-native-community/datetimepicker', () => require('./hardware').picker);
// Gesture Handler asks for the UI thread's runtime as it loads, and Jest has only one thread.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `familychores://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }],
}));

for (const [name, value] of Object.entries(require('./hardware').radio)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// Hermes lacks these, and Node would hide that.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'supportedValuesOf',
]) {
  delete Intl[name];
}
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
