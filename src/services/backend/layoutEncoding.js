import {Bytes} from 'firebase/firestore';

import {
  compressLayout,
  decompressJson,
  mapPartIdLists,
} from '../../engine/layouts';

// The ids of 50,000 parts, the limit for a model, nested 17 levels deep.
const MAX_LIST_BYTES = 16_000_000;

/** Returns `layout` as Firestore stores it, with long lists of part ids as deflated bytes. */
export function encodeLayout(layout) {
  return mapPartIdLists(compressLayout(layout), list =>
    Array.isArray(list) ? list : Bytes.fromBase64String(list),
  );
}

function decodeList(list) {
  return list instanceof Bytes
    ? decompressJson(list.toBase64(), MAX_LIST_BYTES)
    : list;
}

/**
 * Inverts `encodeLayout` on unvalidated `data`. Data of another shape, or with a
 * damaged or oversize list, is returned unchanged, for the caller to validate.
 */
export function decodeLayout(data) {
  try {
    return mapPartIdLists(data, decodeList);
  } catch {
    return data;
  }
}
