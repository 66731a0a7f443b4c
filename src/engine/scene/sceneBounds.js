import {Box3, Matrix4, Sphere, Vector3} from 'three';

const SHADOW_MARGIN_RATIO = 0.12;

/**
 * Returns a box around models, their moved parts and their shadows, in the
 * frame that `worldToTargetMatrix` leads to.
 */
export function getContentBounds(modelNodes, worldToTargetMatrix) {
  const bounds = new Box3();
  const addBox = (box, {matrixWorld}) => {
    const matrix = new Matrix4().multiplyMatrices(
      worldToTargetMatrix,
      matrixWorld,
    );
    bounds.union(box.applyMatrix4(matrix));
  };
  for (const node of modelNodes) {
    const {batchedModel, restBounds} = node;
    const shadowMarginMeters =
      restBounds.min.distanceTo(restBounds.max) * SHADOW_MARGIN_RATIO;
    addBox(batchedModel.getDrawnBounds(), batchedModel);
    addBox(restBounds.clone().expandByScalar(shadowMarginMeters), node);
  }
  return bounds;
}

/** Returns a box around unexploded models, in the space frame. */
export function getRestBounds(modelNodes) {
  return modelNodes.reduce(
    (bounds, node) =>
      bounds.union(node.restBounds.clone().applyMatrix4(node.matrix)),
    new Box3(),
  );
}

/** Returns the world sphere around a box in the model frame of `node`. */
export function getWorldSphere(node, modelBounds) {
  return modelBounds
    .getBoundingSphere(new Sphere())
    .applyMatrix4(node.batchedModel.matrixWorld);
}

export function getModelsWorldSphere(modelNodes) {
  return modelNodes.reduce(
    (sphere, node) => sphere.union(getWorldSphere(node, node.explodedBounds)),
    new Sphere(),
  );
}

/*
 * The extent of a shape along a vector is the greatest dot product of that vector
 * with a point of the shape, or -Infinity if the shape is empty.
 */

export function getSphereExtent({center, radius}, vector) {
  return center.dot(vector) + radius * vector.length();
}

export function getVisibleExtent(modelNodes, worldVector) {
  return Math.max(
    ...modelNodes.map(node => node.visibleExtents.getWorldExtent(worldVector)),
  );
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
