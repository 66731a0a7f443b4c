import {readManifest} from 'dryfit-functions/shared/manifestFormat';

import {assertNotAborted} from '../../../engine/model';
import {getCachePath} from '../cache/cachePaths';
import {getModelKey} from '../elementRefs';

const MANIFEST_TIMEOUT_MS = 90_000;

export function getManifestPath({contentKey, microversionId}) {
  return getCachePath(`${contentKey}-${microversionId}.manifest`);
}

/** Returns the manifest that was last shown, or null if none is readable. */
export async function readCachedManifest({modelCache}, elementRef) {
  const record = await modelCache.findModel(getModelKey(elementRef));
  const bytes = record && (await modelCache.readFile(record.filePaths[0]));
  try {
    return bytes && readManifest(bytes);
  } catch {
    // Written in another format version.
    return null;
  }
}

/**
 * Returns the element's latest `{microversionId, manifest}`. `manifest` is null
 * when it shows the same as `knownManifest`.
 */
export async function downloadManifest(
  services,
  elementRef,
  {knownManifest, expectedMicroversionId, signal} = {},
) {
  const response = await services.cad.callOperation(
    'getModelManifest',
    {
      elementRef,
      knownContentKey: knownManifest?.contentKey ?? null,
      expectedMicroversionId,
    },
    {timeoutMs: MANIFEST_TIMEOUT_MS},
  );
  // A response that arrives after a purge must leave no file.
  assertNotAborted(signal);
  const bytes =
    response.manifest &&
    (await services.modelCache.writeFile(
      getManifestPath(response),
      response.manifest,
      {pendingDocumentId: elementRef.documentId},
    ));
  return {
    microversionId: response.microversionId,
    manifest: bytes && readManifest(bytes),
  };
}
