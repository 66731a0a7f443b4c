import {makeBox, makeCylinder} from 'replicad';
import {engine} from './support/engine.js';
import {loadSolid} from './support/loadSolid.js';

async function loadGeometry(buildSolid) {
  const {model} = await loadSolid(buildSolid);
  return model.getPartGeometry(0);
}

test('the size of a block is exact', async () => {
  const geometry = await loadGeometry(() => makeBox([0, 0, 0], [40, 30, 20]));

  expect(engine.isPartSizeApproximate(geometry)).toBe(false);
});

test('the size of a cylinder is approximate', async () => {
  const geometry = await loadGeometry(() => makeCylinder(45, 20));

  expect(engine.isPartSizeApproximate(geometry)).toBe(true);
});
