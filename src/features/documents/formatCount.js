/** "1 model", "2 models". `noun` has a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
