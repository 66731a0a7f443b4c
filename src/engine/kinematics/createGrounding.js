import {countBy, maxBy} from 'es-toolkit/array';
import {sumBy} from 'es-toolkit/math';
import {createForest} from './chains';

const CAD_FIXED_BODY_INDEX = 0;

/** Half the area of a part's own box. Unlike a volume, it makes a base plate large. */
function getPartSize(geometry) {
  if (!geometry) {
    return 0;
  }
  const {boundsMin, boundsMax} = geometry;
  const [x, y, z] = [0, 1, 2].map(axis => boundsMax[axis] - boundsMin[axis]);
  return x * y + y * z + z * x;
}

/**
 * Chooses the body that stays still in each connected piece of a mechanism: that of the
 * last of `fixedPartIndices` in it, or else one that CAD fixes, or else the largest.
 *
 * Returns those `stillBodies`, each `{bodyIndex, isFixedInCad, isListed, partIndex}` with
 * the part that names it or -1, and the `forest` that grows from them. A body `isListed`
 * if `fixedPartIndices` chose it.
 */
export function createGrounding(
  mechanism,
  {fixedPartIndices, getPartGeometry},
) {
  const {treeEdges, bodyPartIndices, nestedFixedBodyIndices} = mechanism;
  const fixedBodyIndices = fixedPartIndices.map(
    partIndex => mechanism.partBodyIndices[partIndex],
  );
  const getSize = partIndex => getPartSize(getPartGeometry(partIndex));
  const edgeEnds = mechanism.edges.flatMap(edge => edge.bodyIndices);
  const mateCounts = countBy(edgeEnds, bodyIndex => bodyIndex);
  const candidates = [...new Set(edgeEnds)].map(bodyIndex => ({
    bodyIndex,
    ranks: [
      fixedBodyIndices.lastIndexOf(bodyIndex),
      bodyIndex === CAD_FIXED_BODY_INDEX,
      // Onshape does not report whether these are fixed in the root assembly too.
      nestedFixedBodyIndices.includes(bodyIndex),
      sumBy(bodyPartIndices[bodyIndex], getSize),
      bodyPartIndices[bodyIndex].length,
      mateCounts[bodyIndex],
      -bodyIndex,
    ],
  }));
  candidates.sort((a, b) =>
    a.ranks.reduce((order, rank, index) => order || b.ranks[index] - rank, 0),
  );
  const forest = createForest(
    treeEdges,
    candidates.map(({bodyIndex}) => bodyIndex),
  );
  const stillBodies = candidates
    .filter(({bodyIndex}) => !forest.get(bodyIndex).parent)
    .map(({bodyIndex}) => ({
      bodyIndex,
      isFixedInCad: bodyIndex === CAD_FIXED_BODY_INDEX,
      isListed: fixedBodyIndices.includes(bodyIndex),
      partIndex:
        fixedPartIndices[fixedBodyIndices.lastIndexOf(bodyIndex)] ??
        maxBy(bodyPartIndices[bodyIndex], getSize) ??
        -1,
    }));
  return {forest, stillBodies};
}
