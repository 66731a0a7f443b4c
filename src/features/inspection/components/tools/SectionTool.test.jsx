import {act, screen} from '@testing-library/react-native';
import {Vector3} from 'three';
import {Slider} from '../../../../components';
import {
  createTubeGeometry,
  roundValues,
} from '../../../../engine/model/__fixtures__/testModels';
import {applySharedLayout, selectSharedLayout} from '../../../models';
import {unitsChanged} from '../../../preferences';
import {
  BLOCK,
  LONG_EDGE,
  openTool,
  pressButton,
  tapPartPoint,
} from '../../__fixtures__/testInspection';

const RING = {
  name: 'Ring',
  position: [0.06, 0.01, 0],
  geometry: createTubeGeometry({
    outerDiameter: 0.05,
    innerDiameter: 0.03,
    length: 0.004,
  }),
};
const HOLE_CENTER = [0, 0, 0.002];
const WITH_RING = {models: [{parts: [BLOCK, RING]}]};
// The camera is in front, so the cut retains y > 10 mm.
const RING_PLANE = [0, 1, 0, -0.01];

function getSliderProps() {
  return screen.UNSAFE_getByType(Slider).props;
}

function getPlaneValues({scene, modelId}) {
  const {normal, constant} = scene.getBatchedModel(modelId).sectionPlane;
  return roundValues([...normal, constant]);
}

beforeEach(() => jest.useFakeTimers());

test('puts the section in the layout that a host shares', async () => {
  const {store} = await openTool('Section');

  pressButton('Section on Z');

  expect(
    selectSharedLayout(store.getState()).models[0].viewState.section,
  ).toEqual({
    normal: {x: 0, y: 0, z: 1},
    offsetMeters: expect.closeTo(0, 5),
    isFlipped: false,
  });
});

test('flips the side that is kept', async () => {
  const {batchedModel} = await openTool('Section');

  pressButton('Section on Z');
  pressButton('Flip');

  expect(batchedModel.sectionPlane.normal.z).toBe(1);
});

test('moves the cut during a slide without a store update', async () => {
  const {batchedModel, store} = await openTool('Section');
  pressButton('Section on Z');
  const state = store.getState();

  getSliderProps().onChange(0.75);

  // The block spans -10 mm to 10 mm.
  expect(batchedModel.sectionPlane.constant).toBeCloseTo(0.005, 4);
  expect(store.getState()).toBe(state);
});

test.each([
  ['mm', '5.0 mm'],
  ['in', '0.197 in'],
])('shows the position in %s', async (units, text) => {
  const {store} = await openTool('Section');
  pressButton('Section on Z');

  act(() => getSliderProps().onCommit(0.75));
  act(() => store.dispatch(unitsChanged(units)));

  expect(screen.getByLabelText('Section position')).toHaveAccessibilityValue({
    text,
  });
});

test.each([
  ['exploded', {explode: 1}],
  [
    'moved',
    {
      partTransforms: {
        Ring: {translation: [0.5, 0, 0], rotation: [0, 0, 0, 1]},
      },
    },
  ],
])(
  'the slider reaches the far side of a part that is %s',
  async (_, layout) => {
    const {batchedModel} = await openTool('Section', {
      models: [{parts: [BLOCK, RING], layout}],
    });
    pressButton('Section on X');

    getSliderProps().onChange(1);

    expect(Math.abs(batchedModel.sectionPlane.constant)).toBeCloseTo(
      batchedModel.getPartBounds(1).max.x,
      2,
    );
  },
);

test('cuts through the middle of an isolated part', async () => {
  const {getModels} = await openTool('Section', {
    models: [{parts: [BLOCK, RING], layout: {hiddenPartIds: ['Block']}}],
  });

  pressButton('Section on X');

  expect(getModels()[0].viewState.section.offsetMeters).toBeCloseTo(0.06, 4);
});

test('a section through a hole stays there when the bounds change', async () => {
  const inspection = await openTool('Section', WITH_RING);
  pressButton('Through this hole');
  tapPartPoint(inspection, HOLE_CENTER, 'Ring');

  await inspection.loadParts(inspection.modelId, [
    {...BLOCK, position: [0, 0.3, 0]},
    RING,
  ]);

  expect(getPlaneValues(inspection)).toEqual(RING_PLANE);
});

test('cuts through the hole that Measure has just selected', async () => {
  const inspection = await openTool('Measure', WITH_RING);
  tapPartPoint(inspection, HOLE_CENTER, 'Ring');

  pressButton('Section');
  pressButton('Through this hole');

  expect(getPlaneValues(inspection)).toEqual(RING_PLANE);
});

test('cuts on a tapped face', async () => {
  const inspection = await openTool('Section');

  pressButton('On this face');
  tapPartPoint(inspection, [0, 0, 0.01]);

  expect(getPlaneValues(inspection)).toEqual([0, 0, -1, 0.01]);
});

test('rejects an edge in place of a hole', async () => {
  const inspection = await openTool('Section');

  pressButton('Through this hole');
  tapPartPoint(inspection, LONG_EDGE);

  expect(screen.getByText(/^That is not a hole/)).toBeOnTheScreen();
  expect(inspection.batchedModel.sectionPlane).toBeNull();
});

test('Look at the cut turns the camera along the plane’s normal', async () => {
  const {scene, settleScene} = await openTool('Section');
  pressButton('Section on X');

  pressButton('Look at the cut');
  await settleScene();
  await settleScene();

  expect(
    roundValues(scene.getCamera().getWorldDirection(new Vector3())),
  ).toEqual([-1, 0, 0]);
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

test('rejects a shared section whose normal is not a unit vector', async () => {
  const {store} = await openTool('Section');
  const layout = selectSharedLayout(store.getState());
  const [entry] = layout.models;
  const section = {
    normal: {x: 0, y: 0, z: 0},
    offsetMeters: 0,
    isFlipped: false,
  };
  const models = [{...entry, viewState: {...entry.viewState, section}}];

  expect(() => store.dispatch(applySharedLayout({...layout, models}))).toThrow(
    /length 1/,
  );
});
