import {DEFAULT_VIEW_STATE} from 'dryfit-functions/shared/layoutSchema';
import {Bytes} from 'firebase/firestore';
import {deflateRawSync} from 'node:zlib';

import {decodeLayout, encodeLayout} from './layoutEncoding';

const createLayout = viewState => ({
  models: [{viewState: {...DEFAULT_VIEW_STATE, ...viewState}}],
});
const deflateList = list =>
  Bytes.fromUint8Array(deflateRawSync(JSON.stringify(list)));

test('30,000 part ids survive a round trip', () => {
  const hiddenPartIds = Array.from({length: 30_000}, () => crypto.randomUUID());
  const layout = createLayout({hiddenPartIds});
  expect(decodeLayout(encodeLayout(layout))).toEqual(layout);
});

test.each([
  ['expands beyond 16 MB', deflateList(['x'.repeat(16_000_000)])],
  ['is damaged', Bytes.fromBase64String('AAAA')],
])('does not decode a list that %s', (_title, hiddenPartIds) => {
  const layout = createLayout({hiddenPartIds});
  expect(decodeLayout(layout)).toBe(layout);
});

test('does not inflate bytes outside the lists of part ids', () => {
  const layout = createLayout({partTransforms: {lid: deflateList(['lid'])}});
  const [{viewState}] = decodeLayout(layout).models;
  expect(viewState.partTransforms.lid).toBeInstanceOf(Bytes);
});
