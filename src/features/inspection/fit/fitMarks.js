import {darkColors} from '../../../theme';
import {
  formatClearance,
  formatWallGap,
  isThroughWall,
  WALL_TOLERANCE_METERS,
} from './fitText';

const COLLISION_COLOR = '#FF4D4A';

/** `side` is 0 for the checked model, and 1 for the other model of each clearance. */
function createCollisionEffect(clearances, side) {
  const tints = [
    {
      color: darkColors.warning,
      partIndices: clearances.flatMap(
        clearance => clearance.suspectedIndices[side],
      ),
    },
    {
      color: COLLISION_COLOR,
      partIndices: clearances.flatMap(
        clearance => clearance.collidingIndices[side],
      ),
    },
  ];
  // A colliding part can be wholly inside another.
  return {tints, isXray: tints.some(tint => tint.partIndices.length > 0)};
}

function createWallAnnotation(wallGap, {units, clearColor}) {
  const {plane, gapMeters, worldPoint} = wallGap;
  const wallPoint = worldPoint
    .clone()
    .addScaledVector(plane.normal, -gapMeters);
  return {
    label: formatWallGap(wallGap, units),
    color: isThroughWall(wallGap) ? darkColors.error : clearColor,
    anchors: [worldPoint, wallPoint].map(point => ({point: point.toArray()})),
    outlines: [],
  };
}

function createClearanceAnnotation(clearance, modelId, {units, clearColor}) {
  return {
    label: formatClearance(clearance, units),
    color: clearance.isCertain ? clearColor : darkColors.warning,
    anchors: clearance.points.map(point => ({modelId, point: point.toArray()})),
    outlines: [],
  };
}

/** The annotations, and the ModelEffects by model id, that show the check of the model `modelId`. */
export function createFitMarks(
  {modelId, wallGaps, clearances, partCounts},
  units,
) {
  const hasMissingParts = [
    partCounts,
    ...clearances.map(clearance => clearance.partCounts),
  ].some(counts => counts?.missingCount > 0);
  const style = {
    units,
    clearColor: hasMissingParts ? darkColors.warning : darkColors.positive,
  };
  const otherEffects = clearances.map(clearance => [
    clearance.modelId,
    createCollisionEffect([clearance], 1),
  ]);
  const wallPlanes = wallGaps.map(({plane}) => ({
    normal: plane.normal.toArray(),
    constant: plane.constant + WALL_TOLERANCE_METERS,
  }));
  return {
    annotations: [
      ...wallGaps.map(wallGap => createWallAnnotation(wallGap, style)),
      ...clearances
        .filter(clearance => clearance.points)
        .map(clearance => createClearanceAnnotation(clearance, modelId, style)),
    ],
    effectsByModelId: {
      ...Object.fromEntries(otherEffects),
      [modelId]: {...createCollisionEffect(clearances, 0), wallPlanes},
    },
  };
}
