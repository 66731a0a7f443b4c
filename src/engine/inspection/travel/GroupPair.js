import {processEach} from '../../model';
import {visitNearPairs} from '../proximity/visitNearPairs';
import {createPartGauge, createRoomGauge} from './gauges';
import {createProfile, findProjection, measureProfileGap} from './profiles';
import {boundPaths} from './rigidGroups';
import {SweptPart} from './SweptPart';

// Profiles cost about this many search steps for each triangle. A pair gets them once
// its measurements have cost as much.
const PROFILE_STEPS_PER_PIECE = 3;
const SEGMENTS_PER_STEP = 20;

/** Whether a gear, rack or screw relation ties a mate of one body to one of the other. */
function areBodiesGeared({edges}, firstIndex, secondIndex) {
  const listVariableIndices = (index, otherIndex) =>
    edges
      .filter(({bodyIndices}) => bodyIndices.includes(index))
      .filter(({bodyIndices}) => !bodyIndices.includes(otherIndex))
      .flatMap(({axes}) => axes.map(axis => axis.variableIndex));
  const indices = listVariableIndices(firstIndex, secondIndex);
  return listVariableIndices(secondIndex, firstIndex).some(index =>
    indices.includes(index),
  );
}

/** One item of each group of a GroupPair. */
class ItemPair {
  constructor(groupPair, items, gauge) {
    this.groupPair = groupPair;
    this.items = items;
    this.gauge = gauge;
    // A lower bound on their gap over the whole travel.
    this.minGapMeters = 0;
    this.stepsUntilProfile =
      PROFILE_STEPS_PER_PIECE * (items[0].pieceCount + items[1].pieceCount);
  }

  /** A generator that returns the gauge's result, with this `pair` and the `pose`. */
  *measureGap(pose, range) {
    if (this.stepsUntilProfile <= 0) {
      this.stepsUntilProfile = Infinity;
      this.minGapMeters = yield* this.groupPair.boundGap(this.items);
    }
    const steps = this.gauge.measureGap(pose, range);
    let step = steps.next();
    while (!step.done) {
      this.stepsUntilProfile--;
      yield;
      step = steps.next();
    }
    return {...step.value, pair: this, pose};
  }
}

/** Two RigidGroups that move against each other over `segments`. The first holds only parts. */
export class GroupPair {
  constructor(groups, {segments, restPose}) {
    this.groups = groups;
    this.segments = segments;
    this.restPose = restPose;
    // By first and then second item: its ItemPair, or null if it does not count.
    this.itemPairs = new Map();
    this.profiles = new Map();
    // Undefined until it is needed, and null if the motion has no projection.
    this.projectPiece = undefined;
  }

  /** The motion of the first group as the second sees it. */
  getRelativeMotion(pose) {
    const [first, second] = this.groups;
    return second.getMotion(pose).invert().multiply(first.getMotion(pose));
  }

  *boundGap(items) {
    const {segments, profiles} = this;
    if (this.projectPiece === undefined) {
      const matrices = [];
      yield* processEach(segments.length, SEGMENTS_PER_STEP, index =>
        matrices.push(this.getRelativeMotion(segments[index].poses[2])),
      );
      this.projectPiece = findProjection(matrices);
    }
    if (!this.projectPiece) {
      return 0;
    }
    for (const item of items.filter(other => !profiles.has(other))) {
      profiles.set(item, yield* createProfile(item, this.projectPiece));
    }
    return yield* measureProfileGap(items.map(item => profiles.get(item)));
  }

  *getItemPair(items) {
    const {itemPairs, restPose} = this;
    const [first, second] = items;
    if (!itemPairs.has(first)) {
      itemPairs.set(first, new Map());
    }
    const pairs = itemPairs.get(first);
    if (!pairs.has(second)) {
      const gauge = yield* second instanceof SweptPart
        ? createPartGauge(items, {
            restPose,
            areGeared: areBodiesGeared(
              restPose.mechanism,
              first.bodyIndex,
              second.bodyIndex,
            ),
          })
        : createRoomGauge(items, {restPose});
      pairs.set(second, gauge && new ItemPair(this, items, gauge));
    }
    return pairs.get(second);
  }

  /**
   * A generator that runs the generator `visitPair(itemPair, lengthMeters)` on each pair
   * that can come nearer than `getRadius()` during `segment`. Over any share of the
   * segment, its gap changes by no more than that share of `lengthMeters`.
   */
  *visitSegment(segment, getRadius, visitPair) {
    const trees = [
      yield* this.groups[0].getTree(segment),
      yield* this.groups[1].getTree(segment),
    ];
    const matrices = segment.poses.map(pose => this.getRelativeMotion(pose));
    const motions = [matrices, matrices.map(matrix => matrix.clone().invert())];
    const lengths = new Map();
    const getLength = (item, side) => {
      if (!lengths.has(item)) {
        lengths.set(item, boundPaths(item.box, motions[side]).lengthMeters);
      }
      return lengths.get(item);
    };
    const getItemPair = items => this.getItemPair(items);
    yield;
    yield* visitNearPairs(trees, getRadius, function* visitEntries(entries) {
      const items = entries.map(entry => entry.item);
      const pair = yield* getItemPair(items);
      if (pair && pair.minGapMeters < getRadius()) {
        yield* visitPair(pair, Math.min(...items.map(getLength)));
      }
    });
  }
}
