import {act, screen} from '@testing-library/react-native';
import {WALL} from '../../../engine/scene/testScene';
import {AppError} from '../../../errors';
import {
  applySharedLayout,
  originChanged,
  removeModel,
  selectSelection,
  selectSharedLayout,
} from '../../models';
import {changeActiveModel, createCadId} from '../../models/testStore';
import {selectComparison} from '../inspectionSlice';
import {
  BLOCK,
  getButton,
  pressButton,
  renderInspection,
} from '../testInspection';
import {InspectionPanel} from './InspectionPanel';

const TOP_FRONT_EDGE = [0, -0.015, 0.01];
const PIN = {name: 'Pin', size: [0.01, 0.01, 0.01], position: [0.05, 0, 0]};

function createVersion(versionName, parts, x) {
  return {
    parts,
    elementRef: {versionName, versionId: createCadId(versionName)},
    layout: {offset: {x, y: 0, z: 0}},
  };
}

const TWO_VERSIONS = [
  createVersion('V10', [BLOCK], 0),
  createVersion('V9', [BLOCK, PIN], 1),
];

async function openTool(toolName, options) {
  const handlers = {onAddModel: jest.fn(), onRequestFullScale: jest.fn()};
  const inspection = await renderInspection(
    scene => <InspectionPanel scene={scene} {...handlers} />,
    options,
  );
  pressButton(toolName);
  await inspection.settleScene();
  const [{id: modelId}] = inspection.getModels();
  return {
    ...inspection,
    ...handlers,
    modelId,
    batchedModel: inspection.scene.getBatchedModel(modelId),
  };
}

function tapBlock({scene, modelId}, partPoint) {
  const worldPoint = scene.getPartWorldPoint({
    modelId,
    partId: 'Block',
    partPoint,
  });
  act(() => scene.tapHandler(scene.projectPoint(worldPoint)));
}

beforeEach(() => jest.useFakeTimers());

describe('Measure', () => {
  test('switches the readout and the label to inches', async () => {
    tapBlock(await openTool('Measure'), TOP_FRONT_EDGE);

    pressButton('Switch to inches');

    expect(screen.getAllByText('1.575 in')).toHaveLength(2);
  });

  test('drops a measurement when CAD changes its model', async () => {
    const inspection = await openTool('Measure');
    tapBlock(inspection, TOP_FRONT_EDGE);

    await inspection.loadParts(inspection.modelId, [BLOCK]);

    expect(screen.getByText('Tap to measure')).toBeOnTheScreen();
  });

  test('gives taps back to selection when another tool opens', async () => {
    const {scene} = await openTool('X-ray');

    expect(scene.tapHandler).toBeNull();
  });
});

describe('Section', () => {
  test('puts the section in the layout that a host shares', async () => {
    const {store} = await openTool('Section');

    pressButton('Section on Z');

    expect(selectSharedLayout(store.getState()).models[0].section).toEqual({
      axis: 'z',
      position: 0.5,
      isFlipped: false,
    });
  });

  test('flips the side that is kept', async () => {
    const {batchedModel} = await openTool('Section');

    pressButton('Section on Z');
    pressButton('Flip');

    expect(batchedModel.sectionPlane.normal.z).toBe(1);
  });

  test('gives a guest no controls', async () => {
    const {store} = await openTool('Section');

    act(() =>
      store.dispatch(applySharedLayout(selectSharedLayout(store.getState()))),
    );

    expect(
      screen.getByText('The host sets the section for everyone'),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Section on Z'})).toBeNull();
  });
});

test('X-ray makes the model translucent', async () => {
  const {batchedModel} = await openTool('X-ray');

  pressButton('See-through');

  expect(batchedModel.isXray).toBe(true);
});

describe('Compare', () => {
  test('offers to add a version when there is only one', async () => {
    const {onAddModel} = await openTool('Compare');

    pressButton('Add a version');

    expect(onAddModel).toHaveBeenCalled();
  });

  test('frames a removed part in the older version', async () => {
    const {store, getModels} = await openTool('Compare', {
      models: TWO_VERSIONS,
    });

    pressButton('Removed: Pin');

    expect(selectSelection(store.getState())).toMatchObject({
      modelId: getModels()[1].id,
      partId: 'Pin',
      isFramed: true,
    });
  });

  test('swaps old and new', async () => {
    const {settleScene} = await openTool('Compare', {models: TWO_VERSIONS});

    pressButton('Swap old and new');
    await settleScene();

    expect(getButton('Added: Pin')).toBeOnTheScreen();
  });

  test('moves overlaid versions together', async () => {
    const {store, getModels} = await openTool('Compare', {
      models: TWO_VERSIONS,
    });
    pressButton('Overlay');

    act(() => changeActiveModel(store, {offset: {x: 3, y: 0, z: 0}}));

    expect(getModels().map(model => model.offset.x)).toEqual([3, 3]);
  });

  test('separates overlaid versions when it is turned off', async () => {
    const {getModels} = await openTool('Compare', {models: TWO_VERSIONS});
    pressButton('Overlay');

    pressButton('Compare off');

    expect(getModels()[1].offset.x).toBeGreaterThan(0.05);
  });

  test('ends when one of the versions is removed', async () => {
    const {store, modelId} = await openTool('Compare', {models: TWO_VERSIONS});

    act(() => store.dispatch(removeModel(modelId)));

    expect(selectComparison(store.getState())).toBeNull();
  });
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

    expect(
      screen.getByLabelText('Wall ahead (estimate): 150 cm'),
    ).toBeOnTheScreen();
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

test('says why a snapshot failed', async () => {
  const files = {
    importFile: () => Promise.reject(new AppError('storage/full', 'ENOSPC')),
  };
  const {scene, settleScene} = await openTool('Measure', {services: {files}});
  jest.spyOn(scene, 'captureImage').mockResolvedValue('file:///canvas.png');

  pressButton('Snapshot');
  await settleScene();

  expect(
    screen.getByText(/^No snapshot was taken\. .*(full|space)/),
  ).toBeOnTheScreen();
});
