import {listMarkedComments} from './listMarkedComments';

function listMarkedIds(commentFields) {
  const comments = commentFields.map((fields, id) => ({
    id,
    elementId: 'assembly',
    partId: `part-${id}`,
    partPoint: null,
    ...fields,
  }));
  return listMarkedComments(comments, 'assembly').map(comment => comment.id);
}

test('marks only comments on parts of the element', () => {
  expect(listMarkedIds([{}, {partId: null}, {elementId: 'studio'}])).toEqual([
    0,
  ]);
});

test('marks each of several comments on one point', () => {
  expect(
    listMarkedIds([
      {partId: 'gear'},
      {partId: 'gear', partPoint: [0, 0, 0.01]},
      {partId: 'gear'},
    ]),
  ).toEqual([0, 1, 2]);
});

test('marks the newest 50 of 1,000 comments', () => {
  expect(listMarkedIds(new Array(1000).fill({}))).toEqual(
    Array.from({length: 50}, (_value, index) => 950 + index),
  );
});

test('does not mark a resolved thread', () => {
  expect(listMarkedIds([{}, {resolution: {resolvedAt: 1}}])).toEqual([0]);
});
