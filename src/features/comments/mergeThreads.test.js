import {mergeThreads} from './mergeThreads';

const RESOLUTION = {resolvedAt: 5, resolverName: 'Ada'};

function createThread(id, fields) {
  return {
    id,
    cadCommentId: `cad-${id}`,
    partId: null,
    resolution: null,
    ...fields,
  };
}

function createEntry(id, fields) {
  return {
    id,
    type: 'comment',
    documentId: 'gear',
    partId: null,
    syncState: 'pending',
    ...fields,
  };
}

function createResolutionEntry(id, fields) {
  return createEntry(id, {
    type: 'resolution',
    threadId: 'cad-a',
    isResolved: true,
    createdAt: 5,
    authorName: 'Ada',
    ...fields,
  });
}

function mergeForGear(savedThreads, outbox) {
  return mergeThreads({documentId: 'gear', savedThreads, outbox});
}

test('lists unsent comments after saved ones', () => {
  expect(mergeForGear([createThread('a')], [createEntry('b')])).toMatchObject([
    {id: 'a', syncState: 'saved'},
    {id: 'b', syncState: 'pending'},
  ]);
});

test('leaves out the unsent comments of other documents', () => {
  const other = createEntry('a', {documentId: 'bench'});
  expect(mergeForGear([], [other])).toEqual([]);
});

test('shows a comment whose response was lost once, as saved', () => {
  expect(mergeForGear([createThread('a')], [createEntry('a')])).toMatchObject([
    {id: 'a', syncState: 'saved'},
  ]);
});

test('shows an unsent edit in place of the listed text', () => {
  const threads = mergeForGear(
    [createThread('a', {text: 'Thin'})],
    [createEntry('a', {text: 'Too thin', isEdited: true})],
  );
  expect(threads).toMatchObject([{text: 'Too thin', syncState: 'pending'}]);
});

test('numbers only the comments that have a part', () => {
  const threads = mergeForGear(
    [createThread('a', {partId: 'p'}), createThread('b')],
    [createEntry('c', {partId: 'q'})],
  );
  expect(threads.map(thread => thread.markerNumber)).toEqual([1, null, 2]);
});

test('keeps a number when an earlier thread is resolved', () => {
  const threads = mergeForGear(
    [createThread('a', {partId: 'p'}), createThread('b', {partId: 'q'})],
    [createResolutionEntry('r')],
  );
  expect(threads[1].markerNumber).toBe(2);
});

test.each([
  ['saved', [createThread('a')], [], 'cad-a'],
  ['unsent', [], [createEntry('a')], 'a'],
])(
  'puts an unsent reply into its %s thread',
  (_state, saved, unsent, threadId) => {
    const reply = createEntry('b', {threadId});
    expect(mergeForGear(saved, [...unsent, reply])).toMatchObject([
      {id: 'a', replyEntries: [reply]},
    ]);
  },
);

test('lists an unsent reply to a deleted thread on its own', () => {
  const reply = createEntry('b', {threadId: 'cad-a'});
  expect(mergeForGear([], [reply])).toMatchObject([{id: 'b'}]);
});

test.each([
  ['a pending resolution', [{}], RESOLUTION],
  ['a failed resolution', [{syncState: 'failed'}], null],
  ['a resolution and a reopening', [{}, {isResolved: false}], null],
])('derives the resolution after %s', (_title, changes, expected) => {
  const outbox = changes.map((fields, id) => createResolutionEntry(id, fields));
  const [thread] = mergeForGear([createThread('a')], outbox);
  expect(thread.resolution).toEqual(expected);
});
