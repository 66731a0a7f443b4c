import {startWithTwoVersions} from './support/compareAndFit.js';
import {expect, getButton, test} from './support/fixtures.js';
import {matchNumbers, waitForIdleScene} from './support/space.js';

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
        - 'button "Moved: Controller"'
        - 'button "Reshaped: Base plate"'
    `);
  });

  test('overlaid versions share their CAD origin although their boxes differ', async ({
    startApp,
  }) => {
    const page = await startWithTwoVersions(startApp);

    await getButton(page, 'Overlay').tap();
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
});
