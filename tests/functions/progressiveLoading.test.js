// The phone's whole loader, the server's operations and the CAD stand-in, on the
// real clock. The operations run in this process.
import {createGridDefinition} from '../../dev/onshape/__fixtures__/createGridDefinition.js';
import {createElementRef} from '../../dev/onshape/controlClient.js';
import * as getDecals from '../../functions/cad/operations/getDecals.js';
import * as getDocument from '../../functions/cad/operations/getDocument.js';
import * as getGeometry from '../../functions/cad/operations/getGeometry.js';
import * as getMicroversion from '../../functions/cad/operations/getMicroversion.js';
import * as getModelManifest from '../../functions/cad/operations/getModelManifest.js';
import {readManifest} from '../../functions/shared/manifestFormat.js';
import {importAppModule} from './support/importAppModule.js';
import {
  cadControl,
  connectOnshape,
  countCadCalls,
  createTestUser,
  urls,
} from './support/index.js';

const {AppError, createTestPhone, selectLiveStatus} = await importAppModule(
  'tests/functions/support/phoneLoader.js',
);

// The first check registers a webhook, which counts as a CAD call.
process.env.FUNCTIONS_URL = urls.functions;

const MODULES = {
  getDecals,
  getDocument,
  getGeometry,
  getMicroversion,
  getModelManifest,
};
const STUDIO_COUNT = 3;

let phone;

afterEach(() => phone.closeSpace());

function createCadClient(user) {
  async function callOperation(name, parameters) {
    const module = MODULES[name];
    try {
      return await module[name]({
        onshape: connectOnshape(user),
        userId: user.id,
        parameters: module.parametersSchema.parse(parameters),
      });
    } catch ({code, message, details}) {
      // The phone's bundle has its own copy of the class.
      throw new AppError(code, message, details);
    }
  }
  return {callOperation};
}

/** Imports a model with one part in each studio. Its last studio is linked. */
async function createGridModel(studioCount) {
  const user = await createTestUser();
  const accountId = user.cadAccount.id;
  const definition = createGridDefinition({studioCount, linkedStudioCount: 1});
  const elementRef = createElementRef(
    await cadControl.importDefinition(accountId, 'Grid', definition),
  );
  phone = createTestPhone({cad: createCadClient(user)});
  return {user, accountId, elementRef};
}

function waitForStore(isSatisfied) {
  return new Promise(resolve =>
    phone.store.subscribe(() => isSatisfied() && resolve()),
  );
}

function waitForModelState(state) {
  return waitForStore(() => phone.getModel().state === state);
}

function waitForCheck() {
  const getCheckedAt = () => selectLiveStatus(phone.store.getState()).checkedAt;
  const previousCheckedAt = getCheckedAt();
  return waitForStore(() => getCheckedAt() !== previousCheckedAt);
}

/** Opens a model whose linked studio's export has `fault`, and waits for Stale. */
async function openWithFault(fault) {
  const model = await createGridModel(STUDIO_COUNT);
  const {accountId, elementRef} = model;
  const response = await phone.cad.callOperation('getModelManifest', {
    elementRef,
    knownContentKey: null,
  });
  const {studios} = readManifest(Buffer.from(response.manifest, 'base64'));
  const {elementId} = studios.find(studio => studio.linkDocumentId);
  const pathPattern = `/e/${elementId}/gltf$`;
  await cadControl.injectFault(accountId, {...fault, pathPattern});
  phone.openSpace(elementRef);
  await waitForModelState('stale');
  return model;
}

describe.each([
  ['a truncated export', {corruption: 'truncated'}, 'model/corrupt-export'],
  ['a 404', {status: 404}, 'model/parts-unavailable'],
])('a linked studio with %s', (_title, fault, errorCode) => {
  test('leaves the other studios on screen', async () => {
    await openWithFault(fault);
    expect(phone.listShownParts()).toHaveLength(STUDIO_COUNT - 1);
    expect(phone.getModel().errorCode).toBe(errorCode);
  });

  test('recovers without Retry', async () => {
    const {accountId} = await openWithFault(fault);
    await Promise.all([
      waitForModelState('ready'),
      cadControl.clearFaults(accountId),
    ]);
    expect(phone.listShownParts()).toHaveLength(STUDIO_COUNT);
  });

  test('recovers after a restart', async () => {
    const {accountId, elementRef} = await openWithFault(fault);
    phone.closeSpace();
    await cadControl.clearFaults(accountId);
    phone.openSpace(elementRef);
    await waitForModelState('ready');
    expect(phone.listShownParts()).toHaveLength(STUDIO_COUNT);
  });
});

test('a first open costs at most studioCount + 12 CAD calls until idle', async () => {
  const studioCount = 20;
  const {user, elementRef} = await createGridModel(studioCount);
  const callCount = await countCadCalls(user, async () => {
    phone.openSpace(elementRef);
    // The first check follows the download, and the second an idle interval.
    await waitForCheck();
    await waitForCheck();
  });
  expect(phone.listShownParts()).toHaveLength(studioCount);
  expect(callCount).toBeLessThanOrEqual(studioCount + 12);
});
