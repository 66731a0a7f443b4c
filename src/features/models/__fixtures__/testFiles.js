import {createHash} from 'node:crypto';

export async function computeChecksum(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** The `files` service in memory. `buffersByPath` is its content. */
export function createMemoryFiles(initialBuffersByPath = []) {
  const buffersByPath = new Map(initialBuffersByPath);
  return {
    buffersByPath,
    getUri: async path => `memory://${path}`,
    hasFile: async path => buffersByPath.has(path),
    readBase64: async path => buffersByPath.get(path).toString('base64'),
    readBytes: async path => Uint8Array.from(buffersByPath.get(path)),
    readText: async path => buffersByPath.get(path).toString(),
    removePath: async path => buffersByPath.delete(path),
    writeText: async (path, text) => buffersByPath.set(path, Buffer.from(text)),
    writeBytes: async (path, bytes) =>
      buffersByPath.set(path, Buffer.from(bytes)),
    writeBase64: async (path, base64) =>
      buffersByPath.set(path, Buffer.from(base64, 'base64')),
    listFiles: async directory =>
      [...buffersByPath]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, buffer]) => ({path, sizeBytes: buffer.length})),
  };
}
