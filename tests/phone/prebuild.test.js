import {cp, mkdtemp, readFile, rm, symlink} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {ROOT_DIRECTORY, runExpo} from './runExpo.js';

const PREBUILD_INPUTS = [
  'app.config.js',
  'package.json',
  'plugins',
  'src/assets',
];
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;

function readProjectFile(filePath) {
  return readFile(path.join(projectDirectory, filePath), 'utf8');
}

beforeAll(async () => {
  projectDirectory = await mkdtemp(path.join(tmpdir(), 'dryfit-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    await cp(
      path.join(ROOT_DIRECTORY, input),
      path.join(projectDirectory, input),
      {
        recursive: true,
      },
    );
  }
  await symlink(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  await runExpo(['prebuild', '--no-install'], projectDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, {recursive: true}));

test('Android requests only the camera, the network and vibration', async () => {
  const manifest = await readProjectFile(ANDROID_MANIFEST_PATH);
  const permissionNames = manifest
    .match(/<uses-permission [^>]+>/g)
    .filter(element => !element.includes('tools:node="remove"'))
    .map(element => element.match(/permission\.(\w+)"/)[1]);
  expect(new Set(permissionNames)).toEqual(
    new Set(['CAMERA', 'INTERNET', 'VIBRATE']),
  );
});

test('Android can query for a browser', async () => {
  const manifest = await readProjectFile(ANDROID_MANIFEST_PATH);
  expect(manifest).toMatch(/<queries>.*android:scheme="https".*<\/queries>/s);
});

test('Android raises the AsyncStorage limit', async () => {
  expect(await readProjectFile('android/gradle.properties')).toContain(
    'AsyncStorage_db_size_in_MB=64',
  );
});

test('iOS has a usage string for each API that linked code references', async () => {
  const infoPlist = await readProjectFile('ios/Dryfit/Info.plist');
  expect(infoPlist.match(/NS\w+UsageDescription/g).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test("iOS has no plugin's default usage string", async () => {
  const infoPlist = await readProjectFile('ios/Dryfit/Info.plist');
  expect(infoPlist).not.toContain('Allow $(PRODUCT_NAME)');
});

test('iOS targets the version that Viro is built for', async () => {
  const properties = JSON.parse(
    await readProjectFile('ios/Podfile.properties.json'),
  );
  expect(properties['ios.deploymentTarget']).toBe('17.6');
});
