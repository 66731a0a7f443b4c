import {createPartTree} from 'dryfit-functions/shared/manifestFormat';

import {createTestManifest} from '../__fixtures__/testManifests';
import {createElementRef, createModelsStore} from '../__fixtures__/testStore';
import {isolateParts, pickParts, setPartVisibility} from './partThunks';
import {selectionChanged} from './selectionSlice';
import {selectActiveModel, selectSelection} from './selectors';
import {openElement} from './spaceThunks';

let store;
let modelId;
let modelRegistry;

const getModel = () => selectActiveModel(store.getState());

function setVisibility(partId, isVisible) {
  store.dispatch(setPartVisibility({modelId, partIds: [partId], isVisible}));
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
  modelRegistry = app.services.modelRegistry;
  modelRegistry.setAssets(modelId, {partTree});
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
  store.dispatch(isolateParts({modelId, partIds: ['stage.gear']}));
  expect(getModel().viewState.hiddenPartIds).toEqual([
    'base',
    'stage.shaft',
    'motor',
  ]);
});

test('ignores a part that no longer exists', () => {
  store.dispatch(isolateParts({modelId, partIds: ['deleted']}));
  expect(getModel().viewState.hiddenPartIds).toEqual([]);
});

describe('pickParts', () => {
  function pickAfter(selection, partIds) {
    store.dispatch(selectionChanged(selection && {modelId, ...selection}));
    store.dispatch(pickParts({modelId, partIds}));
    return selectSelection(store.getState());
  }

  test('replaces several selected parts with one', () => {
    expect(
      pickAfter({partIds: ['base', 'motor']}, ['stage.gear']),
    ).toMatchObject({partId: 'stage.gear', partIds: ['stage.gear']});
  });

  test('adds a part, which becomes partId', () => {
    expect(
      pickAfter({partId: 'base', isAdding: true}, ['stage.gear']),
    ).toMatchObject({partId: 'stage.gear', partIds: ['base', 'stage.gear']});
  });

  test('removes a part from a selected assembly', () => {
    expect(
      pickAfter({partId: 'stage', isAdding: true}, ['stage.gear']).partIds,
    ).toEqual(['stage.shaft']);
  });

  test('clears the selection when its last part is removed', () => {
    expect(pickAfter({partId: 'base', isAdding: true}, ['base'])).toBeNull();
  });

  test('stores 501 parts that fill an assembly as that assembly', () => {
    const links = Array.from({length: 501}, (_, index) => ({
      name: `link${index}`,
    }));
    const manifest = createTestManifest([
      {name: 'base'},
      {name: 'chain', children: links},
    ]);
    modelRegistry.setAssets(modelId, {partTree: createPartTree(manifest)});
    expect(
      pickAfter(
        null,
        links.map(({name}) => `chain.${name}`),
      ).partIds,
    ).toEqual(['chain']);
  });
});
