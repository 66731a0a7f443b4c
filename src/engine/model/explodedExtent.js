import {getExplodeWeights} from './explodePlan';

/**
 * Returns `getExtent(explode)`: the greatest dot product of `direction` with a point
 * of `boxes`, or -Infinity. Only the few parts that can be outermost are kept, so
 * moving the slider does not visit the others. `maxRestExtent` caps the boxes of
 * rotated parts, which are larger than the parts.
 */
export function createExplodedExtentQuery(
  {boxes, explodePlan, isExcluded, maxRestExtent = Infinity},
  {x, y, z},
) {
  const {halfwayOffsets, fullOffsets} = explodePlan;
  const partCount = boxes.length / 6;
  // Offsets, within a box, of its outermost corner.
  const cornerX = x < 0 ? 0 : 3;
  const cornerY = y < 0 ? 1 : 4;
  const cornerZ = z < 0 ? 2 : 5;
  const candidates = [];
  // Of the part that is outermost at full explode.
  let leadRest = -Infinity;
  let leadHalfway = -Infinity;
  let leadFull = -Infinity;
  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    const box = partIndex * 6;
    const start = partIndex * 3;
    // An empty box gives -Infinity or NaN, which fails every comparison.
    const boxExtent =
      x * boxes[box + cornerX] +
      y * boxes[box + cornerY] +
      z * boxes[box + cornerZ];
    const rest = boxExtent > maxRestExtent ? maxRestExtent : boxExtent;
    const halfway =
      rest +
      x * halfwayOffsets[start] +
      y * halfwayOffsets[start + 1] +
      z * halfwayOffsets[start + 2];
    const full =
      rest +
      x * fullOffsets[start] +
      y * fullOffsets[start + 1] +
      z * fullOffsets[start + 2];
    if (
      (full > leadFull || halfway > leadHalfway || rest > leadRest) &&
      !isExcluded(partIndex)
    ) {
      candidates.push({rest, halfway, full});
      if (full > leadFull) {
        leadRest = rest;
        leadHalfway = halfway;
        leadFull = full;
      }
    }
  }
  const outermostParts = candidates.filter(
    ({rest, halfway, full}) =>
      full === leadFull || halfway > leadHalfway || rest > leadRest,
  );
  return explode => {
    const {halfwayWeight, fullWeight} = getExplodeWeights(explode);
    return outermostParts.reduce(
      (extent, {rest, halfway, full}) =>
        Math.max(
          extent,
          rest + halfwayWeight * (halfway - rest) + fullWeight * (full - rest),
        ),
      -Infinity,
    );
  };
}
