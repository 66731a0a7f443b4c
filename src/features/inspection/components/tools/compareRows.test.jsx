import {act, screen} from '@testing-library/react-native';
import {createBoxGeometry} from '../../../../engine/model/__fixtures__/testModels';
import {addElement, selectActiveModel} from '../../../models';
import {
  createElementRef,
  loadActiveModel,
} from '../../../models/__fixtures__/testStore';
import {unitsChanged} from '../../../preferences';
import {
  createContent,
  createOfflineNetwork,
} from '../../__fixtures__/testDownloads';
import {
  BLOCK,
  createCad,
  createVersion,
  getButton,
  openTool,
} from '../../__fixtures__/testInspection';
import {overlayAddedVersion} from '../../compare/comparison';

const BRACKET = {name: 'Bracket', size: [0.3, 0.02, 0.02]};
const SHORT_BRACKET = {...BRACKET, size: [0.26, 0.02, 0.02]};

function openComparison(previousParts, nextParts) {
  return openTool('Compare', {
    models: [
      createVersion('V10', nextParts, 0),
      createVersion('V9', previousParts, 1),
    ],
  });
}

beforeEach(() => jest.useFakeTimers());

test('shows the old and new size of a reshaped part', async () => {
  await openComparison([BRACKET], [SHORT_BRACKET]);

  expect(getButton('Reshaped: Bracket, 300 → 260 mm')).toBeOnTheScreen();
});

test('shows a move in the user’s unit', async () => {
  const {store} = await openComparison(
    [BLOCK],
    [{...BLOCK, position: [0.0254, 0, 0]}],
  );

  act(() => store.dispatch(unitsChanged('in')));

  expect(getButton('Moved: Block, moved 1 in')).toBeOnTheScreen();
});

test('numbers the instances of a repeated part', async () => {
  const blocks = [1, 2].map(instanceNumber => ({
    ...BLOCK,
    id: `block-${instanceNumber}`,
    instanceNumber,
  }));

  await openComparison(blocks, [blocks[0]]);

  expect(getButton('Removed: Block <2>')).toBeOnTheScreen();
});

test('names the configuration of both sides', async () => {
  const elementRef = {configuration: 'size=large', configurationName: 'Large'};

  await openTool('Compare', {
    models: [{parts: [BLOCK], elementRef}, createVersion('V9', [BLOCK], 1)],
  });

  expect(
    screen.getByText('From V9 · Default to Latest · Large'),
  ).toBeOnTheScreen();
});

test('lists a part whose export failed instead of reporting no change', async () => {
  await openComparison(
    [BLOCK, BRACKET],
    [BLOCK, {...SHORT_BRACKET, geometry: null}],
  );

  expect(screen.getByText('1 part not compared')).toBeOnTheScreen();
  expect(getButton('Not compared: Bracket, not loaded')).toBeOnTheScreen();
});

describe('a download without shape signatures', () => {
  async function openOffline() {
    const network = createOfflineNetwork();
    const [long, short] = [BRACKET, SHORT_BRACKET].map(({size}) =>
      createBoxGeometry(size),
    );
    const unsignedPart = {
      ...BRACKET,
      geometry: {...long, shapeSignature: null},
    };
    const inspection = await openTool('Compare', {
      services: {network, cad: createCad(['V9', 'V10'])},
      models: [
        {
          ...createVersion('V10', [SHORT_BRACKET], 0),
          content: createContent(short, network),
        },
        {
          ...createVersion('V9', [unsignedPart], 1),
          content: createContent(long, network),
        },
      ],
    });
    return {...inspection, network};
  }

  test('is not compared offline', async () => {
    await openOffline();

    expect(
      getButton('Not compared: Bracket, needs a connection'),
    ).toBeOnTheScreen();
  });

  test('is downloaded again and compared on reconnecting', async () => {
    const {network, settleScene} = await openOffline();

    await network.setOnline();
    await settleScene();

    expect(getButton('Reshaped: Bracket, 300 → 260 mm')).toBeOnTheScreen();
  });
});

describe('a version added from Compare', () => {
  async function addVersion() {
    const inspection = await openTool('Compare');
    const {store, modelId, loadParts, settleScene} = inspection;
    act(() => {
      store.dispatch(
        addElement(createElementRef('Jig', createVersion('V9').elementRef)),
      );
      store.dispatch(overlayAddedVersion(modelId));
    });
    await settleScene();
    await loadParts(selectActiveModel(store.getState()).id, [BRACKET]);
    act(() => loadActiveModel(store));
    await settleScene();
    return inspection;
  }

  test('is overlaid without a placement tap', async () => {
    const {scene} = await addVersion();

    const [first, second] = scene
      .getModelIds()
      .map(modelId => scene.getBatchedModel(modelId).matrixWorld);
    expect(second).toEqual(first);
  });

  test('is saved beside the other version', async () => {
    const {store} = await addVersion();

    const {spaces, openSpaceId} = store.getState().layouts;
    expect(spaces[openSpaceId].models[1].placement.offset.x).toBeGreaterThan(
      0.02 + 0.15,
    );
  });
});
