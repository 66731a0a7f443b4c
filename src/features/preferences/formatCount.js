/** "1 model", "2,000 models". `noun` has a regular plural. */
export function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
