import {createModelRegistry} from './createModelRegistry';

let registry;
let disposedNames;

function showBuilds(...names) {
  for (const name of names) {
    const batchedModel = {dispose: () => disposedNames.push(name)};
    registry.setAssets('model', {batchedModel, decals: []});
  }
}

beforeEach(() => {
  registry = createModelRegistry();
  disposedNames = [];
});

test('disposes of a replaced model only after the next frame', () => {
  showBuilds('old', 'new');
  expect(disposedNames).toEqual([]);
  registry.disposeReplacedAssets();
  expect(disposedNames).toEqual(['old']);
});

test('disposes at once of a build that was never drawn', () => {
  showBuilds('drawn', 'skipped', 'new');
  expect(disposedNames).toEqual(['skipped']);
});

test('disposes of every build of a removed model', () => {
  showBuilds('old', 'new');
  registry.setAssets('model', null);
  expect(disposedNames).toEqual(['old', 'new']);
});
