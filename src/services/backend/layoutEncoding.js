import {cloneDeepWith} from 'es-toolkit/object';
import {Bytes} from 'firebase/firestore';

import {
  compressLayout,
  decompressPartIds,
  mapPartIdLists,
} from '../../engine/layouts';

/** Returns `layout` as Firestore stores it, with long lists of part ids as deflated bytes. */
export function encodeLayout(layout) {
  return mapPartIdLists(compressLayout(layout), list =>
    Array.isArray(list) ? list : Bytes.fromBase64String(list),
  );
}

function decodeList(bytes) {
  try {
    return decompressPartIds(bytes.toBase64());
  } catch {
    return null;
  }
}

/** Inverts `encodeLayout` on unvalidated `data`. A damaged list becomes null, which the schema rejects. */
export function decodeLayout(data) {
  const models = cloneDeepWith(data.models, value =>
    value instanceof Bytes ? decodeList(value) : undefined,
  );
  return {...data, models};
}
