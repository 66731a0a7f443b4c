import {memoize} from 'es-toolkit/function';
import {deflateSync, strFromU8, strToU8} from 'fflate';

import {inflateWithLimit} from './inflateWithLimit';

// The ids of 30,000 nested parts take over 2 MB. Firestore limits a document to
// 1 MiB, and AsyncStorage on Android cannot read a record above 2 MB.
const MAX_PLAIN_ID_COUNT = 200;

/** Returns the deflated JSON of `value`, in base64. */
export function compressJson(value) {
  const bytes = deflateSync(strToU8(JSON.stringify(value)));
  return btoa(strFromU8(bytes, true));
}

// Memoized, because most edits leave a list as it is.
const compressPartIds = memoize(compressJson, {cache: new WeakMap()});

/** Inverts `compressJson`. Throws if `base64` is damaged, or its JSON exceeds `maxByteCount`. */
export function decompressJson(base64, maxByteCount = Infinity) {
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
    Array.isArray(list) ? list : decompressJson(list),
  );
}
