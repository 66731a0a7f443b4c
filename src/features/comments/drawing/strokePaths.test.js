import {createStrokePath, isStrokeVisible} from './strokePaths';

const createStroke = (tool, ...points) => ({
  tool,
  points: points.map(([x, y]) => ({x, y})),
});

test('an arrow is straight, with its head at the last point', () => {
  // The barbs are 18 × cos 30° behind the tip, and 18 × sin 30° beside it.
  expect(
    createStrokePath(createStroke('arrow', [0, 0], [40, 70], [100, 0])),
  ).toBe('M0.0 0.0L100.0 0.0M84.4 9.0L100.0 0.0L84.4 -9.0');
});

test.each([
  ['pen', true],
  ['arrow', false],
])('a tap with the %s is visible: %s', (tool, expected) => {
  expect(isStrokeVisible(createStroke(tool, [5, 5]))).toBe(expected);
});
