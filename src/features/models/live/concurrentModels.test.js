import {selectModels} from '../state/selectors';
import {addElement, removeModel, undoEdit} from '../state/spaceThunks';
import {createCadId, createElementRef} from '../__fixtures__/testStore';
import {
  GEAR_DRIVE,
  advanceSeconds,
  createTestApp,
} from './__fixtures__/testApp';

const NO_ACCESS = {code: 'cad/no-access'};

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
});

afterEach(() => app.closeSpace());

test('an edit to a studio that two models share costs one export and one decal check', async () => {
  await app.openSpace();
  app.store.dispatch(
    addElement(createElementRef('Copy', {documentName: 'Gear drive'})),
  );
  await advanceSeconds(0);
  app.cad.calls.length = 0;
  app.cad.delaysMs = {getGeometry: [1000], getDecals: [1000]};
  app.cad.applyEdit({gear: {widthMeters: 0.5}});
  await advanceSeconds(8);
  expect(app.listExportedParts()).toEqual(['gear']);
  expect(app.cad.listCalls('getDecals')).toHaveLength(1);
  expect(
    selectModels(app.store.getState()).map(model => model.sizeMeters[0]),
  ).toEqual([expect.closeTo(0.5), expect.closeTo(0.5)]);
});

test('Remove and Undo during a download repeat no export in flight', async () => {
  app.cad.studioDelaysMs.frame = 3000;
  await app.openSpace();
  app.store.dispatch(removeModel(app.getModel().id));
  app.store.dispatch(undoEdit());
  await advanceSeconds(3);
  expect(app.listExportedParts()).toEqual(['gear', 'base', 'rib']);
  expect(app.getLiveState()).toBe('live');
});

test("another document's purge during a first download leaves the model cached", async () => {
  app.cad.studioDelaysMs = {frame: 3000, gears: 3000};
  await app.openSpace();
  app.cad.failures = {getModelManifest: NO_ACCESS, getDocument: NO_ACCESS};
  app.store.dispatch(addElement(createElementRef('Unshared')));
  await advanceSeconds(3);
  app.online.setValue(false);
  await app.openSpace();
  expect(app.getModel()).toMatchObject({partCount: 3, missingPartCount: 0});
});

test("a workspace's loss of access also unloads a version of its document", async () => {
  await app.openSpace();
  app.store.dispatch(addElement({...GEAR_DRIVE, versionId: createCadId('V1')}));
  await advanceSeconds(0);
  app.cad.failures = {getMicroversion: NO_ACCESS, getDocument: NO_ACCESS};
  await advanceSeconds(5);
  expect(app.services.modelRegistry.isEmpty()).toBe(true);
});
