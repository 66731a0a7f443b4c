import {engine} from './engine.js';

// Of the camera's distance; covers the gap between a facet and its curved face.
const OCCLUSION_TOLERANCE_RATIO = 1e-3;

/**
 * Shows `model` to a camera that looks at `partPoint` of a part as drawn. The
 * camera is `partOffset` from it; both are metres in the part frame. Returns the
 * `scene`, the screen point `tap`, and whether the point `isVisible`.
 */
export function aimCamera(model, {partIndex = 0, partPoint, partOffset}) {
  const partToWorldMatrix = model
    .getPartMatrix(partIndex)
    .premultiply(model.matrixWorld);
  const target = partPoint.clone().applyMatrix4(partToWorldMatrix);
  const position = partPoint
    .clone()
    .add(partOffset)
    .applyMatrix4(partToWorldMatrix);
  const scene = engine.createTestScene(model, {
    position: position.toArray(),
    target: target.toArray(),
  });
  const tap = scene.projectPoint(target);
  const hit = model.pickPart(scene.getRay(tap.x, tap.y));
  const minDistanceMeters =
    (1 - OCCLUSION_TOLERANCE_RATIO) * position.distanceTo(target);
  return {
    scene,
    tap,
    isVisible: !hit || hit.distanceMeters > minDistanceMeters,
  };
}
