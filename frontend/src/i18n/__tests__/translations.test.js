import * as english from '../en';
import * as turkish from '../tr';
import { flattenTexts } from './support/flattenTexts';

function listKeys(translations) {
  return flattenTexts(translations)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(translations) {
  return Object.fromEntries(flattenTexts(translations).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]));
}

test('English and Turkish have the same keys', () => {
  expect(listKeys(turkish)).toEqual(listKeys(english));
});

test('English and Turkish texts have the same placeholders', () => {
  expect(getPlaceholdersByKey(turkish)).toEqual(getPlaceholdersByKey(english));
});
