import {act, render, screen} from '@testing-library/react-native';

import {SpaceScene} from '../../../../engine/scene';
import {ExplodePlanningChip} from './ExplodePlanningChip';

const queryChip = () => screen.queryByText('Taking it apart…');

async function renderWhilePlanning(durationMs) {
  jest.useFakeTimers();
  const scene = new SpaceScene();
  jest.spyOn(scene, 'isExplodePlanning').mockReturnValue(true);
  render(<ExplodePlanningChip scene={scene} modelId="model" titleSuffix="" />);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  return scene;
}

test('stays hidden during a short computation', async () => {
  await renderWhilePlanning(300);

  expect(queryChip()).toBeNull();
});

test('is shown until a long computation ends', async () => {
  const scene = await renderWhilePlanning(500);
  expect(queryChip()).toBeOnTheScreen();

  scene.isExplodePlanning.mockReturnValue(false);
  act(() => scene.prepareFrame(0));

  expect(queryChip()).toBeNull();
});
