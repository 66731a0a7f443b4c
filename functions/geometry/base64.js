export function encodeBase64({buffer, byteOffset, byteLength}) {
  return Buffer.from(buffer, byteOffset, byteLength).toString('base64');
}

export function getBase64Length(byteLength) {
  return Math.ceil(byteLength / 3) * 4;
}
