import {deburr} from 'es-toolkit';

const NON_ASCII_RUN_PATTERN = /[^ -~]+/g;
// An iOS keyboard types curly quotes and long dashes by default.
const REPLACEMENTS = [
  [/[‘’‚‛′]/g, "'"],
  [/[“”„‟″]/g, '"'],
  [/[‐‑–—−]/g, '-'],
  [/×/g, 'x'],
  // The letter Ø, which `deburr` converts to O, also serves as a diameter sign.
  [/[⌀∅]/g, 'O'],
];

function foldNonAsciiRun(run) {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    // `deburr` decomposes only Latin letters.
    deburr(run.normalize('NFD')),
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
