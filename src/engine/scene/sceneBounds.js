import {Box3, Matrix3, Matrix4, Sphere, Vector3} from 'three';

import {clipPartBoxes, getBoxesExtent} from './clipPartBoxes';

const SHADOW_MARGIN_RATIO = 0.12;

const localToViewMatrix = new Matrix4();
const drawnBounds = new Box3();

/**
 * Returns the `{near, far}` depths of models, their moved parts and their shadows.
 * `far` is -Infinity without any. It runs in every frame, so it transforms no corners.
 */
export function getContentDepths(modelNodes, worldToViewMatrix) {
  const depths = {near: Infinity, far: -Infinity};
  function addBox({min, max}, {matrixWorld}, marginMeters) {
    const {elements} = localToViewMatrix.multiplyMatrices(
      worldToViewMatrix,
      matrixWorld,
    );
    const x = elements[2];
    const y = elements[6];
    const z = elements[10];
    const center =
      -(x * (min.x + max.x) + y * (min.y + max.y) + z * (min.z + max.z)) / 2 -
      elements[14];
    const radius =
      Math.abs(x) * ((max.x - min.x) / 2 + marginMeters) +
      Math.abs(y) * ((max.y - min.y) / 2 + marginMeters) +
      Math.abs(z) * ((max.z - min.z) / 2 + marginMeters);
    depths.near = Math.min(depths.near, center - radius);
    depths.far = Math.max(depths.far, center + radius);
  }
  modelNodes.forEach(node => {
    const {batchedModel, restBounds} = node;
    if (!restBounds.isEmpty()) {
      const diagonalMeters = restBounds.min.distanceTo(restBounds.max);
      addBox(batchedModel.getDrawnBounds(drawnBounds), batchedModel, 0);
      addBox(restBounds, node, diagonalMeters * SHADOW_MARGIN_RATIO);
    }
  });
  return depths;
}

/** Returns the world sphere around a box in the model frame of `node`. */
export function getWorldSphere(node, modelBounds) {
  return modelBounds
    .getBoundingSphere(new Sphere())
    .applyMatrix4(node.batchedModel.matrixWorld);
}

/** Returns the world sphere around the exploded and posed models of `modelNodes`. */
export function getModelsWorldSphere(modelNodes) {
  return modelNodes.reduce((sphere, node) => {
    const {batchedModel} = node;
    const bounds = batchedModel.partPoses
      .getBounds(batchedModel)
      .union(node.explodedBounds);
    return sphere.union(getWorldSphere(node, bounds));
  }, new Sphere());
}

/*
 * The extent of a shape along a vector is the greatest dot product of that vector
 * with a point of the shape, or -Infinity if the shape is empty.
 */

/** Returns the extent of a Sphere along `vector`. */
export function getSphereExtent({center, radius}, vector) {
  return center.dot(vector) + radius * vector.length();
}

/** Returns `getExtent(worldVector)` for what the 3D view fits of `modelNodes`. */
export function createFitExtentQuery(modelNodes) {
  const queries = modelNodes.map(createNodeExtentQuery);
  return worldVector =>
    Math.max(...queries.map(getExtent => getExtent(worldVector)));
}

function createNodeExtentQuery({batchedModel, isFitClipped, visibleExtents}) {
  const {matrixWorld} = batchedModel;
  const transposedBasis = new Matrix3().setFromMatrix4(matrixWorld).transpose();
  const origin = new Vector3().setFromMatrixPosition(matrixWorld);
  const clippedBoxes = isFitClipped ? clipPartBoxes(batchedModel) : null;
  return worldVector => {
    const modelVector = worldVector.clone().applyMatrix3(transposedBasis);
    const modelExtent = clippedBoxes
      ? getBoxesExtent(clippedBoxes, modelVector)
      : visibleExtents.getModelExtent(modelVector);
    return modelExtent + origin.dot(worldVector);
  };
}

/** Returns the box around the shape that `getExtent(vector)` measures. */
export function getExtentBounds(getExtent) {
  const getCorner = sign =>
    new Vector3(
      getExtent(new Vector3(sign, 0, 0)),
      getExtent(new Vector3(0, sign, 0)),
      getExtent(new Vector3(0, 0, sign)),
    ).multiplyScalar(sign);
  return new Box3(getCorner(-1), getCorner(1));
}
