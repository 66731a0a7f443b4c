import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
  openElement,
  startSecondPhone,
  test,
} from './support/fixtures.js';
import {captureScreenPixels} from './support/modelView.js';
import {openSessionSheet, startSession, submitCode} from './support/session.js';
import {
  matchNumbers,
  openPanel,
  placeModel,
  startWithPlacedModel,
  waitForIdleScene,
} from './support/space.js';
import {
  locateModelPoints,
  setViewpoint,
  startIn3dView,
} from './support/studioView.js';
import {dragSlider} from './support/touch.js';

const MOTION = {tag: '@motion'};
const TOOL_CHANGE_OFFSET_MM = [0, 0, -120];

/** Returns how far explode moves the first part named `partName`, in CAD millimetres. */
function getOffsetMm(page, partName) {
  return page.evaluate(name => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    const model = scene.getBatchedModel(modelId);
    const {partStart} = scene
      .getPartTree(modelId)
      .getNodes()
      .find(node => node.name === name);
    return model
      .getExplodeOffset(partStart, model.position.clone())
      .multiplyScalar(1000)
      .toArray();
  }, partName);
}

function expectOffsetMm(page, partName, expected) {
  return expect
    .poll(() => getOffsetMm(page, partName))
    .toEqual(matchNumbers(expected, 1));
}

async function chooseByAssembly(page) {
  await openPanel(page, 'Explode');
  await getButton(page, 'By assembly').tap();
  await expect
    .poll(async () => (await getOffsetMm(page, 'Output gear'))[2])
    .toBeGreaterThan(20);
  await waitForIdleScene(page);
}

async function startInToolChangeView(startApp) {
  const app = await startWithPlacedModel(startApp, {sample: 'robotArm'});
  await openPanel(app.page, 'Explode');
  await getButton(app.page, 'Tool change').tap();
  await expectOffsetMm(app.page, 'Gripper body', TOOL_CHANGE_OFFSET_MM);
  return {...app, documentId: app.cadAccount.documents.robotArm.documentId};
}

async function openArmIn3d(page) {
  await openElement(page, 'Robot arm');
  await getButton(page, 'View in 3D').tap();
  await getButton(page, 'Tools').waitFor();
}

async function countViewCalls(cadAccount) {
  const calls = await cadControl.listCalls(cadAccount.id);
  return calls.filter(
    ({path, query}) => path.endsWith('/explodedviews') || query.explodedViewId,
  ).length;
}

test(
  'By assembly separates a stage before its parts',
  MOTION,
  async ({startApp}) => {
    const {page} = await startWithPlacedModel(startApp);
    await chooseByAssembly(page);
    const [gearX, gearY, gearZ] = await getOffsetMm(page, 'Output gear');

    const [shaftX, shaftY, shaftZ] = await getOffsetMm(page, 'Output shaft');
    expect([shaftX, shaftZ]).toEqual(matchNumbers([gearX, gearZ]));
    expect(Math.abs(shaftY - gearY)).toBeGreaterThan(55);

    await dragSlider(page, 'Explode', 0.4);
    await waitForIdleScene(page);
    await expectOffsetMm(
      page,
      'Output shaft',
      await getOffsetMm(page, 'Output gear'),
    );
  },
);

test(
  'By assembly draws a trail below a lifted bolt',
  MOTION,
  async ({startApp}) => {
    const page = await startIn3dView(startApp, {sample: 'gearDrive'});
    await chooseByAssembly(page);
    await setViewpoint(page, [132, -160, 40], [112, -72, 16]);

    const readPixel = await captureScreenPixels(page);
    async function findDarkestValue(xMm) {
      const points = await locateModelPoints(
        page,
        [13, 14, 15, 16, 17, 18].map(zMm => [xMm, -72, zMm]),
      );
      return Math.min(
        ...points.flatMap(({screenPoint: {x, y}}) =>
          [-1, 0, 1].map(deltaX => readPixel({x: x + deltaX, y})[1]),
        ),
      );
    }
    expect(await findDarkestValue(112)).toBeLessThan(
      (await findDarkestValue(114)) - 30,
    );
  },
);

test(
  'an exploded view is read once and opens offline after a restart',
  MOTION,
  async ({startApp}) => {
    const {page, cadAccount} = await startInToolChangeView(startApp);
    expect(await countViewCalls(cadAccount)).toBe(2);
    await getButton(page, 'Back').tap();
    await setOffline(page, true);
    await restartApp(page);

    await openArmIn3d(page);

    await expectOffsetMm(page, 'Gripper body', TOOL_CHANGE_OFFSET_MM);
  },
);

test(
  'a view that is chosen offline loads on reconnection',
  MOTION,
  async ({startApp}) => {
    const {page} = await startInToolChangeView(startApp);
    await setOffline(page, true);
    await getButton(page, 'Elbow service').tap();
    await expect(
      getButton(page, 'Exploded view needs a connection. Retry'),
    ).toBeVisible();

    await setOffline(page, false);

    await expect(
      page.getByText('Exploded view needs a connection'),
    ).toBeHidden();
    await expectOffsetMm(page, 'Gripper body', [0, 0, 0]);
  },
);

test(
  'an exploded view follows its edit and its deletion in CAD',
  MOTION,
  async ({startApp}) => {
    const {page, documentId} = await startInToolChangeView(startApp);

    await cadControl.setParameter(documentId, 'toolChangeDistance', 200);
    await expectOffsetMm(page, 'Gripper body', [0, 0, -200]);

    await cadControl.setParameter(documentId, 'upperArmLength', 500);
    await cadControl.setParameter(documentId, 'toolChangeDistance', 80);
    await expectOffsetMm(page, 'Gripper body', [0, 0, -80]);

    await cadControl.setParameter(documentId, 'explodedViewCount', 1);
    await expect(page.getByText('Exploded view was deleted')).toBeVisible();
    await expect(getButton(page, 'Tool change')).toBeHidden();
  },
);

test(
  'a second phone shows the saved exploded view',
  MOTION,
  async ({startApp, launchApp}) => {
    const app = await startInToolChangeView(startApp);
    await getButton(app.page, 'Back').tap();
    const secondPage = await startSecondPhone(launchApp, app);

    await openArmIn3d(secondPage);

    await expectOffsetMm(secondPage, 'Gripper body', TOOL_CHANGE_OFFSET_MM);
  },
);

test(
  'a guest reads the host’s exploded view with their own token',
  MOTION,
  async ({startApp}) => {
    const host = await startInToolChangeView(startApp);
    await openSessionSheet(host.page);
    const code = await startSession(host.page);
    const guest = await startApp({name: 'Supplier'});
    await cadControl.shareDocument(host.documentId, guest.cadAccount.id);

    await getButton(guest.page, 'Join a session').tap();
    await submitCode(guest.page, code);
    await placeModel(guest.page);

    await expectOffsetMm(guest.page, 'Gripper body', TOOL_CHANGE_OFFSET_MM);
    expect(await countViewCalls(guest.cadAccount)).toBe(2);
  },
);
