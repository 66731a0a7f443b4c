/** Decimal units, as iOS and Android report storage: "820 KB", "4.8 MB", "48 MB". */
export function formatFileSize(sizeBytes) {
  const sizeKilobytes = Math.ceil(sizeBytes / 1e3);
  if (sizeKilobytes < 1000) {
    return `${sizeKilobytes} KB`;
  }
  const [size, unit] =
    Math.round(sizeBytes / 1e6) < 1000
      ? [sizeBytes / 1e6, 'MB']
      : [sizeBytes / 1e9, 'GB'];
  return `${size.toFixed(size < 10 ? 1 : 0)} ${unit}`;
}
