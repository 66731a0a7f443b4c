import {createGridDefinition} from '../../../dev/onshape/__fixtures__/createGridDefinition.js';
import {cadControl, getButton, openElement, restartApp} from './fixtures.js';
import {controlRoom, getRoomScreenPoint, placeModel} from './space.js';
import {tapAt} from './touch.js';

function getStudioId({documents}, studioName) {
  return documents.gearDrive.elements.find(({name}) => name === studioName)
    .elementId;
}

/** Holds back one Part Studio of the gear drive. Resolves to the function that releases it. */
export async function holdStudio({page, cadAccount}, studioName) {
  let releaseStudio;
  const release = new Promise(resolve => (releaseStudio = resolve));
  const pattern = new RegExp(
    `getGeometry.*${getStudioId(cadAccount, studioName)}`,
  );
  await page.route('**/cadProxy', async route => {
    if (pattern.test(route.request().postData())) {
      await release;
    }
    await route.fallback();
  });
  return releaseStudio;
}

/** Makes the export of one Part Studio of the gear drive answer `status`. */
export function failStudio(cadAccount, studioName, status) {
  const pathPattern = `/e/${getStudioId(cadAccount, studioName)}.*/gltf$`;
  return cadControl.injectFault(cadAccount.id, {pathPattern, status});
}

export async function aimWhileLoading(page) {
  await controlRoom(page, 'lookAt', 'desk');
  await page.waitForFunction(() => window.preview.room.isScanComplete());
  await page.getByText('Tap to place').waitFor({timeout: 120_000});
}

/** As `placeModel`, without waiting for the rest of the parts. */
export async function placeWhileLoading(page) {
  await aimWhileLoading(page);
  const {target} = await page.evaluate(
    () => window.preview.room.viewpoints.desk,
  );
  await tapAt(page, await getRoomScreenPoint(page, target));
  await getButton(page, 'Structure').waitFor();
  return target;
}

/** Places a model of 17 Part Studios, which get no decal check by default. */
export async function startWithManyStudios(startApp) {
  const app = await startApp();
  const definition = createGridDefinition({studioCount: 17});
  await cadControl.importDefinition(app.cadAccount.id, 'Kit', definition);
  await restartApp(app.page);
  await openElement(app.page, 'Kit');
  await placeModel(app.page);
  return app;
}
