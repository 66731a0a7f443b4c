import {act, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {createBoxGeometry} from '../../../../engine/model/__fixtures__/testModels';
import {selectionChanged} from '../../../models';
import {
  BLOCK,
  listLabelTexts,
  LONG_EDGE,
  openTool,
  pressButton,
  renderInspection,
  SHORT_EDGE,
  tapPartPoint,
  TWO_VERSIONS,
} from '../../__fixtures__/testInspection';
import {AnnotationLabels} from '../../labels/AnnotationLabels';

const LEFT_CORNER = [-0.02, -0.015, 0.01];
const RIGHT_CORNER = [0.02, 0.015, 0.01];
const SIMPLIFIED_BLOCK = {
  ...BLOCK,
  geometry: {...createBoxGeometry(BLOCK.size), sourceTriangleCount: 100},
};

async function measurePoints(...partPoints) {
  const inspection = await openTool('Measure');
  partPoints.forEach(partPoint => tapPartPoint(inspection, partPoint));
  return inspection;
}

beforeEach(() => jest.useFakeTimers());

test('shows what was measured and its components', async () => {
  await measurePoints(LEFT_CORNER, RIGHT_CORNER);

  expect(screen.getByText('Between two corners')).toBeOnTheScreen();
  expect(screen.getByLabelText('X · Y: 40.0 · 30.0 mm')).toBeOnTheScreen();
});

test('switches the readout and the label to inches', async () => {
  await measurePoints(LONG_EDGE);

  pressButton('Switch to inches');

  expect(screen.getAllByText('1.575 in')).toHaveLength(2);
});

test('a third tap starts a new measurement', async () => {
  await measurePoints(LEFT_CORNER, RIGHT_CORNER, LONG_EDGE);

  expect(listLabelTexts()).toEqual(['40.0 mm', '50.0 mm']);
});

test('the back button returns from the list to measuring', async () => {
  const {pressBack} = await measurePoints(LEFT_CORNER, RIGHT_CORNER);
  pressButton('1 measurement');

  pressBack();

  expect(screen.getByLabelText('Undo last tap')).toBeTruthy();
});

test('New keeps a length from being paired with the next tap', async () => {
  const inspection = await measurePoints(LONG_EDGE);

  pressButton('New measurement');
  tapPartPoint(inspection, SHORT_EDGE);

  expect(listLabelTexts()).toEqual(['30.0 mm', '40.0 mm']);
});

test('a tap on another model replaces a corner that awaits its second tap', async () => {
  const inspection = await openTool('Measure', {
    models: [
      TWO_VERSIONS[0],
      {...TWO_VERSIONS[1], layout: {offset: {x: 0.08, y: 0, z: 0}}},
    ],
  });
  const modelId = inspection.getModels()[1].id;
  tapPartPoint(inspection, LEFT_CORNER);

  tapPartPoint({...inspection, modelId}, LONG_EDGE);

  expect(listLabelTexts()).toEqual(['40.0 mm']);
  pressButton('Undo last tap');
  expect(screen.getByText('Tap to measure')).toBeOnTheScreen();
});

test('Undo reverts one tap', async () => {
  await measurePoints(LEFT_CORNER, RIGHT_CORNER);

  pressButton('Undo last tap');

  expect(screen.getByText('From this corner')).toBeOnTheScreen();
});

test('a value on a simplified part is approximate until full detail arrives', async () => {
  const inspection = await openTool('Measure', {
    models: [{parts: [SIMPLIFIED_BLOCK]}],
  });
  tapPartPoint(inspection, LONG_EDGE);
  expect(screen.getAllByText('≈ 40.0 mm')).toHaveLength(2);

  await inspection.loadParts(inspection.modelId, [BLOCK]);

  expect(screen.getAllByText('40.0 mm')).toHaveLength(2);
});

test('measuring a simplified part requests its full detail', async () => {
  const inspection = await openTool('Measure', {
    models: [{parts: [SIMPLIFIED_BLOCK]}],
  });
  const {modelId, modelRegistry, store} = inspection;
  const assets = {...modelRegistry.getAssets(modelId), isDetailReduced: true};
  act(() => modelRegistry.setAssets(modelId, assets));
  const listDetailPartIds = () =>
    store.getState().loadStatus.loadStatesByModelId[modelId]?.detailPartIds;
  expect(listDetailPartIds()).toBeUndefined();

  tapPartPoint(inspection, LONG_EDGE);

  expect(listDetailPartIds()).toHaveLength(1);
});

test('opening the tool keeps a part framed', async () => {
  const {scene, store, modelId} = await openTool('Section');
  act(() =>
    store.dispatch(
      selectionChanged({modelId, partId: 'Block', isFramed: true}),
    ),
  );

  pressButton('Measure');

  expect(scene.getFramedSphere()).not.toBeNull();
});

test('a tap reaches a framed part inside another part', async () => {
  const housing = {name: 'Housing', size: [0.1, 0.1, 0.1]};
  const inspection = await openTool('Measure', {
    models: [{parts: [BLOCK, housing]}],
  });
  const {store, modelId} = inspection;
  act(() =>
    store.dispatch(
      selectionChanged({modelId, partId: 'Block', isFramed: true}),
    ),
  );

  tapPartPoint(inspection, LONG_EDGE);

  expect(listLabelTexts()).toEqual(['40.0 mm']);
});

test('returns taps to selection when another tool opens', async () => {
  const {scene} = await openTool('Section');

  expect(scene.activeTool).toBeNull();
});

test('labels follow the camera without a React render', async () => {
  const onRender = jest.fn();
  const annotations = [
    {label: '1 mm', color: '#FFFFFF', anchors: [{point: [0.01, 0, 0]}]},
  ];
  const {scene, settleScene} = await renderInspection(spaceScene => (
    <Profiler id="labels" onRender={onRender}>
      <AnnotationLabels scene={spaceScene} annotations={annotations} />
    </Profiler>
  ));
  onRender.mockClear();

  scene.cameraRig.orbit.rotateView(0.5, 0);
  await settleScene();

  expect(onRender).not.toHaveBeenCalled();
});

describe('the list', () => {
  async function openList() {
    await measurePoints(LEFT_CORNER, RIGHT_CORNER, LONG_EDGE);
    pressButton('2 measurements');
  }

  test('deletes one measurement', async () => {
    await openList();

    pressButton('Delete 50.0 mm');

    expect(listLabelTexts()).toEqual(['40.0 mm']);
  });

  test('restores deleted measurements', async () => {
    await openList();
    pressButton('Delete all measurements');
    expect(listLabelTexts()).toEqual([]);

    pressButton('Restore');

    expect(listLabelTexts()).toEqual(['40.0 mm', '50.0 mm']);
  });

  test('puts a tapped row in the headline', async () => {
    await openList();

    pressButton('50.0 mm, Between two corners, Block');

    expect(screen.getByLabelText('X · Y: 40.0 · 30.0 mm')).toBeOnTheScreen();
  });

  test('refuses a 51st measurement and keeps the others', async () => {
    const inspection = await openTool('Measure');

    act(() => {
      for (let index = 0; index < 51; index++) {
        tapPartPoint(inspection, LEFT_CORNER);
        tapPartPoint(inspection, RIGHT_CORNER);
      }
    });

    expect(screen.getByText(/^A model holds 50/)).toBeOnTheScreen();
    expect(screen.getByText('50 measurements')).toBeOnTheScreen();
  });
});
