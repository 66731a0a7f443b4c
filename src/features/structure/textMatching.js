const NON_ASCII_RUN_PATTERN = /[^ -~]+/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/**
 * Removes case and accents. ASCII skips `normalize`, which on Android calls into
 * Java. Upper case is used because, unlike lower case, it never depends on the
 * neighbouring characters.
 */
export function foldText(text) {
  return text
    .replace(NON_ASCII_RUN_PATTERN, run =>
      run.normalize('NFD').replace(COMBINING_MARK_PATTERN, ''),
    )
    .toUpperCase();
}

export function foldSearchText(searchText) {
  return foldText(searchText.trim());
}

/** Splits `text` into `{text, isMatch}` segments. Folding can change lengths, so it walks by character. */
export function splitByMatches(text, searchText) {
  const query = foldSearchText(searchText);
  if (query === '') {
    return [{text, isMatch: false}];
  }

  const foldedText = foldText(text);
  const segments = [];
  let matchStart = foldedText.indexOf(query);
  let foldedOffset = 0;
  for (const character of text) {
    const foldedLength = foldText(character).length;
    if (
      matchStart !== -1 &&
      foldedLength > 0 &&
      foldedOffset >= matchStart + query.length
    ) {
      matchStart = foldedText.indexOf(query, foldedOffset);
    }
    foldedOffset += foldedLength;
    const isMatch = matchStart !== -1 && foldedOffset > matchStart;
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) {
      lastSegment.text += character;
    } else {
      segments.push({text: character, isMatch});
    }
  }
  return segments;
}
