import {z} from 'zod';

import {elementRefSchema} from './cadSchemas.js';

/** The version of stored spaces and session layouts. firestore.rules repeats it. */
export const LAYOUT_SCHEMA_VERSION = 2;
export const MAX_MODEL_COUNT = 4;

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
 */
export const placementSchema = z.object({
  scale: z.number().min(0.01).max(1).nullable(),
  offset: vectorSchema.nullable(),
  rotationY: z.number(),
  upAxis: z.enum(['+x', '-x', '+y', '-y', '+z', '-z']),
  surfaceNormal: vectorSchema,
  pivotPoint: vectorSchema.nullable(),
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
 * @property {string[]} hiddenPartIds An assembly's id covers its whole subtree.
 * @property {string[]} cadHiddenPartIds The ids that CAD hid when `hiddenPartIds`
 *   was last updated, which distinguishes the user's choices from CAD's.
 * @property {Object<string, {translation, rotation}>} partTransforms Manual moves
 *   by part id, in the model frame: metres, and a quaternion about the part's centre.
 * @property {?(Section|RelativeSection)} section
 * @property {boolean} isXray Whether every unselected part is translucent.
 */
export const viewStateSchema = z.object({
  explode: fractionSchema,
  hiddenPartIds: z.array(z.string()),
  cadHiddenPartIds: z.array(z.string()),
  partTransforms: z.record(
    z.string(),
    z.object({
      translation: z.array(z.number()).length(3),
      rotation: z.array(z.number()).length(4),
    }),
  ),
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

/**
 * A saved set of models. Each set of model ids has one space.
 *
 * @typedef {object} Space
 * @property {string} id A UUID. Pins and session memberships refer to it.
 * @property {string} documentKey The sorted document ids, joined by commas.
 * @property {?string} anchorId The anchor of this phone's pin, if any.
 * @property {boolean} pinned Whether `anchorId` is set.
 * @property {boolean} isListed False while CAD names in it are redacted.
 * @property {number} editCount The number of edits made on this phone.
 * @property {number} syncedEditCount The `editCount` that Firestore acknowledged.
 * @property {number} updatedAt Epoch milliseconds of the last edit, on the clock
 *   of the phone that made it.
 * @property {?number} syncedAt The `updatedAt` of the Firestore document that this
 *   phone last wrote or read; null if there is none.
 * @property {LayoutEntry[]} models In the order in which they were added.
 */
export const savedSpaceSchema = z.object({
  id: z.string(),
  documentKey: z.string(),
  anchorId: z.string().nullable(),
  pinned: z.boolean(),
  isListed: z.boolean(),
  editCount: z.number().int(),
  syncedEditCount: z.number().int(),
  updatedAt: z.number(),
  syncedAt: z.number().nullable(),
  models: z.array(layoutEntrySchema).min(1).max(MAX_MODEL_COUNT),
});

export const DEFAULT_PLACEMENT = {
  scale: null,
  offset: null,
  rotationY: 0,
  upAxis: '+z',
  surfaceNormal: {x: 0, y: 1, z: 0},
  pivotPoint: null,
};

export const DEFAULT_VIEW_STATE = {
  explode: 0,
  hiddenPartIds: [],
  cadHiddenPartIds: [],
  partTransforms: {},
  section: null,
  isXray: false,
};
