import {areBoxesWithin} from './distanceBounds';
import {listFacets} from './listFacets';
import {createNodeMetric} from './MeshNode';
import {pushNearestLast} from './visitNearPairs';

const NODE_PAIRS_PER_STEP = 4;

/**
 * Branch and bound over the triangles under two root MeshNodes, near ones first.
 * `search` may change its fields as it goes:
 * - `radiusMeters`: only pairs that can be nearer than this are visited
 * - `direction`: null, or the unit vector from the first part to the second along
 *   the smallest gap so far, which tightens the bounds
 * - `visitPair(first, second)`: gets two PartTriangles, which under curved roots are
 *   facets. Once it returns true, the generator stops and returns true.
 */
export function* searchTriangles(roots, search) {
  const measureDistance = createNodeMetric(...roots);
  const marginMeters = roots[0].marginMeters + roots[1].marginMeters;
  const createPair = (first, second) => ({
    first,
    second,
    distance: Math.max(
      measureDistance(first, second) - marginMeters,
      getSeparation(first, second, search.direction),
    ),
  });
  const pairs = [createPair(...roots)];
  for (let count = 0; pairs.length > 0; count++) {
    if (count % NODE_PAIRS_PER_STEP === 0) {
      yield;
    }
    const {first, second, distance} = pairs.pop();
    if (distance >= search.radiusMeters) {
      continue;
    }
    if (!first.isLeaf || !second.isLeaf) {
      pushNearestLast(pairs, splitPair(first, second, createPair));
    } else if (yield* searchLeaves(first, second, search)) {
      return true;
    }
  }
  return false;
}

function splitPair(first, second, createPair) {
  return !first.isLeaf && (second.isLeaf || first.size >= second.size)
    ? first.getChildren().map(child => createPair(child, second))
    : second.getChildren().map(child => createPair(first, child));
}

/** The gap along `direction`, which no distance between the two is below. */
function getSeparation(first, second, direction) {
  return direction
    ? second.projectOnto(direction).min - first.projectOnto(direction).max
    : -Infinity;
}

/** `first` and `second` are each a triangle or a group of them. */
function canBeNear(first, second, {radiusMeters, direction}) {
  return (
    areBoxesWithin(
      first.box,
      second.box,
      radiusMeters + first.marginMeters + second.marginMeters,
    ) && getSeparation(first, second, direction) < radiusMeters
  );
}

/** A tighter and slower test than canBeNear, for two triangles. */
function arePlanesNear(first, second, {radiusMeters}) {
  const distance = radiusMeters + first.marginMeters + second.marginMeters;
  return (
    first.getMinDistance(second) < distance &&
    second.getMinDistance(first) < distance
  );
}

function* searchLeaves(firstLeaf, secondLeaf, search) {
  const firstGroup = firstLeaf.group ?? (yield* firstLeaf.createGroup());
  const secondGroup = secondLeaf.group ?? (yield* secondLeaf.createGroup());
  if (!canBeNear(firstGroup, secondGroup, search)) {
    return false;
  }
  const firstTriangles = firstGroup.triangles.filter(triangle =>
    canBeNear(triangle, secondGroup, search),
  );
  const secondTriangles = secondGroup.triangles.filter(triangle =>
    canBeNear(firstGroup, triangle, search),
  );
  yield;
  for (let i = 0; i < firstTriangles.length; i++) {
    const first = firstTriangles[i];
    for (let j = 0; j < secondTriangles.length; j++) {
      const second = secondTriangles[j];
      if (
        canBeNear(first, second, search) &&
        arePlanesNear(first, second, search)
      ) {
        if (
          firstLeaf.isCurved
            ? searchFacets(first, second, search)
            : search.visitPair(first, second)
        ) {
          return true;
        }
        yield;
      }
    }
    yield;
  }
  return false;
}

function searchFacets(firstTriangle, secondTriangle, search) {
  return listFacets(firstTriangle).some(first =>
    listFacets(secondTriangle).some(
      second =>
        canBeNear(first, second, search) &&
        arePlanesNear(first, second, search) &&
        search.visitPair(first, second),
    ),
  );
}
