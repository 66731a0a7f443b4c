import {formatTypedNumber, parseQuantity} from './parseQuantity';

test.each([
  ['50', 50],
  [' 5 CM ', 50],
  ['0.05m', 50],
  ['5 centimetres', 50],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['-20', -20],
  ['− 2 cm', -20],
  ['-0', 0],
  ['1 1/2 in', 38.1],
  ['1-1/2"', 38.1],
  ['1½ in.', 38.1],
  ['3/4 inch', 19.05],
  ['1.5"', 38.1],
  ['1.5”', 38.1],
  ['2 ft', 609.6],
  [`6' 8"`, 2032],
  ['6’8', 2032],
  ['6 ft 8 1/2 in', 2044.7],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['0,125', 0.125],
])('parses %j as %d mm', (text, expected) => {
  expect(parseQuantity(text, 'mm', 'en-US')).toBe(expected);
});

test.each([
  ['1,200 mm', 'en-US', 1200],
  ['1.200 mm', 'en-US', 1.2],
  ['1,200 mm', 'de-DE', 1.2],
  ['1.200 mm', 'de-DE', 1200],
  ['1.5 mm', 'de-DE', 1.5],
  ['1.200 mm', 'fr-FR', 1.2],
])('parses %j in %s as %d mm', (text, locale, expected) => {
  expect(parseQuantity(text, 'mm', locale)).toBe(expected);
});

test.each(['45', '45 deg', '45°', '45 degrees', '0.785398163397448 rad'])(
  'parses %j as 45 degrees',
  text => {
    expect(parseQuantity(text, '°')).toBe(45);
  },
);

test.each([
  '',
  'mm',
  'long',
  '1.2.3',
  '1,200,5',
  '1 2',
  '1/0',
  '1e3',
  '--5',
  '5-2',
  '5 kg',
  '45 deg',
  '5 cm 2',
  "1'200",
  '1'.repeat(41),
])('rejects %j as a length', text => {
  expect(parseQuantity(text, 'mm')).toBeNull();
});

test('rejects a unit on a plain number', () => {
  expect(parseQuantity('3 mm', '')).toBeNull();
});

test.each(['en-US', 'de-DE'])('parses its own output in %s', locale => {
  for (const value of [1.125, 1125, -0.5, 1e-7]) {
    expect(parseQuantity(formatTypedNumber(value, locale), 'in', locale)).toBe(
      value,
    );
  }
});
