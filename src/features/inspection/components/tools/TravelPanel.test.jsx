import {act, screen} from '@testing-library/react-native';
import {createGroup} from '../../../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {createTestModel} from '../../../../engine/model/__fixtures__/testModels';
import {FLOOR, WALL} from '../../../../engine/scene/__fixtures__/testScene';
import {
  applySharedLayout,
  originChanged,
  selectSharedLayout,
  viewStateApplied,
} from '../../../models';
import {changeActiveModel} from '../../../models/__fixtures__/testStore';
import {
  listLabelTexts,
  openTool,
  pressButton,
} from '../../__fixtures__/testInspection';
import {
  createCabinet,
  createSlide,
  dragDrawer,
  getPartCenter,
  getSlider,
  PARTS,
} from '../../__fixtures__/testMotion';
import {selectFitEffects} from '../../inspectionSlice';

// The drawer spans x from 80 to 120 mm and slides by 80 mm. The frame ends at 30 mm.
const [FRAME, DRAWER] = PARTS;
const STOP = {name: 'Stop', size: [0.02, 0.02, 0.02], position: [0.19, 0, 0]};
const CONTACT_TEXT = 'Drawer meets Stop at 60 mm';

const createDefinition = parts =>
  createCabinet(
    [
      createSlide(),
      createGroup(
        'Still',
        parts.filter(part => part !== DRAWER).map(({name}) => name),
      ),
    ],
    parts,
  );

function openCabinet({parts = [FRAME, DRAWER, STOP], layout} = {}) {
  return openTool('Motion', {
    models: [{parts, layout, definition: createDefinition(parts)}],
  });
}

async function applyChange(tool, change) {
  act(() => {
    change(tool);
  });
  await tool.settleScene();
}

function enterRoom({scene, store}) {
  scene.setPlanes([FLOOR, WALL]);
  store.dispatch(
    originChanged({position: [0, 0, 0], headingDegrees: 0, source: 'tap'}),
  );
}

async function runCheck(tool, buttonName = 'Check the whole travel') {
  pressButton(buttonName);
  await tool.settleScene();
  return tool;
}

beforeEach(() => jest.useFakeTimers());

test('a tap on a contact moves there, tints both parts and keeps the result', async () => {
  const tool = await runCheck(await openCabinet());

  await applyChange(tool, () => pressButton(CONTACT_TEXT));

  expect(getPartCenter(tool, 'Drawer')).toEqual([0.16, 0, 0]);
  expect(
    selectFitEffects(tool.store.getState())[tool.modelId].tints[0].partIndices,
  ).toEqual([1, 2]);
  expect(screen.getByText('Contact at 60 mm')).toBeTruthy();
});

test('a clear travel shows its range and draws its smallest gap', async () => {
  const tool = await runCheck(
    await openCabinet({
      parts: [FRAME, DRAWER, {...STOP, position: [0.215, 0, 0]}],
    }),
  );

  await applyChange(tool, () =>
    pressButton('Drawer clears Stop by 5.0 mm at 80 mm'),
  );

  expect(screen.getByText('Clear all the way')).toBeTruthy();
  expect(screen.getByText('Slide, from 0 mm to 80 mm')).toBeTruthy();
  expect(listLabelTexts()).toContain('5.0 mm');
});

test('Cancel ends a running check', async () => {
  const tool = await openCabinet();
  pressButton('Check the whole travel');
  expect(screen.getByRole('progressbar')).toBeTruthy();

  await runCheck(tool, 'Cancel');

  expect(screen.queryByText(CONTACT_TEXT)).toBeNull();
  expect(getSlider('Slide')).toBeTruthy();
});

test('the back button returns from a result to the joints', async () => {
  const {pressBack} = await runCheck(await openCabinet());

  pressBack();

  expect(getSlider('Slide')).toBeTruthy();
});

test('checks and draws the whole model while parts are hidden and exploded', async () => {
  const tool = await openCabinet();
  const viewState = {explode: 1, hiddenPartIds: ['Stop']};
  await applyChange(tool, ({store, modelId}) =>
    store.dispatch(viewStateApplied({modelId, viewState})),
  );

  await runCheck(tool);

  expect(screen.getByText(CONTACT_TEXT)).toBeTruthy();
  expect(screen.getByLabelText('Whole model, assembled: 3 parts')).toBeTruthy();
  expect(getPartCenter(tool, 'Stop')).toEqual([0.19, 0, 0]);
});

test('a missing part prevents a clear verdict', async () => {
  await runCheck(
    await openCabinet({parts: [FRAME, DRAWER, {...STOP, geometry: null}]}),
  );

  expect(screen.getByText('Not sure it clears')).toBeTruthy();
  expect(screen.getByText('1 part not loaded, so not checked')).toBeTruthy();
});

test('a part that arrives is checked without a tap', async () => {
  const {modelId, modelRegistry, ...tool} = await runCheck(
    await openCabinet({parts: [FRAME, DRAWER, {...STOP, geometry: null}]}),
  );
  const [batchedModel] = await Promise.all([
    createTestModel([FRAME, DRAWER, STOP]),
    tool.settleScene(),
  ]);
  const assets = {...modelRegistry.getAssets(modelId), batchedModel};

  await applyChange(tool, () => modelRegistry.setAssets(modelId, assets));

  expect(screen.getByText(CONTACT_TEXT)).toBeTruthy();
});

test.each([
  ['Not checked in the 3D view', 1, () => {}],
  ['Checked only at 1:1', 0.25, enterRoom],
  ['1 wall, floor', 1, enterRoom],
])('the room row reads "%s"', async (expected, scale, change) => {
  const tool = await openCabinet({layout: {scale}});
  await applyChange(tool, change);

  await runCheck(tool);

  expect(screen.getByLabelText(`Room: ${expected}`)).toBeTruthy();
});

test('a guest gets the result without a button that moves the model', async () => {
  const tool = await openCabinet();
  await applyChange(tool, ({store}) =>
    store.dispatch(applySharedLayout(selectSharedLayout(store.getState()))),
  );

  await runCheck(tool);

  expect(screen.getByText(CONTACT_TEXT)).toBeTruthy();
  expect(screen.queryByRole('button', {name: CONTACT_TEXT})).toBeNull();
});

describe('after a check in the room', () => {
  const parts = [FRAME, DRAWER];
  const moveWall = z => tool =>
    applyChange(tool, ({scene}) =>
      scene.setPlanes([FLOOR, {...WALL, center: [0, 1, z]}]),
    );

  async function openCheckedCabinet() {
    const tool = await openCabinet();
    await applyChange(tool, enterRoom);
    return runCheck(tool);
  }

  test.each([
    ['a drag of the joint', tool => dragDrawer(tool, {isCompleted: true})],
    [
      'a move of the model',
      tool =>
        applyChange(tool, ({store}) =>
          changeActiveModel(store, {offset: {x: 1, y: 0, z: 0}}),
        ),
    ],
    ['a wall that moves by 50 mm', moveWall(-1.95)],
  ])('%s outdates the result', async (_title, change) => {
    const tool = await openCheckedCabinet();

    await change(tool);
    await tool.settleScene();

    expect(screen.getByText('Out of date')).toBeTruthy();
    expect(screen.queryByText(CONTACT_TEXT)).toBeNull();
  });

  test('tracking noise keeps the result', async () => {
    await moveWall(-1.997)(await openCheckedCabinet());

    expect(screen.getByText(CONTACT_TEXT)).toBeTruthy();
  });

  test('a CAD edit replaces the result', async () => {
    const tool = await openCheckedCabinet();
    await tool.loadParts(
      tool.modelId,
      parts,
      undefined,
      createDefinition(parts),
    );
    expect(screen.queryByText(CONTACT_TEXT)).toBeNull();

    await tool.settleScene();
    await tool.settleScene();

    expect(screen.getByText('Clear all the way')).toBeTruthy();
  });

  test('Check again renews an outdated result', async () => {
    const tool = await openCheckedCabinet();
    await moveWall(-1.95)(tool);

    await runCheck(tool, 'Check again');

    expect(screen.getByText(CONTACT_TEXT)).toBeTruthy();
  });
});
