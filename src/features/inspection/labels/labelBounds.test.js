import {
  listPrecedingBounds,
  removeLabelBounds,
  setAnnotationBounds,
  setLabelBounds,
} from './labelBounds';

const [DIMENSION, FIRST_TAG, SECOND_TAG] = [0, 100, 200].map(left => ({
  left,
  top: 0,
  right: left + 80,
  bottom: 28,
}));

beforeEach(() => {
  ['first', 'second'].forEach(removeLabelBounds);
  setLabelBounds('first', [FIRST_TAG]);
  setLabelBounds('second', [SECOND_TAG]);
  setAnnotationBounds([DIMENSION]);
});

test('annotations precede a tag that was set before them', () => {
  expect(listPrecedingBounds('first')).toEqual([DIMENSION]);
});

test('a tag keeps its priority when its bounds are set again', () => {
  setLabelBounds('first', [FIRST_TAG]);

  expect(listPrecedingBounds('second')).toEqual([DIMENSION, FIRST_TAG]);
});

test('a removed tag is no obstacle', () => {
  removeLabelBounds('first');

  expect(listPrecedingBounds('second')).toEqual([DIMENSION]);
});
