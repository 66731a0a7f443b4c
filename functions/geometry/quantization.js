import {AppError} from '../shared/AppError.js';

// Just under 2^16 with many divisors, so that the midpoint of a symmetric part
// lies on the grid and rounding noise cannot split coincident vertices there.
const MAX_GRID_SIZE = 65_520;
const MIN_GRID_SIZE = 2_520;

// A finer grid would add bits that do not compress and that nobody can see.
const PREFERRED_STEP_METERS = 0.00001;

/** Returns the bounds of `positionArrays` and the grid step that spans them. */
export function computeGrid(positionArrays) {
  const boundsMin = [Infinity, Infinity, Infinity];
  const boundsMax = [-Infinity, -Infinity, -Infinity];
  for (const positions of positionArrays) {
    for (let offset = 0; offset < positions.length; offset++) {
      const axis = offset % 3;
      boundsMin[axis] = Math.min(boundsMin[axis], positions[offset]);
      boundsMax[axis] = Math.max(boundsMax[axis], positions[offset]);
    }
  }
  const extentMeters = getExtentMeters({boundsMin, boundsMax});
  if (!Number.isFinite(extentMeters)) {
    throw new AppError(
      'model/corrupt-export',
      'A part has no positions, or a position that is not finite',
    );
  }
  const step = Math.max(
    extentMeters / MAX_GRID_SIZE,
    Math.min(extentMeters / MIN_GRID_SIZE, PREFERRED_STEP_METERS),
  );
  return {
    boundsMin,
    boundsMax,
    quantizationStep: step || PREFERRED_STEP_METERS,
  };
}

/** Returns the longest side of a bounding box. */
function getExtentMeters({boundsMin, boundsMax}) {
  return Math.max(...boundsMax.map((max, axis) => max - boundsMin[axis]));
}

export function quantizePositions(positions, {boundsMin, quantizationStep}) {
  const gridPositions = new Uint16Array(positions.length);
  for (let offset = 0; offset < positions.length; offset++) {
    gridPositions[offset] = Math.round(
      (positions[offset] - boundsMin[offset % 3]) / quantizationStep,
    );
  }
  return gridPositions;
}

/** Encodes a direction as two octahedral int8 values, x in the low byte. */
export function encodeNormal(x, y, z) {
  const length = Math.abs(x) + Math.abs(y) + Math.abs(z) || 1;
  const u = x / length;
  const v = y / length;
  const foldedU = z < 0 ? (1 - Math.abs(v)) * (u < 0 ? -1 : 1) : u;
  const foldedV = z < 0 ? (1 - Math.abs(u)) * (v < 0 ? -1 : 1) : v;
  return (
    (Math.round(foldedU * 127) & 0xff) |
    ((Math.round(foldedV * 127) & 0xff) << 8)
  );
}

/** Packs `[r, g, b, a]` in 0..1 into 32 bits, red in the low byte. */
export function encodeColor(color) {
  let packedColor = 0;
  for (let channel = 0; channel < 4; channel++) {
    const value = Math.min(Math.max(color[channel], 0), 1);
    packedColor |= Math.round(value * 255) << (channel * 8);
  }
  return packedColor >>> 0;
}
