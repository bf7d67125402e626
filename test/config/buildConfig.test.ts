import Config from 'react-native-config';
import {readFirebaseOptions} from '../../src/config/buildConfig';

jest.mock('react-native-config', () => ({
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_APP_ID: 'app',
}));

afterEach(() => jest.restoreAllMocks());

describe('readFirebaseOptions', () => {
  it('reads the values that were compiled into the app', () => {
    expect(readFirebaseOptions()).toEqual({
      apiKey: 'key',
      projectId: 'project',
      appId: 'app',
    });
  });

  it('names an empty setting', () => {
    jest.replaceProperty(Config, 'FIREBASE_PROJECT_ID', '');

    expect(readFirebaseOptions).toThrow('FIREBASE_PROJECT_ID was not set');
  });
});
