import {screen} from '@testing-library/react-native';

import {modelStatusChanged, originChanged, updatePlacement} from '../../models';
import {pressButton, renderPlacedModel} from '../__fixtures__/testSpaceScreen';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading() {},
}));

test('the size of a partial model is shown as a lower bound', async () => {
  await renderPlacedModel({missingPartCount: 1});
  expect(screen.getByLabelText(/^Models: Gearbox.*≥.300/)).toBeVisible();
});

test('a partial model does not change the pivot of a saved layout', async () => {
  const {dispatchAction, getModel, loadModel} = await renderPlacedModel();
  await dispatchAction(originChanged(null));
  await dispatchAction(
    modelStatusChanged({modelId: getModel().id, missingPartCount: 1}),
  );
  await loadModel({baseHeightMeters: 0.02});
  expect(getModel().placement.pivotPoint.z).toBeCloseTo(-0.05);
});

test.each([
  ['Place at full size', 1],
  ['Keep it smaller', 0.1],
])(
  '"%s" gives a model that grew past 5 m the scale %d',
  async (label, expectedScale) => {
    const {dispatchAction, getModel, loadModel} = await renderPlacedModel();
    await dispatchAction(updatePlacement(getModel().id, {scale: 0.1}));
    await loadModel({lengthMeters: 8, isFullScaleSuspended: true});
    await pressButton(label);
    expect(getModel()).toMatchObject({
      placement: {scale: expectedScale},
      isFullScaleSuspended: false,
    });
  },
);

test('a replaced build is disposed of after the frame that draws its successor', async () => {
  const {controller, getModel, loadModel, services} = await renderPlacedModel();
  const events = [];
  services.modelRegistry
    .getAssets(getModel().id)
    .batchedModel.addEventListener('dispose', () => events.push('dispose'));
  controller.scene.subscribeToFrames(() => events.push('frame'));
  await loadModel();
  expect(events).toEqual(['frame', 'dispose']);
});
