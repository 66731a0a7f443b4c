import {memoize} from 'es-toolkit/function';
import {deflateSync, strFromU8, strToU8} from 'fflate';

import {inflateWithLimit} from './inflateWithLimit';

// The ids of 30,000 nested parts take over 2 MB. Firestore limits a document to
// 1 MiB, and AsyncStorage on Android cannot read a record above 2 MB.
const MAX_PLAIN_ID_COUNT = 200;

// Memoized, because most edits leave a list as it is.
const compressPartIds = memoize(
  partIds => {
    const bytes = deflateSync(strToU8(JSON.stringify(partIds)));
    return btoa(strFromU8(bytes, true));
  },
  {cache: new WeakMap()},
);

/**
 * Returns the ids of a list that `compressLayout` compressed. Throws if it is
 * damaged, or if its JSON exceeds `maxByteCount`.
 */
export function decompressPartIds(base64, maxByteCount = Infinity) {
  const bytes = strToU8(atob(base64), true);
  return JSON.parse(strFromU8(inflateWithLimit(bytes, maxByteCount)));
}

/** Returns `layout`, which has `models`, with each list of part ids converted. */
export function mapPartIdLists(layout, convertList) {
  const models = layout.models.map(entry => ({
    ...entry,
    viewState: {
      ...entry.viewState,
      hiddenPartIds: convertList(entry.viewState.hiddenPartIds),
      cadHiddenPartIds: convertList(entry.viewState.cadHiddenPartIds),
    },
  }));
  return {...layout, models};
}

/** Replaces each long list of part ids with its deflated JSON, in base64. */
export function compressLayout(layout) {
  return mapPartIdLists(layout, partIds =>
    partIds.length > MAX_PLAIN_ID_COUNT ? compressPartIds(partIds) : partIds,
  );
}

/** Inverts `compressLayout`. */
export function decompressLayout(layout) {
  return mapPartIdLists(layout, list =>
    Array.isArray(list) ? list : decompressPartIds(list),
  );
}
