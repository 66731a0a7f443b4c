import {formatCount, formatLength} from '../../preferences';

const MIN_SHOWN_ANGLE_DEGREES = 0.05;
// Smallest first.
const VOLUME_UNITS = {
  mm: [
    {name: 'mm³', cubicMeters: 1e-9},
    {name: 'cm³', cubicMeters: 1e-6},
  ],
  in: [{name: 'in³', cubicMeters: 0.0254 ** 3}],
};

/** The number of formatLength, without trailing zeros. */
function roundLength(meters, units) {
  return parseFloat(formatLength(meters, units));
}

function describeMotion(amount, units) {
  const {distanceMeters, angleDegrees, isAngleApproximate, isMirrored} = amount;
  const angle = isAngleApproximate
    ? `≈ ${Number(angleDegrees.toFixed(angleDegrees < 1 ? 1 : 0))}`
    : Number(angleDegrees.toFixed(1));
  const distance = roundLength(distanceMeters, units);
  const phrases = [
    distance > 0 && `moved ${distance} ${units}`,
    angleDegrees >= MIN_SHOWN_ANGLE_DEGREES && `rotated ${angle}°`,
    isMirrored && 'mirrored',
  ];
  return phrases.filter(Boolean).join(', ') || 'moved slightly';
}

/** Tessellation leaves a volume good to about two digits. */
function describeVolumeChange(cubicMeters, units) {
  const size = Math.abs(cubicMeters);
  const [smallUnit, largeUnit = smallUnit] = VOLUME_UNITS[units];
  const unit = size < largeUnit.cubicMeters ? smallUnit : largeUnit;
  const value = Number((size / unit.cubicMeters).toPrecision(2));
  return `volume ≈ ${cubicMeters < 0 ? '−' : '+'}${value} ${unit.name}`;
}

function describeReshaping({sides, volumeChangeCubicMeters}, units) {
  const lengthPairs = sides
    .map(side =>
      [side.previousMeters, side.nextMeters].map(meters =>
        roundLength(meters, units),
      ),
    )
    .filter(([previous, next]) => previous !== next);
  if (lengthPairs.length === 0) {
    return volumeChangeCubicMeters
      ? describeVolumeChange(volumeChangeCubicMeters, units)
      : 'same outer size';
  }
  const [previous, next] = [0, 1].map(index =>
    lengthPairs.map(pair => pair[index]).join(' × '),
  );
  return `${sides.some(side => side.isApproximate) ? '≈ ' : ''}${previous} → ${next} ${units}`;
}

/** How much a row's part has changed, such as "300 → 260 mm", or why that is unknown. Else null. */
export function describeChange({kind, amount, uncertainty}, {units, isOnline}) {
  if (uncertainty === 'unsigned') {
    return isOnline ? 'downloading again…' : 'needs a connection';
  }
  if (uncertainty) {
    return 'not loaded';
  }
  const describeAmount = {moved: describeMotion, reshaped: describeReshaping}[
    kind
  ];
  return describeAmount?.(amount, units) ?? null;
}

/** ToolLayout's header for the rows `changes`. It claims no change only if every part was compared. */
export function summarizeChanges(changes) {
  const uncomparedCount = changes.filter(change => change.uncertainty).length;
  const changedCount = changes.length - uncomparedCount;
  if (uncomparedCount === 0) {
    return {
      title: `${changedCount ? formatCount(changedCount, 'part') : 'No parts'} changed`,
    };
  }
  return {
    title: changedCount
      ? `${changedCount} changed, ${uncomparedCount}\u00A0not\u00A0compared`
      : `${formatCount(uncomparedCount, 'part')} not compared`,
    titleColor: 'warning',
  };
}
