import {
  startWithFailingBrackets,
  startWithTwoVersions,
} from './support/compareAndFit.js';
import {expect, getButton, restartApp, test} from './support/fixtures.js';
import {getReadout} from './support/inspection.js';
import {matchNumbers, placeModel, waitForIdleScene} from './support/space.js';
import {waitForStoredRecord} from './support/storedData.js';

test.describe('Compare', {tag: '@inspection'}, () => {
  test('two versions list exactly their four changed parts', async ({
    startApp,
  }) => {
    const page = await startWithTwoVersions(startApp);

    await expect(page.getByRole('group', {name: 'Changed parts'}))
      .toMatchAriaSnapshot(`
      - group "Changed parts":
        - /children: equal
        - 'button "Added: Riser"'
        - 'button "Removed: Handle"'
        - 'button "Moved: Controller, moved 25 mm"'
        - 'button "Reshaped: Base plate, 300 → 260 mm"'
    `);
  });

  test('overlaid versions share their CAD origin although their boxes differ', async ({
    startApp,
  }) => {
    const page = await startWithTwoVersions(startApp);

    await expect(getButton(page, 'Overlay')).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await waitForIdleScene(page);

    const [next, previous] = await page.evaluate(() => {
      const scene = window.preview.getScene();
      return scene.getModelIds().map(modelId => {
        const {matrixWorld, restBounds} = scene.getBatchedModel(modelId);
        return {
          pose: matrixWorld.elements,
          length: restBounds.max.x - restBounds.min.x,
        };
      });
    });
    expect([previous.length, next.length]).toEqual(matchNumbers([0.3, 0.26]));
    expect(previous.pose).toEqual(matchNumbers(next.pose, 6));
  });

  test('an overlaid pair reopens side by side after one tap', async ({
    startApp,
  }) => {
    const page = await startWithTwoVersions(startApp);
    await waitForStoredRecord(page, /"offset":\{.*"offset":\{/);

    await restartApp(page);
    await page.getByRole('button', {name: /^Resume Gear drive/}).tap();
    await placeModel(page, 'floor');

    await page.waitForFunction(
      () => window.preview.getScene().getModelIds().length === 2,
    );
    const distanceMeters = await page.evaluate(() => {
      const scene = window.preview.getScene();
      const [first, second] = scene
        .getModelIds()
        .map(modelId => scene.getModelSphere(modelId).center);
      return first.distanceTo(second);
    });
    expect(distanceMeters).toBeGreaterThan((0.3 + 0.26) / 2);
  });

  test('the parts of a failed export are listed as not compared', async ({
    startApp,
  }) => {
    const page = await startWithFailingBrackets(startApp);

    await expect(getReadout(page)).toContainText('4 changed, 2 not compared');
  });
});
