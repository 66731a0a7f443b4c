import {FULL_SCALE, getSurfaceKind} from '../../../../engine/placement';
import {formatScale} from '../../../preferences';

/** The side that touches the surface, by `upAxis`. */
export const SIDE_TITLES = {
  '+z': 'Bottom',
  '-y': 'Back',
  '+x': 'Left',
  '-z': 'Top',
  '+y': 'Front',
  '-x': 'Right',
};

export function describeSide({surfaceNormal, upAxis}) {
  const verb =
    getSurfaceKind(surfaceNormal) === 'floor' ? 'Rests on' : 'Hangs by';
  const suffix = upAxis.endsWith('x') ? ' side' : '';
  return `${verb} its ${SIDE_TITLES[upAxis].toLowerCase()}${suffix}`;
}

export function getGapLabel({isLevel, isMounted}) {
  return isMounted && !isLevel ? 'Gap to face' : 'Gap to wall';
}

export function getHeightLabel({isLevel, placement}) {
  return isLevel && placement.surfaceNormal.y < 0 ? 'Drop' : 'Height';
}

function describeReference({position, viewMode, wallCount}) {
  const {isLevel, isMounted, floor, wall} = position;
  if (viewMode === '3d') {
    return `${isLevel ? 'The gap' : 'The height'} is set in the room`;
  }
  if (!isLevel && !floor) {
    return 'Aim at the floor to set the height';
  }
  if (!isLevel) {
    return `From its ${isMounted ? 'face' : 'wall'} and the floor`;
  }
  if (!wall) {
    return 'Aim at a wall, or mark one';
  }
  return wallCount > 1
    ? 'From the highlighted wall, or tap another'
    : 'From the highlighted wall';
}

/** What the values are measured from, and whatever qualifies them. */
export function describePosition({model, parentLabel, isPinned, ...context}) {
  const {scale} = model.placement;
  return [
    describeReference(context),
    parentLabel && `Mounted on ${parentLabel}`,
    scale !== FULL_SCALE && `Room distances to the ${formatScale(scale)} model`,
    model.missingPartCount > 0 && 'Missing parts don’t count',
    isPinned && 'The pin keeps your changes',
  ]
    .filter(Boolean)
    .join(' · ');
}
