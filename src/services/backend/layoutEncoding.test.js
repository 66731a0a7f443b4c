import {Bytes} from 'firebase/firestore';
import {createHash} from 'node:crypto';

import {decodeLayout, encodeLayout} from './layoutEncoding';

const FIRESTORE_DOCUMENT_LIMIT_BYTES = 1_048_576;

/** An instance id like Onshape's: "M" and 96 random bits. */
function createInstanceId(seed) {
  return `M${createHash('md5').update(seed).digest('base64').slice(0, 16)}`;
}

// Four levels deep, and no two parts share an instance id.
const PART_IDS = Array.from({length: 30_000}, (_value, index) =>
  [3000, 300, 30, 1]
    .map(size => createInstanceId(`${size}/${Math.floor(index / size)}`))
    .join('.'),
);

function createLayout(hiddenPartIds, cadHiddenPartIds = []) {
  return {models: [{viewState: {hiddenPartIds, cadHiddenPartIds}}]};
}

test('30,000 separately hidden nested parts fit a Firestore document', () => {
  const [{viewState}] = encodeLayout(createLayout(PART_IDS)).models;
  expect(viewState.hiddenPartIds.toUint8Array().length).toBeLessThan(
    FIRESTORE_DOCUMENT_LIMIT_BYTES / 2,
  );
});

test('a long list survives the round trip in order', () => {
  const layout = createLayout(PART_IDS, PART_IDS.slice(0, 500));
  expect(decodeLayout(encodeLayout(layout))).toEqual(layout);
});

test('a short list stays an array', () => {
  const layout = createLayout(['lid']);
  expect(encodeLayout(layout)).toEqual(layout);
});

test('damaged bytes decode to null', () => {
  const bytes = Bytes.fromUint8Array(Uint8Array.of(255, 255));
  expect(decodeLayout(createLayout(bytes))).toEqual(createLayout(null));
});
