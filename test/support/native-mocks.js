// Replacements for native code only; the router, stores, sheets, swipeable row and chart are real.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated/lib/module/platformFunctions/measure', () => ({ measure: jest.fn() }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// The test renderer creates no native views, so a scroll view has no node handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
// Jest has no layout engine. Each measured control gets a frame that overlaps no earlier one.
jest.mock('@/ui/layout/measure-frame', () => {
  let top = 0;
  return {
    measureFrame: jest.fn(() => {
      top += 100;
      return { left: 0, right: 44, top, bottom: top + 44 };
    }),
  };
});
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

require('react-native-gesture-handler/jestSetup');
const reanimated = require('react-native-reanimated');

reanimated.setUpTests();
// Without a layout engine, Reanimated warns about each view that it cannot measure.
reanimated.configureReanimatedLogger({ level: reanimated.ReanimatedLogLevel.error });

// The order is significant: expo-router/testing-library registers an incomplete Reanimated mock.
require('react-native-gesture-handler');
require('expo-router/testing-library');

jest.dontMock('react-native-reanimated');

// The preset's StatusBarManager lacks the methods of an event emitter.
Object.assign(require('react-native').NativeModules.StatusBarManager, {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});
