import {en} from '../../src/i18n/locales/en';
import {es} from '../../src/i18n/locales/es';
import {fr} from '../../src/i18n/locales/fr';

/** Replaces each string in `node` with the set of its placeholder names. */
function extractPlaceholders(node) {
  if (typeof node === 'string') {
    return new Set([...node.matchAll(/{{(\w+)/g)].map(([, name]) => name));
  }
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [
      key,
      extractPlaceholders(child),
    ]),
  );
}

it.each([
  ['Spanish', es],
  ['French', fr],
])(
  'the %s translation has the keys and placeholders of the English one',
  (_language, translation) => {
    expect(extractPlaceholders(translation)).toEqual(extractPlaceholders(en));
  },
);
