import {isEqual, round} from 'es-toolkit';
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
 * Of the model as loaded, which restoreFeature recomputes:
 * - `partIndex`
 * - `partToModelMatrix`: the part's pose in the assembled design, column-major
 */

/**
 * The feature at the screen point `{x, y}` of `scene`, or null beside the models.
 * With `selection`, a `{modelId, partIds}`, all other parts are ignored.
 */
export function snapToFeature(scene, {x, y}, selection) {
  const modelIds = scene
    .getModelIds()
    .filter(id => !selection || id === selection.modelId);
  const partIndices =
    selection &&
    new Set(
      scene
        .getPartTree(selection.modelId)
        ?.collectPartIndices(selection.partIds),
    );
  const worldRay = scene.getRay(x, y);
  const query = new TapQuery({
    modelsById: new Map(modelIds.map(id => [id, scene.getBatchedModel(id)])),
    partIndices,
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

/**
 * Repeats the `reducedTap` of a located feature, once `batchedModel` has its part
 * at full detail. Under another section the tap could hit another feature, so then,
 * as in every other case, it returns `feature` itself.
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
      partIndices: new Set([partIndex]),
    }),
  );
  const hasSameSection =
    snap &&
    isEqual(serializePlane(snap.view.sectionPlane), reducedTap.sectionPlane);
  return hasSameSection ? createFeature(snap, partId) : feature;
}

/** `[x, y, z, constant]`, or null without a `plane`. Adding 0 turns -0 into 0, as JSON does. */
function serializePlane(plane) {
  return plane
    ? [...plane.normal, plane.constant].map(value => round(value, 6) + 0)
    : null;
}

function createFeature({view, shape}, partId) {
  const {modelId, model, partIndex, ray, query, topology} = view;
  const tap = {
    origin: ray.origin.toArray(),
    direction: ray.direction.toArray(),
    radiansPerPoint: query.radiansPerPoint,
    sectionPlane: serializePlane(view.sectionPlane),
  };
  return {
    modelId,
    partId,
    shape: serializeShape(shape),
    reducedTap: isSimplified(topology.geometry) ? tap : null,
    ...getPartLocation(model, partIndex),
  };
}

/** The fields of a feature that depend on the model as loaded. */
export function getPartLocation(batchedModel, partIndex) {
  return {
    partIndex,
    partToModelMatrix: batchedModel.getPartRestMatrix(partIndex).toArray(),
  };
}
