import {setTimeout as delay} from 'node:timers/promises';

import {getUrls} from '../../../dev/stack/addresses.js';
import {expect} from './fixtures.js';

const STEP_MS = 100;
// `pauseAt` takes only a future time, and the clock runs until it is called.
const PAUSE_LEAD_MS = 3000;

/**
 * Pauses the installed fake clock of `page`. Returns the function that advances it.
 * On that clock a function call takes no time, however slow the emulator is.
 */
export async function pauseClock(page) {
  const pendingRequests = new Set();
  page.on('request', request => {
    if (request.url().startsWith(getUrls().functions)) {
      pendingRequests.add(request);
    }
  });
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + PAUSE_LEAD_MS);

  return async function advanceClockUntil(checkCondition, {timeoutMs}) {
    let elapsedMs = 0;
    while (elapsedMs < timeoutMs && !(await checkCondition())) {
      await page.clock.runFor(STEP_MS);
      elapsedMs += STEP_MS;
      // The browser's storage works in real time.
      await delay(STEP_MS);
      await expect.poll(() => pendingRequests.size).toBe(0);
    }
  };
}
