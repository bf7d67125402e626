import type {TFunction} from 'i18next';
import {createI18n} from '../../src/i18n/createI18n';
import type {Language} from '../../src/i18n/languages';

/** An unknown key throws, instead of becoming a locator that times out. */
export function createTranslator(language: Language): TFunction {
  return createI18n(language).cloneInstance({
    parseMissingKeyHandler(key) {
      throw new Error(`Unknown translation key "${key}"`);
    },
  }).t;
}
