import {jest} from '@jest/globals';

const recordsByUserId = new Map();
const transaction = {
  get: async userId => ({data: () => recordsByUserId.get(userId)}),
  set: (userId, record) => recordsByUserId.set(userId, record),
  update: (userId, fields) =>
    Object.assign(recordsByUserId.get(userId), fields),
};
jest.unstable_mockModule('../admin.js', () => ({
  firestore: {
    collection: () => ({doc: userId => userId}),
    runTransaction: updateRecords => updateRecords(transaction),
  },
}));
const {limitJoinAttempts} = await import('./joinAttempts.js');

const joinWithValidCode = () =>
  limitJoinAttempts('user-1', async () => 'joined');

async function failAttempts(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expect(
      limitJoinAttempts('user-1', () => Promise.reject(new Error('not found'))),
    ).rejects.toThrow('not found');
  }
}

beforeEach(() => recordsByUserId.clear());

test('successful joins do not count towards the limit', async () => {
  for (let index = 0; index < 11; index++) {
    expect(await joinWithValidCode()).toBe('joined');
  }
});

test('a successful join does not clear earlier failures', async () => {
  await failAttempts(9);
  await joinWithValidCode();
  await failAttempts(1);

  await expect(joinWithValidCode()).rejects.toMatchObject({
    code: 'session/too-many-attempts',
  });
});
