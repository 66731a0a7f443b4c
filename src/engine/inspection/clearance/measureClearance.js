import {Matrix4} from 'three';
import {isSimplified, MAX_LENGTH_ERROR_METERS} from '../accuracy';
import {BoxNode} from '../proximity/BoxNode';
import {getBoxDistance} from '../proximity/distanceBounds';
import {visitNearPairs} from '../proximity/visitNearPairs';
import {CollisionSearch} from './CollisionSearch';
import {GapSearch} from './GapSearch';
import {limitSteps} from './limitSteps';
import {listCheckedParts} from './listCheckedParts';
import {CONTACT_DEPTH_METERS} from './partOverlap';

// Thousands of equally near curved faces would take longer to fit than a user waits.
const MAX_REFINEMENT_STEP_COUNT = 8000;
const NO_GAP = {gapMeters: 0, points: null, isApproximate: false};

/**
 * Each `Indices` field has a list of part indices for each of the two models.
 *
 * @typedef {object} Clearance
 * @property {number[][]} collidingIndices Overlap the other model by over 0.1 mm.
 * @property {number[][]} suspectedIndices May do so.
 * @property {boolean} isComplete False if further parts may overlap.
 * @property {number} gapMeters The smallest gap in the designs' own size; 0 on overlap.
 * @property {?Vector3[]} points The ends of that gap in the frame of the first model.
 * @property {boolean} isApproximate Whether the gap's error can exceed 0.05 mm.
 * @property {boolean} isCertain Whether it is known if the models collide.
 * @property {number[][]} reducedIndices The simplified parts that the result depends on.
 */

/**
 * A generator for runInSlices that returns the Clearance of two models at one scale,
 * or null if either has no part to check. It can take seconds, so `onProgress` gets a
 * function that returns the result so far. Other options go to listCheckedParts.
 */
export function* measureClearance(
  firstModel,
  secondModel,
  {onProgress, ...options} = {},
) {
  const secondToFirstMatrix = firstModel.matrixWorld
    .clone()
    .invert()
    .multiply(secondModel.matrixWorld);
  const partLists = [
    yield* listCheckedParts(firstModel, new Matrix4(), options),
    yield* listCheckedParts(secondModel, secondToFirstMatrix, options),
  ];
  if (partLists.some(parts => parts.length === 0)) {
    return null;
  }
  const trees = [
    yield* BoxNode.createInSteps(partLists[0]),
    yield* BoxNode.createInSteps(partLists[1]),
  ];
  const collisions = new CollisionSearch();
  const meshSearch = new GapSearch();
  onProgress?.(() =>
    createClearance(partLists, collisions, {
      ...describeGap(meshSearch),
      isApproximate: true,
      isCertain: false,
    }),
  );

  yield* collisions.searchMeshes(trees);
  const gap = collisions.hasFindings()
    ? null
    : yield* measureGap(trees, meshSearch, collisions);
  return createClearance(partLists, collisions, gap);
}

function createClearance(partLists, collisions, gap) {
  const {collidingParts, suspectedParts, isComplete} = collisions;
  const listIndices = isIncluded =>
    partLists.map(parts =>
      parts.filter(isIncluded).map(part => part.partIndex),
    );
  const overlaps = {
    collidingIndices: listIndices(part => collidingParts.has(part)),
    suspectedIndices: listIndices(
      part => suspectedParts.has(part) && !collidingParts.has(part),
    ),
    isComplete,
  };
  if (collisions.hasFindings()) {
    return {
      ...overlaps,
      ...NO_GAP,
      isCertain: collidingParts.size > 0,
      reducedIndices: listIndices(
        part => suspectedParts.has(part) && isSimplified(part.geometry),
      ),
    };
  }
  const {reducedParts, ...fields} = gap;
  return {
    ...overlaps,
    ...fields,
    reducedIndices: listIndices(part => reducedParts?.has(part)),
  };
}

function describeGap(search) {
  const {gapMeters, points} = search;
  return {
    gapMeters,
    points,
    isApproximate: search.getError() > MAX_LENGTH_ERROR_METERS,
  };
}

/** Measures between models whose meshes do not overlap. It can still add to `collisions`. */
function* measureGap(trees, meshSearch, collisions) {
  yield* meshSearch.searchParts(trees);
  const {reducedParts, boxGapMeters} = yield* findReducedParts(
    trees,
    meshSearch,
  );
  if (reducedParts.size > 0) {
    return {
      ...describeGap(meshSearch),
      isApproximate: true,
      isCertain:
        Math.min(boxGapMeters, meshSearch.gapMeters) > meshSearch.getError(),
      reducedParts,
    };
  }

  const curvedSearch = meshSearch.createCurvedSearch();
  const result = yield* limitSteps(
    curvedSearch.searchParts(trees),
    MAX_REFINEMENT_STEP_COUNT,
  );
  const search =
    result !== null && Number.isFinite(curvedSearch.gapMeters)
      ? curvedSearch
      : meshSearch;
  const minGapMeters = search.gapMeters - search.getError();
  if (minGapMeters <= 0) {
    yield* collisions.searchCurvedSurfaces(trees);
  }
  return {
    ...describeGap(search),
    isCertain: collisions.isComplete && minGapMeters >= -CONTACT_DEPTH_METERS,
  };
}

/**
 * The simplified parts that could be nearer at full detail than the gap found, and the
 * smallest gap that their boxes leave. A part's box is the same at every detail level.
 */
function* findReducedParts(trees, meshSearch) {
  const isReduced = part => isSimplified(part.geometry);
  const radiusMeters = meshSearch.gapMeters + meshSearch.getError();
  const reducedParts = new Set();
  let boxGapMeters = Infinity;

  function* addPair(parts) {
    parts.filter(isReduced).forEach(part => {
      reducedParts.add(part);
      boxGapMeters = Math.min(
        boxGapMeters,
        getBoxDistance(parts[0].box, parts[1].box),
      );
    });
    yield;
  }

  if (trees.some(({items}) => items.some(isReduced))) {
    yield* visitNearPairs(trees, () => radiusMeters, addPair);
  }
  return {reducedParts, boxGapMeters};
}
