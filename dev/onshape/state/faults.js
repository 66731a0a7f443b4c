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
