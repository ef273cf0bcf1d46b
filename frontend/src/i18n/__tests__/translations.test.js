import * as english from '../en';
import * as turkish from '../tr';

function flattenTexts(value, path = []) {
  if (typeof value === 'string') {
    return [[path.join('.'), value]];
  }
  return Object.entries(value).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}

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
