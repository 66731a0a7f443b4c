import * as fc from 'fast-check';
import {splitByMatches} from './textMatching';

test.each([
  ['Bracket L', 'brack', '[Brack]et L'],
  ['Bracket L', '', 'Bracket L'],
  ['Bracket L', 'gear', 'Bracket L'],
  ['M5 x M5', 'm5', '[M5] x [M5]'],
  ['Кронштейн', 'ШТЕЙ', 'Крон[штей]н'],
  ['Cle\u0301 plate', 'cle', '[Cle\u0301] plate'],
  ['Fußplatte', 'platte', 'Fuß[platte]'],
  ['🔩 Bolt', 'bolt', '🔩 [Bolt]'],
])('marks %j searched for %j as %j', (label, searchText, expected) => {
  const segments = splitByMatches(label, searchText);
  expect(
    segments.map(({text, isMatch}) => (isMatch ? `[${text}]` : text)).join(''),
  ).toBe(expected);
});

test('the segments concatenate to the original text', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), label => {
      const segments = splitByMatches(label, [...label].slice(1, 3).join(''));
      expect(segments.map(({text}) => text).join('')).toBe(label);
    }),
    {seed: 1},
  );
});
