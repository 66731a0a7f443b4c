import {confirmAction, getHeading, navigateBack} from './support/account.js';
import {openComments, sendComment} from './support/comments.js';
import {startWithBench} from './support/compareAndFit.js';
import {expect, getButton, restartApp} from './support/fixtures.js';
import {measureShafts, openTool, selectTool} from './support/inspection.js';
import {test} from './support/live.js';
import {
  matchNumbers,
  openPanel,
  startWithPlacedModel,
  waitForIdleScene,
} from './support/space.js';
import {findDevicePaths, findFirestorePaths} from './support/storedData.js';
import {openStructure} from './support/structure.js';
import {chooseViewOption} from './support/studioView.js';
import {openReport, openViews, saveView} from './support/views.js';

const MARKUP_NAME = '<b>A & B</b>';

/** The viewport coordinates of the centre of every visible part. */
async function listPartCoordinates(page) {
  await waitForIdleScene(page);
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    return scene
      .getPartTree(modelId)
      .getNodes()
      .flatMap(({id}) => scene.getPartWorldPoint({modelId, partId: id}) ?? [])
      .map(worldPoint => scene.projectPoint(worldPoint))
      .flatMap(({x, y}) => [x, y]);
  });
}

async function hideRiser(page) {
  await openStructure(page, 'Riser');
  await page.getByRole('button', {name: 'Hide Riser'}).tap();
  await getButton(page, 'Close Structure').tap();
}

test.describe('Views', {tag: '@site'}, () => {
  test('a view restores its state after a restart', async ({gearDrive}) => {
    const {page} = gearDrive;
    await openTool(page, 'Measure');
    await measureShafts(page);
    await selectTool(page, 'X-ray');
    await getButton(page, 'Close tools').tap();
    await hideRiser(page);
    await getButton(page, 'View in 3D').tap();
    await chooseViewOption(page, 'Top view');
    await openPanel(page, 'Explode');
    await page.getByRole('slider', {name: 'Explode'}).tap();
    await getButton(page, 'Explode').tap();
    await openViews(page);
    const expected = await listPartCoordinates(page);
    await saveView(page, 'Shaft spacing');
    await getButton(page, 'Close Views').tap();
    await getButton(page, 'Reset').tap();
    await getButton(page, 'Tools').tap();
    await getButton(page, '1 measurement').tap();
    await getButton(page, 'Delete all measurements').tap();

    await restartApp(page);
    await expect(getButton(page, 'Resume Gear drive')).toContainText('1 view');
    await getButton(page, 'Resume Gear drive').tap();
    await getButton(page, 'View in 3D').tap();
    await openViews(page);
    await waitForIdleScene(page);
    await expect(page.getByRole('note')).toHaveCount(0);
    await getButton(page, 'Show Shaft spacing').tap();

    await expect(page.getByRole('note')).toHaveText('78.0 mm');
    expect(await listPartCoordinates(page)).toEqual(matchNumbers(expected, 0));
    await getButton(page, 'Close Views').tap();
    await expect(getButton(page, 'X-ray. Turn off')).toBeVisible();
    await expect(getButton(page, '1 hidden. Show')).toBeVisible();
  });

  test('a view reports its part that a CAD edit removed', async ({
    gearDrive,
  }) => {
    const {page, setParameter} = gearDrive;
    await hideRiser(page);
    await openViews(page);
    await saveView(page, 'Without the riser');
    await setParameter('riserCount', 0);
    await page.waitForFunction(() => {
      const scene = window.preview.getScene();
      return scene.getPartTree(scene.getModelIds()[0]).partCount === 16;
    });

    await getButton(page, 'Show Without the riser').tap();

    await expect(page.getByText('Riser was removed in Onshape')).toBeVisible();
  });

  test('a report has the model, the view, its fit result and literal text', async ({
    startApp,
  }) => {
    const page = await startWithBench(startApp, 0.05);
    await page.getByText('Fits, with 5 cm to spare').waitFor();
    await saveView(page, MARKUP_NAME);
    await getButton(page, 'Close tools').tap();
    await openComments(page);
    await sendComment(page, 'Is <i>this</i> level?');
    await page.getByText('Saved', {exact: true}).waitFor();
    await getButton(page, 'Close Comments').tap();
    await openViews(page);

    const report = await openReport(page, {includesComments: true});

    await expect(getHeading(report, `1 ${MARKUP_NAME}`)).toBeVisible();
    await expect(report.getByRole('cell')).toHaveText([
      'Workbench',
      'Workbench',
      'Workspace',
      'Default',
      '2000 × 750 × 1500 mm',
    ]);
    await expect(report.getByRole('img')).toHaveJSProperty(
      'naturalHeight',
      1440,
    );
    await expect(report.getByText('Fits, with 5 cm to spare')).toBeVisible();
    await expect(report.getByText('Is <i>this</i> level?')).toBeVisible();
  });

  test('views stay on the phone, and Delete account removes them', async ({
    startApp,
  }) => {
    const {page, user} = await startWithPlacedModel(startApp, {
      sample: 'wallBracket',
    });
    const name = `Site ${user.id}`;
    await openViews(page);
    await saveView(page, name);
    await navigateBack(page, 2);
    // Its record and its two pictures.
    expect(await findDevicePaths(page, `${user.id}/views/`)).toHaveLength(3);
    expect(await findFirestorePaths(name)).toEqual([]);

    await getButton(page, 'Settings').tap();
    await confirmAction(page, 'Delete account');

    await page.getByText('Your account was deleted.').waitFor();
    await expect.poll(() => findDevicePaths(page, user.id)).toEqual([]);
  });
});
