import {Platform} from 'react-native';

/** Applies until `jest.restoreAllMocks()`. */
export function setPlatform(os: 'android' | 'ios', version = 36) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
