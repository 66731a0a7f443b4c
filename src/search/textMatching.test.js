import * as fc from 'fast-check';
import {
  foldText,
  matchesTerms,
  parseSearchTerms,
  splitByMatches,
} from './textMatching';

const isMatch = (searchText, name) =>
  matchesTerms(foldText(name), parseSearchTerms(searchText));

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
])('%j matches %j', (searchText, name) => {
  expect(isMatch(searchText, name)).toBe(true);
});

test.each([
  ['M2.5 round', 'M2.5x12-FlatHead'],
  ['M2.5', 'M215'],
  ['.*', 'Base plate'],
])('%j does not match %j', (searchText, name) => {
  expect(isMatch(searchText, name)).toBe(false);
});

test.each([
  ['Bracket L', 'brack', '[Brack]et L'],
  ['Bracket L', '', 'Bracket L'],
  ['Bracket L', 'gear', 'Bracket L'],
  ['M2.5x12-FlatHead', 'flat m2.5', '[M2.5]x12-[Flat]Head'],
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
