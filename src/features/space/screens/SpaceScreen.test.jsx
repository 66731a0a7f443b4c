import {Canvas} from '@react-three/fiber/native';
import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_PLACEMENT} from 'dryfit-functions/shared/layoutSchema';

import {
  applySharedLayout,
  leaveSharedLayout,
  originChanged,
  selectOrigin,
  selectSharedLayout,
} from '../../models';
import {modelStatusChanged} from '../../models/state/loadStatusSlice';
import {
  pressButton,
  renderPlacedModel,
  renderSpace,
} from '../__fixtures__/testSpaceScreen';

jest.mock('@react-three/fiber/native', () => ({Canvas: () => null}));
jest.mock('../../models', () => ({
  ...jest.requireActual('../../models'),
  useModelLoading() {},
}));

describe('the camera', () => {
  test('is requested while its permission is undetermined', async () => {
    const {services} = await renderSpace({cameraStatus: 'undetermined'});
    expect(services.permissions.requestCamera).toHaveBeenCalledTimes(1);
  });

  test('starts when the user returns from allowing it in the settings', async () => {
    const {services, foreground, drawFrame} = await renderSpace({
      cameraStatus: 'denied',
    });
    expect(screen.getByText('Dryfit needs the camera')).toBeVisible();
    await drawFrame(() => foreground.setValue(false));
    services.permissions.getCameraStatus.mockResolvedValue('granted');
    await drawFrame(() => foreground.setValue(true));
    expect(screen.getByText('Looking for a surface')).toBeVisible();
  });

  test('offers the 3D view when AR does not start', async () => {
    const {drawFrame, loadModel, publishTracking} = await renderSpace();
    await loadModel();
    await drawFrame(() => publishTracking('status', 'unavailable'));
    expect(screen.getByText('AR couldn’t start')).toBeVisible();
    await pressButton('View in 3D instead');
    expect(screen.getByLabelText('Tools')).toBeVisible();
  });

  test('delays the canvas until access is decided', async () => {
    let resolveStatus;
    const {drawFrame} = await renderSpace({
      cameraStatus: new Promise(resolve => (resolveStatus = resolve)),
    });
    expect(screen.UNSAFE_queryByType(Canvas)).toBeNull();
    await drawFrame(() => resolveStatus('granted'));
    expect(screen.UNSAFE_queryByType(Canvas)).not.toBeNull();
  });

  test('stays mounted through the 3D view and a sheet', async () => {
    const {services} = await renderPlacedModel();
    const cameraView = screen.UNSAFE_getByType(services.tracking.CameraView);
    await pressButton('View in 3D');
    await pressButton(/^Models: /);
    expect(
      screen.UNSAFE_getByType(services.tracking.CameraView) === cameraView,
    ).toBe(true);
  });
});

describe('coaching', () => {
  test.each([
    ['tooDark', 'Too dark'],
    ['tooFast', 'Too fast'],
    ['lowDetail', 'No surface in view'],
  ])('for the status %s shows "%s"', async (status, title) => {
    const {drawFrame, publishTracking} = await renderSpace();
    await drawFrame(() => publishTracking('status', status));
    expect(screen.getByText(title)).toBeVisible();
  });

  test('shows the download progress', async () => {
    const {dispatchAction, getModel} = await renderSpace();
    await dispatchAction(
      modelStatusChanged({
        modelId: getModel().id,
        state: 'updating',
        isStreaming: true,
        partCount: 10,
        missingPartCount: 6,
      }),
    );
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 40});
  });

  test('returns when tracking restarts in a new world frame', async () => {
    const {drawFrame, publishTracking, detectFloor} = await renderPlacedModel();
    await drawFrame(() => publishTracking('pose', null));
    await detectFloor();
    expect(screen.getByText('Tap to place')).toBeVisible();
  });
});

describe('a design that grows below its surface', () => {
  const DEEPER_MODEL = {baseHeightMeters: 0.3};

  test('keeps its pivot during a live update', async () => {
    const {getModel, loadModel} = await renderPlacedModel();
    await loadModel(DEEPER_MODEL);
    expect(getModel().placement.pivotPoint.z).toBeCloseTo(-0.05);
  });

  test('rests on the surface when its layout is placed again', async () => {
    const {dispatchAction, getModel, loadModel} = await renderPlacedModel();
    await dispatchAction(originChanged(null));
    await loadModel(DEEPER_MODEL);
    expect(getModel().placement.pivotPoint.z).toBeCloseTo(-0.15);
  });
});

describe('notices', () => {
  test('include lost tracking', async () => {
    const {drawFrame, publishTracking} = await renderPlacedModel();
    await drawFrame(() => publishTracking('status', 'tooDark'));
    expect(screen.getByText('Tracking lost. Turn on a light.')).toBeVisible();
  });

  test('include reduced detail', async () => {
    await renderPlacedModel({isDetailReduced: true});
    expect(screen.getByText(/^Detail is reduced/)).toBeVisible();
  });
});

test('an arrow names a model that is out of view', async () => {
  const {drawFrame, publishTracking} = await renderPlacedModel();
  expect(screen.queryByLabelText('Gearbox is off screen')).toBeNull();
  await drawFrame(() =>
    publishTracking('pose', {position: [0, 1.5, 0], quaternion: [0, 0, 0, 1]}),
  );
  expect(screen.getByLabelText('Gearbox is off screen')).toBeVisible();
});

test('Retry loads a failed model again', async () => {
  const {dispatchAction, getModel} = await renderSpace();
  await dispatchAction(
    modelStatusChanged({
      modelId: getModel().id,
      state: 'failed',
      errorCode: 'model/corrupt-export',
    }),
  );
  await pressButton('Retry');
  expect(getModel().state).toBe('loading');
});

test('the 3D view keeps the screen awake until it closes', async () => {
  const {services, allowSleep} = await renderPlacedModel();
  await pressButton('View in 3D');
  expect(services.screenLock.preventSleep).toHaveBeenCalledTimes(1);
  await pressButton('View in the room');
  expect(allowSleep).toHaveBeenCalledTimes(1);
});

test('the 3D view places a model that follows a failed one', async () => {
  const {addModel, dispatchAction, getModel, loadModel, services} =
    await renderSpace();
  await loadModel();
  const modelId = getModel().id;
  await dispatchAction(dispatch => {
    services.modelRegistry.setAssets(modelId, null);
    dispatch(
      modelStatusChanged({
        modelId,
        state: 'failed',
        errorCode: 'cad/no-access',
      }),
    );
  });
  await addModel('Second');
  await loadModel();
  await pressButton('View in 3D');
  expect(getModel().placement.offset).toEqual({x: 0, y: 0, z: 0});
});

test('Android back closes the sheet, then the selection, then navigates', async () => {
  const {services, tapCenter, pressBack} = await renderPlacedModel();
  await tapCenter();
  await pressButton(/^Models: /);
  await pressBack();
  expect(screen.getByText('Lid')).toBeVisible();
  await pressBack();
  expect(screen.queryByText('Lid')).toBeNull();
  expect(services.backButton.listeners.size).toBe(0);
});

describe('the model list', () => {
  async function openModelList() {
    const space = await renderPlacedModel();
    await pressButton(/^Models: /);
    return space;
  }

  test('turns the model onto its back', async () => {
    const {getModel} = await openModelList();
    await pressButton('Turn');
    fireEvent.press(screen.getByRole('radio', {name: 'Back'}));
    expect(getModel().placement).toMatchObject({
      upAxis: '-y',
      pivotPoint: {y: expect.closeTo(0.1)},
    });
  });

  test('keeps the placement when "Place again" is cancelled', async () => {
    const {getModel} = await openModelList();
    const {offset} = getModel().placement;
    await pressButton('Place again');
    await pressButton('Cancel');
    expect(getModel().placement.offset).toBe(offset);
  });

  test('rejects a fifth model', async () => {
    const {addModel} = await openModelList();
    for (const name of ['Second', 'Third', 'Fourth']) {
      await addModel(name);
    }
    await pressButton('Add a model');
    expect(screen.getByText('Remove a model first.')).toBeVisible();
  });
});

describe('a guest', () => {
  async function renderGuest() {
    const space = await renderPlacedModel();
    await space.dispatchAction(
      applySharedLayout(selectSharedLayout(space.store.getState())),
    );
    return space;
  }

  test('places their own origin without changing the layout', async () => {
    const {store, getModel, tapCenter} = await renderGuest();
    const model = getModel();
    await tapCenter();
    expect(selectOrigin(store.getState())).toMatchObject({source: 'tap'});
    expect(getModel()).toBe(model);
  });

  test('has no control that edits the layout', async () => {
    const {tapCenter} = await renderGuest();
    await tapCenter();
    await tapCenter();
    expect(screen.getByText('Lid')).toBeVisible();
    expect(
      screen.queryByRole('button', {
        name: /^(Scale|Explode|Reset|Hide|Isolate)$/,
      }),
    ).toBeNull();
  });

  test('sees "Loading" until the host has a scale', async () => {
    const {store, dispatchAction} = await renderGuest();
    const layout = selectSharedLayout(store.getState());
    await dispatchAction(
      applySharedLayout({
        ...layout,
        models: [{...layout.models[0], placement: DEFAULT_PLACEMENT}],
      }),
    );
    expect(screen.getByLabelText('Models: Gearbox, Loading')).toBeVisible();
  });

  test('is prompted to wait until the host has placed the model', async () => {
    const {dispatchAction, detectFloor, loadModel, store} = await renderSpace();
    await detectFloor();
    await loadModel();
    await dispatchAction(
      applySharedLayout(selectSharedLayout(store.getState())),
    );
    expect(screen.getByText('Waiting for the host')).toBeVisible();
  });

  test('returns to Documents when the session ends', async () => {
    const {dispatchAction, navigation} = await renderGuest();
    await dispatchAction(leaveSharedLayout());
    expect(navigation.popToTop).toHaveBeenCalledTimes(1);
  });
});
