import {
  createPartTree,
  listSources,
  readManifest,
} from '../../shared/manifestFormat.js';
import {
  ASSEMBLY_ID,
  DOCUMENT_ID,
  MICROVERSION_ID,
  STUDIO_ID,
  createDefinition,
} from '../manifest/__fixtures__/testDefinitions.js';
import {getModelManifest, parametersSchema} from './getModelManifest.js';

const WORKSPACE_ID = 'f'.repeat(24);
const VERSION_ID = 'e'.repeat(24);
const OTHER_STUDIO_ID = 'c'.repeat(24);
const LATER_MICROVERSION_ID = '2'.repeat(24);
const TWO_STUDIOS = [{id: 'base'}, {id: 'gear', elementId: OTHER_STUDIO_ID}];

/** Opens an assembly of `instances`, or a Part Studio if given `parts`. */
async function fetchManifest({
  instances = [],
  parts,
  microversionId = MICROVERSION_ID,
  editedElementId,
  knownContentKey,
  expectedMicroversionId,
  dataType,
  ...elementFields
}) {
  const bodiesByRoute = {
    '/assemblies/': createDefinition(instances, microversionId),
    '/parts/': parts,
    '/currentmicroversion': {microversion: microversionId},
    '/elements': [ASSEMBLY_ID, STUDIO_ID, OTHER_STUDIO_ID].map(id => ({
      id,
      name: 'Gear drive',
      dataType,
      microversionId: id === editedElementId ? 'edited' : 'original',
    })),
  };
  const requests = [];
  let roundTripCount = 0;
  async function getJson(path, query) {
    requests.push({path, query});
    const precedingCount = roundTripCount;
    await new Promise(resolve => setImmediate(resolve));
    roundTripCount = Math.max(roundTripCount, precedingCount + 1);
    const routes = Object.keys(bodiesByRoute);
    return bodiesByRoute[routes.find(route => path.includes(route))];
  }
  const elementRef = {
    documentId: DOCUMENT_ID,
    documentName: 'Gear drive',
    workspaceId: WORKSPACE_ID,
    elementId: parts ? STUDIO_ID : ASSEMBLY_ID,
    kind: parts ? 'partStudio' : 'assembly',
    name: 'Gear drive',
    ...elementFields,
  };
  const response = await getModelManifest({
    onshape: {getJson},
    parameters: parametersSchema.parse({
      elementRef,
      knownContentKey,
      expectedMicroversionId,
    }),
  });
  const manifest =
    response.manifest && readManifest(Buffer.from(response.manifest, 'base64'));
  const partTree = manifest && createPartTree(manifest);
  return {...response, manifest, partTree, requests, roundTripCount};
}

describe('an assembly', () => {
  test('lists a patterned part as one source', async () => {
    const instances = [1, 2, 3].map(x => ({id: `${x}`, position: [x, 0, 0]}));
    const {manifest} = await fetchManifest({instances});
    expect(listSources(manifest)).toEqual([{studioIndex: 0, partId: 'JHD'}]);
    expect([...manifest.geometryIndices]).toEqual([0, 0, 0]);
  });

  test('marks what is hidden in CAD', async () => {
    const stage = {id: 'stage', hidden: true, children: [{id: 'gear'}]};
    const {partTree} = await fetchManifest({instances: [{id: 'base'}, stage]});
    expect(partTree.getCadHiddenNodeIds()).toEqual(['stage']);
  });

  test('reaches a linked part by version, through the open document', async () => {
    const documentId = '9'.repeat(24);
    const instances = [{id: 'bolt', documentId, documentVersion: VERSION_ID}];
    const {manifest} = await fetchManifest({instances});
    expect(manifest.studios).toMatchObject([
      {documentId, versionId: VERSION_ID, linkDocumentId: DOCUMENT_ID},
    ]);
  });

  test('requests the version and configuration, with composite parts', async () => {
    const {requests} = await fetchManifest({
      instances: TWO_STUDIOS,
      versionId: VERSION_ID,
      configuration: 'size=large',
    });
    expect(requests[0]).toEqual({
      path: `/assemblies/d/${DOCUMENT_ID}/v/${VERSION_ID}/e/${ASSEMBLY_ID}`,
      query: {
        configuration: 'size=large',
        includeNonSolids: true,
        includeMateFeatures: true,
      },
    });
  });

  test('gives two configurations of a studio two keys', async () => {
    const instances = [{id: 'a'}, {id: 'b', fullConfiguration: 'size=large'}];
    const {studios} = (await fetchManifest({instances})).manifest;
    expect(studios[0].studioKey).not.toBe(studios[1].studioKey);
  });

  test('gives two microversions of a studio two keys', async () => {
    const olderInstance = {id: 'b', documentMicroversion: '0'.repeat(24)};
    const instances = [{id: 'a'}, olderInstance];
    const {studios} = (await fetchManifest({instances})).manifest;
    expect(studios[0].studioKey).not.toBe(studios[1].studioKey);
  });

  test('is refused when it has no parts', async () => {
    await expect(fetchManifest({})).rejects.toMatchObject({
      code: 'model/empty',
    });
  });
});

test.each([
  ['image/png', true],
  ['application/pdf', false],
])('a tab of type %s sets hasImageTab to %s', async (dataType, expected) => {
  const {manifest} = await fetchManifest({instances: TWO_STUDIOS, dataType});
  expect(manifest.hasImageTab).toBe(expected);
});

describe.each([
  ['an assembly', {instances: TWO_STUDIOS}],
  ['a Part Studio', {parts: [{partId: 'JHD'}]}],
])('the reads of %s', (_kind, element) => {
  test.each([
    [2, 'a workspace', {}],
    [1, 'a version', {versionId: VERSION_ID}],
    [1, 'the expected microversion', {expectedMicroversionId: MICROVERSION_ID}],
  ])('take %d round trips for %s', async (expectedCount, _state, fields) => {
    const {roundTripCount} = await fetchManifest({...element, ...fields});
    expect(roundTripCount).toBe(expectedCount);
  });

  test('are repeated when expectedMicroversionId is outdated', async () => {
    const {requests} = await fetchManifest({
      ...element,
      expectedMicroversionId: MICROVERSION_ID,
      microversionId: LATER_MICROVERSION_ID,
    });
    expect(requests.at(-1).path).toBe(
      `/documents/d/${DOCUMENT_ID}/m/${LATER_MICROVERSION_ID}/elements`,
    );
  });
});

describe('after an edit', () => {
  async function fetchEdit(edit) {
    const before = await fetchManifest({instances: TWO_STUDIOS});
    const after = await fetchManifest({
      instances: TWO_STUDIOS,
      microversionId: LATER_MICROVERSION_ID,
      knownContentKey: before.contentKey,
      ...edit,
    });
    const oldKeys = before.manifest.studios.map(studio => studio.studioKey);
    const changedStudioIds = after.manifest?.studios
      .filter(studio => !oldKeys.includes(studio.studioKey))
      .map(studio => studio.elementId);
    return {...after, changedStudioIds};
  }

  test('only the edited studio has a new key', async () => {
    const {changedStudioIds} = await fetchEdit({editedElementId: STUDIO_ID});
    expect(changedStudioIds).toEqual([STUDIO_ID]);
  });

  test('a moved mate changes no studio key', async () => {
    const instances = [{id: 'base', position: [1, 0, 0]}, TWO_STUDIOS[1]];
    expect((await fetchEdit({instances})).changedStudioIds).toEqual([]);
  });

  test('an unrelated tab yields no manifest', async () => {
    expect(await fetchEdit({})).toMatchObject({
      manifest: null,
      microversionId: LATER_MICROVERSION_ID,
    });
  });
});

describe('a Part Studio', () => {
  async function fetchPartIds(parts) {
    const {partTree} = await fetchManifest({parts});
    return parts.map((_part, index) => partTree.getPartId(index));
  }

  test('is read at one microversion', async () => {
    const {requests} = await fetchManifest({parts: [{partId: 'JHD'}]});
    expect(requests.slice(1).map(request => request.path)).toEqual([
      `/parts/d/${DOCUMENT_ID}/m/${MICROVERSION_ID}/e/${STUDIO_ID}`,
      `/documents/d/${DOCUMENT_ID}/m/${MICROVERSION_ID}/elements`,
    ]);
  });

  test("keeps a part's id when its CAD id and order change", async () => {
    const [idBefore] = await fetchPartIds([{partId: 'JHD', name: 'Plate'}]);
    const [, idAfter] = await fetchPartIds([
      {partId: 'JHD', name: 'Rib'},
      {partId: 'KF/B', name: 'Plate'},
    ]);
    expect(idAfter).toBe(idBefore);
  });

  test("keeps a renamed part's id when Onshape sends its identity", async () => {
    const part = {partId: 'JHD', name: 'Plate', partIdentity: 'identity'};
    expect(await fetchPartIds([{...part, name: 'Lid', partId: 'R+B'}])).toEqual(
      await fetchPartIds([part]),
    );
  });

  test('gives parts of one name different ids', async () => {
    const parts = ['JHD', 'JHH', 'JHL'].map(partId => ({partId, name: 'Rib'}));
    expect(new Set(await fetchPartIds(parts)).size).toBe(3);
  });
});
