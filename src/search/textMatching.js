import {memoize} from 'es-toolkit';

import {foldText} from './foldText';

function matchesTerms(foldedText, terms) {
  let remainingText = foldedText;
  for (const term of terms) {
    if (!term.test(remainingText)) {
      return false;
    }
    remainingText = remainingText.replace(term, '\0');
  }
  return true;
}

/**
 * Returns `isMatch(foldedText)`: whether the text has all `terms`, in any order.
 * No two terms share a character, so "bracket r" does not find "Bracket L".
 * It is memoized, because a large assembly repeats few names.
 */
export function createMatcher(terms) {
  return memoize(foldedText => matchesTerms(foldedText, terms));
}

function flagMatches(foldedText, terms) {
  const matchFlags = new Uint8Array(foldedText.length);
  for (const term of terms) {
    for (const match of foldedText.matchAll(new RegExp(term, 'g'))) {
      matchFlags.fill(1, match.index, match.index + match[0].length);
    }
  }
  return matchFlags;
}

/** Splits `text` into `{text, isMatch}` segments. Folding can change lengths, so it walks by character. */
export function splitByMatches(text, terms) {
  if (terms.length === 0) {
    return [{text, isMatch: false}];
  }

  const matchFlags = flagMatches(foldText(text), terms);
  const segments = [];
  let foldedOffset = 0;
  for (const character of text) {
    // A combining mark folds to nothing, and so joins its base character.
    foldedOffset += foldText(character).length;
    const isMatch = matchFlags[foldedOffset - 1] === 1;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
  }
  return segments;
}
