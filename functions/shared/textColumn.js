// Strings are stored as UTF-16 code units, because Hermes converts those
// natively, whereas UTF-8 would be decoded in JavaScript.
const TERMINATOR = '\0';
const MAX_ARGUMENT_COUNT = 8192;

/** Packs strings into one Uint16Array. NUL characters in them are dropped. */
export function encodeTextColumn(strings) {
  const text = strings
    .map(string => string.replace(/\0/g, '') + TERMINATOR)
    .join('');
  const codeUnits = new Uint16Array(text.length);
  for (let index = 0; index < text.length; index++) {
    codeUnits[index] = text.charCodeAt(index);
  }
  return codeUnits;
}

/**
 * Returns `getString(index)` for the strings that `encodeTextColumn` packed. It
 * decodes the column only as far as `index`, so a caller can work in steps.
 */
export function createTextColumnReader(codeUnits) {
  const strings = [];
  let offset = 0;
  let unterminatedText = '';

  return function getString(index) {
    while (index >= strings.length && offset < codeUnits.length) {
      const chunk = codeUnits.subarray(offset, offset + MAX_ARGUMENT_COUNT);
      const text = unterminatedText + String.fromCharCode.apply(null, chunk);
      const chunkStrings = text.split(TERMINATOR);
      unterminatedText = chunkStrings.pop();
      strings.push(...chunkStrings);
      offset += chunk.length;
    }
    return strings[index];
  };
}
