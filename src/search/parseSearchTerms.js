import {escapeRegExp, sortBy, uniq} from 'es-toolkit';

import {foldText} from './foldText';

// A much longer word gives a pattern that overflows the RegExp compiler's stack.
export const MAX_SEARCH_LENGTH = 200;

const SEPARATOR = '[\\s_-]';
// The x of a size such as `M4 x 0.7` or `34mm X 48mm`, with the unit before it.
const SIZE_SIGN = '(?:(?:MM|CM|IN|")\\s*)?[X*]';

// These make one word of a size, however it is spaced.
const WORD_REPLACEMENTS = [
  [new RegExp(`(\\d)\\s*${SIZE_SIGN}\\s*(?=\\.?\\d)`, 'g'), '$1X'],
  [/(\d)\s*-\s*(?=\d)/g, '$1-'],
  [/(\d)\s+(MM|CM)\b/g, '$1$2'],
  [/,(?!\d)/g, ' '],
];

// A number, the size sign or unit after one, or any other character.
const TOKEN_PATTERN = /(\d+(?:[.,_-]\d+)*)|(?<=\d)(?:(X(?=\.?\d))|(MM|CM))|./g;

/** `padding` is the pattern for the white space beside a size sign or before a unit. */
function createTokenSource([text, number, sizeSign, unit], padding) {
  if (number) {
    return number.replace(/[_-]/g, `${SEPARATOR}+`).replace(/[.,]/g, '[.,]');
  }
  if (sizeSign) {
    return padding + SIZE_SIGN + padding;
  }
  return unit ? padding + unit : escapeRegExp(text);
}

/**
 * Matches `word` anywhere. At the start of a word in the text it also ignores
 * separators, so "oring" finds "O-Ring" but "pin" does not find "Top insert".
 */
function createTerm(word) {
  const tokens = Array.from(word.matchAll(TOKEN_PATTERN));
  const plainSource = tokens
    .map(token => createTokenSource(token, '\\s*'))
    .join('');
  // Padding beside SEPARATOR would match the same spaces, and backtrack exponentially.
  const separatedSource = tokens
    .filter(([text], index) => index === 0 || !['-', '_'].includes(text))
    .map(token => createTokenSource(token, ''))
    .join(`${SEPARATOR}*`);
  return new RegExp(`${plainSource}|(?<![A-Z])${separatedSource}`);
}

/** Returns a RegExp for folded text for each distinct word of `searchText`, the longest first. */
export function parseSearchTerms(searchText) {
  const words = WORD_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldText(searchText.slice(0, MAX_SEARCH_LENGTH)),
  ).match(/\S+/g);
  return sortBy(uniq(words ?? []), [word => -word.length]).map(createTerm);
}
