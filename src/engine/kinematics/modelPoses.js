import {isEqual} from 'es-toolkit/predicate';
import {createGrounding} from './createGrounding';
import {readMateValues} from './mateValues';
import {getMechanism} from './Mechanism';
import {MechanismPose} from './MechanismPose';

const cachesByModel = new WeakMap();

function getCache({manifest, partTree, batchedModel}, fixedPartIds) {
  if (!isEqual(cachesByModel.get(batchedModel)?.fixedPartIds, fixedPartIds)) {
    const grounding = createGrounding(getMechanism(manifest), {
      fixedPartIndices: fixedPartIds.map(id => partTree.getPartIndex(id)),
      getPartGeometry: partIndex => batchedModel.getPartGeometry(partIndex),
    });
    const poses = new WeakMap();
    cachesByModel.set(batchedModel, {fixedPartIds, grounding, poses});
  }
  return cachesByModel.get(batchedModel);
}

/**
 * Returns the MechanismPose that a view state gives a model. `assets` holds its
 * `manifest`, `partTree` and `batchedModel`. The same fields give the same object.
 */
export function resolvePose(assets, {mateValues, fixedPartIds}) {
  const {grounding, poses} = getCache(assets, fixedPartIds);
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

/** The keys of `mateValues` whose mate `manifest` lacks, or has with another type. */
export function listUnknownMateKeys(manifest, mateValues) {
  return Object.keys(mateValues).filter(
    key => !getMechanism(manifest).mates.some(mate => mate.key === key),
  );
}

/**
 * Returns the `{mateValues, fixedPartIds}` of a view state for `pose`. The largest body
 * depends on which parts have loaded, so each piece that has moved records its still
 * body, unless CAD fixes that.
 */
export function serializePose(pose, partTree) {
  const {mechanism, grounding, values} = pose;
  const movedRootIndices = new Set(
    mechanism.treeEdges
      .filter(({axes}) => axes.some(axis => values[axis.variableIndex] !== 0))
      .map(({bodyIndices}) => grounding.forest.get(bodyIndices[0]).rootIndex),
  );
  return {
    mateValues: pose.getMateValues(),
    fixedPartIds: grounding.stillBodies
      .filter(body => body.isListed || movedRootIndices.has(body.bodyIndex))
      .filter(body => !body.isFixedInCad && body.partIndex >= 0)
      .map(body => partTree.getPartId(body.partIndex))
      .sort(),
  };
}
