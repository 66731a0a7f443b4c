export function encodeBase64({buffer, byteOffset, byteLength}) {
  return Buffer.from(buffer, byteOffset, byteLength).toString('base64');
}
