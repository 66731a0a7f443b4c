/** Splits `items` into consecutive lists of at most `maxLength`. */
export function splitList(items, maxLength) {
  return Array.from({length: Math.ceil(items.length / maxLength)}, (_, index) =>
    items.slice(index * maxLength, (index + 1) * maxLength),
  );
}
