import {createPartTree} from 'dryfit-functions/shared/manifestFormat';

import {createTestManifest} from '../__fixtures__/testManifests';
import {createElementRef, createModelsStore} from '../__fixtures__/testStore';
import {isolatePart, setPartVisibility} from './partThunks';
import {selectActiveModel} from './selectors';
import {openElement} from './spaceThunks';

let store;
let modelId;

const getModel = () => selectActiveModel(store.getState());

function setVisibility(partId, isVisible) {
  store.dispatch(setPartVisibility({modelId, partId, isVisible}));
}

beforeEach(() => {
  const app = createModelsStore();
  store = app.store;
  store.dispatch(openElement(createElementRef('Gear')));
  modelId = getModel().id;
  const manifest = createTestManifest([
    {name: 'base'},
    {name: 'stage', children: [{name: 'gear'}, {name: 'shaft'}]},
    {name: 'motor', children: [{name: 'rotor'}, {name: 'case'}]},
  ]);
  const partTree = createPartTree(manifest);
  app.services.modelRegistry.setAssets(modelId, {partTree});
});

test('stores a hidden assembly as one id', () => {
  setVisibility('stage.gear', false);
  setVisibility('stage.shaft', false);
  expect(getModel().viewState.hiddenPartIds).toEqual(['stage']);
});

test('shows one part of a hidden assembly and keeps the rest hidden', () => {
  setVisibility('stage', false);
  setVisibility('stage.gear', true);
  expect(getModel().viewState.hiddenPartIds).toEqual(['stage.shaft']);
});

test('shows every part of an assembly that is shown', () => {
  setVisibility('stage.gear', false);
  setVisibility('stage', true);
  expect(getModel().viewState.hiddenPartIds).toEqual([]);
});

test('isolates a part by hiding everything else', () => {
  store.dispatch(isolatePart({modelId, partId: 'stage.gear'}));
  expect(getModel().viewState.hiddenPartIds).toEqual([
    'base',
    'stage.shaft',
    'motor',
  ]);
});

test('ignores a part that no longer exists', () => {
  store.dispatch(isolatePart({modelId, partId: 'deleted'}));
  expect(getModel().viewState.hiddenPartIds).toEqual([]);
});
