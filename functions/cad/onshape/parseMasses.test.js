import {parseMasses} from './parseMasses.js';

test.each([
  ['2 kg', 2],
  ['250 g', 0.25],
  ['10 lb', 4.5359237],
  ['16 oz', 0.45359237],
  ['1.2e-4 kg', 0.00012],
  ['0,125 kg', 0.125],
  ['1,234.5 g', 1.2345],
  ['1.234,5 g', 1.2345],
  ['1\u202f234,500 g', 1.2345],
  ['2,5 кг', 2.5],
])('converts %j to %d kg', (cell, expectedKilograms) => {
  expect(parseMasses([cell])[0]).toBeCloseTo(expectedKilograms, 9);
});

test.each([null, '', '0 kg', '-1 kg', '3', '3 stone', '1,234 g'])(
  'returns null for %j',
  cell => {
    expect(parseMasses([cell])).toEqual([null]);
  },
);

test('takes the decimal separator from another cell', () => {
  expect(parseMasses(['1,234 kg', '0,5 kg'])).toEqual([1.234, 0.5]);
});
