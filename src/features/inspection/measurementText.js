import {uniq, upperFirst} from 'es-toolkit';
import {formatLength} from '../preferences';
import {formatArea} from './formatArea';

const QUANTITY_PREFIXES = {diameter: 'Ø ', radius: 'R '};
const ROW_LABELS = {
  angle: 'Angle',
  area: 'Area',
  farthestDistance: 'Farthest surfaces',
  nearestDistance: 'Nearest surfaces',
  parallelDistance: 'Between the axes',
  radialDistance: 'Across the radius',
  skewDistance: 'Closest approach',
};
const SIZE_NAMES = {
  arc: 'Radius',
  circle: 'Diameter',
  curve: 'Edge length',
  cutEdge: 'Cut edge length',
  edge: 'Edge length',
  face: 'Face area',
  hole: 'Hole diameter',
  shaft: 'Outside diameter',
  sphere: 'Sphere diameter',
  surface: 'Face area',
};
const AXIS_NOUNS = {one: 'an axis', two: 'axes'};
const POINT_NOUNS = {one: 'a tapped point', two: 'tapped points'};
const NOUNS_BY_KIND = {
  arc: AXIS_NOUNS,
  center: {one: 'a rim', two: 'rims'},
  circle: AXIS_NOUNS,
  corner: {one: 'a corner', two: 'corners'},
  curve: POINT_NOUNS,
  cutEdge: {one: 'a cut edge', two: 'cut edges'},
  edge: {one: 'an edge', two: 'edges'},
  face: {one: 'a face', two: 'faces'},
  hole: AXIS_NOUNS,
  point: POINT_NOUNS,
  shaft: AXIS_NOUNS,
  sphere: {one: 'a sphere’s centre', two: 'sphere centres'},
  surface: POINT_NOUNS,
};
// A smaller component would read 0.0 mm.
const MIN_COMPONENT_METERS = 5e-5;

/** The value of a measureFeatures reading: "30.0 mm", "Ø 10.0 mm" or "≈ 45°". */
export function formatMeasurement(reading, units) {
  const text = formatValue(reading, units);
  return reading.isApproximate ? `≈ ${text}` : text;
}

function formatValue(reading, units) {
  const {quantity, lengthMeters, angleDegrees, isApproximate} = reading;
  switch (quantity) {
    case 'angle':
      return `${angleDegrees.toFixed(isApproximate ? 0 : 1)}°`;
    case 'area':
      return formatArea(reading, units);
    case 'components':
      return listComponents(reading)
        .map(({meters}) => formatLength(meters, units))
        .join(' · ')
        .replaceAll(` ${units} ·`, ' ·');
    default:
      return (
        (QUANTITY_PREFIXES[quantity] ?? '') + formatLength(lengthMeters, units)
      );
  }
}

/** As formatLength for a signed offset, without the sign of one that rounds to zero. */
export function formatOffset(offsetMeters, units) {
  return formatLength(offsetMeters, units).replace(/^-(?=0\.0+ )/, '');
}

function listComponents({deltaMeters}) {
  return deltaMeters
    .map((meters, axis) => ({axisName: 'XYZ'[axis], meters}))
    .filter(({meters}) => meters >= MIN_COMPONENT_METERS);
}

/** What the headline of a measureFeatures result is: "Between two parallel axes". */
export function describeMeasurement({quantity, kinds}) {
  if (kinds.length === 1) {
    return SIZE_NAMES[kinds[0]];
  }
  const [reference, subject] = kinds.map(kind => NOUNS_BY_KIND[kind]);
  const describePair = (adjective = '') =>
    reference === subject
      ? `between two ${adjective}${subject.two}`
      : `from ${subject.one} to ${reference.one}`;
  switch (quantity) {
    case 'angle':
      return `Angle ${describePair()}`;
    case 'axialDistance':
      return 'Between two rims, along their axis';
    case 'radialDistance':
      return 'Between two surfaces on one axis';
    case 'parallelDistance':
      return upperFirst(describePair('parallel '));
    case 'skewDistance':
      return upperFirst(describePair('skew '));
    default:
      return upperFirst(describePair());
  }
}

/** The readings beneath the headline of a measureFeatures result, as `{label, value}`. */
export function listMeasurementRows({details}, units) {
  return details
    .map(reading => ({
      label:
        ROW_LABELS[reading.quantity] ??
        listComponents(reading)
          .map(({axisName}) => axisName)
          .join(' · '),
      value: formatMeasurement(reading, units),
    }))
    .filter(row => row.label !== '');
}

/** The names of a Measurement's parts. `partTree` is undefined until its model loads. */
export function formatPartNames({features}, partTree) {
  return uniq(
    features.flatMap(({partId}) => partTree?.getNode(partId)?.name ?? []),
  ).join(' · ');
}
