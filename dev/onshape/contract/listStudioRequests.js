import {
  MAX_DETAIL_LEVEL,
  TRIANGLE_BUDGET,
} from '../../../functions/shared/limits.js';
import {listSources} from '../../../functions/shared/manifestFormat.js';

/** Returns the getGeometry parameters for each studio of a small `manifest`. */
export function listStudioRequests(manifest, triangleShare = TRIANGLE_BUDGET) {
  return manifest.studios.map((studio, studioIndex) => {
    const partIds = listSources(manifest)
      .filter(source => source.studioIndex === studioIndex)
      .map(source => source.partId);
    return {
      studio,
      partIds,
      instanceCounts: partIds.map(() => 1),
      triangleShare,
      triangleAllowances: Array(MAX_DETAIL_LEVEL + 1).fill(triangleShare),
    };
  });
}
