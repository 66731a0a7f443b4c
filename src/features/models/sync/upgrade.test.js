import {savedSpaceSchema} from 'dryfit-functions/shared/layoutSchema';

import {migrateSpace} from '../state/migrations';
import {openElement} from '../state/spaceThunks';
import {createSpaceServer} from '../__fixtures__/testSpaceServer';
import {createCadId} from '../__fixtures__/testStore';
import {VERSION_1_ENTRY} from '../__fixtures__/version1Layouts';
import {GEAR, startPhone, waitForSync} from './__fixtures__/testSync';

const DOCUMENT = {
  id: 'space',
  documentKey: GEAR.documentId,
  anchorId: null,
  pinned: false,
  isListed: true,
  updatedAt: 1000,
  models: [VERSION_1_ENTRY],
};
const UNSENT_SPACE = {...DOCUMENT, updatedAt: 2000, syncedAt: 1000};
const REDACTED_REF = {
  ...GEAR,
  documentName: 'Document',
  name: 'Model',
  microversionId: createCadId('Edit'),
};
const UNLISTED_SPACE = {
  ...UNSENT_SPACE,
  isListed: false,
  models: [{...VERSION_1_ENTRY, elementRef: REDACTED_REF}],
};

let server;

beforeEach(() => {
  jest.useFakeTimers();
  server = createSpaceServer();
  server.writeDocument(DOCUMENT.id, {...DOCUMENT, schemaVersion: 1});
});

afterEach(() => jest.useRealTimers());

async function upgradePhone(version1Space, options) {
  const space = savedSpaceSchema.parse(migrateSpace(version1Space, 1));
  const phone = startPhone(server, {spaces: {[space.id]: space}, ...options});
  await waitForSync();
  return phone;
}

test('a space that version 1 unlisted stays unlisted', async () => {
  const phone = await upgradePhone(UNLISTED_SPACE, {isOnline: false});
  expect(phone.listSpaces()).toEqual([]);
});

test('an unsent unlinking does not unlist the space on another phone', async () => {
  const otherPhone = startPhone(server);
  await upgradePhone(UNLISTED_SPACE);
  expect(otherPhone.listSpaces()).toHaveLength(1);
});

test('an unsent reset replaces the version 1 document', async () => {
  const viewState = {explode: 0, hiddenPartIds: []};
  await upgradePhone({
    ...UNSENT_SPACE,
    models: [{...VERSION_1_ENTRY, ...viewState}],
  });
  expect(server.listDocuments()).toMatchObject([{models: [{viewState}]}]);
});

test("a phone that upgrades later keeps the first phone's moved parts, section and X-ray", async () => {
  const viewState = {
    partTransforms: {base: {translation: [1, 0, 0], rotation: [0, 0, 0, 1]}},
    section: {normal: {x: 1, y: 0, z: 0}, offsetMeters: 0, isFlipped: false},
    isXray: true,
  };
  const firstPhone = startPhone(server);
  await waitForSync();
  firstPhone.store.dispatch(openElement(GEAR));
  await firstPhone.changeModel(GEAR, viewState);

  await upgradePhone(UNSENT_SPACE);

  expect(firstPhone.getSpace().models).toMatchObject([{viewState}]);
});
