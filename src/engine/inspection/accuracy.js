// A larger error can change the last digit of a readout, which is then marked
// as approximate.
export const MAX_LENGTH_ERROR_METERS = 5e-5;
export const MAX_ANGLE_ERROR_DEGREES = 0.15;
export const MAX_AREA_ERROR_RATIO = 0.005;

// The export's chord tolerance: the distance from a triangle to its curved face.
export const CHORD_ERROR_METERS = 1.2e-4;
export const FLOAT32_EPSILON = 2 ** -23;

/** Whether the server reduced a PartGeometry to fit the triangle budget. */
export function isSimplified({triangleCount, sourceTriangleCount}) {
  return triangleCount < sourceTriangleCount;
}

/**
 * The error bound of one vertex coordinate of a PartGeometry, in metres: half a
 * quantization step, plus the float32 rounding of the export.
 */
export function getCoordinateError({boundsMin, boundsMax, quantizationStep}) {
  const maxCoordinate = Math.max(...[...boundsMin, ...boundsMax].map(Math.abs));
  return quantizationStep / 2 + maxCoordinate * FLOAT32_EPSILON;
}
