import {
  findCornerMismatch,
  findCornerOrder,
  findCornerProblem,
  getCornerPose,
  measureCornerPair,
} from './cornerPair';

const ORIGIN = [0, 0, 0];
const FRONT_CAMERA = [0.5, 1.5, 2];
const BACK_CAMERA = [0.5, 1.5, -2];
const LEVEL_POINTS = [ORIGIN, [1, 0, 0]];
const SLOPED_POINTS = [ORIGIN, [0.8, 0.6, 0]];

const measurePair = (points, camera = FRONT_CAMERA) =>
  measureCornerPair(points, camera);
const reversePoints = ([first, second]) => [second, first];

test('the pose is at the midpoint, with +X toward the second corner', () => {
  expect(getCornerPose([ORIGIN, [0, 1, -2]])).toEqual({
    position: [0, 0.5, -1],
    headingDegrees: 90,
  });
});

test('a pair holds the span, the rise and the side of the camera', () => {
  expect(measurePair([ORIGIN, [0, 1, -2]], [3, 1.5, 7])).toEqual({
    spanMeters: 2,
    riseMeters: 1,
    cameraOffsetMeters: expect.closeTo(3, 9),
  });
});

test.each([
  [[0.29, 0, 0], 'tooClose'],
  [[0.05, 2, 0], 'stacked'],
  [[0.3, 0, 0], null],
  [[0, 2, 0.8], null],
])('a second corner at %j has the problem %s', (point, expectedProblem) => {
  expect(findCornerProblem([ORIGIN, point])).toBe(expectedProblem);
});

test.each([
  [[1, 0, 0], [0, 0, 1.019], null],
  [[1, 0, 0], [0, 0, 1.021], 'distance'],
  [[1, 0, 0], [0.979, 0, 0], 'distance'],
  [[4, 0, 0], [4.039, 0, 0], null],
  [[4, 0, 0], [4.041, 0, 0], 'distance'],
  [[1, 0, 0], [0.8, 0.6, 0], 'height'],
  [[0.3, 3, 0], [0, 3, 0], 'height'],
  [[0.8, 0.6, 0], [0.8, -0.6, 0], null],
])(
  'pinned %j and marked %j have the mismatch %s',
  (pinned, marked, expected) => {
    expect(
      findCornerMismatch(
        measurePair([ORIGIN, pinned]),
        measurePair([ORIGIN, marked]),
      ),
    ).toBe(expected);
  },
);

describe('the order', () => {
  const findOrder = (pinnedPoints, markedPoints, camera) =>
    findCornerOrder(
      measurePair(pinnedPoints),
      measurePair(markedPoints, camera),
    );

  test("of level corners is confirmed from the photo's side", () => {
    expect(findOrder(LEVEL_POINTS, LEVEL_POINTS, [3, 1, 0.4])).toBe('same');
  });

  test('of reversed level corners is unknown', () => {
    expect(findOrder(LEVEL_POINTS, reversePoints(LEVEL_POINTS))).toBe(
      'unknown',
    );
  });

  test('of level corners is unknown from the other side', () => {
    expect(findOrder(LEVEL_POINTS, LEVEL_POINTS, BACK_CAMERA)).toBe('unknown');
  });

  test('of level corners is unknown from straight above', () => {
    expect(findOrder(LEVEL_POINTS, LEVEL_POINTS, [1, 1, 0.05])).toBe('unknown');
  });

  test('of sloped corners is confirmed from either side', () => {
    expect(findOrder(SLOPED_POINTS, SLOPED_POINTS, BACK_CAMERA)).toBe('same');
  });

  test('of reversed sloped corners follows from their heights', () => {
    expect(findOrder(SLOPED_POINTS, reversePoints(SLOPED_POINTS))).toBe(
      'reversed',
    );
  });

  test('is not reversed by noise in the heights', () => {
    expect(findOrder([ORIGIN, [1, 0.015, 0]], [ORIGIN, [1, -0.015, 0]])).toBe(
      'same',
    );
  });
});
