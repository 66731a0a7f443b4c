import {z} from 'zod';
import {COORDINATE_NAMES_BY_MATE_TYPE} from '../../../shared/mateFormat.js';

const pathSchema = z.array(z.string());
const vectorSchema = z.array(z.number()).length(3);
const axisSchema = vectorSchema.refine(
  axis => Math.abs(Math.hypot(...axis) - 1) < 1e-3,
);
const ratioSchema = z.number().refine(ratio => ratio !== 0);

/** A field that is null if it is absent or invalid, so that it fails no model. */
function createLenientSchema(schema) {
  return schema.nullable().catch(null);
}

function createLenientListSchema(itemSchema) {
  return z
    .array(createLenientSchema(itemSchema))
    .catch([])
    .transform(items => items.filter(Boolean));
}

// Onshape's OpenAPI file describes only `name`. The rest is from recordings.
const featureDataSchema = z.object({
  name: z.string().catch(''),
  mateType: createLenientSchema(z.string()),
  mateLimits: z.record(z.string(), createLenientSchema(z.number())).catch({}),
  matedEntities: createLenientListSchema(
    z.object({
      matedOccurrence: pathSchema,
      matedCS: createLenientSchema(
        z.object({
          origin: vectorSchema,
          xAxis: axisSchema,
          yAxis: axisSchema,
          zAxis: axisSchema,
        }),
      ),
    }),
  ),
  occurrences: createLenientListSchema(z.object({occurrence: pathSchema})),
  mates: createLenientListSchema(
    z.object({featureId: z.string(), occurrence: pathSchema.catch([])}),
  ),
  relationType: createLenientSchema(
    z.enum(['GEAR', 'LINEAR', 'RACK_AND_PINION']),
  ),
  relationRatio: createLenientSchema(ratioSchema),
  relationLength: createLenientSchema(ratioSchema),
  reverseDirection: z.boolean().catch(false),
});

const assemblySchema = z.object({
  features: createLenientListSchema(
    z.object({
      id: z.string(),
      featureType: z.enum(['mate', 'mateGroup', 'mateRelation']),
      suppressed: z.boolean().catch(false),
      featureData: z.preprocess(data => data ?? {}, featureDataSchema),
    }),
  ),
  patterns: createLenientListSchema(
    z.object({
      suppressed: z.boolean().catch(false),
      seedToPatternInstances: z.record(z.string(), z.array(z.string())),
    }),
  ),
});

function createMate({id, featureData}) {
  const {name, mateType, mateLimits, matedEntities} = featureData;
  const connectors = matedEntities.map(entity => entity.matedCS);
  const isMovable =
    Object.hasOwn(COORDINATE_NAMES_BY_MATE_TYPE, mateType) &&
    connectors.length === 2 &&
    connectors.every(Boolean);
  const isFastened = mateType === 'FASTENED' && connectors.length === 2;
  return {
    name,
    paths: matedEntities.map(entity => entity.matedOccurrence),
    isHeld: !isMovable && !isFastened,
    motion: isMovable
      ? {featureId: id, name, type: mateType, limits: mateLimits, connectors}
      : null,
  };
}

function createGroup({featureData: {name, occurrences}}) {
  const paths = occurrences.map(member => member.occurrence);
  return {name, paths, isGroup: true, isHeld: false, motion: null};
}

function createRelation({featureData}) {
  const {name, mates, relationType: type, reverseDirection} = featureData;
  const magnitude =
    type === 'RACK_AND_PINION'
      ? featureData.relationLength / (2 * Math.PI)
      : featureData.relationRatio;
  const isHeld = !type || !magnitude || mates.length !== 2;
  const ratio = reverseDirection ? magnitude : -magnitude;
  return {name, mates, type, isHeld, ratio: isHeld ? null : ratio};
}

/**
 * Returns the unsuppressed `{mates, relations, patterns}` of one assembly's
 * definition. A group is a mate without `motion`. A mate or relation `isHeld`
 * rigid if it is incomplete or of an unknown type.
 */
export function parseFeatures(assembly) {
  const {features, patterns} = assemblySchema.parse(assembly);
  const listFeatures = featureType =>
    features.filter(
      feature => feature.featureType === featureType && !feature.suppressed,
    );
  return {
    mates: [
      ...listFeatures('mate').map(createMate),
      ...listFeatures('mateGroup').map(createGroup),
    ],
    relations: listFeatures('mateRelation').map(createRelation),
    patterns: patterns
      .filter(pattern => !pattern.suppressed)
      .map(pattern => pattern.seedToPatternInstances),
  };
}
