import {startWithBench} from './compareAndFit.js';
import {getButton} from './fixtures.js';
import {selectTool} from './inspection.js';
import {markBox} from './room.js';

const CHECK_TIMEOUT_MS = 60_000;

/** Opens Motion on a bench whose drawer handles end at z = 0.845, 240 mm before a marked box. */
export async function startWithBlockedDrawer(startApp) {
  const page = await startWithBench(startApp, 0.1);
  await markBox(page, [1.1, 1.085], [1.7, 1.6]);
  await selectTool(page, 'Motion');
  await getButton(page, 'Show Bottom drawer').tap();
  return page;
}

export async function checkWholeTravel(page) {
  await getButton(page, 'Check the whole travel').tap();
  await getButton(page, 'Check again').waitFor({timeout: CHECK_TIMEOUT_MS});
}
