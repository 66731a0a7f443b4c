/** The fit of a line whose `start` and `end` are each within `errorMeters` of it. */
export function fitLine(start, end, errorMeters) {
  const lengthMeters = start.distanceTo(end);
  const direction = end.clone().sub(start).normalize();
  return {
    origin: start.clone().lerp(end, 0.5),
    direction,
    lengthMeters,
    halfSpanMeters: lengthMeters / 2,
    offsetErrorMeters: errorMeters,
    sizeErrorMeters: 2 * errorMeters,
    tiltErrors: [
      direction.clone().multiplyScalar((2 * errorMeters) / lengthMeters),
    ],
  };
}
