import {Ray, Vector3} from 'three';
import {isSimplified} from '../accuracy';
import {serializeShape} from '../measuring/featureShape';
import {findSnap} from './findSnap';
import {TapQuery} from './TapQuery';

/*
 * A feature is plain data: what one tap of Measure selected.
 *
 * To store or share:
 * - `modelId` and `partId`
 * - `shape`, in the part frame; see featureShape.js
 * - `reducedTap`: null, or the tap in the part frame if the part was at reduced
 *   detail. All values are then approximate, until refineFeature repeats the tap.
 *
 * Of the model as loaded, which locateFeature restores:
 * - `partIndex`
 * - `partToModelMatrix`: the part's pose in the assembled design, column-major
 */

/** The feature at the screen point `{x, y}` of `scene`, or null beside the models. */
export function snapToFeature(scene, {x, y}) {
  const worldRay = scene.getRay(x, y);
  const query = new TapQuery({
    modelsById: new Map(
      scene.getModelIds().map(id => [id, scene.getBatchedModel(id)]),
    ),
    worldRay,
    radiansPerPoint: worldRay.direction.distanceTo(
      scene.getRay(x + 1, y).direction,
    ),
  });
  const snap = findSnap(query);
  if (!snap) {
    return null;
  }
  const {modelId, partIndex} = snap.view;
  return createFeature(snap, scene.getPartTree(modelId).getPartId(partIndex));
}

/** Completes a stored feature for its loaded model. Null if the model lacks its part. */
export function locateFeature(feature, {batchedModel, partTree}) {
  const partIndex = partTree.getPartIndex(feature.partId);
  return partIndex < 0
    ? null
    : {...feature, ...getPartLocation(batchedModel, partIndex)};
}

/**
 * Repeats the `reducedTap` of a located feature, once `batchedModel` has its part
 * at full detail. In every other case, returns `feature` itself.
 */
export function refineFeature(feature, batchedModel) {
  const {modelId, partId, partIndex, reducedTap} = feature;
  const geometry = batchedModel.getPartGeometry(partIndex);
  if (!reducedTap || !geometry || isSimplified(geometry)) {
    return feature;
  }
  batchedModel.updateWorldMatrix(true, false);
  const worldRay = new Ray(
    new Vector3().fromArray(reducedTap.origin),
    new Vector3().fromArray(reducedTap.direction),
  )
    .applyMatrix4(batchedModel.getPartMatrix(partIndex))
    .applyMatrix4(batchedModel.matrixWorld);
  const snap = findSnap(
    new TapQuery({
      modelsById: new Map([[modelId, batchedModel]]),
      worldRay,
      radiansPerPoint: reducedTap.radiansPerPoint,
      partIndex,
    }),
  );
  return snap ? createFeature(snap, partId) : feature;
}

function createFeature({view, shape}, partId) {
  const {modelId, model, partIndex, ray, query, topology} = view;
  const tap = {
    origin: ray.origin.toArray(),
    direction: ray.direction.toArray(),
    radiansPerPoint: query.radiansPerPoint,
  };
  return {
    modelId,
    partId,
    shape: serializeShape(shape),
    reducedTap: isSimplified(topology.geometry) ? tap : null,
    ...getPartLocation(model, partIndex),
  };
}

function getPartLocation(batchedModel, partIndex) {
  return {
    partIndex,
    partToModelMatrix: batchedModel.getPartRestMatrix(partIndex).toArray(),
  };
}
