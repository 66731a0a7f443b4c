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

/** Returns the strings that `encodeTextColumn` packed. */
export function decodeTextColumn(codeUnits) {
  const chunks = [];
  for (let start = 0; start < codeUnits.length; start += MAX_ARGUMENT_COUNT) {
    const chunk = codeUnits.subarray(start, start + MAX_ARGUMENT_COUNT);
    chunks.push(String.fromCharCode.apply(null, chunk));
  }
  return chunks.join('').split(TERMINATOR).slice(0, -1);
}
