import {minBy} from 'es-toolkit/array';
import {Box3, MathUtils, Vector3} from 'three';

import {getPartTopology} from '../inspection/topology/PartTopology';
import {snapNormal} from '../placement';

// Quantized vertices tilt a small level or vertical face by up to this angle.
const NORMAL_TOLERANCE = Math.sin(MathUtils.degToRad(0.25));

/**
 * Returns `{modelId, mountPoint, point, normal, distanceMeters}` if the nearest surface
 * of `nodes` on `worldRay` is a flat CAD face at least `minSizeMeters` across. `point`
 * and `normal` are in the world frame, with the part at rest.
 */
export function pickMountingFace(nodes, worldRay, minSizeMeters) {
  const hits = nodes.flatMap(node => {
    const partHit = node.batchedModel.pickPart(worldRay);
    return partHit ? [{...partHit, node}] : [];
  });
  const hit = minBy(hits, ({distanceMeters}) => distanceMeters);
  // A section's cut face has no triangle.
  if (!hit || hit.triangleIndex === null) {
    return null;
  }

  const {distanceMeters, node, partIndex, partPoint} = hit;
  const {batchedModel, modelId, partTree} = node;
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

  const partNormal = face.getPlane().direction.clone();
  const drawnNormal = partNormal.clone().transformDirection(partToWorldMatrix);
  // A sheet body is visible from both sides.
  if (drawnNormal.dot(worldRay.direction) > 0) {
    partNormal.negate();
  }
  const restMatrix = batchedModel.getPartRestMatrix(partIndex);
  const restToWorldMatrix = restMatrix.clone().premultiply(node.matrixWorld);
  return {
    modelId,
    mountPoint: {
      partId: partTree.getPartId(partIndex),
      partPoint: partPoint.toArray(),
      modelPoint: partPoint.clone().applyMatrix4(restMatrix).toArray(),
    },
    point: partPoint.clone().applyMatrix4(restToWorldMatrix),
    normal: snapNormal(
      partNormal.transformDirection(restToWorldMatrix),
      NORMAL_TOLERANCE,
    ),
    distanceMeters,
  };
}
