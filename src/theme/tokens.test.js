import {Color} from 'three';

import {darkColors, lightColors} from './tokens';

const TEXT_TOKENS = [
  'label',
  'secondaryLabel',
  'link',
  'positive',
  'warning',
  'error',
];
const SURFACE_TOKENS = ['background', 'card', 'inset'];

// WCAG 2 relative luminance. Color converts sRGB to linear values.
function getLuminance(hexColor) {
  const {r, g, b} = new Color(hexColor);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text has a contrast of 4.5 on every surface', (scheme, colors) => {
  const failingPairs = TEXT_TOKENS.flatMap(text =>
    SURFACE_TOKENS.map(surface => [text, surface]),
  ).filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
