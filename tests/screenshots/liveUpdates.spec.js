import {getButton, setOffline} from '../e2e/support/fixtures.js';
import {getBadge, test} from '../e2e/support/live.js';
import {addModel} from '../e2e/support/space.js';
import {captureScreen} from './captureScreen.js';

async function captureDetail(page, badgeLabel, name) {
  await getBadge(page, badgeLabel).tap();
  await captureScreen(page, name);
  await getButton(page, 'Close').tap();
}

test('the live badge and its detail', async ({gearDrive}) => {
  const {page, injectFault, setParameter} = gearDrive;
  await captureDetail(page, 'Live', 'live-detail');

  await setOffline(page, true);
  await getBadge(page, 'Stale').waitFor();
  await captureScreen(page, 'live-stale');
  await captureDetail(page, 'Stale', 'live-detail-offline');
  await setOffline(page, false);

  await injectFault({pathPattern: '/gltf$', delayMs: 60_000});
  await setParameter('baseLength', 300);
  await getBadge(page, 'Updating').waitFor();
  await captureScreen(page, 'live-updating');
});

test('the live detail after failures', async ({gearDrive}) => {
  const {page, injectFault, setParameter} = gearDrive;
  await injectFault({pathPattern: '^/parts/', status: 402});
  await addModel(page, 'Gear drive', 'Brackets');
  await captureDetail(page, 'Stale', 'live-detail-failed');
  await getButton(page, 'Remove').tap();

  await injectFault({pathPattern: '^/assemblies/', status: 429});
  await setParameter('baseLength', 300);
  await captureDetail(page, 'Stale', 'live-detail-rate-limited');
});
