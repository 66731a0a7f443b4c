import {escapeRegExp, sortBy, uniq} from 'es-toolkit';

import {foldText} from './foldText';

const SEPARATOR = '[\\s_-]';
// The x of a size such as `M4 x 0.7` or `34mm X 48mm`, with the unit before it.
const SIZE_SIGN = '\\s*(?:(?:MM|CM|IN|")\\s*)?[X*]\\s*';

// These make one word of a size, however it is spaced.
const WORD_REPLACEMENTS = [
  [new RegExp(`(\\d)${SIZE_SIGN}(?=\\.?\\d)`, 'g'), '$1X'],
  [/(\d)\s*-\s*(?=\d)/g, '$1-'],
  [/(\d)\s+(MM|CM)\b/g, '$1$2'],
  [/,(?!\d)/g, ' '],
];

// A number, the size sign or unit after one, or any other character.
const TOKEN_PATTERN = /(\d+(?:[.,_-]\d+)*)|(?<=\d)(?:(X(?=\.?\d))|(MM|CM))|./g;

function createTokenSource([text, number, sizeSign, unit]) {
  if (number) {
    return number.replace(/[_-]/g, `${SEPARATOR}+`).replace(/[.,]/g, '[.,]');
  }
  if (sizeSign) {
    return SIZE_SIGN;
  }
  return unit ? `\\s*${unit}` : escapeRegExp(text);
}

/**
 * Matches `word` anywhere. At the start of a word in the text it also ignores
 * separators, so "oring" finds "O-Ring" but "pin" does not find "Top insert".
 */
function createTerm(word) {
  const sources = Array.from(word.matchAll(TOKEN_PATTERN), createTokenSource);
  const separatedSource = sources
    .filter((source, index) => index === 0 || !['-', '_'].includes(source))
    .join(`${SEPARATOR}*`);
  return new RegExp(`${sources.join('')}|(?<![A-Z])${separatedSource}`);
}

/** Returns a RegExp for folded text for each distinct word of `searchText`, the longest first. */
export function parseSearchTerms(searchText) {
  const words = WORD_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldText(searchText),
  ).match(/\S+/g);
  return sortBy(uniq(words ?? []), [word => -word.length]).map(createTerm);
}
