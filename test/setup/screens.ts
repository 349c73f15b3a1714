// expo-router's test library installs Reanimated's mock, which the bottom sheet cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

const LIBRARY_WARNING_PREFIXES = [
  // The toast library still uses React Native's own.
  'SafeAreaView has been deprecated',
  // The bottom sheet looks for a native view.
  "Couldn't find the scrollable node handle id",
];

const printWarning = console.warn;
console.warn = (...values) => {
  if (!LIBRARY_WARNING_PREFIXES.some((prefix) => String(values[0]).startsWith(prefix))) {
    printWarning(...values);
  }
};
