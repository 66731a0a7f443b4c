import {elementRefSchema} from 'dryfit-functions/shared/cadSchemas';
import {z} from 'zod';

export const MAX_MODEL_COUNT = 4;

const vectorSchema = z.object({x: z.number(), y: z.number(), z: z.number()});

/** The fields of a LoadedModel that are saved with its space. */
export const layoutEntrySchema = z.object({
  elementRef: elementRefSchema,
  scale: z.number().positive().nullable(),
  explode: z.number(),
  offset: vectorSchema.nullable(),
  rotationY: z.number(),
  upAxis: z.enum(['+x', '-x', '+y', '-y', '+z', '-z']),
  surfaceNormal: vectorSchema,
  pivotPoint: vectorSchema.nullable(),
  partTransforms: z.record(
    z.string(),
    z.object({
      translation: z.array(z.number()).length(3),
      rotation: z.array(z.number()).length(4),
    }),
  ),
  // An assembly's id in either list stands for everything below it.
  hiddenPartIds: z.array(z.string()),
  cadHiddenPartIds: z.array(z.string()),
});

const sharedModelSchema = layoutEntrySchema.extend({
  id: z.string(),
  section: z
    .object({axis: z.string(), position: z.number(), isFlipped: z.boolean()})
    .nullable(),
});

export const sharedLayoutSchema = z.object({
  models: z.array(sharedModelSchema).max(MAX_MODEL_COUNT),
});

export const savedSpaceSchema = z.object({
  id: z.string(),
  documentKey: z.string(),
  anchorId: z.string().nullable(),
  pinned: z.boolean(),
  isListed: z.boolean(),
  updatedAt: z.number(),
  // The `updatedAt` that Firestore last acknowledged.
  syncedAt: z.number().nullable(),
  models: z.array(layoutEntrySchema).min(1).max(MAX_MODEL_COUNT),
});

export const DEFAULT_LAYOUT = {
  scale: null,
  explode: 0,
  offset: null,
  rotationY: 0,
  upAxis: '+z',
  surfaceNormal: {x: 0, y: 1, z: 0},
  pivotPoint: null,
  partTransforms: {},
  hiddenPartIds: [],
  cadHiddenPartIds: [],
};

function pickFields(model, schema) {
  return Object.fromEntries(
    Object.keys(schema.shape).map(field => [field, model[field]]),
  );
}

export function getLayoutEntry(model) {
  return pickFields(model, layoutEntrySchema);
}

export function getSharedModel(model) {
  return pickFields(model, sharedModelSchema);
}
