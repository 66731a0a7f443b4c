import {AppError} from './AppError.js';

// docs/formats.md describes the layout.
const PREAMBLE_BYTES = 16;
const MAGIC_BYTES = 4;
const ALIGNMENT_BYTES = 8;
const DECODE_CHUNK_BYTES = 8192;
const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

function alignOffset(byteOffset) {
  return Math.ceil(byteOffset / ALIGNMENT_BYTES) * ALIGNMENT_BYTES;
}

function encodeAscii(text) {
  return new TextEncoder().encode(text);
}

function decodeAscii(bytes) {
  let text = '';
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    const chunk = bytes.subarray(start, start + DECODE_CHUNK_BYTES);
    text += String.fromCharCode.apply(null, chunk);
  }
  return text;
}

// Escaped text is decoded by the native JSON parser, not by a UTF-8 polyfill.
function stringifyAsAscii(value) {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** The bytes that `array` takes as a chunk of a container's array. */
export function getPaddedByteLength(array) {
  return (array.byteLength + 3) & ~3;
}

function describeArray(array) {
  if (!Array.isArray(array)) {
    const {length, byteLength} = array;
    return {typeName: array[Symbol.toStringTag], length, byteLength};
  }
  const length = array.reduce(
    (sum, chunk) => sum + getPaddedByteLength(chunk),
    0,
  );
  return {typeName: 'Uint8Array', length, byteLength: length};
}

function copyChunks(chunks, bytes, firstByteOffset) {
  let byteOffset = firstByteOffset;
  for (const chunk of chunks) {
    bytes.set(
      new Uint8Array(chunk.buffer, chunk.byteOffset, chunk.byteLength),
      byteOffset,
    );
    byteOffset += getPaddedByteLength(chunk);
  }
}

/**
 * Serializes a JSON `header` and named typed `arrays`. `magic` is four ASCII
 * characters that name the format. A list of typed arrays is stored as one
 * Uint8Array of those chunks, each padded to 4 bytes.
 */
export function writeContainer({magic, version, header, arrays}) {
  if (magic.length !== MAGIC_BYTES) {
    throw new RangeError(`magic "${magic}" must have 4 characters`);
  }
  let dataBytes = 0;
  const layout = Object.entries(arrays).map(([name, array]) => {
    const byteOffset = dataBytes;
    const {typeName, length, byteLength} = describeArray(array);
    dataBytes = alignOffset(byteOffset + byteLength);
    return [name, typeName, byteOffset, length];
  });
  const json = encodeAscii(stringifyAsAscii({header, layout}));
  const dataStart = alignOffset(PREAMBLE_BYTES + json.length);

  const bytes = new Uint8Array(dataStart + dataBytes);
  bytes.set(encodeAscii(magic));
  new Uint32Array(bytes.buffer).set([version, bytes.length, json.length], 1);
  bytes.set(json, PREAMBLE_BYTES);
  for (const [name, , byteOffset] of layout) {
    copyChunks([arrays[name]].flat(), bytes, dataStart + byteOffset);
  }
  return bytes;
}

function parseContainer(bytes, expected) {
  const magic = decodeAscii(bytes.subarray(0, MAGIC_BYTES));
  const preamble = new Uint32Array(bytes.buffer, bytes.byteOffset, 4);
  const [, version, totalBytes, jsonBytes] = preamble;
  const migrateContent = expected.migrations?.[version];
  if (
    magic !== expected.magic ||
    (version !== expected.version && !migrateContent)
  ) {
    throw new Error(`magic is "${magic}" and version is ${version}`);
  }
  if (totalBytes !== bytes.length) {
    throw new Error(`length is ${bytes.length}, expected ${totalBytes}`);
  }

  const jsonEnd = PREAMBLE_BYTES + jsonBytes;
  const {header, layout} = JSON.parse(
    decodeAscii(bytes.subarray(PREAMBLE_BYTES, jsonEnd)),
  );
  const dataStart = bytes.byteOffset + alignOffset(jsonEnd);
  const arrays = {};
  for (const [name, typeName, byteOffset, length] of layout) {
    const ArrayType = ARRAY_TYPES[typeName];
    arrays[name] = new ArrayType(bytes.buffer, dataStart + byteOffset, length);
  }
  return migrateContent ? migrateContent({header, arrays}) : {header, arrays};
}

/**
 * Returns `{header, arrays}`, with the arrays as views of `bytes`. Throws
 * `storage/damaged` for another format, another version or a wrong length.
 * `migrations` maps each earlier version to a function that converts its result.
 */
export function readContainer(bytes, {magic, version, migrations}) {
  const isAligned = bytes.byteOffset % ALIGNMENT_BYTES === 0;
  try {
    return parseContainer(isAligned ? bytes : new Uint8Array(bytes), {
      magic,
      version,
      migrations,
    });
  } catch (error) {
    throw new AppError(
      'storage/damaged',
      `Not a complete ${magic} container of version ${version}: ${error.message}`,
    );
  }
}
