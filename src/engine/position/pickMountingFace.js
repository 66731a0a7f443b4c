import {minBy} from 'es-toolkit/array';
import {Box3, MathUtils, Vector3} from 'three';

import {getPartTopology} from '../inspection/topology/PartTopology';
import {snapNormal} from '../placement';

// Quantized vertices tilt a small level or vertical face by up to this angle.
const NORMAL_TOLERANCE = Math.sin(MathUtils.degToRad(0.25));

/**
 * Returns `{modelId, point, normal, distanceMeters}` in the world frame if the nearest
 * surface of `nodes` on `worldRay` is a flat CAD face at least `minSizeMeters` across.
 */
export function pickMountingFace(nodes, worldRay, minSizeMeters) {
  const hits = nodes.flatMap(({modelId, batchedModel}) => {
    const partHit = batchedModel.pickPart(worldRay);
    return partHit ? [{...partHit, modelId, batchedModel}] : [];
  });
  const hit = minBy(hits, ({distanceMeters}) => distanceMeters);
  // A section's cut face has no triangle.
  if (!hit || hit.triangleIndex === null) {
    return null;
  }

  const {batchedModel, distanceMeters, modelId, partIndex, worldPoint} = hit;
  const face = getPartTopology(
    batchedModel.getPartGeometry(partIndex),
  ).getTriangleFace(hit.triangleIndex);
  const partToWorldMatrix = batchedModel
    .getPartMatrix(partIndex)
    .premultiply(batchedModel.matrixWorld);
  const sizeMeters =
    new Box3().setFromPoints(face.points).getSize(new Vector3()).length() *
    partToWorldMatrix.getMaxScaleOnAxis();
  if (face.isCurved || sizeMeters < minSizeMeters || !face.getPlane()) {
    return null;
  }

  const normal = face
    .getPlane()
    .direction.clone()
    .transformDirection(partToWorldMatrix);
  // A sheet body is visible from both sides.
  if (normal.dot(worldRay.direction) > 0) {
    normal.negate();
  }
  return {
    modelId,
    point: worldPoint,
    normal: snapNormal(normal, NORMAL_TOLERANCE),
    distanceMeters,
  };
}
