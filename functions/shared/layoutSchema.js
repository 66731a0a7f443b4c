import {z} from 'zod';

import {elementRefSchema} from './cadSchemas.js';

/** The version of stored spaces and session layouts. firestore.rules repeats it. */
export const LAYOUT_SCHEMA_VERSION = 3;
export const MAX_MODEL_COUNT = 4;
const MAX_SPACE_NAME_LENGTH = 60;

const vectorSchema = z.object({x: z.number(), y: z.number(), z: z.number()});
const fractionSchema = z.number().min(0).max(1);

/**
 * The model-to-space transform of one model.
 *
 * @typedef {object} Placement
 * @property {?number} scale From 0.01 to 1; null until the model first loads.
 * @property {?{x, y, z}} offset Position of `pivotPoint` in the space frame, in
 *   metres; null until the model is placed.
 * @property {number} rotationY Degrees about `surfaceNormal`.
 * @property {string} upAxis The CAD axis along `surfaceNormal`, such as '+z'.
 * @property {{x, y, z}} surfaceNormal Unit normal of the supporting surface, in
 *   the space frame.
 * @property {?{x, y, z}} pivotPoint The point that touches the surface, in the
 *   model frame. It is fixed at placement, so a CAD edit shifts nothing.
 * @property {number} elevationMeters How far `offset` is from the supporting surface,
 *   along `surfaceNormal`.
 * @property {?string} parentModelId The model on which this one is mounted. It is
 *   ignored while that model is not placed in the same space. The other fields are
 *   those for a parent at rest.
 * @property {?{partId, partPoint, modelPoint}} mountPoint The tapped point of the parent,
 *   in its part's frame and, optionally, in the parent's frame at the time of the tap. It
 *   is ignored without a parent.
 */
export const placementSchema = z.object({
  scale: z.number().min(0.01).max(1).nullable(),
  offset: vectorSchema.nullable(),
  rotationY: z.number(),
  upAxis: z.enum(['+x', '-x', '+y', '-y', '+z', '-z']),
  surfaceNormal: vectorSchema,
  pivotPoint: vectorSchema.nullable(),
  elevationMeters: z.number(),
  parentModelId: z.string().nullable(),
  mountPoint: z
    .object({
      partId: z.string(),
      partPoint: z.array(z.number()).length(3),
      modelPoint: z.array(z.number()).length(3).optional(),
    })
    .nullable(),
});

/**
 * A cut by a plane in the model frame, which no CAD edit moves.
 *
 * @typedef {object} Section
 * @property {{x, y, z}} normal A unit vector.
 * @property {number} offsetMeters From the CAD origin to the plane, along `normal`.
 * @property {boolean} isFlipped False removes the side that `normal` points to.
 */
const sectionSchema = z.object({
  normal: vectorSchema.refine(
    ({x, y, z}) => Math.abs(Math.hypot(x, y, z) - 1) < 1e-6,
    'The normal of a section must have length 1.',
  ),
  offsetMeters: z.number(),
  isFlipped: z.boolean(),
});

/**
 * A cut at `position`, from 0 to 1, of the model's bounds along a CAD `axis`. A
 * migration has no geometry, so it cannot convert one into a Section.
 *
 * @typedef {{axis, position, isFlipped}} RelativeSection
 */
const relativeSectionSchema = z.object({
  axis: z.enum(['x', 'y', 'z']),
  position: fractionSchema,
  isFlipped: z.boolean(),
});

/**
 * How the parts of one model are shown.
 *
 * @typedef {object} ViewState
 * @property {number} explode From 0 (assembled) to 1.
 * @property {string} explodeStyle 'radial', 'assembly', or 'cad:' and the id of an
 *   exploded view.
 * @property {string[]} hiddenPartIds An assembly's id covers its whole subtree.
 * @property {string[]} cadHiddenPartIds The ids that CAD hid when `hiddenPartIds`
 *   was last updated, which distinguishes the user's choices from CAD's.
 * @property {Object<string, {translation, rotation}>} partTransforms Manual moves
 *   by part id, in the model frame: metres, and a quaternion about the part's centre.
 * @property {Object<string, number[]>} mateValues The values of each mate that has
 *   moved, by its id and type; empty in the pose that CAD has.
 * @property {string[]} fixedPartIds The parts that stay still in place of CAD's fixed
 *   one or the largest. Of several in one connected mechanism, the last counts.
 * @property {?(Section|RelativeSection)} section
 * @property {boolean} isXray Whether every unselected part is translucent.
 */
export const viewStateSchema = z.object({
  explode: fractionSchema,
  explodeStyle: z.string().regex(/^(radial|assembly|cad:.{1,100})$/),
  hiddenPartIds: z.array(z.string()),
  cadHiddenPartIds: z.array(z.string()),
  partTransforms: z.record(
    z.string(),
    z.object({
      translation: z.array(z.number()).length(3),
      rotation: z.array(z.number()).length(4),
    }),
  ),
  mateValues: z.record(z.string(), z.array(z.number())),
  fixedPartIds: z.array(z.string()),
  section: z.union([sectionSchema, relativeSectionSchema]).nullable(),
  isXray: z.boolean(),
});

/**
 * One model of a space.
 *
 * @typedef {object} LayoutEntry
 * @property {string} id The model key of `elementRef`, so it is equal in every
 *   space, on every phone and after a restart.
 * @property {object} elementRef The CAD element, revision and configuration.
 * @property {Placement} placement
 * @property {ViewState} viewState
 */
export const layoutEntrySchema = z.object({
  id: z.string(),
  elementRef: elementRefSchema,
  placement: placementSchema,
  viewState: viewStateSchema,
});

/**
 * The document that a session's host writes and its guests read.
 *
 * @typedef {object} SharedLayout
 * @property {number} schemaVersion
 * @property {LayoutEntry[]} models
 */
export const sharedLayoutSchema = z.object({
  schemaVersion: z.literal(LAYOUT_SCHEMA_VERSION),
  models: z.array(layoutEntrySchema).max(MAX_MODEL_COUNT),
});

export const EMPTY_SHARED_LAYOUT = {
  schemaVersion: LAYOUT_SCHEMA_VERSION,
  models: [],
};

/** Normalizes a typed name to one trimmed line. An empty one means no name. */
export const spaceNameSchema = z
  .string()
  .overwrite(name => name.replace(/\s+/g, ' ').trim())
  .max(
    MAX_SPACE_NAME_LENGTH,
    `Use at most ${MAX_SPACE_NAME_LENGTH} characters.`,
  );

/**
 * A saved set of models. Each set of model ids has one space.
 *
 * @typedef {object} Space
 * @property {string} id A UUID. Pins and session memberships refer to it.
 * @property {string} documentKey The sorted document ids, joined by commas.
 * @property {?string} name The user's name for the space.
 * @property {?string} anchorId The anchor of the last pin made in the space, on
 *   any phone. It is metadata: only a phone's own pins position models.
 * @property {string} arrangementId A UUID for the frame of the offsets. It
 *   changes when a layout from another set replaces the saved one.
 * @property {?number} writeCount The number of writes to the Firestore document
 *   when this phone last merged it; null if it has not.
 * @property {Object<string, number>} unsentEdits By field key, the number of edits
 *   that Firestore has not acknowledged. It stays on the phone.
 * @property {boolean} isAwaitingNames Whether unlinking removed CAD names that
 *   Firestore lacks, so that they must be read from CAD. It stays on the phone.
 * @property {number} updatedAt Epoch milliseconds of the last edit, for display.
 * @property {LayoutEntry[]} models In the order in which they were added.
 */
export const savedSpaceSchema = z.object({
  id: z.string(),
  documentKey: z.string(),
  name: spaceNameSchema.nullable(),
  anchorId: z.string().nullable(),
  arrangementId: z.string(),
  writeCount: z.number().int().nullable(),
  unsentEdits: z.record(z.string(), z.number().int()),
  isAwaitingNames: z.boolean().default(false),
  updatedAt: z.number(),
  models: z.array(layoutEntrySchema).min(1).max(MAX_MODEL_COUNT),
});

export const DEFAULT_PLACEMENT = {
  scale: null,
  offset: null,
  rotationY: 0,
  upAxis: '+z',
  surfaceNormal: {x: 0, y: 1, z: 0},
  pivotPoint: null,
  elevationMeters: 0,
  parentModelId: null,
  mountPoint: null,
};

export const DEFAULT_VIEW_STATE = {
  explode: 0,
  explodeStyle: 'radial',
  hiddenPartIds: [],
  cadHiddenPartIds: [],
  partTransforms: {},
  mateValues: {},
  fixedPartIds: [],
  section: null,
  isXray: false,
};
