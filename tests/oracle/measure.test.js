import {countBy, range} from 'es-toolkit';
import {Vector3} from 'three';
import {engine} from './support/engine.js';
import {
  computeExpectedValues,
  findEntity,
  getEntityDistance,
} from './support/expectedValues.js';
import {
  displaceParts,
  generateScene,
  SCENE_COUNT,
} from './support/generateScene.js';
import {
  measureAcrossCut,
  tapHoleCenter,
  tapRandomFeatures,
} from './support/measureTaps.js';

const MAX_LENGTH_ERROR_METERS = 5e-5;
// What Measure takes as the tapped point itself, which the kernel does not have.
const FREE_KINDS = ['curve', 'surface', 'point'];

const readings = [];
const rimTaps = [];
const cutReadings = [];

/** Each reading of `features`, with its `error` against the kernel. */
function listReadings(features, parts) {
  const result = engine.measureFeatures(features);
  if (!result) {
    return [];
  }
  const hasEntities = features.every(
    ({shape}) => !FREE_KINDS.includes(shape.kind),
  );
  const listEntities = isHeadline =>
    features.slice(0, result.kinds.length).map(({partIndex, shape}) => {
      const isCenter = isHeadline && !result.kinds.includes(shape.kind);
      return findEntity(
        parts[partIndex],
        shape,
        isCenter ? 'center' : shape.kind,
      );
    });
  const maxPartLength = Math.max(
    ...features.map(({partIndex}) => parts[partIndex].design.dimensions.length),
  );
  const {details, anchors, ...headline} = result;
  return [headline, ...details].map(reading => ({
    ...reading,
    kinds: result.kinds,
    maxPartLength,
    error: hasEntities
      ? getReadingError(
          reading,
          listEntities(
            reading === headline || reading.quantity === 'components',
          ),
        )
      : NaN,
  }));
}

function getReadingError(reading, entities) {
  const {quantity, deltaMeters, lengthMeters, angleDegrees} = reading;
  const values = deltaMeters ?? [
    lengthMeters ?? angleDegrees ?? reading.areaSquareMeters,
  ];
  const expectedValues = computeExpectedValues(quantity, entities);
  return Math.max(
    ...values.map((value, index) => Math.abs(value - expectedValues[index])),
  );
}

function getMaxError({quantity, areaSquareMeters}) {
  const maxErrors = {angle: 0.15, area: 0.005 * areaSquareMeters};
  return maxErrors[quantity] ?? MAX_LENGTH_ERROR_METERS;
}

beforeAll(async () => {
  for (const seed of range(SCENE_COUNT)) {
    const generated = await generateScene(seed);
    const {model, parts, random} = generated;
    if (random.drawBoolean()) {
      displaceParts(model, random);
    }
    const rimTap = tapHoleCenter(generated);
    if (rimTap) {
      rimTaps.push({seed, ...rimTap});
    }
    const features = [
      rimTap?.feature,
      ...tapRandomFeatures(generated, 0),
      ...tapRandomFeatures(generated, 1),
    ].filter(Boolean);
    const selections = features.flatMap((feature, index) => [
      [feature],
      [feature, features.at(index - 1)],
      [feature, features.at(index - 2)],
    ]);
    readings.push(
      ...selections
        .flatMap(selection => listReadings(selection, parts))
        .map(reading => ({seed, ...reading})),
    );
    cutReadings.push({seed, ...measureAcrossCut(generated)});
  }
}, 600_000);

test('every value without ≈ is within 0.05 mm of the kernel’s', () => {
  const wrongReadings = readings.filter(
    reading =>
      !reading.isApproximate && !(reading.error <= getMaxError(reading)),
  );

  expect(wrongReadings).toEqual([]);
});

test('at least 95% of the values on parts up to 1 m carry no ≈', () => {
  const sample = readings.filter(reading => reading.maxPartLength <= 1000);
  const exactCount = sample.filter(reading => !reading.isApproximate).length;

  expect(exactCount / sample.length).toBeGreaterThanOrEqual(0.95);
});

test('the values without ≈ include each of these quantities', () => {
  const counts = countBy(
    readings.filter(reading => !reading.isApproximate),
    reading => reading.quantity,
  );

  expect(Object.keys(counts).sort()).toEqual([
    'angle',
    'area',
    'axialDistance',
    'components',
    'diameter',
    'distance',
    'length',
    'nearestDistance',
    'parallelDistance',
    'perpendicularDistance',
    'radialDistance',
    'radius',
    'skewDistance',
  ]);
});

test('a tap in the open centre of a hole selects its axis', () => {
  const missedSeeds = rimTaps
    .filter(
      ({feature, axis}) =>
        feature?.shape.kind !== 'hole' ||
        getEntityDistance(axis, new Vector3(...feature.shape.origin)) > 5e-4,
    )
    .map(({seed}) => seed);

  expect(rimTaps.length).toBeGreaterThan(0.9 * SCENE_COUNT);
  expect(missedSeeds).toEqual([]);
});

test('the cut edges of a shaft up to 1 m long give its true width', () => {
  const wrongReadings = cutReadings.filter(({length, isApproximate, error}) =>
    isApproximate ? length <= 1000 : !(error <= MAX_LENGTH_ERROR_METERS),
  );

  expect(wrongReadings).toEqual([]);
});
