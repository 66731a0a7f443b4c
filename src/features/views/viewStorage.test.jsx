import {AppError} from 'dryfit-functions/shared/AppError';
import {delay, range} from 'es-toolkit';

import {
  applySharedLayout,
  cadDataPurged,
  deleteSavedSpace,
  documentAccessLost,
  removeModel,
  selectActiveModel,
  selectSharedLayout,
  spaceRenamed,
} from '../models';
import {
  changeActiveModel,
  createCadId,
  loadActiveModel,
} from '../models/__fixtures__/testStore';
import {startPictureCleanup} from './viewPictures';
import {
  selectOpenViews,
  selectViewCount,
  selectViewsById,
} from './viewSelectors';
import {viewDeleted} from './viewsSlice';
import {createViewsStore, listViewNames} from './__fixtures__/testViews';

const DISK_FULL_ERROR = new AppError('storage/full', 'ENOSPC');
const FRONT_PATHS = ['views/Front.jpg', 'views/Front.captioned.jpg'];

const listPaths = ({services}) => [...services.files.buffersByPath.keys()];

const listStoredIds = ({store}) =>
  Object.keys(selectViewsById(store.getState()));

async function createStoreWithView() {
  const app = createViewsStore();
  await app.addView('Front');
  return app;
}

describe('the list of a space', () => {
  test('continues after a model is added', async () => {
    const {store, addModel} = await createStoreWithView();

    addModel('Drive');

    expect(listViewNames(store)).toEqual(['Front']);
  });

  test('continues after a model is removed', async () => {
    const {store, addModel, addView} = await createStoreWithView();
    addModel('Drive');
    await addView('Both');

    store.dispatch(removeModel(selectActiveModel(store.getState()).id));

    expect(listViewNames(store)).toEqual(['Front', 'Both']);
  });

  test('excludes the views of an added model’s own space', async () => {
    const {store, openModel, addModel} = await createStoreWithView();
    openModel('Drive');

    addModel('Bench');

    expect(listViewNames(store)).toEqual([]);
  });

  test('is empty for a guest whose host shows the same model', async () => {
    const {store} = await createStoreWithView();

    store.dispatch(applySharedLayout(selectSharedLayout(store.getState())));

    expect(listViewNames(store)).toEqual([]);
  });

  test('rejects a 51st view', async () => {
    const {addView} = createViewsStore();
    for (const index of range(50)) {
      await addView(`View ${index}`);
    }

    await expect(addView('Excess')).rejects.toMatchObject({
      code: 'space/too-many-views',
    });
  });
});

test.each([
  ['deleting the view', () => viewDeleted('Front')],
  ['deleting its space', ({spaceId}) => deleteSavedSpace(spaceId)],
  [
    'deleting the space that superseded its own',
    ({addModel}) => deleteSavedSpace(addModel('Drive')),
  ],
  ['loss of access', () => documentAccessLost(createCadId('Bench'))],
  ['unlinking', () => cadDataPurged()],
])(
  '%s removes the record, pictures and report',
  async (_name, createAction) => {
    const app = await createStoreWithView();
    startPictureCleanup(app);
    await delay(0);
    await app.services.files.writeText('snapshots/Bench.pdf', 'report');

    app.store.dispatch(createAction(app));
    await delay(0);

    expect([...listStoredIds(app), ...listPaths(app)]).toEqual([]);
  },
);

test('deleting a space keeps the views that another recent space lists', async () => {
  const {store, spaceId, addModel} = await createStoreWithView();
  store.dispatch(spaceRenamed({spaceId, name: 'Bay'}));
  const extendedId = addModel('Drive');

  store.dispatch(deleteSavedSpace(extendedId));

  expect(
    [spaceId, extendedId].map(id => selectViewCount(store.getState(), id)),
  ).toEqual([1, 0]);
});

test('loss of access keeps the views without that document', async () => {
  const app = await createStoreWithView();
  app.addModel('Drive');
  await app.addView('Both');

  app.store.dispatch(documentAccessLost(createCadId('Drive')));

  expect(listStoredIds(app)).toEqual(['Front']);
});

test('a start removes the pictures that have no record', async () => {
  const app = await createStoreWithView();
  await app.services.files.writeText('views/orphan.jpg', 'picture');

  startPictureCleanup(app);
  await delay(0);

  expect(listPaths(app)).toEqual(FRONT_PATHS);
});

test('a failed record write leaves no view and no picture', async () => {
  const app = createViewsStore();
  app.services.flushState.mockRejectedValue(DISK_FULL_ERROR);

  await expect(app.addView('Front')).rejects.toBe(DISK_FULL_ERROR);

  expect([...listStoredIds(app), ...listPaths(app)]).toEqual([]);
});

test('unlinking during a save leaves no view and no picture', async () => {
  const app = createViewsStore();
  const save = app.addView('Front');

  app.store.dispatch(cadDataPurged());

  await expect(save).rejects.toMatchObject({code: 'cad/no-access'});
  expect([...listStoredIds(app), ...listPaths(app)]).toEqual([]);
});

test('a view follows a part whose id changes with its name', async () => {
  const {store, addView} = createViewsStore();
  changeActiveModel(store, {hiddenPartIds: ['Lid']});
  await addView('Open');

  loadActiveModel(store, {newPartIds: {Lid: 'Cover'}});

  const [{models}] = selectOpenViews(store.getState());
  expect(models[0].viewState.hiddenPartIds).toEqual(['Cover']);
});
