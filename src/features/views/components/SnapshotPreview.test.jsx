import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppError} from 'dryfit-functions/shared/AppError';
import {NativeModules} from 'react-native';

import {createMate} from '../../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {remoteMeasurementsChanged, SvgLabels} from '../../inspection';
import {
  createCad,
  LONG_EDGE,
  tapPartPoint,
} from '../../inspection/__fixtures__/testInspection';
import {
  createCabinet,
  FRONT_CENTER,
  getPartCenter,
  PARTS,
  playFrames,
} from '../../inspection/__fixtures__/testMotion';
import {undoTap} from '../../inspection/measure/measurementThunks';
import {applySharedLayout, selectSharedLayout} from '../../models';
import {loadActiveModel} from '../../models/__fixtures__/testStore';
import {listCaptionLines} from '../../snapshots';
import {
  advanceTime,
  listViewNames,
  pressButtons,
  renderFitCheck,
  renderViews,
} from '../__fixtures__/testViews';
import {selectOpenViews} from '../viewSelectors';

const DISK_FULL_ERROR = new AppError('storage/full', 'ENOSPC');

/** Lets the decoding of the open preview time out. */
async function waitForPicture() {
  await advanceTime(3000);
  await advanceTime(10);
}

async function pressSnapshot() {
  await pressButtons('Close tools', 'Snapshot');
  await waitForPicture();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(NativeModules.RNSVGSvgViewModule, 'toDataURL')
    .mockImplementation((_handle, _options, callback) =>
      callback('iVBORw0KGgo'),
    );
});

describe('Snapshot', () => {
  test('saves a view under the typed name', async () => {
    const {store} = await renderViews();
    await pressSnapshot();

    fireEvent.changeText(screen.getByLabelText('Name'), ' Lid  off ');
    await pressButtons('Done');

    expect(listViewNames(store)).toEqual(['Lid off']);
  });

  test('shows the cause of a failed capture', async () => {
    const {services} = await renderViews();
    jest.spyOn(services.files, 'importFile').mockRejectedValue(DISK_FULL_ERROR);

    await pressButtons('Close tools', 'Snapshot');

    expect(
      screen.getByText(/^No snapshot was taken\. .*out of space/),
    ).toBeOnTheScreen();
  });

  test('saves on Retry after a full disk', async () => {
    const {services, store} = await renderViews();
    jest
      .spyOn(services.files, 'writeBase64')
      .mockRejectedValueOnce(DISK_FULL_ERROR);
    await pressSnapshot();

    await pressButtons('Retry');

    expect(listViewNames(store)).toEqual(['View 1']);
  });

  test('of a guest is shared without being saved', async () => {
    const {services, store} = await renderViews();
    act(() =>
      store.dispatch(applySharedLayout(selectSharedLayout(store.getState()))),
    );
    await pressSnapshot();

    await pressButtons('Share');

    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
    expect(store.getState().views.viewsById).toEqual({});
  });

  test('holds the verdict while Fit check is open', async () => {
    const app = await renderFitCheck();

    const {fitResult} = await app.takeSnapshot();

    expect(fitResult).toMatchObject({
      title: '60.0 mm clear',
      color: 'positive',
    });
  });

  test('lists the value of another participant’s measurement', async () => {
    const app = await renderViews();
    tapPartPoint(app, LONG_EDGE);
    const [measurement] = (await app.takeSnapshot()).measurements;
    act(() => {
      app.store.dispatch(undoTap());
      app.store.dispatch(
        remoteMeasurementsChanged([{measurement, color: '#F5DC51'}]),
      );
    });

    const {measurementRows} = await app.takeSnapshot();

    expect(measurementRows).toMatchObject([{value: '40.0 mm'}]);
  });

  test('of a partly loaded model counts the missing parts in its caption', async () => {
    const {store, takeSnapshot} = await renderViews();
    act(() => loadActiveModel(store, {missingPartCount: 1}));

    const [line] = listCaptionLines(await takeSnapshot());

    expect(line).toMatch(/ · 1 part not loaded$/);
  });
});

describe('Snapshot during Play', () => {
  /** Measures from the frame's front to that of the drawer, which slides forwards. */
  async function captureDuringPlay() {
    const slide = createMate('Slide', 'SLIDER', ['Drawer', 'Frame'], {
      zAxis: [0, -1, 0],
      limits: {limitZMin: 0, limitZMax: 0.08},
    });
    const app = await renderViews({
      models: [{parts: PARTS, definition: createCabinet([slide])}],
      services: {cad: createCad([])},
    });
    tapPartPoint(app, FRONT_CENTER, 'Frame');
    tapPartPoint(app, FRONT_CENTER, 'Drawer');
    await pressButtons('Motion');
    await app.settleScene();
    await pressButtons('Play Slide');
    await playFrames(app, 1000);
    let travelMeters;
    app.scene.captureImage = async () => {
      travelMeters = -getPartCenter(app, 'Drawer')[1];
      return 'cache://canvas.png';
    };
    await pressButtons('Snapshot');
    await playFrames(app, 500);
    await waitForPicture();
    const [view] = selectOpenViews(app.store.getState());
    return {travelMeters, view};
  }

  test('stores the pose of its picture', async () => {
    const {travelMeters, view} = await captureDuringPlay();

    expect(view.models[0].viewState.mateValues).toEqual({
      'Slide:SLIDER': [expect.closeTo(travelMeters, 4)],
    });
  });

  test('labels a measurement with its value in that pose', async () => {
    const {travelMeters} = await captureDuringPlay();

    expect(screen.UNSAFE_getByType(SvgLabels).props.labels).toMatchObject([
      {text: `${(travelMeters * 1000).toFixed(1)} mm`},
    ]);
  });
});
