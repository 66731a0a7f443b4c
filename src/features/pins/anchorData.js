import {z} from 'zod';

export const PHOTO_DIRECTORY = 'pins';

const anchorSchema = z.object({
  id: z.string(),
  // A head-on photo of a square of the surface, relative to the user's files.
  photoPath: z.string(),
  widthMeters: z.number().positive(),
  // The space origin in the levelled frame of that square.
  relativeOrigin: z.object({
    position: z.array(z.number()).length(3),
    headingDegrees: z.number(),
  }),
});

/** Returns the anchor in a pin's `anchorData` JSON, or null if it is damaged. */
export function parseAnchorData(anchorData) {
  try {
    return anchorSchema.parse(JSON.parse(anchorData));
  } catch {
    return null;
  }
}
