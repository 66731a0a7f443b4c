import {createGridDefinition} from '../../dev/onshape/__fixtures__/createGridDefinition.js';
import {getHeading} from '../e2e/support/account.js';
import {
  cadControl,
  expect,
  getButton,
  openElement,
  restartApp,
  test,
} from '../e2e/support/fixtures.js';
import {placeModel} from '../e2e/support/space.js';
import {openStructure} from '../e2e/support/structure.js';
import {captureScreen} from './captureScreen.js';

test('A reader without Export permission', async ({startApp}) => {
  const {page, cadAccount} = await startApp({samples: ['wallBracket']});
  const {documentId} = cadAccount.documents.wallBracket;
  await cadControl.shareDocument(documentId, cadAccount.id, ['READ']);
  await openElement(page, 'Wall bracket');
  await getHeading(page, 'Export permission needed').waitFor();
  await captureScreen(page, 'space-no-export', {hasLandscape: true});
});

test('A conditional configuration input', async ({startApp}) => {
  const {page} = await startApp({samples: ['testShapes']});
  await getButton(page, 'Open Test shapes').tap();
  await getButton(page, 'Configurations').tap();
  await getButton(page, 'Configure Configured block').tap();
  await getButton(page, 'Large').waitFor();
  await expect(getButton(page, 'Precision')).toBeHidden();

  await getButton(page, 'Large').tap();
  await getButton(page, 'Precision').tap();
  await captureScreen(page, 'elements-conditional-input');

  await getButton(page, 'Open this configuration').tap();
  await page.getByText('Large, Precision').first().waitFor();
});

test('An unresolved instance in Structure', async ({startApp}) => {
  const {page, cadAccount} = await startApp();
  const definition = createGridDefinition({studioCount: 2, partsPerStudio: 4});
  delete definition.rootAssembly.instances[2].documentId;
  await cadControl.importDefinition(cadAccount.id, 'Kit', definition);
  await restartApp(page);
  await openElement(page, 'Kit');
  await placeModel(page, 'desk');
  const sheet = await openStructure(page);
  await sheet
    .getByText('Onshape sent no details for Part 3')
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'structure-unresolved');
});
