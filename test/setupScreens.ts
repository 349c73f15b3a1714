// expo-router's test library installs Reanimated's mock, which the bottom sheet cannot run on.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
