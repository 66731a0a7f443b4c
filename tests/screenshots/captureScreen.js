import {getDevToolsSession} from '../e2e/support/touch.js';

const DEVICES = {
  390: {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  320: {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  tablet: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
  landscape: {
    width: 844,
    height: 390,
    insets: {left: 47, right: 47, bottom: 21},
  },
};
const DEFAULT_VARIANTS = [390, 320, 'tablet'].flatMap(deviceName => [
  `${deviceName}-light`,
  `${deviceName}-dark`,
]);
const SETTLE_DURATION_MS = 600;

async function applyVariant(page, variant) {
  const [deviceName, colorScheme] = variant.split('-');
  const {insets, ...viewport} = DEVICES[deviceName];
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
  await page.emulateMedia({colorScheme});
  await page.evaluate(
    () => new Promise(resolve => requestIdleCallback(resolve, {timeout: 3000})),
  );
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

/**
 * Saves screenshots/<variant>/<name>.png for each size and colour scheme.
 * `SCREENSHOT_VARIANTS=390-light,landscape-dark` selects others.
 */
export async function captureScreen(page, name, {hasLandscape = false} = {}) {
  const variants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? [
    ...DEFAULT_VARIANTS,
    ...(hasLandscape ? ['landscape-dark'] : []),
  ];
  for (const variant of variants) {
    await applyVariant(page, variant);
    await page.screenshot({path: `screenshots/${variant}/${name}.png`});
  }
  if (variants.at(-1) !== DEFAULT_VARIANTS[0]) {
    await applyVariant(page, DEFAULT_VARIANTS[0]);
  }
}
