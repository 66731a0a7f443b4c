import {Box3, Vector3} from 'three';
import {createExplodedExtentQuery} from './explodedExtent';
import {EXTENT_TOLERANCE_METERS, findOutermostVertex} from './partGeometry';

// The six sides of a box, in the order of PartTable.restBoxes. An extent is a
// coordinate times `sign`, so that larger is farther out on every side.
const SIDES = [0, 1, 2, 3, 4, 5].map(boxOffset => ({
  boxOffset,
  axis: boxOffset % 3,
  sign: boxOffset < 3 ? -1 : 1,
}));
const ALIGNMENT_TOLERANCE = 1e-6;

/**
 * The tight box around the parts at rest, without those hidden in CAD. The box
 * of a rotated part is larger than the part, so where one could decide a side,
 * its triangles are searched.
 */
export function* computeRestBounds(partTable) {
  const extents = [];
  for (const side of SIDES) {
    const {alignedExtent, rotatedParts} = listOutermostParts(partTable, side);
    let extent = alignedExtent;
    for (const {partIndex, boxExtent} of rotatedParts) {
      if (boxExtent <= extent + EXTENT_TOLERANCE_METERS) {
        break;
      }
      extent = searchPartExtent(partTable, partIndex, side, extent);
      yield;
    }
    extents.push(extent);
    yield;
  }
  return setBoxFromExtents(new Box3(), extents);
}

function listOutermostParts(partTable, {boxOffset, axis, sign}) {
  const {partCount, restBoxes, restMatrices, boundsExclusionFlags} = partTable;
  const rotatedParts = [];
  let alignedExtent = -Infinity;
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    const boxExtent = sign * restBoxes[partIndex * 6 + boxOffset];
    if (boxExtent <= alignedExtent || boundsExclusionFlags[partIndex]) {
      continue;
    }
    if (
      isAxisAligned(restMatrices, partIndex * 12 + axis * 4) ||
      partTable.getGeometry(partIndex).triangleCount === 0
    ) {
      alignedExtent = boxExtent;
    } else {
      rotatedParts.push({partIndex, boxExtent});
    }
  }
  return {
    alignedExtent,
    rotatedParts: rotatedParts
      .filter(part => part.boxExtent > alignedExtent)
      .sort((a, b) => b.boxExtent - a.boxExtent),
  };
}

function isAxisAligned(matrices, rowOffset) {
  const x = Math.abs(matrices[rowOffset]);
  const y = Math.abs(matrices[rowOffset + 1]);
  const z = Math.abs(matrices[rowOffset + 2]);
  return x + y + z <= Math.max(x, y, z) * (1 + ALIGNMENT_TOLERANCE);
}

/** The larger of `minExtent` and the extent of the part's triangles. */
function searchPartExtent(partTable, partIndex, {axis, sign}, minExtent) {
  const rowOffset = partIndex * 12 + axis * 4;
  const originExtent = sign * partTable.restMatrices[rowOffset + 3];
  const vertex = findOutermostVertex(
    partTable.getGeometry(partIndex),
    new Vector3()
      .fromArray(partTable.restMatrices, rowOffset)
      .multiplyScalar(sign),
    minExtent - originExtent,
  );
  return vertex ? vertex.extent + originExtent : minExtent;
}

/** Returns `getBounds(explode, target)` for the parts at rest under an ExplodePlan. */
export function createExplodedBoundsQuery({
  partTable,
  restBounds,
  explodePlan,
}) {
  const extentQueries = SIDES.map(({axis, sign}) =>
    createExplodedExtentQuery(
      {
        boxes: partTable.restBoxes,
        explodePlan,
        isExcluded: partIndex => partTable.boundsExclusionFlags[partIndex],
        maxRestExtent:
          sign * restBounds[sign < 0 ? 'min' : 'max'].getComponent(axis),
      },
      new Vector3().setComponent(axis, sign),
    ),
  );
  // One frame asks several times for the same value.
  const bounds = new Box3();
  let boundsExplode = null;
  return (explode, target) => {
    if (explode !== boundsExplode) {
      boundsExplode = explode;
      setBoxFromExtents(
        bounds,
        extentQueries.map(getExtent => getExtent(explode)),
      );
    }
    return target.copy(bounds);
  };
}

function setBoxFromExtents(box, extents) {
  box.min.fromArray(extents).negate();
  box.max.fromArray(extents, 3);
  return box;
}
