import {listCaptionLines, wrapText} from './caption';

test('a caption has the model, version, configuration, scale and date', () => {
  const lines = listCaptionLines({
    models: [
      {elementRef: {name: 'Bench', versionName: null}, scale: 1},
      {
        elementRef: {
          name: 'Jig',
          versionName: 'V2',
          configurationName: 'Large',
        },
        scale: 0.25,
      },
    ],
    createdAt: new Date(2027, 0, 9, 14, 5).getTime(),
  });

  expect(lines).toEqual([
    'Bench · Workspace · Scale\u00a01:1',
    'Jig · V2 · Large · Scale\u00a01:4',
    '9 Jan 2027, 14:05',
  ]);
});

test.each([
  ['at spaces', 'left hand bracket', ['left hand', 'bracket']],
  ['inside a long word', 'abcdefghijklmno', ['abcdefghij', 'klmno']],
  ['sooner in wide scripts', '歯車減速機組立図', ['歯車減速機', '組立図']],
])('wraps text %s', (_name, text, expected) => {
  expect(wrapText(text, 6)).toEqual(expected);
});
