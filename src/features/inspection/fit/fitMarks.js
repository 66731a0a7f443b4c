import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {darkColors} from '../../../theme';
import {formatClearance} from './fitText';
import {listRoomAnnotations} from './roomFitMarks';

export const COLLISION_COLOR = '#FF4D4A';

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

function createClearanceAnnotation(clearance, modelId, {units, clearColor}) {
  return {
    label: formatClearance(clearance, units),
    color: clearance.isCertain ? clearColor : darkColors.warning,
    anchors: clearance.points.map(point => ({modelId, point: point.toArray()})),
    outlines: [],
  };
}

/** The annotations, and the ModelEffects by model id, that show the check of the model `modelId`. */
export function createFitMarks(findings, units) {
  const {modelId, wallGaps, clearances, partCounts} = findings;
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
    constant: plane.constant + ROOM_TOLERANCE_METERS,
  }));
  return {
    annotations: [
      ...listRoomAnnotations(findings, {units, hasMissingParts}),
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
