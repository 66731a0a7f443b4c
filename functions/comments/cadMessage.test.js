import {
  formatCadMessage,
  hashCadMessage,
  parseCadMessage,
} from './cadMessage.js';

test('names the attached part', () => {
  expect(formatCadMessage({text: 'Too thin', partName: 'Bracket L'})).toBe(
    'Too thin\n\nPart: Bracket L',
  );
});

test('escapes mentions and tags in the text and the part name', () => {
  const message = formatCadMessage({
    text: '[~Ada:123] [[~~Bo:4] <b>bold</b>',
    partName: '[~Cy:5]',
  });
  expect(message).not.toMatch(/\[~|<b|<\//);
});

test('leaves ordinary brackets and comparisons unchanged', () => {
  const text = 'gap < 2 mm [see rev 3] ~0.5';
  expect(formatCadMessage({text, partName: null})).toBe(text);
});

test.each([
  ['[~Ada:123] <b>', null],
  ['Зазор 0,5 мм\n\nPart: Shaft', 'Bracket <L>'],
])('reads %j with part %j back as typed', (text, partName) => {
  const message = formatCadMessage({text, partName});
  expect(parseCadMessage(message, partName)).toBe(text);
});

test('shows a mention made in Onshape as a name', () => {
  expect(parseCadMessage('Ask [~Ada King:5f2c]', null)).toBe('Ask @Ada King');
});

test('hashes messages alike that differ only in line endings', () => {
  expect(hashCadMessage('a\r\nb')).toBe(hashCadMessage('a\nb'));
});

test('hashes different messages differently', () => {
  expect(hashCadMessage('a\nb')).not.toBe(hashCadMessage('a\nc'));
});
