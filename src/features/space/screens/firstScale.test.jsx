import {screen} from '@testing-library/react-native';

import {
  applySharedLayout,
  originChanged,
  selectModels,
  selectSharedLayout,
  updatePlacement,
} from '../../models';
import {pressButton, renderSpace} from '../__fixtures__/testSpaceScreen';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading() {},
}));

async function renderFloorPreview(lengthMeters = 2) {
  const space = await renderSpace();
  await space.detectFloor();
  await space.loadModel({lengthMeters});
  return {...space, getScale: () => space.getModel().placement.scale};
}

test('the preview and the top bar show the scale of the aimed surface', async () => {
  const {detectDesk} = await renderFloorPreview();
  expect(screen.getByLabelText('1:1 Full')).toBeSelected();
  expect(screen.getByLabelText(/^Models: Gearbox, 1:1 Full/)).toBeVisible();
  await detectDesk();
  expect(screen.getByLabelText('1:4')).toBeSelected();
  expect(screen.getByLabelText(/^Models: Gearbox, 1:4/)).toBeVisible();
});

test('a 2 m model lands at 1:1 on a floor', async () => {
  const {getScale, tapCenter} = await renderFloorPreview();
  await tapCenter();
  expect(getScale()).toBe(1);
});

test('a 2 m model lands at 1:4 on a desk', async () => {
  const {detectDesk, getScale, tapCenter} = await renderFloorPreview();
  await detectDesk();
  await tapCenter();
  expect(getScale()).toBe(0.25);
});

test('a model that was first viewed in 3D lands at 1:1 on a floor', async () => {
  const {getScale, tapCenter} = await renderFloorPreview();
  await pressButton('View in 3D');
  await pressButton('View in the room');
  await tapCenter();
  expect(getScale()).toBe(1);
});

test('a model that awaits placement takes the scale of the first', async () => {
  const {addModel, loadModel, store, tapCenter} = await renderFloorPreview();
  await addModel('Second');
  await loadModel();
  await tapCenter();
  expect(selectModels(store.getState())[1].placement.scale).toBe(1);
});

describe('a floor keeps a scale that', () => {
  test('is chosen on the preview', async () => {
    const {getScale, tapCenter} = await renderFloorPreview();
    await pressButton('1:4');
    await tapCenter();
    expect(getScale()).toBe(0.25);
  });

  test('was chosen on an earlier visit', async () => {
    const space = await renderFloorPreview();
    await space.dispatchAction(
      updatePlacement(space.getModel().id, {scale: 0.1}),
    );
    await space.tapCenter();
    expect(space.getScale()).toBe(0.1);
  });

  test('was saved on a desk', async () => {
    const space = await renderFloorPreview();
    await space.detectDesk();
    await space.tapCenter();
    await space.dispatchAction(originChanged(null));
    await space.detectFloor();
    await space.tapCenter();
    expect(space.getScale()).toBe(0.25);
  });
});

describe('a model over 5 m', () => {
  test.each([
    ['Place at full size', 1],
    ['Keep it smaller', 0.1],
  ])('on a floor, answered "%s", has scale %d', async (answer, scale) => {
    const {getScale, tapCenter} = await renderFloorPreview(6);
    await tapCenter();
    expect(getScale()).toBe(0.1);
    await pressButton(answer);
    expect(getScale()).toBe(scale);
  });

  test('needs one confirmation after the 1:1 chip of the preview', async () => {
    const {drawFrame, getModel, tapCenter} = await renderFloorPreview(6);
    await pressButton('1:1 Full');
    await pressButton('Place at full size');
    await drawFrame(() => {});
    await tapCenter();
    expect(screen.queryByText('Place at full size?')).toBeNull();
    expect(getModel().placement).toMatchObject({scale: 1, offset: {x: 0}});
  });
});

test('the preview of a guest has no scale chips', async () => {
  const {dispatchAction, store, tapCenter} = await renderFloorPreview();
  await tapCenter();
  await dispatchAction(applySharedLayout(selectSharedLayout(store.getState())));
  expect(screen.getByText('Tap to place')).toBeVisible();
  expect(screen.queryByLabelText('1:4')).toBeNull();
});
