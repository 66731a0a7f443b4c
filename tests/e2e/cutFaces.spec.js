import {range} from 'es-toolkit';
import {expect, getButton, test} from './support/fixtures.js';
import {openTool} from './support/inspection.js';
import {
  chooseViewOption,
  locateModelPoints,
  readColors,
  setViewpoint,
  startIn3dView,
} from './support/studioView.js';
import {tapAt} from './support/touch.js';

async function openSectionOnX(page) {
  await openTool(page, 'Section');
  await getButton(page, 'Section on X').tap();
  const slider = page.getByRole('slider', {name: 'Section position'});
  await slider.waitFor();
  return slider;
}

/** A 10 mm screw in an 8.5 mm hole, cut along its axis and seen obliquely. */
async function startWithCutScrew(startApp, glContext) {
  const page = await startIn3dView(startApp, {
    elementName: 'Tapped hole',
    glContext,
  });
  await openSectionOnX(page);
  await setViewpoint(page, [45, -15, 25], [0, 0, 12]);
  return page;
}

async function expectTapToSelect(page, modelPointMm, partName) {
  const [{screenPoint}] = await locateModelPoints(page, [modelPointMm]);
  await tapAt(page, screenPoint);
  await expect
    .poll(() =>
      page.evaluate(() => {
        const {node, selection} = window.preview.getScene().sceneSelection;
        return node?.partTree.getNode(selection.partId).name;
      }),
    )
    .toBe(partName);
}

test.describe('cut faces and hidden parts', {tag: '@inspection'}, () => {
  for (const glContext of ['ios', 'android']) {
    test(`a screw in a tapped hole is hatched in its own colour on ${glContext}`, async ({
      startApp,
    }) => {
      const page = await startWithCutScrew(startApp, glContext);

      // The axis, and both sides where the solids overlap.
      for (const y of [0, -4.62, 4.62]) {
        const colors = await readColors(
          page,
          range(100).map(index => [0, y, 8 + 0.08 * index]),
        );

        const reds = colors.map(([red]) => red);
        expect(colors.filter(([red, , blue]) => red < 2 * blue)).toEqual([]);
        expect(Math.max(...reds) - Math.min(...reds)).toBeGreaterThan(80);
      }
    });

    test(`a cap leaves a bore open on ${glContext}`, async ({startApp}) => {
      const page = await startIn3dView(startApp, {
        elementName: 'Raised ring',
        glContext,
      });
      await openSectionOnX(page);
      await setViewpoint(page, [250, 0, 150], [0, 0, 3]);

      const colors = await readColors(
        page,
        range(-30, 30).map(index => [0, 0.3 * index, 3]),
      );

      // The stripes of a grey cap are near 65; the floor is lighter even in shadow.
      expect(Math.min(...colors.map(color => color[1]))).toBeGreaterThan(150);
    });
  }

  test('a 20 m beam has a cut face in the orthographic view', async ({
    startApp,
  }) => {
    const page = await startIn3dView(startApp, {elementName: 'Screw on beam'});
    await chooseViewOption(page, 'Orthographic');
    await openSectionOnX(page);
    await chooseViewOption(page, 'Right view');

    const colors = await readColors(
      page,
      range(100).map(index => [-9500, 0, -120 + 0.4 * index]),
    );

    const blues = colors.map(([, , blue]) => blue);
    expect(Math.max(...blues) - Math.min(...blues)).toBeGreaterThan(80);
  });

  test('a tap on a cut screw selects it', async ({startApp}) => {
    const page = await startWithCutScrew(startApp);

    await expectTapToSelect(page, [0, 4.62, 12], 'Screw');
  });

  test('a tap on a cut shaft inside its gear selects the shaft', async ({
    startApp,
  }) => {
    const page = await startIn3dView(startApp, {sample: 'gearDrive'});
    const slider = await openSectionOnX(page);
    const {width, height} = await slider.boundingBox();
    await slider.tap({position: {x: 6 + 0.31 * (width - 12), y: height / 2}});
    await setViewpoint(page, [250, -200, 200], [-50, -20, 84]);

    await expectTapToSelect(page, [-50, -20, 84], 'Output shaft');
  });

  test('a second tap selects the part behind a translucent one', async ({
    startApp,
  }) => {
    const page = await startIn3dView(startApp, {elementName: 'Panes'});

    await expectTapToSelect(page, [0, 0, 50], 'Red pane');
    await expectTapToSelect(page, [0, 0, 50], 'Blue pane');
  });
});
