import {union} from 'es-toolkit';
import {ROOM_TOLERANCE_METERS} from '../../../engine/room';
import {darkColors} from '../../../theme';
import {listClearanceParts} from './clearanceParts';
import {formatClearance, isMountContact} from './fitText';
import {listRoomAnnotations} from './roomFitMarks';

export const COLLISION_COLOR = '#FF4D4A';

function createCollisionEffect(clearances, modelId) {
  const getPartIndices = fieldName =>
    listClearanceParts(clearances, fieldName).find(
      parts => parts.modelId === modelId,
    )?.partIndices ?? [];
  const tints = [
    {
      color: darkColors.warning,
      partIndices: getPartIndices('suspectedIndices'),
    },
    {color: COLLISION_COLOR, partIndices: getPartIndices('collidingIndices')},
  ];
  // A colliding part can be wholly inside another.
  return {tints, isXray: tints.some(tint => tint.partIndices.length > 0)};
}

function createClearanceAnnotation(clearance, {units, hasMissingParts}) {
  const [modelId] = clearance.modelIds;
  const isClear = clearance.isCertain && !hasMissingParts;
  return {
    label: formatClearance(clearance, units),
    color: isClear ? darkColors.positive : darkColors.warning,
    anchors: clearance.points.map(point => ({modelId, point: point.toArray()})),
    outlines: [],
  };
}

function createEffects({group, wallGaps, clearances}) {
  const memberIds = group.members.map(member => member.modelId);
  const wallPlanes = wallGaps
    .filter(({isSupporting}) => !isSupporting)
    .map(({plane}) => ({
      normal: plane.normal.toArray(),
      constant: plane.constant + ROOM_TOLERANCE_METERS,
    }));
  const pairedIds = clearances.flatMap(clearance => clearance.modelIds);
  return Object.fromEntries(
    union(memberIds, pairedIds).map(modelId => [
      modelId,
      {
        ...createCollisionEffect(clearances, modelId),
        wallPlanes: memberIds.includes(modelId) ? wallPlanes : [],
      },
    ]),
  );
}

/** The annotations, and the ModelEffects by model id, that show the findings of useFitCheck. */
export function createFitMarks(findings, units) {
  const style = {units, hasMissingParts: findings.missingPartCount > 0};
  return {
    annotations: [
      ...listRoomAnnotations(findings, style),
      ...findings.clearances
        .filter(clearance => clearance.points && !isMountContact(clearance))
        .map(clearance => createClearanceAnnotation(clearance, style)),
    ],
    effectsByModelId: createEffects(findings),
  };
}
