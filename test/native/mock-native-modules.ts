import './configure-environment';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  cubicBezier: () => 'ease',
  useReducedMotion: () => false,
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  getRandomBytes: (byteCount) => require('node:crypto').randomBytes(byteCount),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-location', () => require('./fake-location').fakeLocation);
jest.mock('expo-task-manager', () => require('./fake-location').fakeTaskManager);
jest.mock('expo-maps', () => require('./fake-location').fakeMaps);
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `libreta://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('expo-localization', () => {
  const getCalendars = () => [{ timeZone: 'America/Argentina/Buenos_Aires' }];
  const getLocales = () => [{ languageCode: 'en', decimalSeparator: ',', digitGroupingSeparator: '.' }];
  return { getCalendars, useCalendars: getCalendars, getLocales };
});
jest.mock('expo-notifications', () => require('./fake-notifications').fakeNotifications);
require('react-native').NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById: jest.fn(),
};

// FlashList draws no row until it has measured one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ ...measureScreen(), height: 64 }),
  };
});
require('react-native-gesture-handler/jestSetup');
