import {drawRectangle, makeBox, makeCylinder, makeSphere} from 'replicad';
import {Matrix4} from 'three';
import {engine} from './support/engine.js';
import {loadSolid} from './support/loadSolid.js';

// Lengths in this file are millimetres in the part frame.

const ORIGIN = [0, 0, 0];
const COLLISION = {collidingIndices: [[0], [0]], isCertain: true};

const buildSheet = () => drawRectangle(60, 40).sketchOnPlane('XY').face();
const buildCube = halfSide =>
  makeBox([-halfSide, -halfSide, -halfSide], [halfSide, halfSide, halfSide]);

async function measureSolids(buildFirst, buildSecond, options) {
  const first = await loadSolid(buildFirst, options);
  const second = await loadSolid(buildSecond, options);
  return engine.runInSlices(engine.measureClearance(first.model, second.model));
}

function createExactGap(millimeters) {
  return {
    collidingIndices: [[], []],
    gapMeters: expect.closeTo(millimeters / 1000, 4),
    isApproximate: false,
  };
}

test.each([2, 10, 90])('sheets that cross at %d° collide', async degrees => {
  expect(
    await measureSolids(buildSheet, () =>
      buildSheet().rotate(degrees, ORIGIN, [0, 1, 0]),
    ),
  ).toMatchObject(COLLISION);
});

test('parallel sheets have their gap', async () => {
  expect(
    await measureSolids(buildSheet, () => buildSheet().translate(5, 5, 1.5)),
  ).toMatchObject(createExactGap(1.5));
});

test('a sheet inside a solid collides', async () => {
  expect(await measureSolids(() => buildCube(50), buildSheet)).toMatchObject(
    COLLISION,
  );
});

describe.each([
  ['as designed', new Matrix4()],
  ['mirrored', new Matrix4().makeScale(-1, 1, 1)],
])('a ball, %s,', (_, partToModelMatrix) => {
  const buildBall = () => makeSphere(10).translateY(3);

  test('is clear inside a sealed cavity', async () => {
    expect(
      await measureSolids(() => buildCube(20).cut(buildCube(15)), buildBall, {
        partToModelMatrix,
      }),
    ).toMatchObject(createExactGap(2));
  });

  test('collides inside a solid', async () => {
    expect(
      await measureSolids(() => buildCube(20), buildBall, {partToModelMatrix}),
    ).toMatchObject(COLLISION);
  });
});

test('a Ø9.5 shaft is clear in a Ø10 hole with 12 segments', async () => {
  expect(
    await measureSolids(
      () => makeCylinder(10, 20).cut(makeCylinder(5, 20)),
      () => makeCylinder(4.75, 20).rotate(15),
      {segmentCount: 12, toleranceMillimeters: 1},
    ),
  ).toMatchObject(createExactGap(0.25));
});
