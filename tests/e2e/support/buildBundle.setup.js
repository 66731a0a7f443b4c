import {expect, test} from '@playwright/test';
import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const METRO_STATUS = 'packager-status:running';

async function requestMetroBundle(request) {
  const html = await (await request.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await expect(await request.get(bundlePath, {timeout: 0})).toBeOK();
}

// With a cold cache a build takes minutes, which no test's timeout should include.
test('the preview is built from the current sources', async ({request}) => {
  test.setTimeout(900_000);
  const status = await (await request.get('/status')).text();
  if (status === METRO_STATUS) {
    await requestMetroBundle(request);
  } else {
    await promisify(execFile)('npm', ['run', 'export:preview']);
  }
});
