import {processEach} from '../../model';
import {CHORD_ERROR_METERS, isSimplified} from '../accuracy';
import {visitNearPairs} from '../proximity/visitNearPairs';
import {limitSteps} from './limitSteps';
import {
  areCoincident,
  CONTACT_DEPTH_METERS,
  createDeepTest,
  createTest,
  hasCadOverlap,
  hasOverlap,
  hasProbeInside,
  hasSurfaceInside,
} from './partOverlap';

// The first overlap decides the verdict, and further ones only colour parts. This
// many steps take about a second on Hermes.
const MAX_LISTING_STEP_COUNT = 28_000;
const MAX_CURVED_STEP_COUNT = 30_000;
// Further shallow overlaps beside a collision are only suspected.
const MAX_CAD_TEST_COUNT = 12;
const PARTS_PER_STEP = 200;

/** Equal for a part and its counterpart in a copy or another version of its model. */
function getCounterpartKey({placement, partIndex, geometry}) {
  const {restBoxes} = placement.model.partTable;
  const offset = partIndex * 6;
  // Unequal weights keep the parts of a regular pattern apart.
  return (
    geometry.sourceTriangleCount +
    restBoxes[offset] +
    restBoxes[offset + 1] * Math.PI +
    restBoxes[offset + 2] * Math.E
  );
}

/** Finds the parts of two models that overlap the other model. */
export class CollisionSearch {
  constructor() {
    this.collidingParts = new Set();
    // They overlap as meshes, but one of their pair is simplified or too intricate to confirm.
    this.suspectedParts = new Set();
    // False if the search ended at a step limit, so that it may have missed overlaps.
    this.isComplete = true;
    this.cadTestCount = 0;
  }

  hasFindings() {
    return this.collidingParts.size + this.suspectedParts.size > 0;
  }

  isListed(part) {
    return this.collidingParts.has(part) || this.suspectedParts.has(part);
  }

  /** Whether an overlap of `parts` would add to the result. */
  isUndecided(parts) {
    return !this.isListed(parts[0]) || !this.isListed(parts[1]);
  }

  /** A generator that searches the meshes under two BoxNodes, likely pairs first. */
  *searchMeshes(trees) {
    const result = yield* limitSteps(
      this.testAllPairs(trees),
      MAX_LISTING_STEP_COUNT,
      () => this.hasFindings(),
    );
    this.isComplete = result !== null;
  }

  /** A generator that finds overlaps which tessellation hides, as between two rollers. */
  *searchCurvedSurfaces(trees) {
    const steps = visitNearPairs(
      trees,
      () => 2 * CHORD_ERROR_METERS,
      parts => this.testCurvedPair(parts),
    );
    this.isComplete =
      (yield* limitSteps(steps, MAX_CURVED_STEP_COUNT)) !== null;
  }

  *testCurvedPair(parts) {
    if (
      this.isUndecided(parts) &&
      (yield* hasOverlap(parts, createTest(parts, {isCurved: true})))
    ) {
      parts.forEach(part => this.collidingParts.add(part));
    }
  }

  *testAllPairs(trees) {
    yield* this.testCounterparts(trees[0].items, trees[1].items);
    for (const findOverlap of [hasProbeInside, hasSurfaceInside]) {
      if (trees.every(({items}) => items.every(part => this.isListed(part)))) {
        return;
      }
      yield* visitNearPairs(
        trees,
        () => CONTACT_DEPTH_METERS,
        parts => this.testPair(parts, findOverlap),
      );
    }
  }

  /** Where two copies nearly coincide, one test for each part lists most of them. */
  *testCounterparts(firstParts, secondParts) {
    const partsByKey = new Map();
    yield* processEach(secondParts.length, PARTS_PER_STEP, index =>
      partsByKey.set(getCounterpartKey(secondParts[index]), secondParts[index]),
    );
    const pairs = [];
    yield* processEach(firstParts.length, PARTS_PER_STEP, index => {
      const part = firstParts[index];
      const counterpart = partsByKey.get(getCounterpartKey(part));
      if (counterpart?.box.intersectsBox(part.box)) {
        pairs.push([part, counterpart]);
      }
    });
    for (const parts of pairs) {
      if (areCoincident(parts)) {
        parts.forEach(part => this.collidingParts.add(part));
      }
      yield* this.testPair(parts, hasProbeInside);
      yield;
    }
  }

  *testPair(parts, findOverlap) {
    if (
      !this.isUndecided(parts) ||
      !(yield* findOverlap(parts, createTest(parts)))
    ) {
      return;
    }
    const isConfirmed = yield* this.confirmOverlap(parts);
    if (isConfirmed !== false) {
      const list = isConfirmed ? this.collidingParts : this.suspectedParts;
      parts.forEach(part => list.add(part));
    }
  }

  /**
   * Whether an overlap of two meshes is one of their CAD surfaces; null if unknown. The
   * facets of a large shaft and its bore overlap although the surfaces only touch.
   */
  *confirmOverlap(parts) {
    if (parts.some(part => isSimplified(part.geometry))) {
      return null;
    }
    const deepTest = createDeepTest(parts);
    if (yield* hasProbeInside(parts, deepTest)) {
      return true;
    }
    if (
      this.collidingParts.size > 0 &&
      this.cadTestCount >= MAX_CAD_TEST_COUNT
    ) {
      return (yield* hasSurfaceInside(parts, deepTest)) || null;
    }
    this.cadTestCount++;
    return yield* limitSteps(hasCadOverlap(parts), MAX_CURVED_STEP_COUNT);
  }
}
