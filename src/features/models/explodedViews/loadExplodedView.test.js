import {writeExplodedView} from 'dryfit-functions/shared/explodedViewFormat';
import {Buffer} from 'node:buffer';

import {createElementRef} from '../__fixtures__/testStore';
import {FILE_DIRECTORY} from '../cache/cachePaths';
import {
  createDownloadServices,
  createFailure,
} from '../download/__fixtures__/testDownloads';
import {getModelKey} from '../elementRefs';
import {getManifestPath} from '../loading/manifestFiles';
import {loadExplodedView} from './loadExplodedView';

const elementRef = createElementRef('Arm');
const manifest = {contentKey: 'content', microversionId: 'first'};

/** Returns a phone that has loaded the view at the microversion 'first'. */
async function createPhoneWithView() {
  const services = createDownloadServices();
  const callOperation = jest.fn();
  services.cad = {callOperation};

  function loadView(microversionId, explodedViewId = 'a/b+c') {
    const bytes = writeExplodedView({microversionId, parts: []});
    callOperation.mockResolvedValue({
      explodedView: Buffer.from(bytes).toString('base64'),
    });
    return loadExplodedView(services, {
      elementRef,
      manifest,
      explodedViewId,
      microversionId,
    });
  }

  await services.modelCache.writeFile(getManifestPath(manifest), 'AAAA');
  await loadView('first');
  return {
    services,
    callOperation,
    loadView,
    listFiles: () => services.files.listFiles(FILE_DIRECTORY),
  };
}

test('sends no request after a restart at the same microversion', async () => {
  const {services, callOperation, loadView} = await createPhoneWithView();
  services.restartApp();

  expect(await loadView('first')).toMatchObject({
    explodedView: {microversionId: 'first'},
    error: null,
  });
  expect(callOperation).toHaveBeenCalledTimes(1);
});

test('replaces the file after an edit', async () => {
  const {loadView, listFiles} = await createPhoneWithView();

  expect((await loadView('second')).explodedView.microversionId).toBe('second');
  expect(await listFiles()).toHaveLength(2);
});

test('returns the earlier copy with the error of a failed request', async () => {
  const {callOperation, loadView} = await createPhoneWithView();
  callOperation.mockImplementationOnce(() => createFailure('cad/unavailable'));

  expect(await loadView('second')).toMatchObject({
    explodedView: {microversionId: 'first'},
    error: {code: 'cad/unavailable'},
  });
});

test('rejects offline for a view without a copy', async () => {
  const {callOperation, loadView} = await createPhoneWithView();
  callOperation.mockImplementationOnce(() =>
    createFailure('network/unreachable'),
  );

  await expect(loadView('first', 'other')).rejects.toMatchObject({
    code: 'network/unreachable',
  });
});

test('is removed with its model', async () => {
  const {services, listFiles} = await createPhoneWithView();

  await services.modelCache.removeModel(getModelKey(elementRef));

  expect(await listFiles()).toEqual([]);
});

test('stores nothing after a purge', async () => {
  const {services, loadView, listFiles} = await createPhoneWithView();
  await services.modelCache.removeDocument(elementRef.documentId);

  await expect(loadView('second')).rejects.toMatchObject({
    code: 'model/not-downloaded',
  });
  expect(await listFiles()).toEqual([]);
});
