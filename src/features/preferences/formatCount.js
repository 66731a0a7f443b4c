/** "2,000". */
export function formatInteger(value) {
  return value.toLocaleString('en-US');
}

/** "1 model", "2,000 models". */
export function formatCount(count, noun, pluralNoun = `${noun}s`) {
  return `${formatInteger(count)} ${count === 1 ? noun : pluralNoun}`;
}
