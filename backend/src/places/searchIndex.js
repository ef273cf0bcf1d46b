import UFuzzy from '@leeoniya/ufuzzy';
import { splitTerms, TERM_PREFIX } from './searchTerms.js';

const MIN_LETTERS_FOR_TYPO = 4;
const MAX_TERM_COUNT = 12;

function getTypoRules(term) {
  const typoCount = term.length - TERM_PREFIX.length >= MIN_LETTERS_FOR_TYPO ? 1 : 0;
  return {
    intraSlice: [TERM_PREFIX.length, Infinity],
    intraIns: typoCount,
    intraSub: typoCount,
    intraTrn: typoCount,
    intraDel: typoCount,
  };
}

const fuzzyMatcher = new UFuzzy({
  intraMode: 1,
  intraRules: getTypoRules,
  intraChars: '.',
  intraSplit: null,
  interSplit: ' ',
});

function getInitial(term) {
  return term[TERM_PREFIX.length];
}

// House, terminal and postcode numbers are seldom in the data, so they affect only the ranking.
function getRequiredTerms(terms) {
  const words = terms.filter((term) => !/\d/.test(term));
  return (words.length > 0 ? words : terms).slice(0, MAX_TERM_COUNT);
}

function countTypos(text, terms) {
  return terms.reduce((typoCount, term) => (text.includes(term) ? typoCount : typoCount + 1), 0);
}

/**
 * Indexes `documents`, an iterable of `{ place, names, keywordText, isProminent }`. `names` starts with the main name,
 * and `keywordText` comes from toSearchText.
 *
 * A search scans the prominent places, and the names that have a word with the query's first letter.
 */
export function createSearchIndex(documents) {
  // Each name has one element in each of these arrays, which take less memory than an object per name.
  const places = [];
  const nameLengths = [];
  const texts = [];
  const prominentIndexes = [];
  const indexesByInitial = new Map();

  function getBucket(initial) {
    if (!indexesByInitial.has(initial)) {
      indexesByInitial.set(initial, []);
    }
    return indexesByInitial.get(initial);
  }

  function addDocument({ place, names, keywordText, isProminent }) {
    const indexedNames = new Set();
    for (const terms of names.map(splitTerms)) {
      const nameText = terms.join('');
      if (indexedNames.has(nameText)) {
        continue;
      }
      const isAlias = indexedNames.size > 0;
      const initials = new Set(terms.map(getInitial));
      const buckets = isProminent && !isAlias ? [prominentIndexes] : [...initials].map(getBucket);
      buckets.forEach((bucket) => bucket.push(texts.length));
      indexedNames.add(nameText);
      places.push(place);
      nameLengths.push(nameText.length);
      texts.push([nameText, keywordText].join(''));
    }
  }

  for (const document of documents) {
    addDocument(document);
  }

  return {
    /** Returns `{ place, nameText, isAlias, hasTypo }` for every name that matches `terms` with at most one typo. */
    findMatches(terms) {
      const requiredTerms = getRequiredTerms(terms);
      const filterBucket = (bucket) =>
        requiredTerms.reduce((indexes, term) => fuzzyMatcher.filter(texts, term, indexes), bucket);
      return filterBucket(prominentIndexes)
        .concat(filterBucket(indexesByInitial.get(getInitial(requiredTerms[0])) ?? []))
        .filter((index) => countTypos(texts[index], requiredTerms) <= 1)
        .map((index) => ({
          place: places[index],
          nameText: texts[index].slice(0, nameLengths[index]),
          isAlias: index > 0 && places[index - 1] === places[index],
          hasTypo: countTypos(texts[index], requiredTerms) > 0,
        }));
    },
  };
}
