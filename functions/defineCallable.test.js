import {definePublicCallable} from './defineCallable.js';

/** Returns a callable that has served the only call allowed to `request`. */
async function createExhaustedCallable(request) {
  const rateLimit = {burstCallCount: 1, callsPerSecond: 0};
  const callable = definePublicCallable({rateLimit}, () => 'result');
  await callable.run(request);
  return callable;
}

test('limits calls without an ID token by address', async () => {
  const request = {rawRequest: {ip: '127.0.0.1'}};
  const callable = await createExhaustedCallable(request);
  await expect(callable.run(request)).rejects.toMatchObject({
    details: {code: 'request/rate-limited'},
  });
});

test('an address that equals a user id does not use that user’s limit', async () => {
  const callable = await createExhaustedCallable({rawRequest: {ip: 'u1'}});
  await expect(callable.run({auth: {uid: 'u1'}})).resolves.toBe('result');
});
