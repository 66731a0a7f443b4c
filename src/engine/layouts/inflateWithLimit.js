import {Inflate} from 'fflate';

// Deflate expands at most 1,032 times, so one chunk yields about 4 MB at most.
const INPUT_CHUNK_BYTES = 4096;

/** Inflates raw-deflated `bytes`. Throws once the output exceeds `maxByteCount`. */
export function inflateWithLimit(bytes, maxByteCount) {
  const outputChunks = [];
  let byteCount = 0;
  const inflater = new Inflate(chunk => {
    outputChunks.push({chunk, offset: byteCount});
    byteCount += chunk.length;
  });
  for (let start = 0; start < bytes.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    inflater.push(bytes.subarray(start, end), end >= bytes.length);
    if (byteCount > maxByteCount) {
      throw new RangeError(`The output exceeds maxByteCount=${maxByteCount}.`);
    }
  }

  const output = new Uint8Array(byteCount);
  outputChunks.forEach(({chunk, offset}) => output.set(chunk, offset));
  return output;
}
