import {Matrix3, Vector3} from 'three';

import {findOutermostVertex} from '../model';

// Over 10 m, this change of direction moves an extent by 0.01 mm.
const DIRECTION_TOLERANCE = 1e-6;

const lastResultByModel = new WeakMap();

/** The `{partIndex, boxExtent}` of each part that can be outermost, in descending order. */
function listCandidateParts({partTable}, {x, y, z}) {
  const {partCount, restBoxes: boxes, boundsExclusionFlags} = partTable;
  const candidates = [];
  let minExtent = -Infinity;
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    const i = partIndex * 6;
    const centerExtent =
      (x * (boxes[i] + boxes[i + 3]) +
        y * (boxes[i + 1] + boxes[i + 4]) +
        z * (boxes[i + 2] + boxes[i + 5])) /
      2;
    const radius =
      (Math.abs(x) * (boxes[i + 3] - boxes[i]) +
        Math.abs(y) * (boxes[i + 4] - boxes[i + 1]) +
        Math.abs(z) * (boxes[i + 5] - boxes[i + 2])) /
      2;
    // An empty box gives NaN, which fails the comparison.
    if (centerExtent + radius > minExtent && !boundsExclusionFlags[partIndex]) {
      candidates.push({partIndex, boxExtent: centerExtent + radius});
      minExtent = Math.max(minExtent, centerExtent - radius);
    }
  }
  return candidates
    .filter(({boxExtent}) => boxExtent >= minExtent)
    .sort((first, second) => second.boxExtent - first.boxExtent);
}

function searchRestExtent(batchedModel, modelDirection) {
  let extent = -Infinity;
  for (const candidate of listCandidateParts(batchedModel, modelDirection)) {
    const {partIndex, boxExtent} = candidate;
    const geometry = batchedModel.getPartGeometry(partIndex);
    if (boxExtent <= extent || geometry.triangleCount === 0) {
      return Math.max(extent, boxExtent);
    }
    const matrix = batchedModel.getPartRestMatrix(partIndex);
    const originExtent = new Vector3()
      .setFromMatrixPosition(matrix)
      .dot(modelDirection);
    const partDirection = modelDirection
      .clone()
      .applyMatrix3(new Matrix3().setFromMatrix4(matrix).transpose());
    const vertex = findOutermostVertex(
      geometry,
      partDirection,
      extent - originExtent,
    );
    extent = vertex ? vertex.extent + originExtent : extent;
  }
  return extent;
}

/**
 * The greatest dot product of the unit vector `modelDirection` with a vertex of the
 * assembled model. The last result is cached, since a stepped gap repeats its direction.
 */
export function getRestExtent(batchedModel, modelDirection) {
  const lastResult = lastResultByModel.get(batchedModel);
  if (
    lastResult?.modelDirection.distanceTo(modelDirection) < DIRECTION_TOLERANCE
  ) {
    return lastResult.extent;
  }
  const extent = searchRestExtent(batchedModel, modelDirection);
  lastResultByModel.set(batchedModel, {modelDirection, extent});
  return extent;
}
