import {act, screen} from '@testing-library/react-native';
import {isTouchBlocked} from '../../../../__fixtures__/isTouchBlocked';
import {snapToFeature} from '../../../../engine/inspection';
import {
  CEILING,
  DESK,
  FLOOR,
  WALL,
} from '../../../../engine/scene/__fixtures__/testScene';
import {originChanged} from '../../../models';
import {changeActiveModel} from '../../../models/__fixtures__/testStore';
import {openTool, pressButton} from '../../__fixtures__/testInspection';
import {worldFrameLost} from '../../annotationsSlice';
import {captureReadings} from '../../captureReadings';
import {selectFitResult, selectRoomReadings} from '../../inspectionSlice';
import {selectRoomMarks} from '../../room/roomSelectors';
import {addRoomMark, createModelEnd, saveOpening} from '../../room/roomThunks';

const CRATE = {name: 'Crate', size: [1, 0.6, 0.5]};
const BOX_MARK = {
  kind: 'box',
  points: [
    [0.8, 0, -1],
    [2, 0, -1],
    [2, 0, 1],
  ],
  heightMeters: 1,
};

/** Opens Fit check on a crate at `position` in a room with `planes`, after `actions`. */
async function openCrate({
  position = [0, 0, 0],
  planes = [],
  actions = [],
  layout,
  services,
}) {
  const inspection = await openTool('Fit check', {
    models: [{parts: [CRATE], layout}],
    services,
  });
  const {scene, store, settleScene} = inspection;
  scene.setPlanes([FLOOR, ...planes]);
  act(() => {
    store.dispatch(originChanged({position, headingDegrees: 0, source: 'tap'}));
    actions.forEach(action => store.dispatch(action));
  });
  await settleScene();
  await settleScene();
  return inspection;
}

function addDoor(widthMeters, isWidthEstimated = false) {
  return saveOpening({
    widthMeters,
    heightMeters: 2,
    isWidthEstimated,
    isHeightEstimated: false,
  });
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [
    'Fits, with 38 cm to spare',
    'positive',
    {planes: [DESK], position: [1.88, 0, 0]},
  ],
  ['Hits the table', 'error', {planes: [DESK], position: [0, 0.5, 0]}],
  ['Under the table', 'warning', {planes: [DESK]}],
  ['Hits the ceiling', 'error', {planes: [CEILING], position: [0, 2, 0]}],
  [
    'Fits, with 116 cm to spare',
    'positive',
    {planes: [DESK, CEILING], position: [0, 0.74, 0]},
  ],
  [
    'Right at Obstacle 1',
    'warning',
    {actions: [addRoomMark(BOX_MARK)], position: [0.3, 0, 0]},
  ],
  ['Passes end first', 'positive', {actions: [addDoor(0.61)]}],
  ['Passes on its side', 'positive', {actions: [addDoor(0.51)]}],
  ['Not sure it passes', 'warning', {actions: [addDoor(0.51, true)]}],
  ['Does not pass', 'error', {actions: [addDoor(0.4)], planes: [CEILING]}],
  ['Does not pass', 'error', {actions: [addDoor(0.4)], layout: {scale: 0.1}}],
])('reports "%s" as %s', async (title, color, options) => {
  const {store} = await openCrate(options);

  expect(selectFitResult(store.getState())).toMatchObject({title, color});
});

test('gives no verdict with only the table that carries the model', async () => {
  const {store} = await openCrate({planes: [DESK], position: [0, 0.74, 0]});

  expect(screen.getByLabelText('Table: Stands on it')).toBeOnTheScreen();
  expect(selectFitResult(store.getState()).title).toBe('No verdict');
});

test.each([
  ['No verdict', 0, [WALL]],
  ['Fits, with 110 cm to spare', 0, [WALL, CEILING]],
  ['Fits, with 110 cm to spare', 0.015, [WALL, CEILING]],
  ['5 cm into the wall', 0.05, [WALL, CEILING]],
])(
  'reports "%s" for a model that hangs %d m deep in its wall',
  async (expectedTitle, depthMeters, planes) => {
    const {store} = await openCrate({
      planes,
      position: [0, 1, WALL.center[2] - depthMeters],
      layout: {surfaceNormal: {x: 0, y: 0, z: 1}},
    });

    expect(selectFitResult(store.getState()).title).toBe(expectedTitle);
  },
);

test.each(['Obstacle', 'Opening'])(
  'the back button returns from %s to the verdict',
  async panelTitle => {
    const backButton = {subscribe: jest.fn(() => () => {})};
    await openCrate({planes: [CEILING], services: {backButton}});
    pressButton(panelTitle);

    const [handleBack] = backButton.subscribe.mock.lastCall;
    act(() => handleBack());

    expect(screen.getByText(/to spare$/)).toBeOnTheScreen();
  },
);

test('lists every kind of thing that it checked', async () => {
  await openCrate({
    planes: [DESK, CEILING],
    position: [-2, 0, 0],
    actions: [addRoomMark(BOX_MARK), addDoor(1)],
  });

  expect(
    screen.getByText(
      'Checked: 1 table, 1 ceiling, 1 obstacle, 1 opening · estimate',
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['restores a deleted obstacle', [], 1],
  [
    'does not restore an obstacle into a new world frame',
    [worldFrameLost()],
    0,
  ],
])('%s', async (_, actions, expectedCount) => {
  const {store} = await openCrate({actions: [addRoomMark(BOX_MARK)]});
  pressButton('Obstacle');
  pressButton('Delete Obstacle 1');
  act(() => actions.forEach(action => store.dispatch(action)));

  pressButton('Restore');

  expect(selectRoomMarks(store.getState())).toHaveLength(expectedCount);
});

test('a double tap on Delete cannot reach the next obstacle', async () => {
  await openCrate({actions: [addRoomMark(BOX_MARK), addRoomMark(BOX_MARK)]});
  pressButton('Obstacle');
  await act(() => jest.advanceTimersByTimeAsync(500));

  pressButton('Delete Obstacle 2');

  expect(isTouchBlocked(screen.getByLabelText('Delete Obstacle 1'))).toBe(true);
});

test('a double tap on the second end cannot start another distance', async () => {
  const {scene, store, settleScene} = await openCrate({
    services: {
      tracking: {getStatus: () => 'normal', watchCenterHits: () => () => {}},
    },
  });
  scene.setViewMode('ar');
  pressButton('Measure');
  await settleScene();
  pressButton('Measure the room');
  await act(() => jest.advanceTimersByTimeAsync(500));
  const points = BOX_MARK.points.slice(0, 2);

  await act(async () =>
    store.dispatch(addRoomMark({kind: 'distance', points})),
  );
  await settleScene();

  expect(isTouchBlocked(screen.getByLabelText('Add point'))).toBe(true);
});

test('gives a view each distance in whole centimetres', async () => {
  const points = [
    [0, 0, 0],
    [0.3, 0.403, 0],
  ];
  const {store} = await openCrate({
    actions: [addRoomMark({kind: 'distance', points})],
  });

  expect(store.dispatch(captureReadings()).measurementRows).toMatchObject([
    {title: 'Distance 1', value: '≈ 50 cm'},
  ]);
});

describe('a distance from the top of a crate to a point 1 m above it', () => {
  async function markModelDistance() {
    const inspection = await openCrate({});
    const {scene, store, modelId} = inspection;
    const topCenter = scene.getPartWorldPoint({
      modelId,
      partId: 'Crate',
      partPoint: [0, 0, 0.25],
    });
    const modelEnd = store.dispatch(
      createModelEnd(snapToFeature(scene, scene.projectPoint(topCenter))),
    );
    act(() =>
      store.dispatch(
        addRoomMark({kind: 'modelDistance', points: [[0, 1.5, 0]], modelEnd}),
      ),
    );
    return {
      ...inspection,
      getReading: () => selectRoomReadings(store.getState())[0],
    };
  }

  test('follows the crate when it moves', async () => {
    const {store, settleScene, getReading} = await markModelDistance();

    act(() => changeActiveModel(store, {offset: {x: 0.75, y: 0, z: 0}}));
    await settleScene();

    expect(getReading().lengthMeters).toBeCloseTo(1.25);
  });

  test('has no value at another scale', async () => {
    const {store, settleScene, getReading} = await markModelDistance();

    act(() => changeActiveModel(store, {scale: 0.5}));
    await settleScene();

    expect(getReading().problem).toBe('scaled');
  });

  test('has no value once the crate is reshaped in CAD', async () => {
    const {modelId, loadParts, settleScene, getReading} =
      await markModelDistance();

    await loadParts(modelId, [{...CRATE, size: [1, 0.6, 0.7]}]);
    await settleScene();

    expect(getReading().problem).toBe('outdated');
  });
});
