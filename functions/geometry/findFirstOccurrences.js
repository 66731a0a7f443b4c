const EMPTY_SLOT = -1;

/**
 * Treats `keys` as rows of `stride` 32-bit integers and returns, for each row,
 * the index of the first row that equals it.
 */
export function findFirstOccurrences(keys, stride) {
  const rowCount = keys.length / stride;
  const slotMask = 2 ** Math.ceil(Math.log2(rowCount * 1.5 + 2)) - 1;
  const slots = new Int32Array(slotMask + 1).fill(EMPTY_SLOT);
  const firstRows = new Uint32Array(rowCount);

  for (let row = 0; row < rowCount; row++) {
    let slot = hashRow(keys, stride, row) & slotMask;
    while (
      slots[slot] !== EMPTY_SLOT &&
      !areRowsEqual(keys, stride, slots[slot], row)
    ) {
      slot = (slot + 1) & slotMask;
    }
    if (slots[slot] === EMPTY_SLOT) {
      slots[slot] = row;
    }
    firstRows[row] = slots[slot];
  }
  return firstRows;
}

function hashRow(keys, stride, row) {
  let hash = 0;
  for (let column = 0; column < stride; column++) {
    hash = Math.imul(hash ^ keys[row * stride + column], 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  return hash;
}

function areRowsEqual(keys, stride, rowA, rowB) {
  for (let column = 0; column < stride; column++) {
    if (keys[rowA * stride + column] !== keys[rowB * stride + column]) {
      return false;
    }
  }
  return true;
}
