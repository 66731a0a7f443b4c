import {Box3, Matrix4, Vector3} from 'three';
import {processEach} from '../../model';
import {listCheckedParts} from '../clearance/listCheckedParts';
import {BoxNode} from '../proximity/BoxNode';
import {transformBox} from '../proximity/distanceBounds';
import {NO_BODY_INDEX, SweptPart} from './SweptPart';

const PARTS_PER_STEP = 40;

function listBoxCorners({min, max}) {
  return [min.x, max.x].flatMap(x =>
    [min.y, max.y].flatMap(y => [min.z, max.z].map(z => new Vector3(x, y, z))),
  );
}

/**
 * Bounds the paths of the points of `box`, given its motion at the start, middle and end
 * of a Segment. No point covers more than its share of `lengthMeters` in any share of
 * the segment, or leaves the two chords of its path by more than `bendMeters`.
 */
export function boundPaths(box, matrices) {
  let lengthMeters = 0;
  let bendMeters = 0;
  for (const corner of listBoxCorners(box)) {
    const [start, middle, end] = matrices.map(matrix =>
      corner.clone().applyMatrix4(matrix),
    );
    const chord = Math.max(middle.distanceTo(start), middle.distanceTo(end));
    const secondDifference = start.add(end).sub(middle).sub(middle).length();
    // Each term of the second difference is twice that of a parabola.
    lengthMeters = Math.max(lengthMeters, 2 * (chord + secondDifference));
    bendMeters = Math.max(bendMeters, secondDifference / 4);
  }
  return {lengthMeters, bendMeters};
}

/** SweptParts and room solids that move as one, with the body `bodyIndex`. */
export class RigidGroup {
  constructor(items, {bodyIndex = NO_BODY_INDEX, startPose}) {
    this.items = items;
    this.bodyIndex = bodyIndex;
    this.isMoving = bodyIndex !== NO_BODY_INDEX;
    this.startToRestMatrix = startPose
      .getBodyMotion(bodyIndex)
      .clone()
      .invert();
    this.tree = null;
    this.treeSegment = null;
  }

  /** Its motion from the start pose to `pose`. */
  getMotion(pose) {
    return pose
      .getBodyMotion(this.bodyIndex)
      .clone()
      .multiply(this.startToRestMatrix);
  }

  /** A generator that returns a BoxNode of `{item, box}`. Each box holds its item throughout `segment`. */
  *getTree(segment) {
    if (this.tree && (!this.isMoving || segment === this.treeSegment)) {
      return this.tree;
    }
    const {items, isMoving} = this;
    const matrices = segment.poses.map(pose => this.getMotion(pose));
    const {box: startBox} = yield* BoxNode.createInSteps(items);
    const {bendMeters} = boundPaths(startBox, matrices);
    const sweepBox = box =>
      matrices
        .reduce(
          (union, matrix) => union.union(transformBox(box.clone(), matrix)),
          new Box3(),
        )
        .expandByScalar(bendMeters);
    const entries = [];
    yield* processEach(items.length, PARTS_PER_STEP, index => {
      const item = items[index];
      entries.push({item, box: isMoving ? sweepBox(item.box) : item.box});
    });
    this.tree = yield* BoxNode.createInSteps(entries);
    this.treeSegment = segment;
    return this.tree;
  }
}

/** A generator that returns the SweptParts of a model. `locatePart(partIndex)` gives their `restMatrix` and `bodyIndex`. */
export function* listSweptParts({modelId, model}, startPose, locatePart) {
  const parts = yield* listCheckedParts(model, new Matrix4());
  const sweptParts = [];
  yield* processEach(parts.length, PARTS_PER_STEP, index => {
    const {partIndex, geometry} = parts[index];
    const fields = {modelId, partIndex, geometry, ...locatePart(partIndex)};
    sweptParts.push(new SweptPart(fields, startPose));
  });
  return sweptParts;
}

/** A generator that divides SweptParts into the RigidGroups that `segments` move apart. */
export function* groupParts(parts, {startPose, segments}) {
  const isAxisMoving = ({variableIndex: index}) =>
    segments.some(
      ({poses}) =>
        Math.abs(poses[1].values[index] - startPose.values[index]) > 1e-9,
    );
  // The nearest body, towards the still one, whose own mate moves.
  const leaderIndices = new Map();
  const getLeaderIndex = index => leaderIndices.get(index) ?? NO_BODY_INDEX;
  for (const node of startPose.grounding.forest.values()) {
    const {bodyIndex, parent, chain} = node;
    leaderIndices.set(
      bodyIndex,
      chain?.some(isAxisMoving) ? bodyIndex : getLeaderIndex(parent?.bodyIndex),
    );
    yield;
  }
  const groups = new Map();
  yield* processEach(parts.length, PARTS_PER_STEP, index => {
    const bodyIndex = getLeaderIndex(parts[index].bodyIndex);
    if (!groups.has(bodyIndex)) {
      groups.set(bodyIndex, new RigidGroup([], {bodyIndex, startPose}));
    }
    groups.get(bodyIndex).items.push(parts[index]);
  });
  return [...groups.values()];
}
