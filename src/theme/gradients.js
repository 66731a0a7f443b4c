/** Behind the illustrations of Sign-in and Link CAD. */
export const heroGradients = {
  blue: ['#0A1424', '#0E2657', '#1F58B5'],
  green: ['#0F3F2B', '#217C54'],
};

// Pale in both colour schemes, so that a model of any colour stands out. The
// stops run from the centre outwards: blue, green, violet and orange.
const THUMBNAIL_GRADIENTS = [
  ['#F3F6FD', '#E2EAFA', '#C5D6F5'],
  ['#F2FAF6', '#E0F2E8', '#C3E4D2'],
  ['#F7F4FD', '#EBE4FA', '#D6CAF3'],
  ['#FEF7F1', '#FBEADC', '#F5D5BD'],
];

/** Returns the same gradient stops for the same id. */
export function getThumbnailGradient(id) {
  const checksum = [...id].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  return THUMBNAIL_GRADIENTS[checksum % THUMBNAIL_GRADIENTS.length];
}
