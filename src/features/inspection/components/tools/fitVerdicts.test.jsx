import {act, screen} from '@testing-library/react-native';
import {createTubeGeometry} from '../../../../engine/model/__fixtures__/testModels';
import {
  originChanged,
  selectionChanged,
  selectSelection,
  viewStateApplied,
} from '../../../models';
import {unitsChanged} from '../../../preferences';
import {
  createContent,
  createOfflineNetwork,
} from '../../__fixtures__/testDownloads';
import {
  BLOCK,
  createVersion,
  openTool,
  pressButton,
} from '../../__fixtures__/testInspection';

const BENCH = {name: 'Bench', size: [1, 0.6, 0.9]};
const DRAWER = {name: 'Drawer', size: [0.2, 0.2, 0.2], position: [0.3, 0, 0]};
const RAIL = {name: 'Rail', size: [0.1, 0.1, 0.1], position: [-0.4, 0, 0]};

/** Opens Fit check on a bench whose left end is `gapMeters` from a wall. */
async function openBench(
  gapMeters,
  {parts = [BENCH, DRAWER, RAIL], viewState = {}} = {},
) {
  const inspection = await openTool('Fit check', {models: [{parts}]});
  const {scene, store, modelId, settleScene} = inspection;
  const x = -0.5 - gapMeters;
  jest.spyOn(scene, 'getPlanes').mockReturnValue([
    {
      id: 'wall',
      orientation: 'vertical',
      center: [x, 0, 0],
      normal: [1, 0, 0],
      outline: [
        [x, 0, -1],
        [x, 0, 1],
        [x, 2, 0],
      ],
    },
  ]);
  act(() => {
    store.dispatch(
      originChanged({position: [0, 0, 0], headingDegrees: 0, source: 'tap'}),
    );
    store.dispatch(viewStateApplied({modelId, viewState}));
  });
  await settleScene();
  return inspection;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Fits, with 10 cm to spare', 0.1, 'mm'],
  ['Fits, with 4 in to spare', 0.1, 'in'],
  ['2.5 in into the wall', -0.06, 'in'],
  ['Right at the wall', 0.004, 'mm'],
])('reports "%s"', async (expectedText, gapMeters, units) => {
  const {store} = await openBench(gapMeters);

  act(() => store.dispatch(unitsChanged(units)));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('states what was checked', async () => {
  await openBench(0.1);

  expect(screen.getByText('Checked: 1 wall · estimate')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Whole model, assembled: 3 parts'),
  ).toBeOnTheScreen();
});

test.each([
  ['a drawer is isolated', {hiddenPartIds: ['Bench', 'Rail']}],
  ['the model is exploded', {explode: 1}],
  [
    'a part is moved',
    {partTransforms: {Bench: {translation: [1, 0, 0], rotation: [0, 0, 0, 1]}}},
  ],
])('keeps the verdict while %s', async (_, viewState) => {
  await openBench(-0.05, {viewState});

  expect(screen.getByText('5 cm into the wall')).toBeOnTheScreen();
});

describe('with a drawer isolated', () => {
  const viewState = {hiddenPartIds: ['Bench', 'Rail']};

  test('draws the whole model only while the tool is open', async () => {
    const {batchedModel} = await openBench(-0.05, {viewState});
    expect(batchedModel.isPartHidden(0)).toBe(false);

    pressButton('Measure');

    expect(batchedModel.isPartHidden(0)).toBe(true);
  });

  test('checks only the drawer on request', async () => {
    const {settleScene} = await openBench(-0.05, {viewState});

    pressButton('As arranged');
    await settleScene();

    expect(screen.getByText('Fits, with 65 cm to spare')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Checked as arranged: 1 of 3 parts'),
    ).toBeOnTheScreen();
  });

  test('clears the selection, so that no part can be dragged', async () => {
    const {store, modelId} = await openBench(-0.05, {viewState});

    act(() => store.dispatch(selectionChanged({modelId, partId: 'Drawer'})));

    expect(selectSelection(store.getState())).toBeNull();
  });
});

test('gives no green verdict while a part is missing', async () => {
  await openBench(0.1, {parts: [BENCH, {...DRAWER, geometry: null}]});

  expect(screen.getByText('Not sure it fits')).toBeOnTheScreen();
  expect(
    screen.getByText('1 part not loaded, so not checked'),
  ).toBeOnTheScreen();
});

test('gives no green verdict while the other model lacks a part', async () => {
  await openTool('Fit check', {
    models: [
      createVersion('V10', [BLOCK, {...DRAWER, geometry: null}], 0),
      createVersion('V9', [BLOCK], 1),
    ],
  });

  expect(screen.getByText('Not sure it fits')).toBeOnTheScreen();
});

describe('a Ø19.5 shaft in a simplified Ø20 hole', () => {
  const createTube = (outerDiameter, innerDiameter, segmentCount) =>
    createTubeGeometry({
      outerDiameter,
      innerDiameter,
      segmentCount,
      length: 0.03,
    });

  async function openOffline() {
    const network = createOfflineNetwork();
    const fullHole = createTube(0.04, 0.02, 58);
    const reducedHole = {
      ...createTube(0.04, 0.02, 8),
      sourceTriangleCount: fullHole.triangleCount,
    };
    const inspection = await openTool('Fit check', {
      services: {network},
      models: [
        {
          ...createVersion('V10', [{name: 'Hub', geometry: reducedHole}], 0),
          content: createContent(fullHole, network),
        },
        createVersion(
          'V9',
          [{name: 'Shaft', geometry: createTube(0.0195, 0.005, 58)}],
          0,
        ),
      ],
    });
    return {...inspection, network};
  }

  test('is uncertain offline', async () => {
    await openOffline();

    expect(screen.getByText('Not sure it fits')).toBeOnTheScreen();
    expect(screen.getByText(/^Go online/)).toBeOnTheScreen();
  });

  test('is clear once the full detail has loaded', async () => {
    const {network, settleScene} = await openOffline();

    await network.setOnline();
    await settleScene();

    expect(screen.getByText(/^0\.[23] mm clear$/)).toBeOnTheScreen();
  });
});
