import AsyncStorage from '@react-native-async-storage/async-storage';

// Replaces the modules that need a native runtime. Worklets must be mocked before Reanimated loads.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-video', () => require('./FakeVideo'));
// Android's word joiners would defeat text queries. The function has a suite of its own.
jest.mock('../src/components/common/keepWordsWhole', () => ({
  keepWordsWhole: (text: string) => text,
}));

require('react-native-reanimated').setUpTests();

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
