import {createPartTree} from 'dryfit-functions/shared/manifestFormat';

import {getStudioId} from '../download/decalPolicy';
import {openGeometryDownload} from '../download/GeometryDownload';

/**
 * What the phone holds of one manifest. It grows as downloads arrive, and each
 * ModelAssets is built from it.
 *
 * @typedef {object} ModelContent
 * @property {object} manifest
 * @property {object} partTree
 * @property {GeometryDownload} download
 * @property {Set<number>} failedIndices The geometry indices of failed requests.
 * @property {object[]} repeatableFailures The running stream's failures, as
 *   `runRequests` reports them, whose requests have not been repeated.
 * @property {?object} decalResult The last result of `loadDecals`.
 * @property {string[]} decalStudioIds The studios that had decals before the update.
 * @property {boolean} isUpdate Whether it replaces content that is on screen.
 * @property {Set<string>} earlierPaths The files of earlier manifests, which leave
 *   the cache record unless this one uses them.
 */

function listDecalStudioIds({manifest, decalResult, decalStudioIds}) {
  const studioIds = (decalResult?.decals ?? []).map(({geometryIndex}) =>
    getStudioId(
      manifest.studios[manifest.getSource(geometryIndex).studioIndex],
    ),
  );
  return [...new Set([...decalStudioIds, ...studioIds])];
}

/** Resolves to the ModelContent of a stored `manifest`. It makes no request. */
export async function openContent(
  {services, elementRef, signal},
  manifest,
  {isFromCache = false, previousContent = null} = {},
) {
  const download = await openGeometryDownload({
    services,
    manifest,
    elementRef,
    signal,
  });
  // A cached manifest's record can also list the files of an unfinished update.
  const record = isFromCache ? null : await download.packageFiles.findRecord();
  return {
    manifest,
    partTree: createPartTree(manifest),
    download,
    failedIndices: new Set(),
    repeatableFailures: [],
    decalResult: null,
    decalStudioIds: previousContent ? listDecalStudioIds(previousContent) : [],
    isUpdate: previousContent !== null,
    earlierPaths: new Set(record?.filePaths),
  };
}

export function hasGeometry({download}) {
  return download.table.entryLists.some(entries => entries?.length > 0);
}
