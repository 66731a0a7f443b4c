import {expect, getButton, test} from './support/fixtures.js';
import {openTool} from './support/inspection.js';
import {startHostAndGuest} from './support/session.js';
import {selectPart} from './support/space.js';

function describeModel(page) {
  return page.evaluate(() => {
    const scene = window.preview.getScene();
    const [modelId] = scene.getModelIds();
    const model = scene.getBatchedModel(modelId);
    const partTree = scene.getPartTree(modelId);
    return {
      sectionNormal: model.sectionPlane?.normal.toArray().map(Math.abs),
      hiddenPartNames: [...Array(model.partCount).keys()]
        .filter(partIndex => model.isPartHidden(partIndex))
        .map(partIndex => partTree.getNode(partTree.getPartId(partIndex)).name),
    };
  });
}

test('a part that the host hides is hidden for the guest', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  await selectPart(host.page, 'Controller');
  await host.page.getByRole('button', {name: /^Hide/}).tap();
  await expect
    .poll(() => describeModel(guest.page))
    .toMatchObject({hiddenPartNames: ['Controller']});
});

test('the host’s section cuts the guest’s model @inspection', async ({
  startApp,
}) => {
  const {host, guest} = await startHostAndGuest(startApp);
  await openTool(host.page, 'Section');
  await getButton(host.page, 'Section on Z').tap();
  await expect
    .poll(() => describeModel(guest.page))
    .toMatchObject({sectionNormal: [0, 0, 1]});
});
