import {act} from '@testing-library/react-native';
import {
  listLabelTexts,
  pressButton,
  tapPartPoint,
} from '../__fixtures__/testInspection';
import {getSlider, openMotion, playFrames} from '../__fixtures__/testMotion';

beforeEach(() => jest.useFakeTimers());

test('updates the label of a measurement while a joint moves', async () => {
  const tool = await openMotion();
  pressButton('Measure');
  tapPartPoint(tool, [0.03, -0.02, 0.02], 'Frame');
  tapPartPoint(tool, [0.02, -0.02, 0.02], 'Drawer');
  pressButton('Motion');
  await tool.settleScene();

  act(() => getSlider('Slide').onChange(0.25));
  await playFrames(tool, 375);

  expect(listLabelTexts()).toEqual(['110.0 mm']);
});
