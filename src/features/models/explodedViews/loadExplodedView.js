import {AppError} from 'dryfit-functions/shared/AppError';
import {readExplodedView} from 'dryfit-functions/shared/explodedViewFormat';

import {getCachePath} from '../cache/cachePaths';
import {getModelKey} from '../elementRefs';
import {getManifestPath} from '../loading/manifestFiles';

const REQUEST_TIMEOUT_MS = 90_000;

/**
 * Resolves to `{explodedView, error}` for a view of the model with `manifest`: from
 * the model's cache if it was read at `microversionId`, and otherwise from CAD. If
 * that fails, an earlier copy comes with the `error`; without a copy it rejects.
 */
export async function loadExplodedView(
  {cad, createUuid, modelCache},
  {elementRef, manifest, explodedViewId, microversionId},
) {
  const modelKey = getModelKey(elementRef);
  const tags = [`explodedView/${modelKey}/${explodedViewId}`];
  const [cachedPath] = await modelCache.findFiles(tags);
  const cachedBytes = cachedPath && (await modelCache.readFile(cachedPath));
  const cachedView = cachedBytes ? readExplodedView(cachedBytes) : null;
  if (cachedView?.microversionId === microversionId) {
    return {explodedView: cachedView, error: null};
  }

  try {
    const response = await cad.callOperation(
      'getExplodedView',
      {...elementRef, explodedViewId},
      {timeoutMs: REQUEST_TIMEOUT_MS},
    );
    // An update drops the files of earlier manifests from the record by their paths.
    const pathPrefix = getCachePath(manifest.contentKey);
    const path = cachedPath?.startsWith(pathPrefix)
      ? cachedPath
      : `${pathPrefix}-${createUuid()}.exploded`;
    await modelCache.addModelFile(modelKey, {
      elementRef,
      manifestPath: getManifestPath(manifest),
      path,
      content: response.explodedView,
      tags,
    });
    const bytes = await modelCache.readFile(path);
    if (!bytes) {
      throw new AppError(
        'model/not-downloaded',
        `Model ${modelKey} was purged.`,
      );
    }
    return {explodedView: readExplodedView(bytes), error: null};
  } catch (error) {
    if (!cachedView) {
      throw error;
    }
    return {explodedView: cachedView, error};
  }
}
