import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {getPriority, setPriority} from 'node:os';
import {setTimeout as sleep} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const READY_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 500;

const runningChildren = new Set();
let isStopping = false;

/** Stops every child process, waits for each to exit, then exits. */
export async function stopAndExit(exitCode) {
  if (isStopping) {
    return;
  }
  isStopping = true;
  await Promise.all(
    [...runningChildren].map(child => {
      child.kill('SIGINT');
      return once(child, 'exit');
    }),
  );
  process.exit(exitCode);
}

function spawnChild(command, args, options) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  runningChildren.add(child);
  child.on('error', error => {
    runningChildren.delete(child);
    console.error(`Cannot start "${command}" (${error.code}). See README.md.`);
    stopAndExit(1);
  });
  return child.on('exit', () => runningChildren.delete(child));
}

/** Starts and returns a child process whose exit stops all the others. */
export function startProcess(command, args, options) {
  return spawnChild(command, args, options).on('exit', exitCode =>
    stopAndExit(exitCode ?? 1),
  );
}

/** Runs a child process, at the scheduling `priority` if given, and returns its exit code. */
export async function runProcess(command, args, {priority, ...options} = {}) {
  if (isStopping) {
    return 1;
  }
  const child = spawnChild(command, args, options);
  // A larger value is a lower priority, and only root can raise one.
  if (priority > getPriority()) {
    setPriority(child.pid, priority);
  }
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

export async function waitUntil(description, checkCondition) {
  const deadlineMs = Date.now() + READY_TIMEOUT_MS;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${READY_TIMEOUT_MS} ms: ${description}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAndExit(130));
}
process.on('uncaughtException', error => {
  console.error(error);
  stopAndExit(1);
});
