// A larger error can change the last digit of a readout, which is then marked
// as approximate.
export const MAX_LENGTH_ERROR_METERS = 5e-5;
export const MAX_ANGLE_ERROR_DEGREES = 0.15;

/** Whether the server reduced a PartGeometry to fit the triangle budget. */
export function isSimplified({triangleCount, sourceTriangleCount}) {
  return triangleCount < sourceTriangleCount;
}
