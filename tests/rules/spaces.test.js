import {toMerged} from 'es-toolkit/object';
import {Bytes} from 'firebase/firestore';

import {
  DEFAULT_PLACEMENT,
  DEFAULT_VIEW_STATE,
} from '../../functions/shared/layoutSchema.js';
import {createLayoutEntry} from './support/createLayoutEntry.js';
import {createSpaceDocument} from './support/createSpaceDocument.js';
import {setUpRulesEnvironment, SIGNED_OUT} from './support/rulesEnvironment.js';

const PATH = 'spaces/owner_1';
const SPACE = createSpaceDocument();

const rules = setUpRulesEnvironment();
const listAllowedUsers = sendRequest =>
  rules.listAllowedUsers([SIGNED_OUT, 'stranger', 'owner'], sendRequest);
const canOwnerWrite = fields =>
  rules.isAllowed('owner', firestore =>
    firestore.doc(PATH).set({...SPACE, ...fields}),
  );

test('an absent space is read only by the user in its id', async () => {
  expect(
    await listAllowedUsers(firestore => firestore.doc(PATH).get()),
  ).toEqual(['owner']);
});

test("nobody creates a space of their own under another user's id", async () => {
  expect(
    await listAllowedUsers((firestore, userId) =>
      firestore.doc(PATH).set({...SPACE, ownerId: userId}),
    ),
  ).toEqual(['owner']);
});

test.each([
  [null, true],
  ['é'.repeat(60), true],
  ['x'.repeat(61), false],
])('a space with the name %j is accepted: %s', async (name, isAccepted) => {
  expect(await canOwnerWrite({name})).toBe(isAccepted);
});

// This write evaluates the most expressions, of which rules allow 1,000.
test('a space is updated with four models whose lists are all compressed', async () => {
  const entry = createLayoutEntry();
  const bytes = Bytes.fromBase64String('AAAA');
  Object.assign(entry.viewState, {
    hiddenPartIds: bytes,
    cadHiddenPartIds: bytes,
    section: {normal: {x: 1, y: 0, z: 0}, offsetMeters: 0.1, isFlipped: false},
  });
  await rules.seedDocuments({[PATH]: SPACE});

  expect(await canOwnerWrite({models: Array(4).fill(entry)})).toBe(true);
});

test('a space refuses a fifth model', async () => {
  const models = Array(5).fill(createLayoutEntry());

  expect(await canOwnerWrite({models})).toBe(false);
});

test('a space accepts a model that is not yet loaded or placed', async () => {
  const models = [
    {
      ...createLayoutEntry(),
      placement: DEFAULT_PLACEMENT,
      viewState: DEFAULT_VIEW_STATE,
    },
  ];

  expect(await canOwnerWrite({models})).toBe(true);
});

test.each([
  {placement: {scale: 0.009}},
  {placement: {scale: 1.01}},
  {placement: {offset: {x: '0'}}},
  {placement: {upAxis: 'sideways'}},
  {placement: {role: 'host'}},
  {viewState: {explode: -0.1}},
  {viewState: {explodeStyle: 1}},
  {viewState: {hiddenPartIds: 'all'}},
  {viewState: {mateValues: 0.45}},
  {viewState: {section: {axis: 'w'}}},
  {viewState: {section: {normal: {x: 1, y: 0, z: 0}, offsetMeters: '1'}}},
  {viewState: {isXray: 'yes'}},
  {viewState: {role: 'host'}},
  {id: 1},
  {role: 'host'},
])('a space refuses a last model with %j', async overrides => {
  const models = [
    ...SPACE.models.slice(1),
    toMerged(createLayoutEntry(), overrides),
  ];

  expect(await canOwnerWrite({models})).toBe(false);
});
