import {Vector3} from 'three';

import {createTest3dGestures} from '../gestures/__fixtures__/testGestures';
import {snapToFeature} from '../inspection';
import {expectVectorCloseTo, SCREW_ON_BEAM} from './__fixtures__/testScene';

// The 0.3 m stack fills 82% of the 800 points.
const POINTS_PER_METER = (0.82 * 800) / 0.3;

async function createFrontView(options) {
  const gestures = await createTest3dGestures({
    ...options,
    projection: 'orthographic',
  });
  const {scene, drawUntilIdle} = gestures;
  scene.showStandardView('front');
  drawUntilIdle();
  return gestures;
}

/** The viewport point of the stack's CAD `x` and `z` in the front view. */
function getFrontPoint(x, z) {
  return {
    x: 200 + x * POINTS_PER_METER,
    y: 400 - (z - 0.15) * POINTS_PER_METER,
  };
}

const hasPerspective = scene =>
  scene.camera.projectionMatrix.elements[11] === -1;

test.each([-5, 0, 5])(
  'a marker at depth %d m keeps its viewport point',
  async z => {
    const {scene} = await createFrontView();
    const {x, y} = getFrontPoint(0.05, 0.3);
    expect(scene.projectPoint(new Vector3(0.05, 0.3, z))).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
      isVisible: true,
    });
  },
);

test('the projection matrix draws a point where its marker is', async () => {
  const {scene} = await createFrontView();
  const {x, y} = new Vector3(0.05, 0.3, -0.05).project(scene.camera);
  const expected = getFrontPoint(0.05, 0.3);
  expect([200 + 200 * x, 400 - 400 * y]).toEqual([
    expect.closeTo(expected.x),
    expect.closeTo(expected.y),
  ]);
});

test('picking ends within 0.1 points of the silhouette', async () => {
  const {scene} = await createFrontView();
  const {x, y} = getFrontPoint(0.05, 0.25);
  expect(
    [-0.1, 0.1].map(deltaX => scene.pickPart(x + deltaX, y)?.partId),
  ).toEqual(['part2', undefined]);
});

test('the eye is in front of a plane that lies behind the camera', async () => {
  const {scene} = await createFrontView();
  expect(scene.getEyePoint().z).toBeGreaterThan(scene.camera.position.z + 100);
});

test('a tap picks a cut face', async () => {
  const {scene} = await createFrontView({
    layout: {section: {axis: 'y', position: 0.5, isFlipped: true}},
  });
  const {x, y} = getFrontPoint(0.02, 0.25);
  expectVectorCloseTo(scene.pickPart(x, y).worldPoint, [0.02, 0.25, 0]);
});

test('a dragged part follows the finger', async () => {
  const {getLayout, performDrag, selectPart} = await createFrontView();
  performDrag(selectPart('part2'), 0.04 * POINTS_PER_METER, 0);
  const {translation} = getLayout().partTransforms.part2;
  expectVectorCloseTo(new Vector3(...translation), [0.04, 0, 0]);
});

describe('Measure', () => {
  test.each([
    [9, 'edge'],
    [11, 'face'],
  ])('snaps a tap %d points from an edge to the %s', async (offset, kind) => {
    const {scene} = await createFrontView();
    const {x, y} = getFrontPoint(0.05, 0.25);
    expect(snapToFeature(scene, {x: x - offset, y}).shape.kind).toBe(kind);
  });

  test.each([-5, 5])(
    'snaps to the nearer of two coincident edges from %d points',
    async offset => {
      const {scene} = await createFrontView({
        parts: [-0.2, 0.2].map(x => ({
          size: [0.1, 0.1, 0.1],
          position: [x, 0, 0],
        })),
      });
      const {x, y} = scene.projectPoint(new Vector3(0.15, 0.05, 0));
      expect(
        snapToFeature(scene, {x: x + offset, y}).shape.point[1],
      ).toBeCloseTo(-0.05, 4);
    },
  );

  test('snaps to an edge of a framed screw on a 20 m beam', async () => {
    const {scene, drawUntilIdle} = await createFrontView({
      parts: SCREW_ON_BEAM,
    });
    const screw = {modelId: 'model', partId: 'part1'};
    scene.setSelection({...screw, isFramed: true});
    drawUntilIdle();
    const {x, y} = scene.projectPoint(
      scene.getPartWorldPoint({...screw, partPoint: [0.001, -0.001, 0]}),
    );
    expect(snapToFeature(scene, {x: x - 5, y}).shape.lengthMeters).toBeCloseTo(
      0.008,
      5,
    );
  });
});

test('the camera that others follow stays outside a beam that is seen end-on', async () => {
  const {scene, drawUntilIdle} = await createFrontView({parts: SCREW_ON_BEAM});
  scene.showStandardView('right');
  drawUntilIdle();
  expect(scene.camera.position.x).toBeGreaterThan(10.1);
});

test.each([
  ['in the room', ({scene}) => scene.setViewMode('ar')],
  [
    'while following',
    ({scene}) =>
      scene.setViewpoint({position: [0, 0, 1], quaternion: [0, 0, 0, 1]}),
  ],
  [
    'while a model is attached to the camera',
    ({controller}) => controller.handleLongPress({x: 200, y: 400}),
  ],
])('the projection is perspective %s', async (_name, changeState) => {
  const gestures = await createFrontView();
  expect(hasPerspective(gestures.scene)).toBe(false);
  changeState(gestures);
  gestures.drawUntilIdle();
  expect(hasPerspective(gestures.scene)).toBe(true);
});
