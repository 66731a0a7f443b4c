import {
  cadControl,
  expect,
  getButton,
  restartApp,
  setOffline,
  test,
} from './support/fixtures.js';
import {
  getDetailRow,
  getReadout,
  measureShafts,
  openTool,
  selectTool,
  startWithTestShape,
  tapFeature,
} from './support/inspection.js';
import {placeModel, startWithPlacedModel} from './support/space.js';

const BRACKET_HOLE = {
  partName: 'Bracket L',
  pointMm: [0, -34, 31.92],
  cameraOffsetMm: [30, -340, 80],
};

function getLabels(page) {
  return page.getByRole('note');
}

async function resumeGearDrive(page) {
  await restartApp(page);
  await getButton(page, 'Resume Gear drive').tap();
}

test.describe('measuring by touch', {tag: '@inspection'}, () => {
  test('measurements persist offline, and a CAD edit removes only the outdated one', async ({
    startApp,
  }) => {
    const {page, cadAccount} = await startWithPlacedModel(startApp);
    const {documentId} = cadAccount.documents.gearDrive;
    await openTool(page, 'Measure');

    await test.step('the shafts are 78 mm apart', async () => {
      await measureShafts(page);
      await expect(getReadout(page)).toHaveText(
        /^78\.0 mm\s*Between two parallel axes$/,
      );
      await expect(getDetailRow(page, 'Nearest surfaces')).toContainText(
        '67.0 mm',
      );
    });

    await test.step('a tap in an open centre selects that hole', async () => {
      await tapFeature(page, BRACKET_HOLE);
      await expect(getReadout(page)).toHaveText(/^Ø 24\.0 mm\s*Hole diameter$/);
    });

    await test.step('both persist across an offline restart', async () => {
      await setOffline(page, true);
      await resumeGearDrive(page);
      await placeModel(page);
      await expect(getLabels(page)).toHaveText(['Ø 24.0 mm', '78.0 mm']);
    });

    await test.step('a thicker bracket loses its measurement', async () => {
      await cadControl.setParameter(documentId, 'bracketThickness', 14);
      await setOffline(page, false);
      await page.getByText(/^1 measurement was removed/).waitFor();
      await expect(getLabels(page)).toHaveText(['78.0 mm']);
    });
  });

  test('a section through the Tube’s bore shows its 8 mm wall', async ({
    startApp,
  }) => {
    const page = await startWithTestShape(startApp, 'Tube');
    const tapTube = (pointMm, cameraOffsetMm) =>
      tapFeature(page, {partName: 'Tube', pointMm, cameraOffsetMm});
    const slider = page.getByRole('slider', {name: 'Section position'});
    await openTool(page, 'Section');

    await test.step('On this face cuts at the end face', async () => {
      await getButton(page, 'On this face').tap();
      await tapTube([16, 0, 60], [30, 5, 100]);
      await expect(slider).toHaveAttribute('aria-valuetext', '60.0 mm');
      await getButton(page, 'Section off').tap();
    });

    await test.step('Through this hole cuts along the axis', async () => {
      await getButton(page, 'Through this hole').tap();
      await tapTube([0, 0, 60], [50, 5, 120]);
      await expect(getReadout(page)).toContainText('Section on X');
      await expect(slider).toHaveAttribute('aria-valuetext', '0.0 mm');
    });

    await test.step('the cut edges are 8 mm apart', async () => {
      await selectTool(page, 'Measure');
      await tapTube([0, 12, 25], [150, 0, 30]);
      await tapTube([0, 20, 35], [150, 0, 30]);
      await expect(getLabels(page)).toHaveText(['8.0 mm']);
    });

    await test.step('Look at the cut opens the 3D view facing it', async () => {
      await selectTool(page, 'Section');
      await getButton(page, 'Look at the cut').tap();
      await page.getByRole('img', {name: '3D view'}).waitFor();
      await expect
        .poll(() =>
          page.evaluate(() => {
            const scene = window.preview.getScene();
            const camera = scene.getCamera();
            const model = scene.getBatchedModel(scene.getModelIds()[0]);
            return camera
              .getWorldDirection(camera.position.clone())
              .transformDirection(model.matrixWorld.clone().invert()).x;
          }),
        )
        .toBeCloseTo(-1, 4);
    });
  });
});
