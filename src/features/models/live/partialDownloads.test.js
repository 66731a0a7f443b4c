import {retryRequested} from '../state/loadStatusSlice';
import {advanceSeconds, createTestApp} from './__fixtures__/testApp';

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createTestApp();
});

afterEach(() => app.closeSpace());

const listDownloads = () => app.services.modelCache.listModels();

async function openWithFailedStudio() {
  app.cad.studioFailures.gears = {code: 'model/parts-unavailable'};
  await app.openSpace();
}

test('a finished download is not partial', async () => {
  await app.openSpace();
  expect(await listDownloads()).toMatchObject([{isPartial: false}]);
});

test('a download is partial while a studio is pending', async () => {
  app.cad.studioDelaysMs.gears = 20_000;
  await app.openSpace();
  expect(await listDownloads()).toMatchObject([{isPartial: true}]);
});

test('a download is partial after a studio has failed', async () => {
  await openWithFailedStudio();
  expect(await listDownloads()).toMatchObject([{isPartial: true}]);
});

test('a download is no longer partial after a successful Retry', async () => {
  await openWithFailedStudio();
  app.cad.studioFailures = {};
  app.store.dispatch(retryRequested(app.getModel().id));
  await advanceSeconds(3);
  expect(await listDownloads()).toMatchObject([{isPartial: false}]);
});
