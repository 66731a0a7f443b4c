import {z} from 'zod';

const numbersSchema = z.array(z.number());
const vectorSchema = numbersSchema.length(3);
// JSON stores an unbounded error, Infinity, as null.
const errorSchema = z
  .number()
  .nullable()
  .transform(error => error ?? Infinity);

// The engine's featureShape.js documents these fields.
const shapeSchema = z.object({
  kind: z.string(),
  origin: vectorSchema,
  point: vectorSchema,
  direction: vectorSchema.optional(),
  bisector: vectorSchema.optional(),
  paths: z.array(z.object({coordinates: numbersSchema})),
  sweepRadians: z.number().optional(),
  lengthMeters: z.number().optional(),
  radiusMeters: z.number().optional(),
  halfSpanMeters: z.number().optional(),
  areaSquareMeters: z.number().optional(),
  offsetErrorMeters: errorSchema.optional(),
  sizeErrorMeters: errorSchema.optional(),
  centerErrorMeters: errorSchema.optional(),
  areaErrorSquareMeters: errorSchema.optional(),
  tiltErrors: z.array(errorSchema),
  normalErrors: z.array(errorSchema).optional(),
  cutWall: z.lazy(() => shapeSchema).optional(),
});

const storedFeatureSchema = z.object({
  partId: z.string(),
  cadPartId: z.string(),
  studioKey: z.string(),
  shapeHash: z.number().nullable(),
  shape: shapeSchema,
  reducedTap: z
    .object({
      origin: vectorSchema,
      direction: vectorSchema,
      radiansPerPoint: z.number(),
      sectionPlane: numbersSchema.length(4).nullable(),
    })
    .nullable(),
});

/**
 * What one or two taps of Measure selected. Its value is never stored.
 *
 * @typedef {object} Measurement
 * @property {string} id A UUID.
 * @property {number} sequenceNumber Higher for a later measurement.
 * @property {string} modelId
 * @property {string} documentId The CAD document of that model.
 * @property {'assembly'|'partStudio'} elementKind
 * @property {boolean} isTemporary Whether it is kept in memory only.
 * @property {StoredFeature[]} features
 */
export const measurementSchema = z.object({
  id: z.string(),
  sequenceNumber: z.number(),
  modelId: z.string(),
  documentId: z.string(),
  elementKind: z.enum(['assembly', 'partStudio']),
  isTemporary: z.boolean(),
  features: z.array(storedFeatureSchema).min(1).max(2),
});
