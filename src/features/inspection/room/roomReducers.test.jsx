import {
  anchorFound,
  cadDataPurged,
  documentAccessLost,
  modelsDiscarded,
  pinsSaved,
} from '../../models';
import {
  annotationsReducer,
  openingSaved,
  roomMarkRemoved,
  roomMarkSaved,
  worldFrameLost,
} from '../annotationsSlice';
import {pinnedRoomSchema} from './roomSchemas';

const DISTANCE = {
  id: 'mark',
  kind: 'distance',
  name: 'Alcove',
  points: [
    [1, 0, 0],
    [1, 0, 2],
  ],
};
const MODEL_DISTANCE = {
  id: 'other',
  kind: 'modelDistance',
  points: [[0, 0, 0]],
  modelEnd: {modelId: 'model', documentId: 'document'},
};

const createAnchorData = id => JSON.stringify({id});

function findAnchor(id, pose = {position: [1, 0, 0], headingDegrees: 0}) {
  return anchorFound({anchorData: createAnchorData(id), pose});
}

function reduceActions(...actions) {
  return actions.reduce(
    (state, action) => annotationsReducer(state, action),
    undefined,
  );
}

test.each([
  ['before', [roomMarkSaved(DISTANCE), findAnchor('a')]],
  ['after', [findAnchor('a'), roomMarkSaved(DISTANCE)]],
])('restores a mark made %s pinning into a new world frame', (_, actions) => {
  const {roomMarks} = reduceActions(
    ...actions,
    worldFrameLost(),
    findAnchor('a', {position: [5, -1, 7], headingDegrees: 90}),
  );

  // A quarter turn about Y takes +Z to +X.
  expect(roomMarks[0].points.flat()).toEqual(
    [5, -1, 7, 7, -1, 7].map(value => expect.closeTo(value)),
  );
});

test('has no marks between a tracking restart and the next found pin', () => {
  const state = reduceActions(
    roomMarkSaved(DISTANCE),
    findAnchor('a'),
    worldFrameLost(),
  );

  expect(state.roomMarks).toEqual([]);
});

test('does not store a mark with an anchor of an earlier world frame', () => {
  const state = reduceActions(
    findAnchor('a'),
    worldFrameLost(),
    roomMarkSaved(DISTANCE),
  );

  expect(state.pinnedRooms).toEqual({});
});

test("does not restore another anchor's marks", () => {
  const state = reduceActions(
    roomMarkSaved(DISTANCE),
    findAnchor('a'),
    worldFrameLost(),
    findAnchor('b'),
  );

  expect(state.roomMarks).toEqual([]);
});

test('does not restore a deleted mark', () => {
  const state = reduceActions(
    roomMarkSaved(DISTANCE),
    findAnchor('a'),
    roomMarkRemoved('mark'),
    findAnchor('a'),
  );

  expect(state.roomMarks).toEqual([]);
});

test('moves the marks to the anchor of a replacing pin', () => {
  const {pinnedRooms} = reduceActions(
    roomMarkSaved(DISTANCE),
    findAnchor('a'),
    findAnchor('b'),
    pinsSaved([{anchorData: createAnchorData('b')}]),
  );

  expect(Object.keys(pinnedRooms)).toEqual(['b']);
  expect(pinnedRoomSchema.parse(pinnedRooms.b).marks).toHaveLength(1);
});

test('keeps the marks in memory only after unpinning', () => {
  const state = reduceActions(
    roomMarkSaved(DISTANCE),
    findAnchor('a'),
    pinsSaved([]),
  );

  expect(state.pinnedRooms).toEqual({});
  expect(state.roomMarks).toEqual([DISTANCE]);
});

test.each([
  cadDataPurged(),
  documentAccessLost('document'),
  modelsDiscarded(['model']),
])('removes only the distances to the model on $type', action => {
  const {roomMarks, pinnedRooms} = reduceActions(
    findAnchor('a'),
    roomMarkSaved(DISTANCE),
    roomMarkSaved(MODEL_DISTANCE),
    action,
  );

  expect([...roomMarks, ...pinnedRooms.a.marks].map(({id}) => id)).toEqual([
    'mark',
    'mark',
  ]);
});

test('removes an opening with the last of its models', () => {
  const actions = [
    openingSaved({id: 'door', modelIds: ['a', 'b']}),
    modelsDiscarded(['a']),
  ];

  expect(reduceActions(...actions).openings).toHaveProperty('door');
  expect(reduceActions(...actions, modelsDiscarded(['b'])).openings).toEqual(
    {},
  );
});
