import {expect, test} from '@playwright/test';

// With a cold cache Metro needs minutes, which no test's timeout should include.
test('Metro builds the preview bundle', async ({request}) => {
  test.setTimeout(900_000);
  const html = await (await request.get('/')).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await expect(await request.get(bundlePath, {timeout: 0})).toBeOK();
});
