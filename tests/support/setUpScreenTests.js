/* global jest */
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));

// The default of one second is too short for a first render on a loaded machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// React Native's Animated then completes at once, instead of updating views outside act().
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', { value: true });
jest.mock('react-content-loader/native', () => 'ContentLoader');

// React Native has this function, but its Jest preset does not. By default, the app is never idle.
globalThis.requestIdleCallback = jest.fn();
