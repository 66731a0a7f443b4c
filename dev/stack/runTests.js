// Runs every test stage, in two concurrent sequences. The stages on the backend
// spend much of their time waiting, and the others use the idle cores.
import {closeSync, mkdirSync, openSync, readFileSync} from 'node:fs';
import {constants} from 'node:os';
import path from 'node:path';

import {ROOT_DIRECTORY, runProcess, stopAndExit} from './processes.js';
import {ensureBackend} from './startBackend.js';

const BACKGROUND_SCRIPTS = [
  'test:app',
  'test:server',
  'test:oracle',
  'test:phone',
];
const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', 'logs');

const results = [];

function formatResult({scriptName, exitCode, durationSeconds}) {
  const status = exitCode === 0 ? 'passed' : 'FAILED';
  return `${status}  npm run ${scriptName} (${durationSeconds} s)`;
}

function printHeading(title) {
  console.log(`\n===== ${title} =====\n`);
}

async function runScript(scriptName, options) {
  const startMs = Date.now();
  const exitCode = await runProcess(
    'npm',
    ['run', '--silent', scriptName],
    options,
  );
  const durationSeconds = Math.round((Date.now() - startMs) / 1000);
  results.push({scriptName, exitCode, durationSeconds});
  console.log(formatResult(results.at(-1)));
}

function runInForeground(scriptName) {
  printHeading(scriptName);
  return runScript(scriptName);
}

/** Returns the script's output. Its low priority keeps the browsers responsive. */
async function runInBackground(scriptName) {
  const logPath = path.join(
    LOG_DIRECTORY,
    `${scriptName.replace(':', '-')}.log`,
  );
  const logDescriptor = openSync(logPath, 'w');
  await runScript(scriptName, {
    stdio: ['ignore', logDescriptor, logDescriptor],
    priority: constants.priority.PRIORITY_BELOW_NORMAL,
  });
  closeSync(logDescriptor);
  return readFileSync(logPath, 'utf8');
}

async function runBackendStages() {
  await Promise.all([ensureBackend(), runInForeground('export:preview')]);
  await runInForeground('test:backend');
  await runInForeground('test:e2e');
}

async function runBackgroundStages() {
  const outputsByScript = new Map();
  for (const scriptName of BACKGROUND_SCRIPTS) {
    outputsByScript.set(scriptName, await runInBackground(scriptName));
  }
  return outputsByScript;
}

mkdirSync(LOG_DIRECTORY, {recursive: true});
const [outputsByScript] = await Promise.all([
  runBackgroundStages(),
  runBackendStages(),
]);
for (const [scriptName, output] of outputsByScript) {
  printHeading(scriptName);
  console.log(output);
}
printHeading('Summary');
// The callback waits for a piped stdout to drain, which process.exit does not.
process.stdout.write(`${results.map(formatResult).join('\n')}\n`, () =>
  stopAndExit(results.every(({exitCode}) => exitCode === 0) ? 0 : 1),
);
