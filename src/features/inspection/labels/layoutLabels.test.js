import * as fc from 'fast-check';
import {layoutLabels} from './layoutLabels';

const AREA = {left: 0, top: 100, right: 320, bottom: 500};

function createLabel(key, fields) {
  return {key, x: 160, y: 300, width: 70, height: 28, ...fields};
}

function getOverlapArea(first, second) {
  const getOverlap = (start, end) =>
    Math.max(
      0,
      Math.min(first[end], second[end]) - Math.max(first[start], second[start]),
    );
  return getOverlap('left', 'right') * getOverlap('top', 'bottom');
}

const integerBetween = (min, max) => fc.integer({min, max});
const labelsArbitrary = fc
  .array(
    fc.record({
      x: integerBetween(-20, 340),
      y: integerBetween(80, 520),
      width: integerBetween(40, 200),
    }),
    {minLength: 2, maxLength: 12},
  )
  .map(labels => labels.map((fields, key) => createLabel(key, fields)));
const obstacleArbitrary = fc
  .tuple(
    integerBetween(0, 300),
    integerBetween(80, 500),
    integerBetween(20, 160),
    integerBetween(20, 240),
  )
  .map(([left, top, width, height]) => ({
    left,
    top,
    right: left + width,
    bottom: top + height,
  }));

/** Calls `checkLayout(layout, obstacles)` for the second of two random frames. */
function checkRandomLayouts(checkLayout) {
  const property = fc.property(
    labelsArbitrary,
    labelsArbitrary,
    fc.array(obstacleArbitrary, {maxLength: 4}),
    (previousLabels, labels, obstacles) => {
      const options = {area: AREA, obstacles};
      const previousLayout = layoutLabels(previousLabels, options);
      checkLayout(
        layoutLabels(labels, {...options, previousLayout}),
        obstacles,
      );
    },
  );
  fc.assert(property, {seed: 14, numRuns: 300});
}

test('no label covers another label or an obstacle', () => {
  checkRandomLayouts((layout, obstacles) => {
    const coveringLabels = layout.filter((label, index) =>
      [...obstacles, ...layout.slice(0, index)].some(
        other => getOverlapArea(label, other) > 0,
      ),
    );
    expect(coveringLabels).toEqual([]);
  });
});

test('every label lies wholly inside the area', () => {
  checkRandomLayouts(layout =>
    expect(layout.map(label => getOverlapArea(label, AREA))).toEqual(
      layout.map(({width, height}) => expect.closeTo(width * height)),
    ),
  );
});

test('positions six labels of one point', () => {
  const labels = [0, 1, 2, 3, 4, 5].map(key => createLabel(key));

  expect(layoutLabels(labels, {area: AREA, obstacles: []})).toHaveLength(6);
});

test('positions the label of a point in a corner of the area', () => {
  const labels = [createLabel(0, {x: 319, y: 101})];

  expect(layoutLabels(labels, {area: AREA, obstacles: []})).toHaveLength(1);
});

test('a displaced label keeps its slot while its point jitters by 3 points', () => {
  // A label above its point needs 46 points of clearance.
  const obstacles = [{left: 0, top: 100, right: 320, bottom: 255}];
  const options = {area: AREA, obstacles};
  const previousLayout = layoutLabels([createLabel(0)], options);

  const [label] = layoutLabels([createLabel(0, {y: 303})], {
    ...options,
    previousLayout,
  });

  expect(label.top).toBeGreaterThan(303);
});
