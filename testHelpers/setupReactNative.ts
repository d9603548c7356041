import '@shopify/flash-list/jestSetup';
import { setWindowSize } from './screenActions';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset resolves iOS files, whose BackHandler does nothing. Android's lets tests press Back.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

beforeEach(() => setWindowSize(390, 844));
