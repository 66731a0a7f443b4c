import {mergeComments} from './mergeComments';

function createComment(id, fields) {
  return {id, documentId: 'gear', partId: null, ...fields};
}

function mergeForGear(savedComments, outbox) {
  return mergeComments({documentId: 'gear', savedComments, outbox});
}

test('lists unsent comments after saved ones', () => {
  const pending = createComment('b', {syncState: 'pending'});
  expect(mergeForGear([createComment('a')], [pending])).toMatchObject([
    {id: 'a', syncState: 'saved'},
    {id: 'b', syncState: 'pending'},
  ]);
});

test('leaves out the unsent comments of other documents', () => {
  const other = createComment('a', {documentId: 'bench'});
  expect(mergeForGear([], [other])).toEqual([]);
});

test('shows a comment whose reply was lost once, as saved', () => {
  const pending = createComment('a', {syncState: 'pending'});
  expect(mergeForGear([createComment('a')], [pending])).toMatchObject([
    {id: 'a', syncState: 'saved'},
  ]);
});

test('numbers only the comments that have a part', () => {
  const comments = mergeForGear(
    [createComment('a', {partId: 'p'}), createComment('b')],
    [createComment('c', {partId: 'q'})],
  );
  expect(comments.map(comment => comment.markerNumber)).toEqual([1, null, 2]);
});
