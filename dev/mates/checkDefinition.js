import {range} from 'es-toolkit';
import {MathUtils, Vector3} from 'three';
import {parseMateOwners} from '../../functions/cad/manifest/mates/parseMateOwners.js';
import {createTestAssets} from '../../src/engine/kinematics/__fixtures__/testAssets.js';
import {
  createLockTest,
  interpolatePoses,
  resolvePose,
} from '../../src/engine/kinematics/index.js';
import {compareRestValues} from './compareRestValues.js';
import {MateVerifier} from './MateVerifier.js';
import {readPartMatrices} from './replayMove.js';

const REST_STATE = {mateValues: {}, fixedPartIds: []};
const MIN_DRAG_COUNT = 200;
const MIN_DRAGS_PER_BODY = 4;
const FRAMES_PER_DRAG = 4;
const GRAB_RADIUS_METERS = 0.03;
const MAX_DRAG_METERS = 0.15;
const MIN_MOTION_METERS = 1e-4;
// A drag against a limit or across a joint moves nothing, so not every drag can count.
const MIN_MOVING_DRAG_RATIO = 0.2;
const MAX_VERIFIED_TURN_RADIANS = 2;

function createRandom() {
  let drawIndex = 0;
  const drawFloat = () => MathUtils.seededRandom(drawIndex++ * 7919);
  return {
    drawFloat,
    drawItem: items => items[Math.floor(drawFloat() * items.length)],
    drawVector: length =>
      new Vector3().setFromSphericalCoords(
        length,
        Math.acos(2 * drawFloat() - 1),
        2 * Math.PI * drawFloat(),
      ),
  };
}

function countFreedoms({mechanism, limits}) {
  const {clusters, clustersByVariable} = mechanism;
  return [
    ...[...limits.keys()].filter(index => !clustersByVariable.has(index)),
    ...clusters.flatMap(cluster => mechanism.listInputs(cluster)),
  ].filter(index => limits[index].max > limits[index].min).length;
}

/** The poses to verify after `start`, so near that the verifier can count turns. */
function listSteps(start, end) {
  const turnRadians = Math.max(
    ...end.mechanism.joints
      .filter(joint => joint.axis.isRotation)
      .map(joint =>
        Math.abs(end.getJointValue(joint) - start.getJointValue(joint)),
      ),
    0,
  );
  const stepCount = Math.ceil(turnRadians / MAX_VERIFIED_TURN_RADIANS);
  const steps = Array.from({length: stepCount - 1}, (_, index) =>
    interpolatePoses(start, end, (index + 1) / stepCount),
  );
  return [...steps, end];
}

/**
 * Loads `definition` as the app does, drags it at random, and verifies each frame.
 * `mateValuesBody` is Onshape's `matevalues` response, or null. `solvedDefinition` is
 * what the solver receives instead of `definition`.
 */
export function checkDefinition(
  definition,
  {mateValuesBody = null, solvedDefinition = definition} = {},
) {
  const assets = createTestAssets(solvedDefinition);
  const {partTree} = assets;
  const ownerIds = mateValuesBody ? parseMateOwners(mateValuesBody) : [];
  let pose = resolvePose(assets, REST_STATE).lockMates(
    createLockTest(ownerIds),
  );
  const {mechanism} = pose;
  const verifier = new MateVerifier(definition, mateValuesBody?.mateValues);

  let partMatrices = readPartMatrices(assets, REST_STATE);
  verifier.verifyDefinition();
  verifier.verifyRest(partMatrices);
  const random = createRandom();
  const movableBodies = mechanism.bodyPartIndices.filter(
    ([partIndex]) => partIndex !== undefined && pose.isPartMovable(partIndex),
  );

  /** Returns whether the dragged point came nearer to the finger. */
  function runDrag(dragIndex) {
    const partIndex = random.drawItem(
      movableBodies[dragIndex % movableBodies.length],
    );
    const partId = partTree.getPartId(partIndex);
    const partPoint = verifier
      .findMatedPoint(partId)
      .add(random.drawVector(GRAB_RADIUS_METERS));
    const getPoint = matrices =>
      partPoint.clone().applyMatrix4(matrices.get(partId));
    const startPoint = getPoint(partMatrices);
    const viewDirection = random.drawVector(1);
    const stroke = random
      .drawVector(MAX_DRAG_METERS * random.drawFloat())
      .projectOnPlane(viewDirection);
    for (let frame = 1; frame <= FRAMES_PER_DRAG; frame++) {
      const nextPose = pose.dragPart({
        partIndex,
        restPoint: getPoint(verifier.restMatrices),
        targetPoint: startPoint
          .clone()
          .addScaledVector(stroke, frame / FRAMES_PER_DRAG),
        viewDirection,
      });
      for (const step of listSteps(pose, nextPose)) {
        partMatrices = readPartMatrices(assets, {
          ...REST_STATE,
          mateValues: step.getMateValues(),
        });
        verifier.verifyPose(partMatrices);
      }
      pose = nextPose;
    }
    const motion = getPoint(partMatrices).sub(startPoint);
    return motion.dot(stroke.normalize()) > MIN_MOTION_METERS;
  }

  const dragCount =
    movableBodies.length > 0
      ? Math.max(MIN_DRAG_COUNT, MIN_DRAGS_PER_BODY * movableBodies.length)
      : 0;
  const movingDragCount = range(dragCount).filter(runDrag).length;
  const comparedValueCount = compareRestValues(
    assets.manifest,
    mateValuesBody?.mateValues ?? [],
    verifier,
  );
  verifier.verifyMobility(partMatrices);
  const violations = [...verifier.violations.values()];
  if (movingDragCount < dragCount * MIN_MOVING_DRAG_RATIO) {
    violations.push(`only ${movingDragCount} drags moved their part`);
  }
  return {
    freedomCount: countFreedoms(pose),
    mateCount: verifier.mateCount,
    heldCount: mechanism.heldMateNames.length,
    offsetCount: verifier.countOffsetMates(),
    comparedValueCount,
    dragCount,
    movingDragCount,
    errorMillimeters: verifier.errorMeters * 1000,
    errorDegrees: MathUtils.radToDeg(verifier.errorRadians),
    violations,
  };
}
