import {sumBy} from 'es-toolkit';

import {listControlBounds} from '../../../components';
import {getAnchorsMidpoint} from '../../../engine/inspection';
import {layoutLabels} from './layoutLabels';

// Lengths are points.
export const LABEL_STYLE = {
  height: 28,
  paddingX: 8,
  radius: 8,
  fontSize: 16,
  inkColor: '#0B0D12',
};
// The layout needs a label's size before it renders, so its width is estimated.
const DIGIT_WIDTH = 0.52 * LABEL_STYLE.fontSize;
const NARROW_CHARACTERS = ' .,ilt';

/**
 * The result of layoutLabels for `annotations` in the present frame of `scene`, with
 * each one's `text` and `color`. A label's `key` is its annotation's index.
 */
export function layoutSceneLabels(scene, annotations, previousLayout) {
  const {height} = LABEL_STYLE;
  const labels = annotations.flatMap(({label: text, color, anchors}, key) => {
    const worldPoint = text && getAnchorsMidpoint(scene, anchors);
    const point = worldPoint && scene.projectPoint(worldPoint);
    if (!point?.isVisible) {
      return [];
    }
    const width = getLabelWidth(text);
    return [{key, text, color, x: point.x, y: point.y, width, height}];
  });
  return layoutLabels(labels, {
    area: scene.getUncoveredArea(),
    obstacles: listControlBounds(),
    previousLayout,
  });
}

function getCharacterWidth(character) {
  if (NARROW_CHARACTERS.includes(character)) {
    return 0.55 * DIGIT_WIDTH;
  }
  return character === 'm' ? 1.45 * DIGIT_WIDTH : DIGIT_WIDTH;
}

export function getLabelWidth(text) {
  const textWidth = sumBy([...text], getCharacterWidth);
  return Math.ceil(textWidth) + 2 * LABEL_STYLE.paddingX;
}
