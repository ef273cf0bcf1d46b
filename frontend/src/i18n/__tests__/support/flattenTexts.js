/** Returns a `[key, text]` pair for each text of `translations`, with keys such as "job.statuses.open". */
export function flattenTexts(translations, path = []) {
  if (typeof translations === 'string') {
    return [[path.join('.'), translations]];
  }
  return Object.entries(translations).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}
