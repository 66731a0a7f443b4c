import {expect, getButton} from './fixtures.js';
import {openTool} from './inspection.js';
import {waitForIdleScene} from './space.js';

export async function openMotion(page) {
  await openTool(page, 'Motion');
  await expect(
    page.getByRole('group', {name: 'Joints'}).getByRole('slider').first(),
  ).toBeVisible();
  await waitForIdleScene(page);
}

export function getJointSlider(page, name) {
  return page.getByRole('slider', {name, exact: true});
}

export function getPoseChip(page) {
  return getButton(page, 'Joints moved. Put back');
}

/** How far a part is drawn from rest: `{degrees, millimeters}`, rounded and unsigned. */
export function getPartMotion(page, partName) {
  return page.evaluate(name => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    const model = scene.getBatchedModel(modelId);
    const {partStart} = scene
      .getPartTree(modelId)
      .getNodes()
      .find(node => node.kind === 'part' && node.name === name);
    const drawn = model.getPartMatrix(partStart).elements;
    const rest = model.getPartRestMatrix(partStart).elements;
    const trace = drawn
      .slice(0, 12)
      .reduce((sum, value, index) => sum + value * rest[index], 0);
    const cosine = Math.max(-1, Math.min(1, (trace - 1) / 2));
    const meters = Math.hypot(
      ...[12, 13, 14].map(index => drawn[index] - rest[index]),
    );
    return {
      degrees: Math.round((Math.acos(cosine) * 180) / Math.PI),
      millimeters: Math.round(meters * 1000),
    };
  }, partName);
}

export function expectPartAngle(page, partName, degrees) {
  return expect
    .poll(() => getPartMotion(page, partName))
    .toEqual({degrees, millimeters: 0});
}
