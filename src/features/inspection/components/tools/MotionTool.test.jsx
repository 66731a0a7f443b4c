import {act, screen} from '@testing-library/react-native';
import {Matrix4} from 'three';
import {
  createHingeAssembly,
  createMate,
  createMechanism,
} from '../../../../../functions/cad/manifest/__fixtures__/testMechanisms';
import {getAnchorWorldPoint} from '../../../../engine/inspection/anchors';
import {listCheckedParts} from '../../../../engine/inspection/clearance/listCheckedParts';
import {compareParts} from '../../../../engine/inspection/comparing/compareParts';
import {
  applySharedLayout,
  modelStatusChanged,
  resetModel,
  selectSharedLayout,
  viewStateApplied,
} from '../../../models';
import {
  BLOCK,
  createVersion,
  listLabelTexts,
  openTool,
  pressButton,
  tapPartPoint,
} from '../../__fixtures__/testInspection';
import {
  createCabinet,
  createHinge,
  createSlide,
  dragDrawer,
  FRONT_CENTER,
  getMateValues,
  getPartCenter,
  getScreenPoint,
  getSlider,
  listSliders,
  moveSlider,
  openMotion,
  PARTS,
  playFrames,
  runSteps,
} from '../../__fixtures__/testMotion';
import {evaluateMeasurements} from '../../measure/evaluateMeasurements';

beforeEach(() => jest.useFakeTimers());

describe('input', () => {
  test('a slider moves the part before it changes the store', async () => {
    const tool = await openMotion();

    act(() => getSlider('Slide').onChange(0.5));
    await tool.settleScene();

    expect(getPartCenter(tool, 'Drawer')).toEqual([0.14, 0, 0]);
    expect(getMateValues(tool)).toEqual({});
  });

  test('a drag stores the value that keeps the part under the finger', async () => {
    const tool = await openMotion();

    await dragDrawer(tool, {isCompleted: true});

    expect(getMateValues(tool)).toEqual({
      'Slide:SLIDER': [expect.closeTo(0.03, 3)],
    });
  });

  test('a cancelled drag changes nothing', async () => {
    const tool = await openMotion();

    await dragDrawer(tool, {isCompleted: false});

    expect(getPartCenter(tool, 'Drawer')).toEqual([0.1, 0, 0]);
  });

  test.each(['Pause Hinge', 'Measure'])(
    '"%s" stores what Play reached',
    async name => {
      const tool = await openMotion();
      pressButton('Play Hinge');
      await playFrames(tool, 1250);

      pressButton(name);

      expect(getMateValues(tool)).toEqual({
        'Hinge:REVOLUTE': [expect.closeTo(Math.PI / 2)],
      });
    },
  );

  test('Reset ends Play', async () => {
    const tool = await openMotion();
    pressButton('Play Slide');
    await playFrames(tool, 500);

    act(() => tool.store.dispatch(resetModel(tool.modelId)));
    await playFrames(tool, 250);

    expect(getPartCenter(tool, 'Drawer')).toEqual([0.1, 0, 0]);
    expect(screen.getByLabelText('Play Slide')).toBeOnTheScreen();
  });

  test('a tap lists the joints of that part first', async () => {
    const tool = await openMotion();

    tapPartPoint(tool, FRONT_CENTER, 'Lid');
    await tool.settleScene();

    expect(listSliders().map(({label}) => label)).toEqual(['Hinge', 'Slide']);
  });

  test('the chosen fixed part stays while the rest moves', async () => {
    const tool = await openMotion();
    pressButton('Fixed: Frame');
    tapPartPoint(tool, FRONT_CENTER, 'Drawer');

    await moveSlider(tool, 'Slide', 1);

    expect(getPartCenter(tool, 'Frame')).toEqual([-0.08, 0, 0]);
  });
});

describe('the pose', () => {
  async function openWithDrawerOut() {
    const tool = await openMotion();
    await moveSlider(tool, 'Slide', 1);
    return tool;
  }

  test('extends the drawn bounds', async () => {
    const {batchedModel} = await openWithDrawerOut();

    expect(batchedModel.getDrawnBounds().max.x).toBeCloseTo(0.2);
  });

  test('is what Fit check measures', async () => {
    const {batchedModel} = await openWithDrawerOut();

    const parts = await runSteps(listCheckedParts(batchedModel, new Matrix4()));

    expect(parts[1].box.max.x).toBeCloseTo(0.2);
  });

  test('extends the travel of a section', async () => {
    const {scene, modelId} = await openWithDrawerOut();

    expect(scene.getVisibleRange(modelId, {x: 1, y: 0, z: 0}).max).toBeCloseTo(
      0.2,
    );
  });

  test('is no change in Compare', async () => {
    const tool = await openTool('Motion', {
      models: ['V1', 'V2'].map((name, x) => ({
        ...createVersion(name, PARTS, x),
        definition: createCabinet(),
      })),
    });
    await moveSlider(tool, 'Slide', 1);
    const assets = tool
      .getModels()
      .map(({id}) => tool.modelRegistry.getAssets(id));

    expect(
      assets.map(({batchedModel}) => batchedModel.partPoses.isPartPosed(1)),
    ).toEqual([false, true]);
    expect(await runSteps(compareParts(...assets, {}))).toEqual([]);
  });

  test('applies before a manual move', async () => {
    const tool = await openMotion();
    const partTransforms = {
      Drawer: {translation: [0, 0, 0.05], rotation: [0, 0, 1, 0]},
    };
    act(() =>
      tool.store.dispatch(
        viewStateApplied({modelId: tool.modelId, viewState: {partTransforms}}),
      ),
    );

    await moveSlider(tool, 'Slide', 1);

    expect(getPartCenter(tool, 'Drawer')).toEqual([0.18, 0, 0.05]);
  });

  test('changes the value and the ends of a measurement', async () => {
    const tool = await openWithDrawerOut();
    pressButton('Measure');
    tapPartPoint(tool, [0.03, -0.02, 0.02], 'Frame');
    tapPartPoint(tool, [0.02, -0.02, 0.02], 'Drawer');
    expect(listLabelTexts()).toEqual(['170.0 mm']);

    pressButton('Motion');
    await tool.settleScene();
    await moveSlider(tool, 'Slide', 0.5);

    const [{result}] = evaluateMeasurements(
      tool.store.getState(),
      tool.modelRegistry,
    );
    const [start, end] = result.anchors.map(anchor =>
      getAnchorWorldPoint(tool.scene, anchor),
    );
    expect(listLabelTexts()).toEqual(['130.0 mm']);
    expect(start.distanceTo(end)).toBeCloseTo(0.13, 4);
  });

  test.each([
    ['a shorter limit', [createSlide(0.05)], 0.15],
    ['a removed mate', [createHinge()], 0.1],
  ])(
    'follows a live update with renumbered parts and %s',
    async (_title, features, expectedX) => {
      const tool = await openWithDrawerOut();
      const parts = [PARTS[1], PARTS[2], PARTS[0]];

      await tool.loadParts(
        tool.modelId,
        parts,
        undefined,
        createCabinet(features, parts),
      );
      await tool.settleScene();

      expect(getPartCenter(tool, 'Drawer')).toEqual([expectedX, 0, 0]);
      expect(getPartCenter(tool, 'Lid')).toEqual([0, 0, 0.1]);
    },
  );
});

describe('states', () => {
  test.each([
    ['assembly', /^No mate lets a part move/],
    ['partStudio', /^A Part Studio has no mates/],
  ])('explains why an unmated %s has no joints', async (kind, expected) => {
    await openTool('Motion', {models: [{parts: [BLOCK], elementRef: {kind}}]});

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('names a mate that is held rigid', async () => {
    await openMotion(
      createCabinet([
        createSlide(),
        createMate('Cam', 'TANGENT', ['Lid', 'Frame']),
      ]),
    );

    expect(
      screen.getByText('1 unsupported or incomplete mate held rigid: Cam'),
    ).toBeOnTheScreen();
  });

  test('counts the parts that are missing', async () => {
    const {store, modelId} = await openMotion();

    act(() =>
      store.dispatch(modelStatusChanged({modelId, missingPartCount: 2})),
    );

    expect(screen.getByText(/^2 parts not loaded/)).toBeOnTheScreen();
  });

  test('omits the joints of a subassembly that CAD has locked', async () => {
    const definition = createMechanism(
      ['Left', 'Right'].map(id => createHingeAssembly(id)),
      [],
    );

    await openTool('Motion', {
      models: [{parts: [...PARTS, ...PARTS], definition}],
      services: {cad: {callOperation: async () => ({ownerIds: ['Left']})}},
    });

    expect(listSliders()).toHaveLength(1);
    expect(screen.getByText('1 joint locked in Onshape')).toBeOnTheScreen();
  });

  test('a guest can neither drag, slide nor play', async () => {
    const tool = await openMotion();
    act(() => {
      tool.store.dispatch(
        applySharedLayout(selectSharedLayout(tool.store.getState())),
      );
    });
    await tool.settleScene();

    const point = getScreenPoint(tool, 'Drawer', FRONT_CENTER);

    expect(tool.scene.activeTool.createDrag(point)).toBeNull();
    expect(getSlider('Slide').disabled).toBe(true);
    expect(screen.queryByLabelText('Play Slide')).toBeNull();
  });
});
