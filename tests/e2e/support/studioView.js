import {median} from 'es-toolkit';
import {Matrix4, Quaternion, Vector3} from 'three';
import {getButton, openElement, setPreviewSetting} from './fixtures.js';
import {captureScreenPixels} from './modelView.js';
import {waitForIdleScene} from './space.js';

const WORLD_UP = new Vector3(0, 1, 0);
const PATCH_OFFSETS = [-2, -1, 0, 1, 2];

/** Opens an element in the 3D view without placing it, so the space frame is the world's. */
export async function startIn3dView(
  startApp,
  {sample = 'renderingShapes', elementName, glContext = 'ios'},
) {
  const {page, cadAccount} = await startApp({samples: [sample]});
  await setPreviewSetting(page, 'glContext', glContext);
  await openElement(page, cadAccount.documents[sample].name, elementName);
  await getButton(page, 'View in 3D').tap();
  await getButton(page, 'Tools').waitFor({timeout: 120_000});
  await waitForIdleScene(page);
  return page;
}

/** Converts millimetres in the first model's frame to `{worldPoint, screenPoint}`. */
export function locateModelPoints(page, modelPointsMm) {
  return page.evaluate(pointsMm => {
    const scene = window.preview.getScene();
    const model = scene.getBatchedModel(scene.getModelIds()[0]);
    return pointsMm.map(pointMm => {
      const worldPoint = model.localToWorld(
        model.position.clone().fromArray(pointMm).divideScalar(1000),
      );
      return {
        worldPoint: [...worldPoint],
        screenPoint: scene.projectPoint(worldPoint),
      };
    });
  }, modelPointsMm);
}

/** Puts the 3D view's camera at `positionMm`, facing `targetMm`. */
export async function setViewpoint(page, positionMm, targetMm) {
  const [position, target] = (
    await locateModelPoints(page, [positionMm, targetMm])
  ).map(({worldPoint}) => new Vector3(...worldPoint));
  const quaternion = new Quaternion().setFromRotationMatrix(
    new Matrix4().lookAt(position, target, WORLD_UP),
  );
  await page.evaluate(
    viewpoint => window.preview.getScene().setViewpoint(viewpoint),
    {position: [...position], quaternion: [...quaternion]},
  );
  await waitForIdleScene(page);
}

/** Resolves to the `[r, g, b]` on screen at each model point. */
export async function readColors(page, modelPointsMm) {
  const readPixel = await captureScreenPixels(page);
  const points = await locateModelPoints(page, modelPointsMm);
  return points.map(({screenPoint}) => readPixel(screenPoint));
}

/** Resolves to the median green value around each model point, which ignores edges. */
export async function readBrightnesses(page, modelPointsMm) {
  const readPixel = await captureScreenPixels(page);
  const points = await locateModelPoints(page, modelPointsMm);
  return points.map(({screenPoint: {x, y}}) =>
    median(
      PATCH_OFFSETS.flatMap(deltaX =>
        PATCH_OFFSETS.map(
          deltaY => readPixel({x: x + deltaX, y: y + deltaY})[1],
        ),
      ),
    ),
  );
}

export function openViewMenu(page) {
  return page.getByRole('button', {name: /^View options: /}).tap();
}

/** Chooses a view or a projection in the menu under the view cube. */
export async function chooseViewOption(page, label) {
  await openViewMenu(page);
  await getButton(page, label).tap();
  await getButton(page, label).waitFor({state: 'hidden'});
  await waitForIdleScene(page);
}
