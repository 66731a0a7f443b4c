import {hashCadMessage} from './cadMessage.js';
import {matchDeliveryRecords} from './matchDeliveryRecords.js';

const NOON_MS = Date.parse('2026-03-10T12:00Z');

function createRecord(id, fields) {
  return {
    id,
    authorId: 'ada',
    messageHash: hashCadMessage('OK'),
    cadCommentId: null,
    createdAt: NOON_MS,
    attemptedAt: NOON_MS,
    ...fields,
  };
}

/** Returns the id of the record that is matched to Ada's comment "OK". */
async function findMatchedId(records, commentFields) {
  const comment = {
    id: 'cad-1',
    message: 'OK',
    user: {id: 'cad-ada'},
    createdAt: NOON_MS + 500,
    ...commentFields,
  };
  const matches = await matchDeliveryRecords({
    cadComments: [comment],
    records,
    userId: 'ada',
    getCadUserId: async () => 'cad-ada',
  });
  return matches.get('cad-1')?.id;
}

test('matches a record whose reply was lost', async () => {
  expect(await findMatchedId([createRecord('a')])).toBe('a');
});

test.each([
  ['another author', {user: {id: 'cad-bo'}}],
  ['no author', {user: null}],
  ['another message', {message: 'Not OK'}],
  ['a time long before the attempt', {createdAt: NOON_MS - 600_000}],
])('does not match a comment with %s', async (_title, fields) => {
  expect(await findMatchedId([createRecord('a')], fields)).toBeUndefined();
});

test('does not match the unconfirmed record of another user', async () => {
  const records = [createRecord('a', {authorId: 'bo'})];
  expect(await findMatchedId(records)).toBeUndefined();
});

test('leaves a confirmed comment with its own record', async () => {
  const records = [
    createRecord('a', {cadCommentId: 'cad-1'}),
    createRecord('b'),
  ];
  expect(await findMatchedId(records)).toBe('a');
});

test('prefers the latest attempt among records with one message', async () => {
  const records = [
    createRecord('abandoned'),
    createRecord('running', {attemptedAt: NOON_MS + 100}),
  ];
  expect(await findMatchedId(records)).toBe('running');
});
