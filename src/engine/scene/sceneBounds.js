import {Box3, Matrix4, Sphere} from 'three';

const SHADOW_MARGIN_RATIO = 0.12;
const FOCUS_TO_PART_RADIUS_RATIO = 1.7;
// The near plane is a fixed fraction of the far one, and would clip a smaller focus.
const MIN_FOCUS_TO_MODELS_RADIUS_RATIO = 0.01;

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

/** Returns the world sphere that the 3D view fits: around `framedSphere`, or all models when it is null. */
export function getFocusSphere(modelNodes, framedSphere) {
  const modelsSphere = getModelsWorldSphere(modelNodes);
  if (!framedSphere) {
    return modelsSphere;
  }
  const radiusMeters = Math.max(
    framedSphere.radius * FOCUS_TO_PART_RADIUS_RATIO,
    modelsSphere.radius * MIN_FOCUS_TO_MODELS_RADIUS_RATIO,
  );
  return new Sphere(framedSphere.center, radiusMeters);
}
