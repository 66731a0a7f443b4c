import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPartTree} from 'dryfit-functions/shared/manifestFormat';

import {renderWithProviders} from '../../../../__fixtures__/testProviders';
import {annotationsReducer, inspectionReducer} from '../../../inspection';
import {
  createModelRegistry,
  modelReducers,
  openElement,
  selectActiveModel,
  selectionChanged,
} from '../../../models';
import {createTestManifest} from '../../../models/__fixtures__/testManifests';
import {createElementRef} from '../../../models/__fixtures__/testStore';
import {
  attemptFailed,
  commentsReducer,
  selectOutbox,
} from '../../commentsSlice';
import {CommentsSheet} from '../CommentsSheet';

const ELEMENT_REF = createElementRef('Gear drive');
const LINK = {status: 'linked', accountName: 'Designer'};
export const BRACKET = {
  partId: 'M1',
  partName: 'Bracket L',
  partPoint: [0, 0, 0.05],
};
export const SCENE = {
  getViewMode: () => 'ar',
  getModelCamera: modelId => ({
    modelId,
    quaternion: [0, 1, 0, 0],
    upVector: [0, 0, 1],
    focus: null,
  }),
  showModelCamera: jest.fn(),
};
export const SHEET = (
  <CommentsSheet scene={SCENE} setViewMode={() => {}} onClose={() => {}} />
);

export function createSavedComment(fields) {
  return {
    id: 'cad-1',
    cadCommentId: 'cad-1',
    authorName: 'Supplier',
    text: 'We stock 10 mm.',
    createdAt: new Date().setHours(10, 42),
    elementId: ELEMENT_REF.elementId,
    partId: null,
    replyCount: 0,
    resolution: null,
    canResolve: true,
    ...fields,
  };
}

export const flushUpdates = (durationMs = 10) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export async function renderSheet({
  comments = [],
  canComment = true,
  documentName = 'Gear drive',
  listComments = async () => ({comments}),
  listReplies,
  getCommentView,
} = {}) {
  const operations = {
    listComments,
    listReplies,
    getCommentView,
    getDocument: async () => ({name: documentName, canComment}),
  };
  const modelRegistry = createModelRegistry();
  const {store, services} = renderWithProviders(SHEET, {
    reducers: {
      annotations: annotationsReducer,
      comments: commentsReducer,
      inspection: inspectionReducer,
      ...modelReducers,
    },
    services: {
      modelRegistry,
      createUuid: () => crypto.randomUUID(),
      cad: {
        clearRateLimit() {},
        getLink: () => LINK,
        subscribe: () => () => {},
        callOperation: name => operations[name](),
      },
    },
  });
  act(() => store.dispatch(openElement(ELEMENT_REF)));
  const modelId = selectActiveModel(store.getState()).id;
  const manifest = createTestManifest([{id: 'M1', name: 'Bracket L'}]);
  act(() =>
    modelRegistry.setAssets(modelId, {partTree: createPartTree(manifest)}),
  );
  await flushUpdates();
  return {
    store,
    getOutbox: () => selectOutbox(store.getState()),
    revokeCommentPermission() {
      operations.getDocument = async () => ({canComment: false});
      services.queryClient.invalidateQueries();
      return flushUpdates();
    },
    selectBracket: () =>
      act(() => store.dispatch(selectionChanged({modelId, ...BRACKET}))),
  };
}

export const getField = () => screen.getByLabelText('Comment');

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await flushUpdates();
}

export function sendComment(text) {
  fireEvent.changeText(getField(), text);
  return pressButton('Send comment');
}

export async function renderFailedComment() {
  const sheet = await renderSheet();
  await sendComment('Too thin');
  const [{id}] = sheet.getOutbox();
  const failure = {id, errorCode: 'cad/unavailable', isFinal: true};
  act(() => sheet.store.dispatch(attemptFailed(failure)));
  return sheet;
}
