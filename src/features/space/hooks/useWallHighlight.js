import {maxBy, minBy} from 'es-toolkit';
import {useMemo} from 'react';

import {darkColors} from '../../../theme';
import {useSurfaceHighlights} from '../../inspection';

const FOOT_LINE_HEIGHT_METERS = 0.025;

function listWallHighlights({normal, outline}) {
  const getTangentOffset = ([x, , z]) => x * normal[2] - z * normal[0];
  const [startX, , startZ] = minBy(outline, getTangentOffset);
  const [endX, , endZ] = maxBy(outline, getTangentOffset);
  const bottomY = Math.min(...outline.map(([, y]) => y));
  const topY = bottomY + FOOT_LINE_HEIGHT_METERS;
  const footLine = [
    [startX, bottomY, startZ],
    [endX, bottomY, endZ],
    [endX, topY, endZ],
    [startX, topY, startZ],
  ];
  return [
    {color: darkColors.referenceWall, polygons: [outline]},
    {color: darkColors.referenceWallFoot, opacity: 1, polygons: [footLine]},
  ];
}

/** Tints the tracked plane `wall`, unless it is null, and draws a line along its foot. */
export function useWallHighlight(scene, wall) {
  const highlights = useMemo(
    () => (wall ? listWallHighlights(wall) : []),
    [wall],
  );
  useSurfaceHighlights(scene, highlights);
}
