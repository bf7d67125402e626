import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';
import {runCleanups} from './cleanup';
import {installPhoneGlobals} from './installPhoneGlobals';
import {WAIT_TIMEOUT_MS} from './waitUntil';

require('@shopify/flash-list/jestSetup');
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

installPhoneGlobals();
configure({asyncUtilTimeout: WAIT_TIMEOUT_MS});

beforeAll(() => {
  // Listeners update the store at any time, as on a phone, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
