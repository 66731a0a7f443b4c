import {minBy} from 'es-toolkit';
import {getPrismRing} from '../../../engine/room';
import {darkColors} from '../../../theme';
import {
  createBoxAnnotation,
  createFillAnnotation,
  createLineAnnotation,
  createRoomAnchor,
  createSurfaceAnnotation,
  createWallFootAnnotation,
  MARK_COLOR,
} from '../room/roomAnnotations';
import {describeObstacleGap, formatWallGap, isThroughWall} from './fitText';

const BACKDROP_OPACITY = 0.05;

// A finding is a wall gap or an ObstacleGap, in the form that drawing needs. Its
// `colorName` is set only if something is wrong.

function createWallFinding(wallGap, units) {
  const {plane, outline, gapMeters, worldPoint} = wallGap;
  const wallPoint = worldPoint
    .clone()
    .addScaledVector(plane.normal, -gapMeters);
  return {
    kind: 'wall',
    normal: plane.normal.toArray(),
    outline,
    gapMeters,
    points: [worldPoint, wallPoint],
    label: formatWallGap(wallGap, units),
    colorName: isThroughWall(wallGap) ? 'error' : undefined,
  };
}

function createObstacleFinding(obstacleGap, units) {
  const {obstacle, gapMeters, points} = obstacleGap;
  const {id, kind, solid} = obstacle;
  const {value: label, color: colorName} = describeObstacleGap(
    obstacleGap,
    units,
  );
  const outline = getPrismRing(
    solid,
    kind === 'ceiling' ? solid.minY : solid.maxY,
  );
  return {id, kind, outline, gapMeters, points, label, colorName};
}

/** The annotations of Fit check that lie in the room: each gap, and the surfaces measured. */
export function listRoomAnnotations(
  {wallGaps, obstacleGaps, boxes},
  {units, hasMissingParts},
) {
  const findings = [
    ...wallGaps
      .filter(({isSupporting}) => !isSupporting)
      .map(gap => createWallFinding(gap, units)),
    ...obstacleGaps
      .filter(({status}) => status !== 'supporting')
      .map(gap => createObstacleFinding(gap, units)),
  ];
  const getColor = ({colorName}, clearColor) =>
    darkColors[colorName] ??
    (hasMissingParts ? darkColors.warning : clearColor);
  const getSurfaceColor = finding =>
    finding ? getColor(finding, darkColors.positive) : MARK_COLOR;
  // Walls and ceilings fill the screen, so only one that decides the verdict is coloured,
  // and faintly. It has no outline, which would be drawn across the model.
  const nearest = minBy(findings, finding => finding.gapMeters);
  const backdrops = findings.filter(
    finding =>
      ['wall', 'ceiling'].includes(finding.kind) &&
      (finding === nearest || finding.colorName),
  );
  return [
    ...findings.map(finding =>
      createLineAnnotation(
        finding.points.map(point => createRoomAnchor(point.toArray())),
        {label: finding.label, color: getColor(finding, MARK_COLOR)},
      ),
    ),
    ...backdrops.map(finding =>
      createFillAnnotation(
        [finding.outline],
        getSurfaceColor(finding),
        BACKDROP_OPACITY,
      ),
    ),
    ...backdrops
      .filter(({kind}) => kind === 'wall')
      .map(finding =>
        createWallFootAnnotation(finding, getSurfaceColor(finding)),
      ),
    ...findings
      .filter(({kind}) => kind === 'table')
      .map(finding =>
        createSurfaceAnnotation([finding.outline], getSurfaceColor(finding)),
      ),
    ...boxes.map(box =>
      createBoxAnnotation(
        box,
        getSurfaceColor(findings.find(({id}) => id === box.id)),
      ),
    ),
  ];
}
