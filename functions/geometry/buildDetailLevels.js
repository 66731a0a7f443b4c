import {sumBy} from 'es-toolkit';
import {
  BUILT_DETAIL_LEVELS,
  findFinestUsefulLevel,
  LAST_SHAPE_PRESERVING_LEVEL,
} from '../shared/detailLevels.js';
import {getGeometryByteLength} from '../shared/geometryPackage.js';
import {MAX_PART_GEOMETRY_BYTES, TRIANGLE_BUDGET} from '../shared/limits.js';
import {countTriangles, simplifyPart} from './simplifyPart.js';

// A further level is worth sending if it has at most this share of the
// triangles of the one before.
const MAX_TRIANGLE_RATIO = 0.4;

/** Simplifies a mesh that no model could draw or no response could hold. */
function limitMesh(mesh) {
  let limitedMesh = mesh;
  for (const level of BUILT_DETAIL_LEVELS) {
    limitedMesh = simplifyPart(mesh, level);
    if (
      limitedMesh.triangleCount <= TRIANGLE_BUDGET &&
      getGeometryByteLength({...limitedMesh, bvhNodes: new Uint32Array(0)}) <=
        MAX_PART_GEOMETRY_BYTES
    ) {
      break;
    }
  }
  return limitedMesh;
}

function buildLevel(fullMesh, detailLevel) {
  const mesh = simplifyPart(fullMesh, detailLevel);
  return {detailLevel: mesh === fullMesh ? 0 : detailLevel, mesh};
}

function countCoarsestTriangles({levels, instanceCount}) {
  return levels.at(-1).mesh.triangleCount * instanceCount;
}

/** Adds coarser levels, heaviest part first, until `plans` meet the share. */
function addCoarserLevels(plans, triangleShare) {
  let totalCount = sumBy(plans, countCoarsestTriangles);
  for (const level of BUILT_DETAIL_LEVELS) {
    const maxRatio =
      level < LAST_SHAPE_PRESERVING_LEVEL ? MAX_TRIANGLE_RATIO : 1;
    const candidates = plans
      .filter(plan => plan.finestLevel < level)
      .sort((a, b) => countCoarsestTriangles(b) - countCoarsestTriangles(a));
    for (const plan of candidates) {
      if (totalCount <= triangleShare) {
        return;
      }
      const previousCount = countCoarsestTriangles(plan);
      const count = countTriangles(plan.mesh, level) * plan.instanceCount;
      if (count < previousCount * maxRatio) {
        plan.levels.push(buildLevel(plan.mesh, level));
        totalCount += count - previousCount;
      }
    }
  }
}

/**
 * Returns, for each of `parts` (`{mesh, instanceCount}`), a list of
 * `{detailLevel, mesh}`, finest first. The finest are the best that
 * `triangleAllowances` permit, and the coarsest draw at most `triangleShare`
 * triangles, so the phone can meet its budget whatever the other studios hold.
 */
export function buildDetailLevels(parts, {triangleAllowances, triangleShare}) {
  const limitedParts = parts.map(({mesh, instanceCount}) => ({
    mesh: limitMesh(mesh),
    instanceCount,
  }));
  const finestLevel = findFinestUsefulLevel(
    level =>
      sumBy(
        limitedParts,
        part => countTriangles(part.mesh, level) * part.instanceCount,
      ),
    triangleAllowances,
  );
  const plans = limitedParts.map(part => ({
    ...part,
    finestLevel,
    levels: [buildLevel(part.mesh, finestLevel)],
  }));
  addCoarserLevels(plans, triangleShare);
  return plans.map(plan => plan.levels);
}
