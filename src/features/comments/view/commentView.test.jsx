import {act, fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_VIEW_STATE} from 'dryfit-functions/shared/layoutSchema';

import {compressJson} from '../../../engine/layouts';
import {
  addElement,
  applySharedLayout,
  getModelKey,
  modelActivated,
  selectActiveModel,
  selectSharedLayout,
  viewStateApplied,
} from '../../models';
import {createElementRef} from '../../models/__fixtures__/testStore';
import {draftChanged} from '../commentsSlice';
import {
  createSavedComment,
  flushUpdates,
  pressButton,
  renderSheet,
  SCENE,
  sendComment,
} from '../components/__fixtures__/testCommentsSheet';
import {decodeView} from './commentView';

const ELEMENT_REF = createElementRef('Gear drive');
const MODEL_ID = getModelKey(ELEMENT_REF);
const CAMERA = {quaternion: [1, 0, 0, 0], upVector: [0, 0, 1], focus: null};

function createEncodedView({modelId = MODEL_ID, ...fields} = {}) {
  return compressJson({
    schemaVersion: 1,
    modelId,
    elementId: ELEMENT_REF.elementId,
    camera: {...CAMERA, modelId},
    projection: 'perspective',
    viewState: {...DEFAULT_VIEW_STATE, explode: 0.6},
    ...fields,
  });
}

function renderThread(encodedView, options) {
  const comment = createSavedComment({hasView: true, encodedView});
  return renderSheet({comments: [comment], ...options});
}

async function pressComment() {
  fireEvent.press(screen.getByText('We stock 10 mm.'));
  await flushUpdates();
}

const getViewState = store => selectActiveModel(store.getState()).viewState;

function applyViewState(store, viewState) {
  act(() => store.dispatch(viewStateApplied({modelId: MODEL_ID, viewState})));
}

function joinAsGuest(store) {
  act(() => {
    store.dispatch(applySharedLayout(selectSharedLayout(store.getState())));
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  SCENE.showModelCamera.mockClear();
});

describe('a new comment', () => {
  test('has the camera and view state of only its own model', async () => {
    const {getOutbox, store} = await renderSheet();
    act(() => {
      store.dispatch(addElement(createElementRef('Prototype')));
      store.dispatch(modelActivated(MODEL_ID));
    });
    applyViewState(store, {isXray: true});

    await sendComment('Too thin');

    expect(decodeView(getOutbox()[0].encodedView)).toMatchObject({
      modelId: MODEL_ID,
      camera: {modelId: MODEL_ID, quaternion: [0, 1, 0, 0]},
      viewState: {isXray: true},
    });
  });

  test('with a picture has the view of that picture', async () => {
    const {getOutbox, store} = await renderSheet();
    const encodedView = createEncodedView();
    const {documentId} = ELEMENT_REF;
    act(() => store.dispatch(draftChanged({documentId, encodedView})));

    await sendComment('Too thin');

    expect(getOutbox()).toMatchObject([{encodedView}]);
  });

  test('keeps only the camera if its view state is too large', async () => {
    const {getOutbox, store} = await renderSheet();
    const hiddenPartIds = Array.from({length: 10_000}, () =>
      crypto.randomUUID(),
    );
    applyViewState(store, {hiddenPartIds});

    await sendComment('Too thin');

    expect(decodeView(getOutbox()[0].encodedView)).toMatchObject({
      camera: {modelId: MODEL_ID},
      viewState: null,
    });
  });
});

describe('a tap on a comment', () => {
  test('is undone as a whole after a double tap', async () => {
    const {store} = await renderThread(createEncodedView());
    applyViewState(store, {explode: 0.2});
    await pressComment();
    await pressComment();
    expect(getViewState(store).explode).toBe(0.6);

    await pressButton('Undo');

    expect(getViewState(store).explode).toBe(0.2);
  });

  test('applies the camera to another version of its element', async () => {
    await renderThread(createEncodedView({modelId: 'version-2'}));

    await pressComment();

    expect(SCENE.showModelCamera).toHaveBeenCalledWith({
      ...CAMERA,
      modelId: MODEL_ID,
    });
    expect(screen.getByText(/another version/)).toBeOnTheScreen();
  });

  test('changes only the camera for a guest', async () => {
    const {store} = await renderThread(createEncodedView());
    joinAsGuest(store);

    await pressComment();

    expect(getViewState(store).explode).toBe(0);
    expect(SCENE.showModelCamera).toHaveBeenCalled();
    expect(
      screen.getByText(
        'Only the camera is restored: the parts stay as the host has them.',
      ),
    ).toBeOnTheScreen();
  });

  test('reports a restored view to a guest if the host’s parts match it', async () => {
    const {store} = await renderThread(createEncodedView());
    applyViewState(store, {explode: 0.6});
    joinAsGuest(store);

    await pressComment();

    expect(screen.getByText('View restored.')).toBeOnTheScreen();
  });

  test('reports to a guest that a view without a camera is not restored', async () => {
    const {store} = await renderThread(createEncodedView({camera: null}));
    joinAsGuest(store);

    await pressComment();

    expect(screen.getByText(/^The view isn’t restored/)).toBeOnTheScreen();
  });

  test('reports that a view without a view state restores only the camera', async () => {
    await renderThread(createEncodedView({viewState: null}));

    await pressComment();

    expect(screen.getByText(/^Only the camera.*too many/)).toBeOnTheScreen();
  });

  test('downloads a view that the listing left out, once', async () => {
    const getCommentView = jest.fn(async () => ({
      encodedView: createEncodedView(),
    }));
    const {store} = await renderThread(null, {getCommentView});

    await pressComment();
    await pressComment();

    expect(getViewState(store).explode).toBe(0.6);
    expect(getCommentView).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a damaged view', 'AAAA', /didn’t open/],
    [
      'an invalid view',
      createEncodedView({viewState: {explode: 7}}),
      /didn’t open/,
    ],
    ['another element', createEncodedView({elementId: 'studio'}), /isn’t open/],
  ])(
    'with %s reports it and changes nothing',
    async (_title, encodedView, message) => {
      await renderThread(encodedView);

      await pressComment();

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(SCENE.showModelCamera).not.toHaveBeenCalled();
    },
  );
});
