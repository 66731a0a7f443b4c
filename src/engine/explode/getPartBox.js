import {chunk, unzip} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import {Vector3} from 'three';
import {findOutermostVertex} from '../model';
import {OrientedBox, UNIT_AXES} from './OrientedBox';

// A tilted box must have at most this part of the aligned box's area. An L-shaped
// bracket has tilted principal axes too, but its faces follow the aligned box.
const MAX_TILTED_AREA_RATIO = 0.75;

const boxesByGeometry = new WeakMap();

const getRelativeArea = ([x, y, z]) => x * y + y * z + z * x;

function isMuchSmaller(sizes, alignedSizes) {
  return (
    getRelativeArea(sizes) <
    MAX_TILTED_AREA_RATIO * getRelativeArea(alignedSizes)
  );
}

/** Compares the surface's standard deviations, which spares most parts a mesh search. */
function isDrawnAtAngle({principalMoments, principalAxes}) {
  const alignedMoments = [0, 1, 2].map(axis =>
    sumBy(
      [0, 1, 2],
      index => principalMoments[index] * principalAxes[index][axis] ** 2,
    ),
  );
  return isMuchSmaller(
    principalMoments.map(Math.sqrt),
    alignedMoments.map(Math.sqrt),
  );
}

/** As a signature's `principalRanges`, but with the error of a simplified mesh. */
function measureMeshRanges(geometry, axes) {
  const findExtent = direction =>
    findOutermostVertex(geometry, direction, -Infinity).extent;
  return axes.flatMap(axis => [
    -findExtent(axis.clone().negate()),
    findExtent(axis),
  ]);
}

function createTiltedBox(geometry) {
  const {principalAxes, principalRanges} = geometry.shapeSignature;
  const axes = principalAxes.map(axis => new Vector3().fromArray(axis));
  const [lows, highs] = unzip(
    chunk(principalRanges ?? measureMeshRanges(geometry, axes), 2),
  );
  return OrientedBox.fromRanges(axes, lows, highs);
}

function createPartBox(geometry) {
  const {boundsMin, boundsMax, shapeSignature, triangleCount} = geometry;
  const alignedBox = OrientedBox.fromRanges(UNIT_AXES, boundsMin, boundsMax);
  if (
    !shapeSignature ||
    triangleCount === 0 ||
    !isDrawnAtAngle(shapeSignature)
  ) {
    return alignedBox;
  }
  const tiltedBox = createTiltedBox(geometry);
  return isMuchSmaller(tiltedBox.halfSizes, alignedBox.halfSizes)
    ? tiltedBox
    : alignedBox;
}

/**
 * The OrientedBox of a PartGeometry in its part frame: along that frame's axes, or
 * along its principal axes if it was drawn at an angle in its Part Studio.
 */
export function getPartBox(geometry) {
  if (!boxesByGeometry.has(geometry)) {
    boxesByGeometry.set(geometry, createPartBox(geometry));
  }
  return boxesByGeometry.get(geometry);
}
