import 'react-native-gesture-handler/jestSetup';

// expo-router/testing-library installs this mock, which lacks APIs that the bottom sheet calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The test renderer has no native view tags, and the bottom sheet warns about a list without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The bottom sheet passes dependency lists to Reanimated, which warns once for each.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!String(values[0]).includes('Dependencies should only be used on the web')) {
    printWarning(...values);
  }
};

// Gesture handler asks for the UI runtime on import, and Jest has none.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
