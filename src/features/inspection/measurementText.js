import {formatLength} from '../preferences';

const QUANTITY_NAMES = {
  length: 'Edge length',
  diameter: 'Diameter',
  radius: 'Radius',
  perpendicularDistance: 'Perpendicular distance',
  parallelDistance: 'Parallel distance',
  angle: 'Angle',
};
const QUANTITY_PREFIXES = {diameter: 'Ø ', radius: 'R '};

/** The value of a measureFeatures result: "30.0 mm", "Ø 10.0 mm" or "≈ 45°". */
export function formatMeasurement(
  {quantity, lengthMeters, angleDegrees, isApproximate},
  units,
) {
  const text =
    quantity === 'angle'
      ? `${angleDegrees.toFixed(isApproximate ? 0 : 1)}°`
      : (QUANTITY_PREFIXES[quantity] ?? '') + formatLength(lengthMeters, units);
  return isApproximate ? `≈ ${text}` : text;
}

/** The gap of a measureClearance result. */
export function formatClearance({gapMeters, isApproximate}, units) {
  return formatMeasurement(
    {quantity: 'distance', lengthMeters: gapMeters, isApproximate},
    units,
  );
}

/** What a result measures; for two points, their distance along each axis. */
export function describeMeasurement({quantity, deltaMeters}, units) {
  const formatDelta = (meters, axis) =>
    `${'XYZ'[axis]} ${formatLength(meters, units).replace(` ${units}`, '')}`;
  return deltaMeters?.map(formatDelta).join(' · ') ?? QUANTITY_NAMES[quantity];
}

/** Tracking is good to about a centimetre, so a wall gap has no finer digits. */
export function roundToCentimeters(meters) {
  return Math.round(meters * 100);
}

export function formatWallGap(gapMeters) {
  const centimeters = roundToCentimeters(gapMeters);
  return centimeters < 0
    ? `${-centimeters} cm into it`
    : `${Math.abs(centimeters)} cm`;
}
