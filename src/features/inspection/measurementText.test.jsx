import {
  describeMeasurement,
  formatMeasurement,
  listMeasurementRows,
} from './measurementText';

test.each([
  ['parallelDistance', ['hole', 'shaft'], 'Between two parallel axes'],
  ['skewDistance', ['edge', 'hole'], 'From an axis to an edge'],
  ['parallelDistance', ['face', 'hole'], 'From an axis to a face'],
  ['angle', ['face', 'face'], 'Angle between two faces'],
  ['diameter', ['sphere'], 'Sphere diameter'],
])('describes the %s of %j', (quantity, kinds, text) => {
  expect(describeMeasurement({quantity, kinds})).toBe(text);
});

test('lists the nearest surfaces and the non-zero components', () => {
  const details = [
    {quantity: 'nearestDistance', lengthMeters: 0.067, isApproximate: true},
    {quantity: 'components', deltaMeters: [0.0742, 1e-6, 0.024]},
  ];

  expect(listMeasurementRows({details}, 'mm')).toEqual([
    {label: 'Nearest surfaces', value: '≈ 67.0 mm'},
    {label: 'X · Z', value: '74.2 · 24.0 mm'},
  ]);
});

test('lists no components of a zero distance', () => {
  const details = [{quantity: 'components', deltaMeters: [0, 0, 0]}];

  expect(listMeasurementRows({details}, 'mm')).toEqual([]);
});

test.each([
  [180, 0.36, 'mm', '180 mm²'],
  [1421.46, 1, 'mm', '14.2 cm²'],
  [1_500_000, 84, 'mm', '1.500 m²'],
  [1421.46, 1, 'in', '2.20 in²'],
  [42.4, Infinity, 'mm', '42 mm²'],
])('formats %d ± %d mm² in %s as %s', (area, error, units, text) => {
  const reading = {
    quantity: 'area',
    areaSquareMeters: area / 1e6,
    errorBound: error / 1e6,
  };

  expect(formatMeasurement(reading, units)).toBe(text);
});
