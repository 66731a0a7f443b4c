import {drawEllipse, makeBox, makeCylinder} from 'replicad';
import {Matrix4} from 'three';
import {
  drillHoles,
  extrudeDrawing,
} from '../../dev/onshape/samples/shapes/basicShapes.js';
import {engine} from './support/engine.js';
import {loadSolid} from './support/loadSolid.js';

// Lengths in this file are millimetres in the part frame.

const ORIGIN = [0, 0, 0];
const RESHAPED = [{kind: 'reshaped'}];

function buildPlate(...holes) {
  return drillHoles(makeBox([-50, -30, -3], [50, 30, 3]), holes);
}

/** A Ø20 shaft with a flat at one end, and a cross hole at `angleDegrees` to it. */
function buildShaft(angleDegrees) {
  return makeCylinder(10, 100)
    .cut(makeBox([8, -10, 0], [11, 10, 20]))
    .cut(makeCylinder(2, 40, [-20, 0, 70], [1, 0, 0]).rotate(angleDegrees));
}

/** Has no plane of symmetry. */
function buildBracket() {
  return buildPlate([20, 10, 8]).fuse(makeBox([-50, -30, 0], [-44, 30, 40]));
}

async function listChanges(buildPrevious, buildNext, nextOptions) {
  const samples = [
    await loadSolid(buildPrevious),
    await loadSolid(buildNext, nextOptions),
  ];
  return engine.runInSlices(
    engine.compareModels(
      ...samples.map(({model}) => engine.createTestAssets(model, ['part'])),
    ),
  );
}

test('a hole that moves to its mirror position in a symmetric plate is a reshaping', async () => {
  expect(
    await listChanges(
      () => buildPlate([20, 0, 10]),
      () => buildPlate([-20, 0, 10]),
    ),
  ).toMatchObject(RESHAPED);
});

test.each([
  ['Y', [0, 1, 0]],
  ['Z', [0, 0, 1]],
])(
  'a half turn of a plate with an off-centre hole about %s is a move',
  async (_, axis) => {
    expect(
      await listChanges(
        () => buildPlate([20, 0, 10]),
        () => buildPlate([20, 0, 10]).rotate(180, ORIGIN, axis),
      ),
    ).toMatchObject([
      {kind: 'moved', amount: {angleDegrees: expect.closeTo(180, 1)}},
    ]);
  },
);

test('a symmetric plate that is rotated onto itself is unchanged', async () => {
  const buildSymmetricPlate = () => buildPlate([20, 0, 10], [-20, 0, 10]);

  expect(
    await listChanges(buildSymmetricPlate, () =>
      buildSymmetricPlate().rotate(180),
    ),
  ).toEqual([]);
});

test.each([15, 90])(
  'a cross hole that turns by %d° about its shaft is a reshaping',
  async angleDegrees => {
    expect(
      await listChanges(
        () => buildShaft(30),
        () => buildShaft(30 + angleDegrees),
      ),
    ).toMatchObject(RESHAPED);
  },
);

test('an elliptical hole that turns about its centre is a reshaping', async () => {
  const buildSlottedPlate = angleDegrees =>
    buildPlate().cut(
      extrudeDrawing(drawEllipse(10, 5), 20)
        .rotate(angleDegrees)
        .translate(20, 0, -10),
    );

  expect(
    await listChanges(
      () => buildSlottedPlate(0),
      () => buildSlottedPlate(90),
    ),
  ).toMatchObject(RESHAPED);
});

test('another tessellation of a shaft is unchanged', async () => {
  expect(
    await listChanges(
      () => buildShaft(30),
      () => buildShaft(30),
      {segmentCount: 58},
    ),
  ).toEqual([]);
});

test('a change of colour is not listed', async () => {
  expect(
    await listChanges(buildBracket, buildBracket, {color: [1, 0, 0, 0.5]}),
  ).toEqual([]);
});

test('a part that is mirrored in its Part Studio is a reshaping', async () => {
  expect(
    await listChanges(buildBracket, () => buildBracket().mirror('XZ')),
  ).toMatchObject(RESHAPED);
});

test('a mirrored instance is a move without an angle', async () => {
  const partToModelMatrix = new Matrix4().makeScale(1, -1, 1);

  expect(
    await listChanges(buildBracket, buildBracket, {partToModelMatrix}),
  ).toMatchObject([
    {kind: 'moved', amount: {isMirrored: true, angleDegrees: 0}},
  ]);
});

test('the rotation of a 3 mm part in its Part Studio is approximate', async () => {
  const buildSmallBracket = () => buildBracket().scale(0.03);

  expect(
    await listChanges(buildSmallBracket, () =>
      buildSmallBracket().rotate(37, ORIGIN, [1, 2, 3]),
    ),
  ).toMatchObject([
    {amount: {angleDegrees: expect.closeTo(37, 0), isAngleApproximate: true}},
  ]);
});
