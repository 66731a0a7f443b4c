import {AppError} from '../../shared/AppError.js';
import {PNG_BYTES} from '../__fixtures__/testGeometry.js';
import {fetchDecalImage} from './fetchDecalImage.js';

const [OPEN_ID, LIBRARY_ID, IMAGE_ID] = ['a', 'b', 'c'].map(digit =>
  digit.repeat(24),
);

function createSourceId(documentId) {
  return `/d/${documentId}/w/workspaceId/e/${IMAGE_ID}/em/${'d'.repeat(24)}`;
}

function createContext({errorCode} = {}) {
  const blobPaths = [];
  const onshape = {
    getJson: async () => ({defaultWorkspace: {id: 'library-workspace'}}),
    async getBytes(path) {
      blobPaths.push(path);
      if (errorCode) {
        throw new AppError(errorCode, 'Injected by the test.');
      }
      return PNG_BYTES;
    },
  };
  const revision = {documentId: OPEN_ID, workspaceId: 'open-workspace'};
  return {onshape, revision, blobPaths};
}

test("reads an image in another document from that document's workspace", async () => {
  const context = createContext();
  await fetchDecalImage(context, createSourceId(LIBRARY_ID));
  expect(context.blobPaths).toEqual([
    `/blobelements/d/${LIBRARY_ID}/w/library-workspace/e/${IMAGE_ID}`,
  ]);
});

test('returns null for an image that the user cannot read', async () => {
  const context = createContext({errorCode: 'cad/no-access'});
  expect(await fetchDecalImage(context, createSourceId(LIBRARY_ID))).toBeNull();
});
