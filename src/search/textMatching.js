const NON_ASCII_RUN_PATTERN = /[^ -~]+/g;
// An iOS keyboard types curly quotes and long dashes by default.
const REPLACEMENTS = [
  [/[\u0300-\u036f]/g, ''],
  [/[‘’‚‛′]/g, "'"],
  [/[“”„‟″]/g, '"'],
  [/[‐‑–—−]/g, '-'],
  [/×/g, 'x'],
];

function foldNonAsciiRun(run) {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    run.normalize('NFD'),
  );
}

/**
 * Removes case, accents and typographic punctuation. ASCII skips `normalize`,
 * which on Android calls into Java. Upper case is used because, unlike lower
 * case, it never depends on the neighbouring characters.
 */
export function foldText(text) {
  return text.replace(NON_ASCII_RUN_PATTERN, foldNonAsciiRun).toUpperCase();
}

/** The distinct folded words of `searchText`. Empty for blank text. */
export function parseSearchTerms(searchText) {
  return [...new Set(foldText(searchText).match(/\S+/g))];
}

/** Whether every term is a substring of `foldedText`, in any order. */
export function matchesTerms(foldedText, terms) {
  for (let index = 0; index < terms.length; index++) {
    if (!foldedText.includes(terms[index])) {
      return false;
    }
  }
  return true;
}

function flagMatches(foldedText, terms) {
  const matchFlags = new Uint8Array(foldedText.length);
  for (const term of terms) {
    let start = foldedText.indexOf(term);
    while (start !== -1) {
      matchFlags.fill(1, start, start + term.length);
      start = foldedText.indexOf(term, start + term.length);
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
