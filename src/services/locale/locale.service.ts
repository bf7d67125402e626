import {getLocales} from 'react-native-localize';
import type {DeviceLocale} from './locale.types';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  };
}
