import {screen} from '@testing-library/react-native';

import {removeModel, selectModels, useModelLoading} from '../../models';
import {
  pressButton,
  renderPlacedModel,
  SCREEN_CENTER,
} from '../__fixtures__/testSpaceScreen';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading: jest.fn(),
}));

function pinchModel({controller, drawFrame}, pinchRatio) {
  return drawFrame(() => {
    controller.beginTransform();
    controller.updateTransform({pinchRatio});
    controller.endTransform(true);
  });
}

async function renderSelectedLid() {
  const space = await renderPlacedModel();
  await space.tapCenter();
  return space;
}

async function startLidDrag({controller, drawFrame}) {
  controller.beginDrag(SCREEN_CENTER, SCREEN_CENTER);
  for (const x of [220, 240, 260]) {
    await drawFrame(() => controller.updateDrag({...SCREEN_CENTER, x}));
  }
}

async function renderMovedLid() {
  const space = await renderSelectedLid();
  await startLidDrag(space);
  await space.drawFrame(() => space.controller.endDrag(true));
  return space;
}

describe('the 1:1 lock', () => {
  test('shows a toast after a pinch', async () => {
    await pinchModel(await renderPlacedModel(), 0.5);
    expect(screen.getByText('The scale is locked at 1:1.')).toBeVisible();
  });

  test('is set again by the 1:1 chip', async () => {
    const space = await renderPlacedModel();
    await pressButton('Scale');
    await pressButton('Unlock scale');
    await pressButton('1:1 Full');
    await pinchModel(space, 0.5);
    expect(space.getModel().placement.scale).toBe(1);
  });
});

describe('the confirmation above 5 m', () => {
  test('opens before a pinch reaches 1:1', async () => {
    const space = await renderPlacedModel({lengthMeters: 6, isOnDesk: true});
    await pinchModel(space, 20);
    expect(screen.getByText('Place at full size?')).toBeVisible();
    expect(space.getModel().placement.scale).toBe(0.1);
  });

  test('is repeated for a model that is removed and added again', async () => {
    const {addModel, dispatchAction, getModel, loadModel} =
      await renderPlacedModel();
    await addModel('Conveyor');
    await loadModel({lengthMeters: 6});
    await pressButton('Place at full size');
    await dispatchAction(removeModel(getModel().id));
    await addModel('Conveyor');
    await loadModel({lengthMeters: 6});
    expect(screen.getByText('Place at full size?')).toBeVisible();
  });

  test('does not open for exactly 5 m', async () => {
    const {getModel} = await renderPlacedModel({
      lengthMeters: 5,
      isOnDesk: true,
    });
    await pressButton('Scale');
    await pressButton('1:1 Full');
    expect(getModel().placement.scale).toBe(1);
  });

  test.each([
    ['Place at full size', 1],
    ['Keep it smaller', 0.1],
  ])(
    'for a model added at 1:1, answered "%s", gives scale %d',
    async (answer, scale) => {
      const {addModel, loadModel, tapCenter, drawFrame, getModel} =
        await renderPlacedModel();
      await addModel('Conveyor');
      await loadModel({lengthMeters: 6});
      await pressButton(answer);
      await drawFrame(() => {});
      await tapCenter();
      expect(getModel().placement).toMatchObject({
        scale,
        // The tap is on top of the first model.
        offset: {y: expect.closeTo(0.2)},
      });
    },
  );
});

test('Explode is disabled for a single part', async () => {
  await renderPlacedModel({partCount: 1});
  await pressButton('Explode');
  expect(screen.getByRole('adjustable', {name: 'Explode'})).toBeDisabled();
});

describe('a selected part', () => {
  test('plays the selection haptic', async () => {
    const {services} = await renderSelectedLid();
    expect(services.haptics.playSelection).toHaveBeenCalledTimes(1);
  });

  test.each([
    [['Hide'], ['Lid']],
    [['Hide', 'Undo'], []],
    [['Isolate'], ['Base']],
    [['Isolate', 'Show all parts'], []],
  ])(
    'after pressing %j leaves %j hidden',
    async (buttonNames, hiddenPartIds) => {
      const {getModel} = await renderSelectedLid();
      for (const name of buttonNames) {
        await pressButton(name);
      }
      expect(getModel().viewState.hiddenPartIds).toEqual(hiddenPartIds);
    },
  );

  test('is dragged without a store update or a render of the screen', async () => {
    const space = await renderSelectedLid();
    const state = space.store.getState();
    // The screen calls this hook on every render.
    useModelLoading.mockClear();
    await startLidDrag(space);
    expect(space.store.getState()).toBe(state);
    expect(useModelLoading).not.toHaveBeenCalled();
  });
});

describe('a moved part', () => {
  test.each(['Put back', 'Reset'])('returns with "%s"', async buttonName => {
    const {getModel} = await renderMovedLid();
    await pressButton(buttonName);
    expect(getModel().viewState.partTransforms).toEqual({});
  });

  test('keeps its move when it is held and put back', async () => {
    const {controller, drawFrame, getModel} = await renderMovedLid();
    const {partTransforms} = getModel().viewState;
    await drawFrame(() =>
      controller.handleLongPress({...SCREEN_CENTER, x: 260}),
    );
    expect(screen.getByText('Holding Lid')).toBeVisible();
    await pressButton('Put back');
    expect(getModel().viewState.partTransforms).toEqual(partTransforms);
  });

  test('is moved again by undoing Reset', async () => {
    const {getModel} = await renderMovedLid();
    const {Lid: transform} = getModel().viewState.partTransforms;
    await pressButton('Reset');
    await pressButton('Undo');
    expect(getModel().viewState.partTransforms.Lid.translation).toEqual(
      transform.translation,
    );
  });
});

describe('Remove', () => {
  async function renderRemoval() {
    const {addModel, store} = await renderPlacedModel();
    await addModel('Second');
    await pressButton(/^Models: /);
    jest.spyOn(Date, 'now').mockReturnValue(1000);
    await pressButton('Remove Gearbox');
    return () =>
      selectModels(store.getState()).map(model => model.elementRef.name);
  }

  afterEach(() => Date.now.mockRestore());

  test.each([
    [200, ['Second']],
    [1000, []],
  ])('pressed again after %d ms leaves %j', async (delayMs, expectedNames) => {
    const listNames = await renderRemoval();
    Date.now.mockReturnValue(1000 + delayMs);
    await pressButton('Remove Second');
    expect(listNames()).toEqual(expectedNames);
  });

  test('offers Undo', async () => {
    const listNames = await renderRemoval();
    await pressButton('Undo');
    expect(listNames()).toEqual(['Gearbox', 'Second']);
  });
});
