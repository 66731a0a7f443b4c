import {range, sortBy} from 'es-toolkit';
import {MathUtils, Matrix4} from 'three';
import {createTransform} from '../../dev/onshape/samples/authoring.js';
import {buildBlock} from '../../dev/onshape/samples/shapes/basicShapes.js';
import {defineShape} from '../../dev/onshape/samples/shapes/defineShape.js';
import {buildModel} from './support/buildModel.js';
import {engine} from './support/engine.js';
import {listIntersections} from './support/listIntersections.js';
import {getSampleDefinition} from './support/loadSample.js';
import {AXES, isPartTurned, parts, target} from './support/robotArm.js';

const STEP_DEGREES = 1;
// The check reports a contact 0.04 mm before the triangles cross.
const EARLY_TOLERANCE_DEGREES = 0.2;
const SEAT_DEPTH_METERS = 0.0001;
const FLOOR = {kind: 'floor', center: [0, 0, 0], normal: [0, 1, 0]};
// The angle of each of AXES, in degrees.
const START_POSES = {
  'at rest': [0, 15, 90, -15, 0, 90],
  folded: [40, 60, 118, 100, 125, 20],
  'reaching low': [-60, -30, 50, -90, -110, 30],
};

async function createBlock(sizeMm, positionMm) {
  const {faces} = await defineShape(buildBlock, {size: sizeMm}).loadMesh();
  return {faces, partToModelMatrix: createTransform(positionMm)};
}

/** Stands a model on FLOOR, with CAD's Z up. */
async function buildStandingModel(modelParts) {
  const model = await buildModel(modelParts);
  model.rotation.x = -Math.PI / 2;
  model.updateMatrixWorld();
  return model;
}

const post = await createBlock([20, 20, 1200], [-150, 420, 0]);
const floorSlab = await createBlock([4000, 4000, 1000], [0, 0, -1000]);
const armModel = await buildStandingModel(parts);
const postModel = await buildStandingModel([post]);
const restPose = engine.loadTestPose(getSampleDefinition(target));

/** The arm's parts with each axis moved by its matrix in `displacements`, then the obstacles. */
function poseParts(displacements) {
  const motions = AXES.map(({connector, displacement}, axisIndex) =>
    connector
      .clone()
      .multiply(displacements[axisIndex])
      .multiply(connector.clone().multiply(displacement).invert()),
  );
  const posedParts = parts.map(({faces, partToModelMatrix}, partIndex) => ({
    faces,
    partToModelMatrix: motions
      .filter((_motion, axisIndex) => isPartTurned(partIndex, axisIndex))
      .reduceRight(
        (matrix, motion) => matrix.premultiply(motion),
        partToModelMatrix.clone(),
      ),
  }));
  return [...posedParts, post, floorSlab];
}

/** Returns whether an axis moves two parts against each other that do not touch at rest. */
function createPairFilter(axisIndex) {
  const isMoving = index =>
    index < parts.length && isPartTurned(index, axisIndex);
  const isPairMoving = (first, second) => isMoving(first) !== isMoving(second);
  const pressedParts = poseParts(
    AXES.map(({displacement}) =>
      displacement.clone().setPosition(0, 0, -SEAT_DEPTH_METERS),
    ),
  );
  const seatKeys = listIntersections(pressedParts, isPairMoving).map(String);
  return (...pair) => isPairMoving(...pair) && !seatKeys.includes(String(pair));
}

/** The first sampled angle in each direction at which triangles cross, in ascending order. */
function sampleContactAngles(startAngles, axisIndex) {
  const {limitAxialZMin, limitAxialZMax} = AXES[axisIndex].mateLimits;
  const isPairChecked = createPairFilter(axisIndex);
  const hasContact = angle => {
    const displacements = startAngles
      .with(axisIndex, angle)
      .map(degrees => new Matrix4().makeRotationZ(MathUtils.degToRad(degrees)));
    return (
      listIntersections(poseParts(displacements), isPairChecked).length > 0
    );
  };
  const startAngle = startAngles[axisIndex];
  return [limitAxialZMin, limitAxialZMax]
    .map(MathUtils.radToDeg)
    .flatMap(limit => {
      const step = Math.sign(limit - startAngle) * STEP_DEGREES;
      return [...range(startAngle, limit, step), limit].find(hasContact) ?? [];
    });
}

async function checkContactAngles(startAngles, axisIndex) {
  const {pose, findJoint} = AXES.reduce(
    (testPose, {name}, index) =>
      testPose.moveJoint(
        findMateId(name),
        MathUtils.degToRad(startAngles[index]),
      ),
    restPose,
  );
  const {contacts} = await engine.runInSlices(
    engine.checkTravel({
      modelId: 'arm',
      model: armModel,
      pose,
      joint: findJoint(findMateId(AXES[axisIndex].name)),
      otherModels: [{modelId: 'post', model: postModel}],
      room: {planes: [FLOOR], boxes: []},
    }),
  );
  return sortBy(contacts, ['value']).map(({value}) =>
    MathUtils.radToDeg(value),
  );
}

function findMateId(name) {
  const {joints} = restPose.pose.mechanism;
  return joints.find(({mate}) => mate.name === name).mate.id;
}

describe.each(Object.entries(START_POSES))(
  'the arm %s, on a floor and beside a post',
  (_poseName, startAngles) => {
    test.each(AXES.map(({name}, axisIndex) => [name, axisIndex]))(
      'the contacts of %s equal those of dense sampling',
      async (_axisName, axisIndex) => {
        const expectedAngles = sampleContactAngles(startAngles, axisIndex);

        const angles = await checkContactAngles(startAngles, axisIndex);

        expect(angles).toHaveLength(expectedAngles.length);
        expectedAngles.forEach((expectedAngle, index) => {
          const sign = Math.sign(expectedAngle - startAngles[axisIndex]);
          const leadDegrees = sign * (expectedAngle - angles[index]);
          expect(leadDegrees).toBeGreaterThanOrEqual(0);
          expect(leadDegrees).toBeLessThan(
            STEP_DEGREES + EARLY_TOLERANCE_DEGREES,
          );
        });
      },
    );
  },
);
