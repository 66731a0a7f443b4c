import * as fc from 'fast-check';
import {foldText} from './foldText';
import {parseSearchTerms} from './parseSearchTerms';
import {createMatcher, splitByMatches} from './textMatching';

const isMatch = (searchText, name) =>
  createMatcher(parseSearchTerms(searchText))(foldText(name));

test.each([
  ['x12-fl', 'M2.5x12-FlatHead'],
  ['M2.5 flat', 'M2.5x12-FlatHead'],
  ['flat M2.5', 'M2.5x12-FlatHead'],
  ['ecrou', 'Écrou'],
  ['écrou', 'Ecrou'],
  ['Ana’s', "Ana's bench"],
  ["Ana's", 'Ana’s bench'],
  ['1/2”', '1/2" pipe'],
  ['m5x12', 'M5×12'],
  ['4-20', '1/4–20'],
  [' base   plate ', 'Base plate'],
  ['base plate', 'Base \u00a0plate'],
  ['', 'Base plate'],
  ['soren', 'Søren’s jig'],
  ['елка', 'Ёлка'],
  ['screw, m3', 'M3 screw'],
  ['bracket r', 'Bracket R'],
  ['10 m10', 'M10x10'],
])('%j matches %j', (searchText, name) => {
  expect(isMatch(searchText, name)).toBe(true);
});

test.each([
  ['M2.5 round', 'M2.5x12-FlatHead'],
  ['M2.5', 'M215'],
  ['.*', 'Base plate'],
  ['M2.5 x 5', 'M2.5x12-FlatHead'],
  ['M2.5 x 5', '92095A456-M2.5x4-ButtonHead'],
  ['M2.5 5', 'M2.5x12-FlatHead'],
  ['bracket r', 'Bracket L'],
  ['pin', 'Top insert'],
  ['m3', 'Arm 3'],
  ['12', 'Part 1 2'],
  ['8 mm', 'M8 x 20mm'],
  ['gd-1', 'GD-901'],
  ['4-20', 'Steel 420'],
])('%j does not match %j', (searchText, name) => {
  expect(isMatch(searchText, name)).toBe(false);
});

test.each([
  [['M4x0.7', 'M4 x 0.7', 'M4 ×0.7', 'm4*0.7', 'M4x0,7', 'M4  X 0.7']],
  [['34x48x8mm', '34mm X 48mm X 8mm', '34 mm x 48 mm x 8 mm']],
  [['1x.5', '1" x .5', '1 in x .5']],
  [['1/4-20', '1/4 - 20', '1/4–20']],
  [['flathead', 'flat head', 'flat-head', 'flat_head']],
  [['GD901', 'GD 901', 'GD-901']],
  [['Ø8', '⌀8', 'ø 8']],
])('each of the spellings %j finds them all', spellings => {
  for (const searchText of spellings) {
    expect(spellings.filter(name => isMatch(searchText, name))).toEqual(
      spellings,
    );
  }
});

test.each([
  'Hex socket screw M4 x 0.7mm x 12',
  '92095A456-M2.5x4-ButtonHead',
  'Radial Seal, 34mm X 48 mm X 8mm, HMSA10 V',
  '690 - 005 - 298 - 486__NONE_1',
  '1/4"-20 x .75" SHCS [1] (a+b)*2',
])('every substring of %j finds it', name => {
  const substrings = [...name].flatMap((_, start) =>
    [...name].map((_, length) => name.slice(start, start + length + 1)),
  );
  expect(substrings.filter(text => !isMatch(text, name))).toEqual([]);
});

test.each([
  ['Bracket L', 'brack', '[Brack]et L'],
  ['Bracket L', '', 'Bracket L'],
  ['Bracket L', 'gear', 'Bracket L'],
  ['M2.5x12-FlatHead', 'flat m2.5', '[M2.5]x12-[Flat]Head'],
  ['Screw M4 x 0.7mm', 'm4x0.7', 'Screw [M4 x 0.7]mm'],
  ['M5 x M5', 'm5', '[M5] x [M5]'],
  ['Кронштейн', 'ШТЕЙ', 'Крон[штей]н'],
  ['Cle\u0301 plate', 'cle', '[Cle\u0301] plate'],
  ['Fußplatte', 'platte', 'Fuß[platte]'],
  ['🔩 Bolt', 'bolt', '🔩 [Bolt]'],
])('marks %j searched for %j as %j', (label, searchText, expected) => {
  const segments = splitByMatches(label, parseSearchTerms(searchText));
  expect(
    segments.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join(''),
  ).toBe(expected);
});

test('rejects a near match of many spaced sizes without exponential backtracking', () => {
  expect(isMatch(`${'1x'.repeat(40)}2`, `${'1 x '.repeat(40)}1`)).toBe(false);
});

test('accepts a pasted word of 100,000 characters', () => {
  expect(isMatch('a'.repeat(100_000), 'Base plate')).toBe(false);
});

test('the segments concatenate to the original text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), label => {
      const segments = splitByMatches(
        label,
        parseSearchTerms([...label].slice(1, 3).join('')),
      );
      expect(segments.map(({text}) => text).join('')).toBe(label);
    }),
    {seed: 1},
  );
});
