import {getDevToolsSession} from '../e2e/support/touch.js';

const PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
const DEVICES = {
  390: PHONE,
  // Android's largest setting, and the limit of the app's body text.
  largeText: {...PHONE, fontScale: 2},
  320: {width: 320, height: 568, insets: {top: 20, bottom: 0}},
  tablet: {width: 820, height: 1180, insets: {top: 24, bottom: 20}},
  landscape: {
    width: 844,
    height: 390,
    insets: {left: 47, right: 47, bottom: 21},
  },
};
// Tests start in this variant, and continue in it after each capture.
const BASE_VARIANT = '390-light';
const DEFAULT_VARIANTS = [
  BASE_VARIANT,
  '390-dark',
  'largeText-light',
  '320-light',
  '320-dark',
  'tablet-light',
  'tablet-dark',
];
const SETTLE_DURATION_MS = 400;

/**
 * Chromium drops a media query's change event if `matches` is read before the next
 * frame, as react-native-web does in each render. So this must precede a resize.
 */
async function applyColorScheme(page, colorScheme) {
  await page.emulateMedia({colorScheme});
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

async function applyVariant(page, variant) {
  const [deviceName, colorScheme] = variant.split('-');
  const {insets, fontScale = 1, ...viewport} = DEVICES[deviceName];
  await applyColorScheme(page, colorScheme);
  if (page.viewportSize().width !== viewport.width) {
    const session = await getDevToolsSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await page.setViewportSize(viewport);
  }
  await page.evaluate(scale => {
    // The server's web pages have no preview.
    window.preview?.setSetting('fontScale', scale);
    return new Promise(resolve =>
      requestIdleCallback(resolve, {timeout: 1500}),
    );
  }, fontScale);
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
  if (variants.at(-1) !== BASE_VARIANT) {
    await applyVariant(page, BASE_VARIANT);
  }
}
