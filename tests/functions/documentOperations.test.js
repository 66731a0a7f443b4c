import {encodeStudioPath} from '../../functions/cad/encodePath.js';
import {fetchMicroversionId} from '../../functions/cad/onshape/fetchMicroversionId.js';
import {cadControl, connectOnshape, createTestUser} from './support/index.js';

const PNG_BASE64_PREFIX = /^iVBORw0KGgo/;
const UNKNOWN_ID = 'f'.repeat(24);

async function createOwner(sample = 'wallBracket') {
  const user = await createTestUser({samples: [sample]});
  const {documentId, workspaceId, elements, versions} = user.documents[sample];
  return {user, elements, versions, workspace: {documentId, workspaceId}};
}

describe('listDocuments', () => {
  test('pages through more than 20 documents', async () => {
    const user = await createTestUser({fillerDocumentCount: 45});
    const documentIds = [];

    for (let offset = 0; offset !== null;) {
      const page = await user.callOperation('listDocuments', {offset});
      documentIds.push(...page.documents.map(({documentId}) => documentId));
      offset = page.nextOffset;
    }

    expect(documentIds).toHaveLength(45);
    expect(new Set(documentIds).size).toBe(45);
  });

  test('searches by name', async () => {
    const user = await createTestUser({samples: ['wallBracket', 'workbench']});

    const {documents} = await user.callOperation('listDocuments', {
      searchText: ' BENCH ',
    });

    expect(documents).toMatchObject([
      {name: 'Workbench', modifiedAt: expect.any(Number)},
    ]);
  });

  test('rejects a company without ownerId', async () => {
    const user = await createTestUser();

    await expect(
      user.callOperation('listDocuments', {source: 'company'}),
    ).rejects.toMatchObject({code: 'request/invalid'});
  });
});

describe('getDocument', () => {
  test.each([
    [['READ', 'COMMENT'], true],
    [['READ'], false],
  ])('with permissions %j has canComment %s', async (permissions, expected) => {
    const {workspace} = await createOwner();
    const reader = await createTestUser();
    await cadControl.shareDocument(
      workspace.documentId,
      reader.cadAccount.id,
      permissions,
    );

    const {canComment} = await reader.callOperation('getDocument', workspace);

    expect(canComment).toBe(expected);
  });

  test('reports no access to a deleted document', async () => {
    const {user, workspace} = await createOwner();
    await cadControl.deleteDocument(workspace.documentId);

    await expect(
      user.callOperation('getDocument', workspace),
    ).rejects.toMatchObject({code: 'cad/no-access'});
  });
});

test('listElements returns only Part Studios and Assemblies', async () => {
  const {user, workspace, elements} = await createOwner('gearDrive');

  const result = await user.callOperation('listElements', workspace);

  expect(result.elements).toMatchObject(elements);
});

test('listVersions returns the newest version first', async () => {
  const {user, workspace, versions} = await createOwner('gearDrive');

  const result = await user.callOperation('listVersions', workspace);

  expect(versions.length).toBeGreaterThan(1);
  expect(result.versions.map(({id}) => id)).toEqual(
    versions.map(({versionId}) => versionId).reverse(),
  );
});

describe('getThumbnails', () => {
  test('returns an image for each subject, and null where there is none', async () => {
    const {user, workspace, elements} = await createOwner();

    const {images} = await user.callOperation('getThumbnails', {
      thumbnails: [
        workspace,
        {...workspace, elementId: UNKNOWN_ID},
        {...workspace, elementId: elements[0].elementId},
      ],
    });

    const image = expect.stringMatching(PNG_BASE64_PREFIX);
    expect(images).toEqual([image, null, image]);
  });

  test('fails as a whole when the quota is exceeded', async () => {
    const {user, workspace} = await createOwner();
    await cadControl.injectFault(user.cadAccount.id, {status: 402});

    await expect(
      user.callOperation('getThumbnails', {thumbnails: [workspace]}),
    ).rejects.toMatchObject({code: 'cad/quota-exceeded'});
  });
});

describe('configurations and part details', () => {
  async function createElementOwner() {
    const {user, workspace, elements} = await createOwner();
    return {user, element: {...workspace, elementId: elements[0].elementId}};
  }

  /** Returns the `{studio, partId}` of the element's first part. */
  async function findPart(user, element, configuration) {
    const onshape = connectOnshape(user);
    const studio = {
      ...element,
      versionId: null,
      microversionId: await fetchMicroversionId(onshape, element),
      configuration,
      linkDocumentId: null,
    };
    const [{partId}] = await onshape.getJson(
      `/parts${encodeStudioPath(studio)}`,
      {configuration},
    );
    return {studio, partId};
  }

  test('getConfiguration lists the options of an input', async () => {
    const {user, element} = await createElementOwner();

    const {parameters} = await user.callOperation('getConfiguration', element);

    expect(parameters).toMatchObject([
      {id: 'size', options: [{value: 'Small'}, {value: 'Large'}]},
    ]);
  });

  test('encodeConfiguration gives a value that selects the variant', async () => {
    const {user, element} = await createElementOwner();

    const {configuration} = await user.callOperation('encodeConfiguration', {
      ...element,
      values: {size: 'Large'},
    });

    const part = await findPart(user, element, configuration);
    expect(await user.callOperation('getPartDetails', part)).toMatchObject({
      partNumber: 'WB-180',
    });
  });

  test('getPartDetails returns the number, material and mass', async () => {
    const {user, element} = await createElementOwner();

    const details = await user.callOperation(
      'getPartDetails',
      await findPart(user, element, ''),
    );

    expect(details).toMatchObject({
      partNumber: 'WB-120',
      materialName: expect.stringContaining('Alumin'),
    });
    // Between 90% of the 80 × 120 × 8 mm plate alone and twice that plate.
    expect(details.massKilograms).toBeGreaterThan(0.186);
    expect(details.massKilograms).toBeLessThan(0.415);
  });
});
