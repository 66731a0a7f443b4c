import {MathUtils, Matrix4} from 'three';
import {evaluateChain, findChain} from './chains';
import {TURN_RADIANS} from './createMates';
import {dragPoint} from './dragPoint';
import {blendCluster, driveCluster} from './driveCluster';
import {writeMateValues} from './mateValues';

// A slide of this many lengths of its loop counts as endless.
const ENDLESS_LENGTH_COUNT = 10;
const IDENTITY_MATRIX = new Matrix4();

const restTravelsByJoint = new WeakMap();

/**
 * One position of a Mechanism, in which every mate holds. It is immutable: each
 * method that moves it returns another. Points and matrices are in the model frame.
 */
export class MechanismPose {
  /** `limits` are those of the variables, or narrower for a locked one. */
  constructor({mechanism, grounding, values, limits = mechanism.variables}) {
    this.mechanism = mechanism;
    this.grounding = grounding;
    this.values = values;
    this.limits = limits;
    this.bodyMatrices = null;
  }

  get isAtRest() {
    return this.values.every(value => value === 0);
  }

  replaceValues(values) {
    const {mechanism, grounding, limits} = this;
    return values === this.values
      ? this
      : new MechanismPose({mechanism, grounding, values, limits});
  }

  /** Returns a pose that moves no mate for which `isLocked(mate)` is true. */
  lockMates(isLocked) {
    const {mechanism, grounding, values} = this;
    const limits = mechanism.variables.slice();
    for (const {mate, axes} of mechanism.edges) {
      for (const {variableIndex: index} of isLocked(mate) ? axes : []) {
        limits[index] = {min: values[index], max: values[index]};
      }
    }
    return new MechanismPose({mechanism, grounding, values, limits});
  }

  /** In radians or metres, as Onshape counts it. */
  getJointValue({axis}) {
    return axis.restValue + axis.ratio * this.values[axis.variableIndex];
  }

  /** Moves `joint` continuously to `value`, or as far as limits and loops allow. */
  moveJoint({axis: {variableIndex, restValue, ratio}}, value) {
    const {limits} = this;
    const {min, max} = limits[variableIndex];
    const target = MathUtils.clamp((value - restValue) / ratio, min, max);
    const cluster = this.mechanism.clustersByVariable.get(variableIndex);
    if (cluster) {
      const targets = new Map([[variableIndex, target]]);
      return this.replaceValues(
        driveCluster(cluster, this.values, {targets, limits}),
      );
    }
    const values = this.values.slice();
    values[variableIndex] = target;
    return this.replaceValues(values);
  }

  /** The `{min, max}` that `joint` can reach from this pose. An endless side is infinite. */
  findTravel(joint) {
    const {variableIndex, restValue, ratio, isRotation} = joint.axis;
    const cluster = this.mechanism.clustersByVariable.get(variableIndex);
    const findEnd = sign => {
      const limit =
        this.limits[variableIndex][sign * ratio < 0 ? 'min' : 'max'];
      const end = restValue + ratio * limit;
      if (!cluster) {
        return end;
      }
      if (Number.isFinite(end)) {
        return this.moveJoint(joint, end).getJointValue(joint);
      }
      const reach = isRotation
        ? TURN_RADIANS
        : ENDLESS_LENGTH_COUNT * cluster.lengthMeters;
      const target = this.getJointValue(joint) + sign * reach;
      const reachedValue = this.moveJoint(joint, target).getJointValue(joint);
      return Math.abs(reachedValue - target) < reach * 1e-9
        ? end
        : reachedValue;
    };
    return {min: findEnd(-1), max: findEnd(1)};
  }

  /** `findTravel` from rest and without locks, which is computed once for each joint. */
  findRestTravel(joint) {
    if (!restTravelsByJoint.has(joint)) {
      const {mechanism, grounding} = this;
      const values = this.values.map(() => 0);
      const restPose = new MechanismPose({mechanism, grounding, values});
      restTravelsByJoint.set(joint, restPose.findTravel(joint));
    }
    return restTravelsByJoint.get(joint);
  }

  /** The entry of the grounding's `stillBodies` for the piece that holds `joint`. */
  findStillBody({edge}) {
    const {forest, stillBodies} = this.grounding;
    const {rootIndex} = forest.get(edge.bodyIndices[0]);
    return stillBodies.find(({bodyIndex}) => bodyIndex === rootIndex);
  }

  /** The axes from the still body to a part. Empty if no joint moves that part. */
  findPartChain(partIndex) {
    const {forest} = this.grounding;
    const node = forest.get(this.mechanism.partBodyIndices[partIndex]);
    return node ? findChain(forest.get(node.rootIndex), node) : [];
  }

  /** False for the axis of a Joint that `lockMates` has locked. */
  isAxisFree({variableIndex}) {
    const {min, max} = this.limits[variableIndex];
    return max > min;
  }

  isPartMovable(partIndex) {
    return this.findPartChain(partIndex).some(axis => this.isAxisFree(axis));
  }

  /**
   * Moves the point of a movable part that is at `restPoint` at rest towards
   * `targetPoint`, as seen along `viewDirection`. Returns this pose once it is as
   * near as it gets.
   */
  dragPart({partIndex, restPoint, targetPoint, viewDirection}) {
    const {mechanism, limits} = this;
    const chain = this.findPartChain(partIndex);
    const clusters = [
      ...new Set(
        chain.map(axis => mechanism.clustersByVariable.get(axis.variableIndex)),
      ),
    ].filter(Boolean);
    return this.replaceValues(
      dragPoint(
        {chain, clusters, limits, restPoint, targetPoint, viewDirection},
        this.values,
      ),
    );
  }

  /** A Map of the index of each body that has moved to its motion from rest. */
  getBodyMatrices() {
    if (this.bodyMatrices) {
      return this.bodyMatrices;
    }
    const {values} = this;
    const matrices = new Map();
    this.grounding.forest.forEach(({bodyIndex, parent, chain}) => {
      const parentMatrix = matrices.get(parent?.bodyIndex);
      if (chain?.some(axis => values[axis.variableIndex] !== 0)) {
        const {rotation, translation} = evaluateChain(chain, values);
        const matrix = new Matrix4()
          .makeRotationFromQuaternion(rotation)
          .setPosition(translation);
        matrices.set(
          bodyIndex,
          parentMatrix ? matrix.premultiply(parentMatrix) : matrix,
        );
      } else if (parentMatrix) {
        matrices.set(bodyIndex, parentMatrix);
      }
    });
    this.bodyMatrices = matrices;
    return matrices;
  }

  /** The motion of a body from rest. For reading only. */
  getBodyMotion(bodyIndex) {
    return this.getBodyMatrices().get(bodyIndex) ?? IDENTITY_MATRIX;
  }

  getPartMotion(partIndex) {
    return this.getBodyMotion(this.mechanism.partBodyIndices[partIndex]);
  }

  /** Returns the `mateValues` of a view state. */
  getMateValues() {
    return writeMateValues(this.mechanism, this.values);
  }
}

/**
 * Returns the pose at `fraction` of the way from `start` to `end`, with its loops
 * closed. Either can be null, for rest.
 */
export function interpolatePoses(start, end, fraction) {
  if (start === end || (start && end && start.mechanism !== end.mechanism)) {
    return end;
  }
  const pose = end ?? start;
  const [startValues, endValues] = [start, end].map(
    other => other?.values ?? pose.values.map(() => 0),
  );
  const blendedValues = startValues.map(
    (value, index) => value + (endValues[index] - value) * fraction,
  );
  return pose.replaceValues(
    pose.mechanism.clusters.reduce(
      (values, cluster) =>
        cluster.variableIndices.every(i => values[i] === startValues[i])
          ? values
          : blendCluster(cluster, startValues, values),
      blendedValues,
    ),
  );
}
