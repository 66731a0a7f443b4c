import {Matrix4, Plane, Vector3} from 'three';
import {
  createTestModel,
  createTubeGeometry,
  roundValues,
} from '../../model/__fixtures__/testModels';
import {getAnchorWorldPoint} from '../anchors';
import {measureFeatures} from './measureFeatures';
import {snapToFeature} from '../snapping/snapToFeature';
import {createTestScene} from '../__fixtures__/testScene';

const BLOCK = {size: [0.04, 0.03, 0.02]};
const TUBE = {
  geometry: createTubeGeometry({
    outerDiameter: 0.04,
    innerDiameter: 0.01,
    length: 0.02,
  }),
};
const OBLIQUE_VIEW = {position: [0.04, -0.06, 0.08]};

async function showParts(parts, view = OBLIQUE_VIEW) {
  return createTestScene(await createTestModel(parts), view);
}

/** Taps a few points beside where `point`, given at rest, is on screen. */
function tapNear(scene, point, partIndex = 0) {
  const {x, y} = scene.projectPoint(
    getAnchorWorldPoint(scene, {modelId: 'model', partIndex, point}),
  );
  return snapToFeature(scene, {x: x + 3, y: y - 3});
}

function measureTaps(scene, ...points) {
  return measureFeatures(points.map(point => tapNear(scene, point)));
}

function matchLength(quantity, meters) {
  return expect.objectContaining({
    quantity,
    lengthMeters: expect.closeTo(meters, 4),
  });
}

test('snaps to a corner', async () => {
  const {kind, point} = tapNear(
    await showParts([BLOCK]),
    [0.02, -0.015, 0.01],
  ).shape;

  expect([kind, ...roundValues(point)]).toEqual(['corner', 0.02, -0.015, 0.01]);
});

test('finds nothing far from the model', async () => {
  expect(snapToFeature(await showParts([BLOCK]), {x: 5, y: 5})).toBeNull();
});

test('does not snap to a corner behind the part', async () => {
  expect(
    tapNear(await showParts([BLOCK]), [-0.02, 0.015, -0.01]).shape.kind,
  ).toBe('face');
});

test('snaps to the corner of a cut, not to the one that the section has removed', async () => {
  const scene = await showParts([BLOCK]);

  scene
    .getBatchedModel()
    .setSectionPlane(new Plane(new Vector3(-1, 0, 0), 0.019));

  expect(roundValues(tapNear(scene, [0.02, -0.015, 0.01]).shape.point)).toEqual(
    [0.019, -0.015, 0.01],
  );
});

test('measures the length of an edge', async () => {
  expect(measureTaps(await showParts([BLOCK]), [0.02, 0, 0.01])).toEqual(
    matchLength('length', 0.03),
  );
});

test('measures an edge on the silhouette from a tap just outside it', async () => {
  expect(measureTaps(await showParts([BLOCK]), [0, 0.015, 0.01])).toEqual(
    matchLength('length', 0.04),
  );
});

test('measures the diameter of a hole from its rim', async () => {
  expect(measureTaps(await showParts([TUBE]), [0.005, 0, 0.01])).toEqual(
    matchLength('diameter', 0.01),
  );
});

test('measures the diameter of a shaft from its side', async () => {
  expect(measureTaps(await showParts([TUBE]), [0.012, -0.016, 0])).toEqual(
    matchLength('diameter', 0.04),
  );
});

test('snaps to the centre of a hole that is tapped straight through', async () => {
  const scene = await showParts([TUBE], {position: [0, 0, 0.06]});

  expect(
    roundValues(tapNear(scene, [0, 0, 0.01]).shape.point).slice(0, 2),
  ).toEqual([0, 0]);
});

test('measures from corner to corner, along each axis too', async () => {
  const result = measureTaps(
    await showParts([BLOCK]),
    [0.02, -0.015, 0.01],
    [-0.02, 0.015, 0.01],
  );

  expect(
    roundValues([result.lengthMeters, ...result.details[0].deltaMeters]),
  ).toEqual([0.05, 0.04, 0.03, 0]);
});

test('measures at a right angle from a face to a corner', async () => {
  const result = measureTaps(
    await showParts([BLOCK]),
    [0, 0, 0.01],
    [0.02, -0.015, -0.01],
  );

  expect(result).toEqual(matchLength('perpendicularDistance', 0.02));
});

test('measures between parallel edges', async () => {
  const result = measureTaps(
    await showParts([BLOCK]),
    [0.02, 0.005, 0.01],
    [-0.02, -0.005, 0.01],
  );

  expect(result).toEqual(matchLength('parallelDistance', 0.04));
});

test('measures the angle between flat faces', async () => {
  const matrix = new Matrix4()
    .makeRotationY(Math.PI / 6)
    .setPosition(0, 0.04, 0);
  const scene = await showParts([BLOCK, {...BLOCK, matrix}]);

  const result = measureTaps(scene, [0, 0, 0.01], [0.005, 0.04, 0.0087]);

  expect(result.angleDegrees).toBeCloseTo(150, 1);
});

test("gives the design's own distance on a scaled and exploded model", async () => {
  const model = await createTestModel([
    BLOCK,
    {...BLOCK, position: [0.05, 0, 0.007]},
  ]);
  model.scale.setScalar(0.1);
  model.setExplode(0.2);
  const scene = createTestScene(model, {position: [0.002, -0.008, 0.016]});

  const faces = [
    tapNear(scene, [0, 0, 0.01], 0),
    tapNear(scene, [0.05, 0, 0.017], 1),
  ];

  expect(measureFeatures(faces)).toEqual(
    matchLength('parallelDistance', 0.007),
  );
});
