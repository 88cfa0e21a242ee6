import 'react-native-gesture-handler/jestSetup';

// expo-router/testing-library installs this mock, which lacks APIs that the bottom sheet calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Gesture handler asks for the UI runtime on import, and Jest has none.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
