import {useMemo} from 'react';

import {darkColors} from '../../../theme';
import {createWallFootAnnotation, useSurfaceHighlights} from '../../inspection';

function listWallHighlights(wall) {
  return [
    {color: darkColors.referenceWall, polygons: [wall.outline]},
    createWallFootAnnotation(wall, darkColors.referenceWallFoot),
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
