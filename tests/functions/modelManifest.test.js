import {createElementRef} from '../../dev/onshape/controlClient.js';
import {
  createPartTree,
  listSources,
  readManifest,
} from '../../functions/shared/manifestFormat.js';
import {cadControl, countCadCalls, createTestUser} from './support/index.js';

let user;

beforeEach(async () => {
  user = await createTestUser({samples: ['gearDrive', 'testShapes']});
});

async function fetchModel(sample, elementName, options) {
  const response = await user.callOperation('getModelManifest', {
    elementRef: createElementRef(user.documents[sample], elementName, options),
  });
  const manifest = readManifest(Buffer.from(response.manifest, 'base64'));
  const partTree = createPartTree(manifest);
  const parts = partTree.getNodes().filter(node => node.kind === 'part');
  return {manifest, partTree, parts, names: parts.map(part => part.name)};
}

test('classifies hidden, suppressed and deleted instances', async () => {
  const {manifest, partTree, parts, names} = await fetchModel(
    'testShapes',
    'Instance states',
  );
  expect(names).toEqual(['Block', 'Tube']);
  expect(partTree.getCadHiddenNodeIds()).toEqual([parts[1].id]);
  expect(manifest.deletedPartNames).toHaveLength(1);
});

test('reads a version as it was', async () => {
  const {names} = await fetchModel('gearDrive', 'Gear drive', {
    versionName: 'V1',
  });
  expect(names).toContain('Handle');
  expect(names).not.toContain('Riser');
});

test("keeps a Part Studio's ids when an edit changes its CAD ids", async () => {
  const {documentId} = user.documents.gearDrive;
  const before = await fetchModel('gearDrive', 'Brackets');
  await cadControl.setParameter(documentId, 'bracketThickness', 20);
  const after = await fetchModel('gearDrive', 'Brackets');
  expect(listSources(after.manifest)).not.toEqual(listSources(before.manifest));
  expect(after.parts).toEqual(before.parts);
});

test.each([
  ['Gear drive', 2],
  ['Brackets', 3],
])('reads %s in %d CAD calls', async (elementName, expectedCallCount) => {
  const fetchElement = () => fetchModel('gearDrive', elementName);
  expect(await countCadCalls(user, fetchElement)).toBe(expectedCallCount);
});
