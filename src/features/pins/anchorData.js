import {z} from 'zod';

export const PHOTO_DIRECTORY = 'pins';

// The whole camera image. Paths are relative to the user's files.
const hintSchema = z.object({
  photoPath: z.string(),
  aspectRatio: z.number().positive(),
  // The pinned spot or the two corners, as fractions of the photo from its top left.
  photoPoints: z.array(z.array(z.number()).length(2)),
});

const photoAnchorSchema = z.object({
  id: z.string(),
  // A head-on photo of a square of the surface.
  photoPath: z.string(),
  widthMeters: z.number().positive(),
  // Pins of earlier releases have none.
  hint: hintSchema.optional(),
});

const cornerAnchorSchema = z.object({
  id: z.string(),
  cornerPair: z.object({
    spanMeters: z.number().positive(),
    riseMeters: z.number(),
    cameraOffsetMeters: z.number(),
  }),
  // Pins of earlier releases have none.
  surroundings: z
    .object({heightMeters: z.number().nullable(), tableSide: z.number()})
    .optional(),
  hint: hintSchema,
});

const anchorSchema = z.union([photoAnchorSchema, cornerAnchorSchema]);

/** Returns the anchor in a pin's `anchorData` JSON, or null if it is damaged. */
export function parseAnchorData(anchorData) {
  try {
    return anchorSchema.parse(JSON.parse(anchorData));
  } catch {
    return null;
  }
}

export function listPhotoPaths(anchor) {
  return [anchor.photoPath, anchor.hint?.photoPath].filter(Boolean);
}
