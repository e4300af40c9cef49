// Stand-ins for native modules, which cannot run under Jest.
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
