import {isEqual} from 'es-toolkit';
import {MathUtils} from 'three';
import {createTestAssets} from '../../src/engine/kinematics/__fixtures__/testAssets.js';
import {resolvePose} from '../../src/engine/kinematics/index.js';
import {MateVerifier} from './MateVerifier.js';

const TOLERANCE_MILLIMETERS = 0.01;
const TOLERANCE_DEGREES = 0.01;

const roundMatrix = ({elements}) =>
  elements.map(value => Math.round(value * 1e6) + 0);

/** Returns a Map of part id to its transform for a view state, as another phone would. */
export function readPartMatrices(assets, viewState) {
  const {partTree, batchedModel} = assets;
  batchedModel.partPoses.setMechanismPose(resolvePose(assets, viewState));
  return new Map(
    Array.from({length: partTree.partCount}, (_, partIndex) => [
      partTree.getPartId(partIndex),
      batchedModel.partPoses.getPosedMatrix(partIndex),
    ]),
  );
}

/**
 * Repeats a move that Onshape made, from `definition` to `movedDefinition`: fixes a part
 * that stayed, and drives the first joint to its value in `mateValues`. Returns the
 * largest difference from Onshape's transforms, and whether that `isAccepted`.
 */
export function replayMove(definition, movedDefinition, {mateValues}) {
  const assets = createTestAssets(definition);
  const [start, end] = [definition, movedDefinition].map(
    other => new MateVerifier(other),
  );
  const fixedPart = assets.partTree
    .getNodes()
    .find(
      ({kind, id}) =>
        kind === 'part' &&
        isEqual(
          ...[start, end].map(({restMatrices}) =>
            roundMatrix(restMatrices.get(id)),
          ),
        ),
    );
  const fixedPartIds = fixedPart ? [fixedPart.id] : [];
  const restPose = resolvePose(assets, {mateValues: {}, fixedPartIds});
  const [joint] = restPose.mechanism.joints;
  const value = mateValues.find(
    entry =>
      [...entry.ownerOccurrencePath, entry.featureId].join('.') ===
      joint.mate.id,
  )[joint.axis.name];

  end.verifyRest(
    readPartMatrices(assets, {
      mateValues: restPose.moveJoint(joint, value).getMateValues(),
      fixedPartIds,
    }),
  );
  const errorMillimeters = end.errorMeters * 1000;
  const errorDegrees = MathUtils.radToDeg(end.errorRadians);
  return {
    jointName: joint.mate.name,
    value,
    errorMillimeters,
    errorDegrees,
    isAccepted:
      errorMillimeters <= TOLERANCE_MILLIMETERS &&
      errorDegrees <= TOLERANCE_DEGREES,
  };
}
