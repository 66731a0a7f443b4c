import {act, screen} from '@testing-library/react-native';
import {
  CEILING,
  DESK,
  WALL,
} from '../../../../engine/scene/__fixtures__/testScene';
import {modelActivated, originChanged, viewStateApplied} from '../../../models';
import {
  changeActiveModel,
  createCadId,
} from '../../../models/__fixtures__/testStore';
import {openTool} from '../../__fixtures__/testInspection';
import {saveOpening} from '../../room/roomThunks';

// WALL is at z = -2, and CEILING at y = 2.4. The bench's back is 20 cm from the wall.
const BENCH = {name: 'Bench', size: [1, 0.6, 0.9], offset: [0, 0, -1.5]};
const DRIVE = {name: 'Drive', size: [0.4, 0.4, 0.4], offset: [0, 0.9, -1.5]};

function createModel({name, size, offset: [x, y, z], scale = 1}) {
  return {
    parts: [{name, size}],
    elementRef: {name, elementId: createCadId(name)},
    layout: {offset: {x, y, z}, scale},
  };
}

/** Opens Fit check on a drive that is mounted on a bench. */
async function openMountedDrive({
  bench,
  drive,
  otherModels = [],
  planes = [WALL],
  activeIndex = 0,
  doorSize,
}) {
  const inspection = await openTool('Fit check', {
    models: [{...BENCH, ...bench}, {...DRIVE, ...drive}, ...otherModels].map(
      createModel,
    ),
  });
  const {scene, store, getModels, settleScene} = inspection;
  const modelIds = getModels().map(({id}) => id);
  jest.spyOn(scene, 'getPlanes').mockReturnValue(planes);
  act(() => {
    store.dispatch(modelActivated(modelIds[1]));
    changeActiveModel(store, {parentModelId: modelIds[0]});
    store.dispatch(modelActivated(modelIds[activeIndex]));
    store.dispatch(
      originChanged({position: [0, 0, 0], headingDegrees: 0, source: 'tap'}),
    );
    if (doorSize) {
      const [widthMeters, heightMeters] = doorSize;
      store.dispatch(saveOpening({widthMeters, heightMeters}));
    }
  });
  await settleScene();
  await settleScene();
  return {...inspection, modelIds};
}

function expectVerdict(title, detailPattern) {
  expect(screen.getAllByText(title)[0]).toBeOnTheScreen();
  expect(screen.getByText(detailPattern)).toBeOnTheScreen();
}

beforeEach(() => jest.useFakeTimers());

test('reports a mounted model that passes through a wall', async () => {
  await openMountedDrive({drive: {size: [0.4, 1.1, 0.4]}});

  expectVerdict('5 cm into the wall', /^Drive collides\./);
});

test('reports a mounted model that is wholly behind a wall', async () => {
  await openMountedDrive({drive: {offset: [0, 0.9, -2.3]}});

  expectVerdict('50 cm into the wall', /^Drive collides\./);
});

test('reports a mounted model that passes through the ceiling', async () => {
  await openMountedDrive({drive: {size: [0.4, 0.4, 1.6]}, planes: [CEILING]});

  expectVerdict('Hits the ceiling', /^Drive collides\./);
});

test('reports a collision of the model that carries the active one', async () => {
  await openMountedDrive({bench: {size: [1, 1.1, 0.9]}, activeIndex: 1});

  expectVerdict('5 cm into the wall', /^Bench collides\./);
});

test('names the nearest model, and states what was checked', async () => {
  await openMountedDrive({drive: {size: [0.4, 0.9, 0.4]}});

  expectVerdict(
    'Fits, with 5 cm to spare',
    'Drive is nearest. Checked: 2 mounted models, 1 wall · estimate',
  );
});

test('names both models of a gap within the group', async () => {
  await openMountedDrive({drive: {offset: [0, 0.95, -1.5]}});

  expectVerdict(/50\.0 mm clear$/, /^Bench is nearest to Drive\./);
});

test('names the model that each gap starts from', async () => {
  await openMountedDrive({planes: [WALL, CEILING]});

  expect(screen.getByLabelText(/to Bench: ≈ 20 cm$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Ceiling to Drive: ≈ 110 cm')).toBeOnTheScreen();
});

test('gives no gap to the table that carries the group', async () => {
  const [x, y, z] = DESK.center;
  await openMountedDrive({
    bench: {size: [0.5, 0.5, 0.03], offset: [x, y, z]},
    drive: {offset: [x, y + 0.03, z]},
    planes: [DESK],
  });

  expect(screen.getByLabelText(/^Table/)).toHaveTextContent(/Stands on it/);
});

test('reports a table that a mounted model only just clears', async () => {
  const heightMeters = DESK.center[1] + 0.002;
  const edgeX = Math.max(...DESK.outline.map(([x]) => x));
  await openMountedDrive({
    bench: {size: [0.4, 0.4, heightMeters], offset: [edgeX + 0.3, 0, 0]},
    drive: {size: [1, 0.4, 0.4], offset: [edgeX + 0.3, heightMeters, 0]},
    planes: [WALL, DESK],
  });

  expectVerdict('Right at the table', /^Drive is nearest/);
});

test('gives no green verdict while a mounted model is at another scale', async () => {
  await openMountedDrive({drive: {scale: 0.25}});

  expectVerdict(
    'Not sure it fits',
    'Drive is at another scale, so not checked',
  );
});

test('keeps the verdict while the carrying model is rearranged', async () => {
  const {store, modelIds, settleScene} = await openMountedDrive({
    planes: [CEILING],
  });

  act(() =>
    store.dispatch(
      viewStateApplied({
        modelId: modelIds[0],
        viewState: {
          explode: 1,
          partTransforms: {
            Bench: {translation: [0, 0, 0.5], rotation: [0, 0, 0, 1]},
          },
        },
      }),
    ),
  );
  await settleScene();

  expectVerdict('Fits, with 110 cm to spare', /^Drive is nearest/);
});

describe('a live update of the mounted model', () => {
  async function updateDrive(parts, options = {}) {
    const {loadParts, modelIds, settleScene} = await openMountedDrive(options);
    await loadParts(modelIds[1], parts);
    await settleScene();
  }

  test('is checked against the room', async () => {
    await updateDrive([{name: 'Drive', size: [0.4, 1.1, 0.4]}]);

    expectVerdict('5 cm into the wall', /^Drive collides\./);
  });

  test('is checked against an opening', async () => {
    await updateDrive([{name: 'Drive', size: [0.4, 1.5, 0.4]}], {
      planes: [],
      doorSize: [0.8, 2],
    });

    expectVerdict('Passes one by one', /they are .* too large/);
  });

  test('gives no green verdict if it lacks a part', async () => {
    await updateDrive([DRIVE, {...DRIVE, name: 'Cover', geometry: null}]);

    expectVerdict('Not sure it fits', '1 part not loaded, so not checked');
  });
});

test('gives no verdict on the contact of a mount alone', async () => {
  await openMountedDrive({planes: []});

  expect(screen.getByText('No wall found yet')).toBeOnTheScreen();
});

const DRIVE_IN_RACK = {
  drive: {size: [1.6, 0.4, 0.4]},
  otherModels: [{name: 'Rack', size: [0.4, 0.4, 2], offset: [0.9, 0, -1.5]}],
};

test('reports a mounted model that collides with a third model', async () => {
  await openMountedDrive(DRIVE_IN_RACK);

  expect(screen.getByLabelText('Rack to Drive: Collides')).toBeOnTheScreen();
});

test('lists a collision before the gaps', async () => {
  await openMountedDrive(DRIVE_IN_RACK);

  const [firstRow] = screen.getAllByLabelText(/ to (Bench|Drive): /);
  expect(firstRow).toHaveTextContent(/Collides/);
});

test.each([
  ['Passes end first', [0.8, 2], /Mounted together: .* 700 mm in height/],
  ['Passes one by one', [0.61, 0.95], /they are .* too large/],
  ['Does not pass', [0.5, 2], /Bench alone is 100 mm too large/],
])('reports "%s" for an opening of %j', async (title, doorSize, detail) => {
  await openMountedDrive({planes: [], doorSize});

  expectVerdict(title, detail);
});
