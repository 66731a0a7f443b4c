import {createTest3dView} from '../../../engine/scene/__fixtures__/testScene';
import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {
  addElement,
  getModelKey,
  modelActivated,
  modelReducers,
  openElement,
} from '../../models';
import {createElementRef} from '../../models/__fixtures__/testStore';
import {commentsReducer, selectSnapshot} from '../commentsSlice';
import {captureSnapshot} from './snapshotThunks';

const GEAR_DRIVE = createElementRef('Gear drive');
const PROTOTYPE = createElementRef('Prototype');
const PROTOTYPE_ID = getModelKey(PROTOTYPE);
const MEASUREMENT = {
  label: '12 mm',
  anchors: [{modelId: PROTOTYPE_ID, point: [0, 0, 0.15]}],
};

/** Resolves to what a picture for a comment on `elementRef` shows of the prototype. */
async function capturePrototype(elementRef, restrictedModelIds) {
  const {scene} = await createTest3dView({layout: {id: PROTOTYPE_ID}});
  let modelIds;
  scene.attachCanvas({
    requestFrame() {},
    async captureImage() {
      modelIds = scene.getModelIds();
    },
  });
  const {store} = renderWithProviders(null, {
    reducers: {comments: commentsReducer, ...modelReducers},
  });
  store.dispatch(openElement(GEAR_DRIVE));
  store.dispatch(addElement(PROTOTYPE));
  store.dispatch(modelActivated(getModelKey(elementRef)));
  await store.dispatch(
    captureSnapshot(scene, {annotations: [MEASUREMENT], restrictedModelIds}),
  );
  const {labels} = selectSnapshot(store.getState());
  return {modelIds, texts: labels.map(({text}) => text)};
}

test('omits a restricted model of another document, and its values', async () => {
  expect(await capturePrototype(GEAR_DRIVE, [PROTOTYPE_ID])).toEqual({
    modelIds: [],
    texts: [],
  });
});

test.each([
  ['a model that is not restricted', GEAR_DRIVE, []],
  ['a restricted model of the comment’s document', PROTOTYPE, [PROTOTYPE_ID]],
])('shows %s', async (_title, elementRef, restrictedModelIds) => {
  expect(await capturePrototype(elementRef, restrictedModelIds)).toEqual({
    modelIds: [PROTOTYPE_ID],
    texts: ['12 mm'],
  });
});
