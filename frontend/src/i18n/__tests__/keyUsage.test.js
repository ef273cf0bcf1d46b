import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as english from '../en';
import { flattenTexts } from './support/flattenTexts';

const SOURCE_DIRECTORY = path.join(__dirname, '../..');
const GROUP_NAMES = Object.keys(english).join('|');
const DOC_COMMENT = /\/\*\*.*?\*\//gs;

// The first argument of t(), or any string that starts with a group name, as in a table of keys.
const KEY_REFERENCE = new RegExp(`(?:(?<=\\bt\\(\\s*['\`])\\w+|(?<=['"\`])(?:${GROUP_NAMES}))\\.[^'"\`\\s]+`, 'g');

const keys = flattenTexts(english).map(([key]) => key.replace(/_(one|other)$/, ''));
const references = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js') && !fileName.includes('__tests__'))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .flatMap((source) => source.replace(DOC_COMMENT, '').match(KEY_REFERENCE) ?? []);

/** A reference matches its own key and those of its group. A template's placeholder matches one name. */
function createKeyPattern(reference) {
  const literalParts = reference.split(/\$\{.*?\}/).map((part) => part.replaceAll('.', '\\.'));
  return new RegExp(`^${literalParts.join('\\w+')}(\\.|$)`);
}

test('every key in the source has a text', () => {
  const hasText = (pattern) => keys.some((key) => pattern.test(key));

  expect(references.filter((reference) => !hasText(createKeyPattern(reference)))).toEqual([]);
});

test('every text is used in the source', () => {
  const patterns = references.map(createKeyPattern);

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
