import {createDeviceLocale} from '../../../src/services/locale/locale.service';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'fr', languageTag: 'fr-CA'},
    {languageCode: 'en', languageTag: 'en-US'},
  ],
}));

describe('getLanguageCodes', () => {
  it('lists languages in order of preference, without regions', () => {
    expect(createDeviceLocale().getLanguageCodes()).toEqual(['fr', 'en']);
  });
});
