import {TremorFilter} from './TremorFilter';

const EYE_POINT = [0, 2, 0];
const FRAME_MS = 33;

function getSteadyX(xValues, intervalMs = FRAME_MS) {
  const filter = new TremorFilter();
  xValues.forEach((x, index) =>
    filter.addSample([x, 0, 0], index * intervalMs),
  );
  return filter.getSteadyPoint(EYE_POINT)[0];
}

test.each([8, 9, 12])(
  'a 10 mm tremor at %d Hz is reduced below 3 mm',
  frequencyHz => {
    // The last sample is at the peak.
    const xValues = Array.from(
      {length: 31},
      (_value, index) =>
        0.01 *
        Math.cos((2 * Math.PI * frequencyHz * (index - 30) * FRAME_MS) / 1000),
    );
    expect(Math.abs(getSteadyX(xValues))).toBeLessThan(0.003);
  },
);

test('the jolt of a tap is ignored', () => {
  expect(getSteadyX([0, 0, 0, 0, 0, 0, 0.01, 0.02])).toBeCloseTo(0, 9);
});

test('a pan that has just ended does not shift the point', () => {
  expect(getSteadyX([0.4, 0.3, 0.2, 0.1, 0])).toBeCloseTo(0, 9);
});

test('samples older than 400 ms are dropped', () => {
  expect(getSteadyX([0.01, 0], 401)).toBeCloseTo(0, 9);
});
