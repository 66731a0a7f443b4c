import {createMemoryFiles} from '../features/models/__fixtures__/testFiles';
import {createCrashLog} from './crashLog';

async function listMessages(crashLog) {
  return (await crashLog.listEntries()).map(({message}) => message);
}

async function createLogWithError(error) {
  const files = createMemoryFiles();
  const crashLog = createCrashLog({files});
  await crashLog.recordError(error);
  return {crashLog, files};
}

test('keeps an error across a restart', async () => {
  const {files} = await createLogWithError(
    new TypeError('selectPinnedDocumentIds is undefined'),
  );
  expect(await listMessages(createCrashLog({files}))).toEqual([
    'TypeError: selectPinnedDocumentIds is undefined',
  ]);
});

test('keeps the latest 50 of many simultaneous errors, newest first', async () => {
  const crashLog = createCrashLog({files: createMemoryFiles()});
  for (let number = 1; number <= 60; number += 1) {
    crashLog.recordError(number);
  }
  expect(await listMessages(crashLog)).toEqual(
    Array.from({length: 50}, (_, index) => String(60 - index)),
  );
});

test.each([
  ['Authorization: Bearer %s', 'short'],
  ['{"refreshToken":"%s"}', 'short'],
  ['dryfit://cad-link?grant=%s&x=1', 'short'],
  ['https://example.com/redirect?code=%s', 'short'],
  ['Rejected %s', 'ZCaYuPEwk/Fz+kGvbzYZbQ=='],
  ['Rejected %s.e30.', 'eyJhbGciOiJSUzI1NiIsInR5cCI6IkpXVCJ9'],
  ['No user %s', 'ada.byron+cad@example.com'],
])('redacts the secret in "%s"', async (template, secret) => {
  const {crashLog} = await createLogWithError(
    new Error(template.replace('%s', secret)),
  );
  const json = JSON.stringify(await crashLog.listEntries());
  expect(json).toContain('[redacted]');
  expect(json).not.toContain(secret);
});

test('starts a new log over a damaged file', async () => {
  const {crashLog, files} = await createLogWithError('first');
  const [logPath] = files.buffersByPath.keys();
  await files.writeText(logPath, '{"schemaVer');

  await crashLog.recordError('second');

  expect(await listMessages(crashLog)).toEqual(['second']);
});

test('does not reject when the file cannot be written', async () => {
  const files = {
    ...createMemoryFiles(),
    writeText: () => Promise.reject(new Error('Disk full')),
  };
  await expect(
    createCrashLog({files}).recordError('first'),
  ).resolves.toBeUndefined();
});

test('removes its file when cleared', async () => {
  const {crashLog, files} = await createLogWithError('first');
  await crashLog.clearEntries();
  expect(files.buffersByPath.size).toBe(0);
});
