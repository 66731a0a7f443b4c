import {createGrounding} from './createGrounding';
import {readMateValues} from './mateValues';
import {getMechanism} from './Mechanism';
import {MechanismPose} from './MechanismPose';

const cachesByModel = new WeakMap();

function getCache({manifest, partTree, batchedModel}, fixedPartId) {
  if (cachesByModel.get(batchedModel)?.fixedPartId !== fixedPartId) {
    const grounding = createGrounding(getMechanism(manifest), {
      fixedPartIndex: fixedPartId ? partTree.getPartIndex(fixedPartId) : -1,
      getPartGeometry: partIndex => batchedModel.getPartGeometry(partIndex),
    });
    const poses = new WeakMap();
    cachesByModel.set(batchedModel, {fixedPartId, grounding, poses});
  }
  return cachesByModel.get(batchedModel);
}

/**
 * Returns the MechanismPose that a view state gives a model. `assets` holds its
 * `manifest`, `partTree` and `batchedModel`. The same fields give the same object.
 */
export function resolvePose(assets, {mateValues, fixedPartId}) {
  const {grounding, poses} = getCache(assets, fixedPartId);
  if (!poses.has(mateValues)) {
    const mechanism = getMechanism(assets.manifest);
    const values = readMateValues(mechanism, mateValues);
    poses.set(mateValues, new MechanismPose({mechanism, grounding, values}));
  }
  return poses.get(mateValues);
}

/** As `resolvePose`, but null without stored values, so that no Mechanism is built. */
export function resolveMovedPose(assets, viewState) {
  const hasValues = Object.keys(viewState.mateValues).length > 0;
  return hasValues ? resolvePose(assets, viewState) : null;
}

/**
 * Returns the `{mateValues, fixedPartId}` of a view state for `pose`. The largest body
 * depends on which parts have loaded, so it is recorded unless CAD fixes it.
 */
export function serializePose(pose, partTree) {
  const [{partIndex, isFixedInCad}] = pose.grounding.stillBodies;
  return {
    mateValues: pose.getMateValues(),
    fixedPartId:
      isFixedInCad || partIndex < 0 ? null : partTree.getPartId(partIndex),
  };
}
