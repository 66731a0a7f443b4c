import {Box3, Frustum, Matrix4, Sphere, Vector3} from 'three';

import {getEdgeArrow} from './projection';

// A subject with a smaller radius on screen is easily overlooked.
const MIN_RADIUS_POINTS = 8;
// Bounds the work of a frame. Parts of a larger assembly explode in groups.
const MAX_SAMPLE_COUNT = 128;

const extentsByModel = new WeakMap();

function listShownPartIndices(batchedModel) {
  const partIndices = [];
  for (let partIndex = 0; partIndex < batchedModel.partCount; partIndex++) {
    if (!batchedModel.isPartHidden(partIndex)) {
      partIndices.push(partIndex);
    }
  }
  return partIndices;
}

/** The box around the parts that are not hidden, and a sample of their centres, in the model frame. */
function measureExtent(batchedModel) {
  const partIndices = listShownPartIndices(batchedModel);
  const stride = Math.ceil(partIndices.length / MAX_SAMPLE_COUNT);
  const partBoxes = partIndices
    .filter((_partIndex, index) => index % stride === 0)
    .map(partIndex => batchedModel.getPartBounds(partIndex))
    // A part that has not loaded has empty bounds.
    .filter(box => !box.isEmpty());
  return {
    partChangeCount: batchedModel.partChangeCount,
    partCenters: partBoxes.map(box => box.getCenter(new Vector3())),
    bounds:
      stride > 1
        ? batchedModel.getDrawnBounds()
        : partBoxes.reduce((bounds, box) => bounds.union(box), new Box3()),
  };
}

function getExtent(batchedModel) {
  const {partChangeCount} = batchedModel;
  if (extentsByModel.get(batchedModel)?.partChangeCount !== partChangeCount) {
    extentsByModel.set(batchedModel, measureExtent(batchedModel));
  }
  return extentsByModel.get(batchedModel);
}

function isBoxInView(camera, modelBounds, modelToWorldMatrix) {
  const modelToClipMatrix = new Matrix4()
    .multiplyMatrices(camera.projectionMatrix, camera.matrixWorldInverse)
    .multiply(modelToWorldMatrix);
  return new Frustum()
    .setFromProjectionMatrix(modelToClipMatrix)
    .intersectsBox(modelBounds);
}

function classifyPartCenter(camera, worldPoint, viewPoint) {
  const isHigher = worldPoint.y > camera.position.y;
  if (viewPoint.z >= 0) {
    return isHigher ? 'partsAbove' : 'partsBehind';
  }
  const {x, y} = viewPoint.clone().applyMatrix4(camera.projectionMatrix);
  return y > 1 || (isHigher && Math.abs(x) > 1) ? 'partsAbove' : null;
}

/** Of the parts above or behind the view, finds the one that the smallest turn reveals. */
function findOffscreenPart(camera, partCenters, modelToWorldMatrix) {
  const worldPoint = new Vector3();
  const viewPoint = new Vector3();
  let nearest = null;
  for (const center of partCenters) {
    worldPoint.copy(center).applyMatrix4(modelToWorldMatrix);
    viewPoint.copy(worldPoint).applyMatrix4(camera.matrixWorldInverse);
    const cosine = -viewPoint.z / viewPoint.length();
    const subject = classifyPartCenter(camera, worldPoint, viewPoint);
    if (subject && cosine > (nearest?.cosine ?? -Infinity)) {
      nearest = {subject, cosine, worldPoint: worldPoint.clone()};
    }
  }
  return nearest;
}

function planRing(scene, subject, {center, radius}) {
  const {x, y, isVisible} = scene.projectPoint(center);
  const rimPoint = new Vector3()
    .setFromMatrixColumn(scene.getCamera().matrixWorld, 0)
    .multiplyScalar(radius)
    .add(center);
  const isTiny = scene.projectPoint(rimPoint).x - x < MIN_RADIUS_POINTS;
  return isVisible && isTiny
    ? {shape: 'ring', subject, x, y, angleRadians: 0}
    : null;
}

function isPointUncovered(scene, worldPoint) {
  const screenPoint = scene.projectPoint(worldPoint);
  return !getEdgeArrow(screenPoint, scene.getUncoveredArea());
}

function planArrow(scene, subject, targetPoint, arrowArea) {
  const arrow = getEdgeArrow(scene.projectPoint(targetPoint), arrowArea);
  return arrow && {shape: 'arrow', subject, ...arrow};
}

/**
 * Returns the `{shape, subject, x, y, angleRadians}` of a marker for what cannot be
 * seen, or null. A 'ring' surrounds a tiny subject. In AR, an 'arrow' on the edge
 * of `arrowArea` points to one that is out of view. The subject is the framed
 * 'selection', or else the shown parts of the 'model', or its exploded
 * 'partsAbove' or 'partsBehind'.
 */
export function planMarker(scene, {modelId, arrowArea}) {
  const isAr = scene.getViewMode() === 'ar';
  const framedSphere = scene.getFramedSphere();
  if (!scene.getModelIds().includes(modelId)) {
    return null;
  }
  if (framedSphere) {
    return isAr && !isPointUncovered(scene, framedSphere.center)
      ? planArrow(scene, 'selection', framedSphere.center, arrowArea)
      : planRing(scene, 'selection', framedSphere);
  }

  const camera = scene.getCamera();
  const batchedModel = scene.getBatchedModel(modelId);
  const {explode, matrixWorld} = batchedModel;
  const {bounds, partCenters} = getExtent(batchedModel);
  if (bounds.isEmpty()) {
    return null;
  }
  const sphere = bounds
    .getBoundingSphere(new Sphere())
    .applyMatrix4(matrixWorld);
  if (isAr && !isBoxInView(camera, bounds, matrixWorld)) {
    return planArrow(scene, 'model', sphere.center, arrowArea);
  }
  const offscreenPart =
    isAr && explode > 0 && findOffscreenPart(camera, partCenters, matrixWorld);
  return offscreenPart
    ? planArrow(
        scene,
        offscreenPart.subject,
        offscreenPart.worldPoint,
        arrowArea,
      )
    : planRing(scene, 'model', sphere);
}
