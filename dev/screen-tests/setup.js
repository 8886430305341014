// Replaces native modules with the mocks that their libraries publish.
/* global jest */
require('react-native-gesture-handler/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
// expo-router's test library installs Reanimated's mock, which lacks this hook.
require('react-native-reanimated/mock').useReducedMotion = () => true;
