import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {Vector3} from 'three';

import {
  createTest3dView,
  expectVectorCloseTo,
} from '../../../../engine/scene/__fixtures__/testScene';
import {renderWithProviders} from '../../../../__fixtures__/testProviders';
import {selectProjection} from '../../../preferences';
import {sessionReducer} from '../../../session';
import {followedUserChanged} from '../../../session/state/sessionSlice';
import {ViewControls} from './ViewControls';

async function renderControls() {
  const view = await createTest3dView();
  const onRender = jest.fn();
  const {store} = renderWithProviders(
    <Profiler id="controls" onRender={onRender}>
      <ViewControls scene={view.scene} availableHeight={600} />
    </Profiler>,
    {reducers: {session: sessionReducer}},
  );
  // The icon font loads asynchronously.
  await act(async () => {});

  function getViewDirection() {
    view.drawUntilIdle();
    return view.scene.getCamera().getWorldDirection(new Vector3());
  }
  return {...view, store, onRender, getViewDirection};
}

function tapCube(locationX, locationY) {
  const cube = screen.getByLabelText('View cube');
  fireEvent(cube, 'pressIn', {nativeEvent: {locationX, locationY}});
  fireEvent.press(cube);
}

function chooseOption(label) {
  fireEvent.press(screen.getByLabelText(/^View options: /));
  fireEvent.press(screen.getByLabelText(label));
}

test.each([
  ['top', [46, 10], [0, -1, 0]],
  ['front', [20, 70], [0, 0, -1]],
  ['right', [85, 55], [-1, 0, 0]],
])('a tap beside the %s face turns to it', async (_name, point, direction) => {
  const {getViewDirection} = await renderControls();
  tapCube(...point);
  expectVectorCloseTo(getViewDirection(), direction);
});

test('a tap on a head-on face opens the menu', async () => {
  const {drawUntilIdle} = await renderControls();
  tapCube(20, 70);
  drawUntilIdle();
  tapCube(46, 46);
  expect(screen.getByLabelText('Back view')).toBeOnTheScreen();
});

test('a screen-reader action turns to a hidden face', async () => {
  const {getViewDirection} = await renderControls();
  fireEvent(screen.getByLabelText('View cube'), 'accessibilityAction', {
    nativeEvent: {actionName: 'bottom'},
  });
  expectVectorCloseTo(getViewDirection(), [0, 1, 0]);
});

test('the menu turns to a hidden face', async () => {
  const {getViewDirection} = await renderControls();
  chooseOption('Left view');
  expectVectorCloseTo(getViewDirection(), [1, 0, 0]);
});

test('the menu stores the projection', async () => {
  const {store} = await renderControls();
  chooseOption('Orthographic');
  expect(selectProjection(store.getState())).toBe('orthographic');
});

test('a turning camera causes no React render', async () => {
  const {scene, drawUntilIdle, onRender} = await renderControls();
  onRender.mockClear();
  await act(async () => {
    scene.showStandardView('back');
    drawUntilIdle();
  });
  expect(onRender).not.toHaveBeenCalled();
});

test('the cube is absent while following a participant', async () => {
  const {store} = await renderControls();
  await act(async () => store.dispatch(followedUserChanged('user-2')));
  expect(screen.queryByLabelText('View cube')).toBeNull();
});
