import * as fc from 'fast-check';
import {readContainer, writeContainer} from './binaryContainer.js';

const FORMAT = {magic: 'TEST', version: 3};
const DAMAGED = expect.objectContaining({code: 'storage/damaged'});

function createBytes() {
  return writeContainer({
    ...FORMAT,
    header: {},
    arrays: {values: Float64Array.of(1.5, 2.5)},
  });
}

test('returns any header and arrays that were written', () => {
  const contents = fc.record({
    header: fc.array(fc.string({unit: 'binary'})),
    arrays: fc.record({
      bytes: fc.uint8Array(),
      shorts: fc.int16Array(),
      doubles: fc.float64Array(),
    }),
  });
  fc.assert(
    fc.property(contents, content => {
      expect(
        readContainer(writeContainer({...FORMAT, ...content}), FORMAT),
      ).toEqual(content);
    }),
    {seed: 1},
  );
});

test('returns arrays as views, without copying', () => {
  const bytes = createBytes();
  expect(readContainer(bytes, FORMAT).arrays.values.buffer).toBe(bytes.buffer);
});

test('reads bytes at an unaligned offset', () => {
  const unalignedBytes = Uint8Array.of(0, ...createBytes()).subarray(1);
  expect([...readContainer(unalignedBytes, FORMAT).arrays.values]).toEqual([
    1.5, 2.5,
  ]);
});

test('rejects a container truncated at any length', () => {
  const bytes = createBytes();
  for (let length = 0; length < bytes.length; length++) {
    expect(() => readContainer(bytes.slice(0, length), FORMAT)).toThrow(
      DAMAGED,
    );
  }
});

test.each([{magic: 'ELSE'}, {version: 4}])(
  'rejects a container when %j is expected',
  change => {
    expect(() => readContainer(createBytes(), {...FORMAT, ...change})).toThrow(
      DAMAGED,
    );
  },
);
