import {assertResponseSize} from './assertResponseSize.js';

function createResult(sizeBytes) {
  return {data: Buffer.alloc(sizeBytes).toString('base64')};
}

test('accepts a 24 MB part', () => {
  expect(() => assertResponseSize(createResult(24_000_000))).not.toThrow();
});

test('rejects a result that exceeds 32 MiB as JSON', () => {
  expect(() => assertResponseSize(createResult(24 * 1024 * 1024))).toThrow(
    expect.objectContaining({code: 'model/too-large'}),
  );
});
