import {remove} from 'es-toolkit';
import {z} from 'zod';
import {parseInput} from '../HttpError.js';

const faultSchema = z.strictObject({
  pathPattern: z.string().default(''),
  method: z.enum(['GET', 'POST', 'DELETE']).optional(),
  status: z.int().min(400).max(599).optional(),
  oauthError: z.string().optional(),
  retryAfterSeconds: z.int().nonnegative().default(450),
  corruption: z.enum(['truncated', 'garbage']).optional(),
  dropReply: z.boolean().default(false),
  applyAfterCallCount: z.int().positive().optional(),
  delayMs: z.number().nonnegative().default(0),
  count: z.int().positive().optional(),
});

export function injectFault(account, options) {
  const {pathPattern, count, ...fault} = parseInput(faultSchema, options);
  account.faults.push({
    ...fault,
    pathPattern: new RegExp(pathPattern),
    remainingCount: count ?? Infinity,
  });
}

/** Returns the first fault that matches `call`, and decrements its `remainingCount`. */
export function takeFault(account, {method, path}) {
  const fault = account.faults.find(
    candidate =>
      candidate.remainingCount > 0 &&
      (candidate.method ?? method) === method &&
      candidate.pathPattern.test(path),
  );
  if (fault) {
    fault.remainingCount--;
  }
  return fault;
}

/** Schedules `applyCall` to run once `account` has made `callCount` more calls. */
export function deferCall(account, callCount, applyCall) {
  account.deferredCalls.push({remainingCount: callCount, applyCall});
}

/** Counts one call of `account`, and runs the deferred calls that are then due. */
export async function applyDeferredCalls(account) {
  account.deferredCalls.forEach(call => call.remainingCount--);
  const dueCalls = remove(
    account.deferredCalls,
    call => call.remainingCount === 0,
  );
  for (const {applyCall} of dueCalls) {
    await applyCall();
  }
}
