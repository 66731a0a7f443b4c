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

function createWallAnnotation(wallGap, units) {
  const {plane, gapMeters, worldPoint} = wallGap;
  const wallPoint = worldPoint
    .clone()
    .addScaledVector(plane.normal, -gapMeters);
  return {
    label: formatWallGap(wallGap, units),
    color: isThroughWall(wallGap) ? darkColors.error : darkColors.positive,
    anchors: [worldPoint, wallPoint].map(point => ({point: point.toArray()})),
    outlines: [],
  };
}

function createClearanceAnnotation(clearance, modelId, units) {
  return {
    label: formatClearance(clearance, units),
    color: clearance.isCertain ? darkColors.positive : darkColors.warning,
    anchors: clearance.points.map(point => ({modelId, point: point.toArray()})),
    outlines: [],
  };
}

/** The annotations, and the ModelEffects by model id, that show the check of the model `modelId`. */
export function createFitMarks({modelId, wallGaps, clearances}, units) {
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
      ...wallGaps.map(wallGap => createWallAnnotation(wallGap, units)),
      ...clearances
        .filter(clearance => clearance.points)
        .map(clearance => createClearanceAnnotation(clearance, modelId, units)),
    ],
    effectsByModelId: {
      ...Object.fromEntries(otherEffects),
      [modelId]: {...createCollisionEffect(clearances, 0), wallPlanes},
    },
  };
}
