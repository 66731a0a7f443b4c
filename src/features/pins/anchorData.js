import {z} from 'zod';

export const PHOTO_DIRECTORY = 'pins';

const anchorSchema = z.object({
  id: z.string(),
  // A head-on photo of a square of the surface, relative to the user's files.
  photoPath: z.string(),
  widthMeters: z.number().positive(),
});

/** Returns the anchor in a pin's `anchorData` JSON, or null if it is damaged. */
export function parseAnchorData(anchorData) {
  try {
    return anchorSchema.parse(JSON.parse(anchorData));
  } catch {
    return null;
  }
}
