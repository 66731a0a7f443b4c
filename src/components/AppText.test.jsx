import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {typography} from '../theme';
import {AppText} from './AppText';
import {FontScaleLimit} from './FontScaleLimit';

const VARIANTS = ['title', 'heading', 'readout', 'body', 'secondary', 'label'];
// The last is iOS's largest accessibility size.
const FONT_SCALES = [1.15, 1.3, 1.5, 1.8, 2, 3.571];

function setWindowWidth(width) {
  Dimensions.set({window: {width, height: 844, scale: 3, fontScale: 1}});
}

function renderVariants(surface, width = 390) {
  setWindowWidth(width);
  render(
    <FontScaleLimit surface={surface}>
      {VARIANTS.map(variant => (
        <AppText key={variant} variant={variant}>
          {variant}
        </AppText>
      ))}
    </FontScaleLimit>,
  );
}

function getFontSize(variant, fontScale) {
  const {maxFontSizeMultiplier} = screen.getByText(variant).props;
  return (
    typography[variant].fontSize * Math.min(fontScale, maxFontSizeMultiplier)
  );
}

test.each([
  ['screen', 390, 30],
  ['screen', 820, 30],
  ['screen', 320, 24.6],
  ['sheet', 390, 24],
  ['panel', 390, 19.5],
  ['panel', 280, 15],
])(
  'body text on a %s %i pt wide grows to %f pt',
  (surface, width, expected) => {
    renderVariants(surface, width);
    expect(getFontSize('body', FONT_SCALES.at(-1))).toBeCloseTo(expected, 1);
  },
);

test.each(['screen', 'sheet', 'panel'])(
  'on a %s no font scale reduces the step from a variant to the next',
  surface => {
    renderVariants(surface);
    const getStepPoints = (index, fontScale) =>
      Math.round(
        getFontSize(VARIANTS[index], fontScale) -
          getFontSize(VARIANTS[index + 1], fontScale),
      );
    const failingVariants = VARIANTS.slice(0, -1).filter((_variant, index) =>
      FONT_SCALES.some(
        fontScale => getStepPoints(index, fontScale) < getStepPoints(index, 1),
      ),
    );
    expect(failingVariants).toEqual([]);
  },
);

test.each([
  [1.15, 1.15],
  [1.5, 1.3],
])(
  'on a panel, a maxFontSizeMultiplier of %f applies as %f',
  (multiplier, expected) => {
    setWindowWidth(390);
    render(
      <FontScaleLimit surface="panel">
        <AppText maxFontSizeMultiplier={multiplier}>Done</AppText>
      </FontScaleLimit>,
    );
    expect(screen.getByText('Done').props.maxFontSizeMultiplier).toBe(expected);
  },
);
