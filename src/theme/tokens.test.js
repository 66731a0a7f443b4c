import {PARTICIPANT_COLORS} from 'dryfit-functions/shared/participantColors';
import {Color, SRGBColorSpace} from 'three';

import {getThumbnailGradient} from './gradients';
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
const RESERVED_TOKENS = ['primary', 'comment', 'positive', 'error'];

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

function getHueDistanceDegrees(...hexColors) {
  const [first, second] = hexColors.map(
    hexColor => new Color(hexColor).getHSL({}, SRGBColorSpace).h * 360,
  );
  return 180 - Math.abs(Math.abs(first - second) - 180);
}

test.each(RESERVED_TOKENS)(
  'no participant colour is within 25° of the hue of %s',
  token => {
    const similarColors = PARTICIPANT_COLORS.filter(
      color => getHueDistanceDegrees(color, darkColors[token]) < 25,
    );
    expect(similarColors).toEqual([]);
  },
);

test.each(['changedPart', 'movedPart'])(
  '%s is at least 25° from the hue of every other meaning',
  token => {
    const similarTokens = [
      ...RESERVED_TOKENS,
      'changedPart',
      'movedPart',
    ].filter(
      other => getHueDistanceDegrees(darkColors[other], darkColors[token]) < 25,
    );
    expect(similarTokens).toEqual([token]);
  },
);

test('markers and avatars carry their text at a contrast of 4.5', () => {
  const colorPairs = [
    [darkColors.comment, darkColors.onComment],
    ...PARTICIPANT_COLORS.map(color => [color, darkColors.onPrimary]),
  ];
  expect(colorPairs.filter(pair => getContrastRatio(...pair) < 4.5)).toEqual(
    [],
  );
});

test('thumbnails have four gradients, on which black has a contrast of 12', () => {
  const gradients = new Set([...'abcdefgh'].map(getThumbnailGradient));
  expect(gradients.size).toBe(4);
  const darkStops = [...gradients]
    .flat()
    .filter(color => getContrastRatio(color, '#000000') < 12);
  expect(darkStops).toEqual([]);
});
