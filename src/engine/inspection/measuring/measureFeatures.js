import {
  MAX_ANGLE_ERROR_DEGREES,
  MAX_AREA_ERROR_RATIO,
  MAX_LENGTH_ERROR_METERS,
} from '../accuracy';
import {hasDiameter} from './featureShape';
import {measurePair} from './measurePair';
import {createAnchor, getMatrixError, getModelShape} from './modelShapes';

/**
 * Measures one or two features of a model (see snapToFeature) in the assembled
 * design. Returns null for a single feature that has no size.
 *
 * A reading is `{quantity, errorBound, isApproximate}` with one value field, whose
 * unit `errorBound` shares:
 * - `lengthMeters`: 'length', 'diameter', 'radius', 'distance' between points,
 *   'perpendicularDistance', 'parallelDistance', 'skewDistance', 'axialDistance'
 *   and 'radialDistance' on a common axis, 'nearestDistance' and
 *   'farthestDistance' between round surfaces
 * - `angleDegrees`: 'angle'
 * - `areaSquareMeters`: 'area'
 * - `deltaMeters`, along the three CAD axes: 'components'
 *
 * The result is the headline reading, with further readings as `details`, the
 * `kinds` of what was measured ('center' for a rim's centre), and the `anchors`
 * of the dimension line, whose `paths` are its extension lines.
 */
export function measureFeatures(features) {
  const shapes = features.map(getModelShape);
  const [first, second] = shapes;
  // Within one part, the rounding of its matrix moves both features alike.
  if (second && first.partIndex !== second.partIndex) {
    shapes.forEach((shape, index) => {
      shape.offsetErrorMeters += getMatrixError(features[index]);
    });
  }
  const result =
    second && !isSameShape(first, second)
      ? measurePair(first, second)
      : measureSize(first);
  const isReduced = features.some(feature => feature.reducedTap);
  return (
    result && {
      ...rateAccuracy(result, isReduced),
      details: result.details.map(reading => rateAccuracy(reading, isReduced)),
    }
  );
}

/** Whether two taps selected one feature that has a size, and not two of its rims. */
function isSameShape(first, second) {
  const areRims = [first, second].every(shape => 'centerErrorMeters' in shape);
  const field = areRims ? 'point' : 'origin';
  const [firstSize, secondSize] = [first, second].map(
    shape => shape.radiusMeters ?? shape.lengthMeters ?? shape.halfSpanMeters,
  );
  return (
    first.partIndex === second.partIndex &&
    first.kind === second.kind &&
    first[field].distanceTo(second[field]) < MAX_LENGTH_ERROR_METERS / 2 &&
    Math.abs(firstSize - secondSize) < MAX_LENGTH_ERROR_METERS / 2 &&
    (!first.direction || first.direction.equals(second.direction)) &&
    listSizes(first).length > 0
  );
}

function measureSize(shape) {
  const [headline, ...details] = listSizes(shape);
  const anchors = [createAnchor(shape)];
  return headline ? {...headline, details, kinds: [shape.kind], anchors} : null;
}

function listSizes(shape) {
  const {lengthMeters, radiusMeters, sizeErrorMeters, areaSquareMeters} = shape;
  const radiusCount = hasDiameter(shape) ? 2 : 1;
  return [
    lengthMeters && {
      quantity: 'length',
      lengthMeters,
      errorBound: sizeErrorMeters,
    },
    radiusMeters && {
      quantity: hasDiameter(shape) ? 'diameter' : 'radius',
      lengthMeters: radiusCount * radiusMeters,
      errorBound: radiusCount * sizeErrorMeters,
    },
    areaSquareMeters && {
      quantity: 'area',
      areaSquareMeters,
      errorBound: shape.areaErrorSquareMeters,
    },
  ].filter(Boolean);
}

/** Reduced detail can remove or merge features, so its error has no bound. */
function rateAccuracy(reading, isReduced) {
  const errorBound = isReduced ? Infinity : reading.errorBound;
  return {
    ...reading,
    errorBound,
    isApproximate: !(errorBound <= getMaxError(reading)),
  };
}

function getMaxError({quantity, areaSquareMeters}) {
  switch (quantity) {
    case 'angle':
      return MAX_ANGLE_ERROR_DEGREES;
    case 'area':
      return MAX_AREA_ERROR_RATIO * areaSquareMeters;
    default:
      return MAX_LENGTH_ERROR_METERS;
  }
}
