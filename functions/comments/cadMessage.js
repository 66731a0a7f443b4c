import {createHash} from 'node:crypto';

const ZERO_WIDTH_SPACE = '\u200B';

// The first character of an Onshape mention, `[~name:id]`, or of an HTML tag.
const MARKUP_START = /\[(?=~)|<(?=[a-z/!])/gi;
const ESCAPED_MARKUP_START = /([[<])\u200B/g;
const MENTION = /\[~([^:\]]+):[^\]]*\]/g;

function escapeMarkup(text) {
  return text.replace(MARKUP_START, `$&${ZERO_WIDTH_SPACE}`);
}

function formatPartSuffix(partName) {
  return partName === null ? '' : `\n\nPart: ${partName}`;
}

/** Returns the text for Onshape: it names the part and contains no markup. */
export function formatCadMessage({text, partName}) {
  return escapeMarkup(text + formatPartSuffix(partName));
}

/** Reverses `formatCadMessage`, and writes Onshape's mentions as `@name`. */
export function parseCadMessage(message, partName) {
  const text = message
    .replace(MENTION, '@$1')
    .replace(ESCAPED_MARKUP_START, '$1');
  const suffix = formatPartSuffix(partName);
  return text.endsWith(suffix)
    ? text.slice(0, text.length - suffix.length)
    : text;
}

/** Ignores whitespace, which Onshape may normalise when it stores a message. */
export function hashCadMessage(message) {
  const visibleText = message.replace(/[\s\u200B]+/g, '');
  return createHash('sha256').update(visibleText).digest('hex');
}
