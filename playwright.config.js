const {defineConfig} = require('@playwright/test');
const {execFileSync} = require('node:child_process');
const {availableParallelism} = require('node:os');

const PREVIEW_URL = 'http://127.0.0.1:8081';

// Chromium reads only the last --disable-features, so this repeats Playwright's
// own list, which also stops Chromium's background requests.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
  // The address bar's popups, which cost a renderer process in every context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

// Anisotropic filtering of the room's textures is expensive on software GL.
const FAST_GL_ARGS = [
  '--disable-gl-extensions=GL_EXT_texture_filter_anisotropic',
];

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim()
  );
}

function createLaunchOptions(args = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
      ...args,
    ],
  };
}

module.exports = defineConfig({
  projects: [
    {name: 'bundle', testDir: 'tests/e2e/support', testMatch: '*.setup.js'},
    {
      name: 'e2e',
      testDir: 'tests/e2e',
      dependencies: ['bundle'],
      use: {launchOptions: createLaunchOptions(FAST_GL_ARGS)},
    },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      dependencies: ['bundle'],
      timeout: 600_000,
      use: process.env.SCREENSHOT_DRAFT
        ? {
            launchOptions: createLaunchOptions(FAST_GL_ARGS),
            contextOptions: {reducedMotion: 'reduce'},
          }
        : {deviceScaleFactor: 2},
    },
  ],
  outputDir: `test-results/${process.env.TEST_RUN_NAME ?? 'latest'}`,
  forbidOnly: true,
  fullyParallel: true,
  // Software GL and the emulators need about two cores for each browser.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
  timeout: 240_000,
  expect: {timeout: 40_000},
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  webServer: {
    command: 'node dev/stack/startExportedPreview.js',
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
    timeout: 400_000,
    gracefulShutdown: {signal: 'SIGINT', timeout: 60_000},
  },
});
