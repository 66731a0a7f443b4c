import {z} from 'zod';
import {measurementSchema} from '../measure/measurementSchema';

const MAX_NAME_LENGTH = 30;

export const markNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

const createMarkSchema = (kind, pointCount, fields) =>
  z.object({
    id: z.string(),
    kind: z.literal(kind),
    name: markNameSchema,
    points: z.array(z.array(z.number()).length(3)).length(pointCount),
    ...fields,
  });

/**
 * Something that the user marked in the room. By `kind`, its `points` are:
 * - 'wall': two on its foot, and one in front of it
 * - 'box': those of createMarkedBox
 * - 'distance': its two ends
 * - 'modelDistance': its end in the room
 *
 * @typedef {object} RoomMark
 * @property {string} id A UUID.
 * @property {string} kind
 * @property {string} name
 * @property {number[][]} points
 * @property {number} [heightMeters] That of a box.
 * @property {object} [modelEnd] The other end of a 'modelDistance': the fields of a
 *   Measurement that identify one feature.
 */
const roomMarkSchema = z.discriminatedUnion('kind', [
  createMarkSchema('wall', 3),
  createMarkSchema('box', 3, {heightMeters: z.number().positive()}),
  createMarkSchema('distance', 2),
  createMarkSchema('modelDistance', 1, {
    modelEnd: measurementSchema.pick({
      modelId: true,
      documentId: true,
      elementKind: true,
      features: true,
    }),
  }),
]);

/** The RoomMarks that return with the anchor of this `id`, in that anchor's frame. */
export const pinnedRoomSchema = z.object({
  id: z.string(),
  marks: z.array(roomMarkSchema),
});

/**
 * A door or hatch. It has no position, so it needs no pin.
 *
 * @typedef {object} Opening
 * @property {string} id A UUID.
 * @property {string} name
 * @property {number} widthMeters
 * @property {number} heightMeters
 * @property {boolean} isWidthEstimated Whether the camera measured the width.
 * @property {boolean} isHeightEstimated
 * @property {string[]} modelIds It is checked in every space with one of these models.
 * @property {boolean} isTemporary Whether it is removed on leaving a session.
 */
export const openingSchema = z.object({
  id: z.string(),
  name: markNameSchema,
  widthMeters: z.number().positive(),
  heightMeters: z.number().positive(),
  isWidthEstimated: z.boolean(),
  isHeightEstimated: z.boolean(),
  modelIds: z.array(z.string()),
  isTemporary: z.boolean(),
});

export const OPENING_SIDE_RANGE = {minMeters: 0.01, maxMeters: 50};
