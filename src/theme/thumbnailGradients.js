export const thumbnailGradients = {
  blue: ['#0E2657', '#1F58B5'],
  green: ['#0F3F2B', '#217C54'],
  violet: ['#3D1B8C', '#6C3ED2'],
  orange: ['#93340A', '#E0641A'],
};

const gradients = Object.values(thumbnailGradients);

/** Returns the same two gradient colours for the same id. */
export function getThumbnailGradient(id) {
  const checksum = [...id].reduce((sum, char) => sum + char.charCodeAt(0), 0);
  return gradients[checksum % gradients.length];
}
