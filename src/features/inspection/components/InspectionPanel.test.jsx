import {act, screen} from '@testing-library/react-native';
import {WALL} from '../../../engine/scene/__fixtures__/testScene';
import {
  applySharedLayout,
  originChanged,
  resetModel,
  selectSharedLayout,
} from '../../models';
import {
  BLOCK,
  createVersion,
  getButton,
  openTool,
  pressButton,
  TWO_VERSIONS,
} from '../__fixtures__/testInspection';

beforeEach(() => jest.useFakeTimers());

test('X-ray makes the model translucent', async () => {
  const {batchedModel} = await openTool('Measure');

  pressButton('X-ray');

  expect(batchedModel.isXray).toBe(true);
});

test('X-ray is in the layout that a host shares', async () => {
  const {store} = await openTool('Measure');

  pressButton('X-ray');

  expect(selectSharedLayout(store.getState()).models[0].viewState.isXray).toBe(
    true,
  );
});

test('Reset leaves none of several models in X-ray', async () => {
  const {store, getModels} = await openTool('Measure', {models: TWO_VERSIONS});
  const listXrayStates = () => getModels().map(model => model.viewState.isXray);
  pressButton('X-ray');
  expect(listXrayStates()).toEqual([false, true]);

  act(() => store.dispatch(resetModel(getModels()[1].id)));

  expect(listXrayStates()).toEqual([false, false]);
  expect(getButton('X-ray')).not.toBeSelected();
});

test('a guest can turn X-ray on for their own phone', async () => {
  const {batchedModel, store} = await openTool('Measure');
  act(() =>
    store.dispatch(applySharedLayout(selectSharedLayout(store.getState()))),
  );

  pressButton('X-ray');

  expect(batchedModel.isXray).toBe(true);
});

describe('Fit check', () => {
  test('gives the footprint of the side that touches the surface', async () => {
    await openTool('Fit check', {
      models: [{parts: [BLOCK], layout: {upAxis: '-y'}}],
    });

    expect(screen.getByLabelText('Footprint: 40 × 20 mm')).toBeOnTheScreen();
  });

  test('offers full size at another scale', async () => {
    const {onRequestFullScale, modelId} = await openTool('Fit check', {
      models: [{parts: [BLOCK], layout: {scale: 0.1}}],
    });

    pressButton('Check walls at 1:1');

    expect(onRequestFullScale).toHaveBeenCalledWith(modelId);
  });

  test('measures to a wall that tracking finds later', async () => {
    const {scene, store, settleScene} = await openTool('Fit check', {
      models: [{parts: [{...BLOCK, size: [1, 1, 1]}]}],
    });
    act(() =>
      store.dispatch(originChanged({position: [0, 0, 0], headingDegrees: 0})),
    );
    await settleScene();
    expect(screen.getByText('No wall found yet')).toBeOnTheScreen();

    scene.setPlanes([WALL]);
    await settleScene();

    expect(screen.getByLabelText('Wall ahead: ≈ 150 cm')).toBeOnTheScreen();
  });

  test('does not measure between models at different scales', async () => {
    await openTool('Fit check', {
      models: [TWO_VERSIONS[0], {...TWO_VERSIONS[1], layout: {scale: 0.25}}],
    });

    expect(
      screen.getByLabelText('Jig · V10: Not at the same scale'),
    ).toBeOnTheScreen();
  });

  test('highlights a collision only while it is open', async () => {
    const {batchedModel} = await openTool('Fit check', {
      models: [TWO_VERSIONS[0], createVersion('V9', [BLOCK], 0.01)],
    });
    expect(batchedModel.isXray).toBe(true);

    pressButton('Measure');

    expect(batchedModel.isXray).toBe(false);
  });
});
