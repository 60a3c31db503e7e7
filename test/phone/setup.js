import { Image } from 'expo-image';
import { AppState, BackHandler } from 'react-native';
import sharp from 'sharp';
import { discardPhone, phone, unboxPhone } from '../doubles/phone';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient');

sharp.cache(false);

const listenIn = (listeners) => (_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

// The app's timers end with each test, as they would with its process.
const timers = [];
const startTimer = setTimeout;
global.setTimeout = (...args) => timers[timers.push(startTimer(...args)) - 1];

beforeEach(() => {
  // The app runs on real files and timers, so its updates come when they come, outside `act`.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  unboxPhone();
  Object.assign(phone, { stateListeners: new Set(), backListeners: new Set() });
  globalThis.expo.modules.DevicePrivacy = {
    async coverInAppSwitcher(isOn) {
      phone.isCoveredInSwitcher = isOn;
    },
  };
  AppState.currentState = 'active';
  AppState.addEventListener = listenIn(phone.stateListeners);
  BackHandler.addEventListener = listenIn(phone.backListeners);
  BackHandler.exitApp = jest.fn();
  Image.clearMemoryCache = jest.fn(async () => true);
});

afterEach(() => {
  jest.restoreAllMocks();
  timers.splice(0).forEach(clearTimeout);
  discardPhone();
});
