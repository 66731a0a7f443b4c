import {z} from 'zod';
import {parseResponse} from '../onshape/parseResponse.js';
import {assertAssemblyDepth, assertPartCount} from './assertLimits.js';
import {ROOT_OCCURRENCE_ID, joinIds} from './mates/occurrenceIds.js';
import {parseMates} from './mates/parseMates.js';

const INSTANCE_NUMBER_PATTERN = / <(\d{1,9})>$/;

/** Onshape can omit a list that is empty. */
function createListSchema(itemSchema) {
  return z
    .array(itemSchema)
    .nullish()
    .transform(items => items ?? []);
}

// An instance of a deleted element can lack any of these.
const referenceSchema = z.object({
  documentId: z.string().nullish(),
  documentVersion: z.string().nullish(),
  documentMicroversion: z.string().nullish(),
  elementId: z.string().nullish(),
  fullConfiguration: z.string().nullish(),
});

const assemblySchema = referenceSchema.extend({
  instances: createListSchema(
    referenceSchema.extend({
      id: z.string(),
      name: z.string().nullish(),
      type: z.string(),
      partId: z.string().nullish(),
      suppressed: z.boolean().nullish(),
      isStandardContent: z.boolean().nullish(),
      status: z.string().nullish(),
    }),
  ),
  // parseFeatures validates these.
  features: z.unknown().optional(),
  patterns: z.unknown().optional(),
});

// z.array(z.number()) would allocate a result for each number.
const transformSchema = z.custom(
  value =>
    Array.isArray(value) && value.length === 16 && value.every(Number.isFinite),
  'Expected an array of 16 finite numbers',
);

const definitionSchema = z.object({
  rootAssembly: assemblySchema.extend({
    documentMicroversion: z.string(),
    occurrences: createListSchema(
      z.object({
        path: z.array(z.string()),
        transform: transformSchema,
        hidden: z.boolean().nullish(),
        fixed: z.boolean().nullish(),
      }),
    ),
  }),
  subAssemblies: createListSchema(assemblySchema),
});

function getAssemblyKey(reference) {
  return JSON.stringify([
    reference.documentId,
    reference.documentMicroversion,
    reference.elementId,
    reference.fullConfiguration,
  ]);
}

/** Splits "Bracket L <2>" into the name and Onshape's instance counter. */
function parseInstanceName(instanceName) {
  const [name, number] = (instanceName ?? '').split(INSTANCE_NUMBER_PATTERN);
  return {name, instanceNumber: number ? Number(number) : null};
}

function isDeleted({type, partId, status}) {
  return status === 'DeletedElement' || (type === 'Part' && !partId);
}

function hasStudioIds({documentId, documentMicroversion, elementId}) {
  return Boolean(documentId && documentMicroversion && elementId);
}

function getStudio(instance) {
  const configuration = instance.fullConfiguration ?? 'default';
  return {
    documentId: instance.documentId,
    versionId: instance.documentVersion || null,
    microversionId: instance.documentMicroversion,
    elementId: instance.elementId,
    configuration: configuration === 'default' ? '' : configuration,
    ...(instance.isStandardContent && {isStandardContent: true}),
  };
}

/**
 * Converts an assembly definition to `{microversionId, children,
 * deletedPartNames, unresolvedInstanceNames, mateData}`. A part node has its `studio`,
 * `partId` and a `transform` relative to the root. A part without studio ids and
 * a subassembly without a definition are unresolved. Suppressed instances,
 * sketches and assemblies without parts are left out. Onshape lists pattern
 * copies as ordinary instances.
 */
export function parseAssembly(body) {
  const {rootAssembly, subAssemblies} = parseResponse(definitionSchema, body);
  const assembliesByKey = new Map(
    subAssemblies.map(assembly => [getAssemblyKey(assembly), assembly]),
  );
  const occurrencesById = new Map(
    rootAssembly.occurrences.map(occurrence => [
      joinIds(ROOT_OCCURRENCE_ID, occurrence.path),
      occurrence,
    ]),
  );
  const findAssembly = instance =>
    assembliesByKey.get(getAssemblyKey(instance));
  const deletedPartNames = [];
  const unresolvedInstanceNames = [];
  let partCount = 0;

  function createNode(instance, path) {
    const occurrence = occurrencesById.get(joinIds(ROOT_OCCURRENCE_ID, path));
    if (instance.suppressed || !occurrence) {
      return null;
    }
    const {name, instanceNumber} = parseInstanceName(instance.name);
    const isHidden = Boolean(occurrence.hidden);
    const node = {instanceId: instance.id, isHidden, name, instanceNumber};
    if (isDeleted(instance)) {
      deletedPartNames.push(name);
      return null;
    }
    const {type, partId} = instance;
    if (type === 'Part' && hasStudioIds(instance)) {
      assertPartCount(++partCount);
      // V8 extends an object several times faster than it extends a spread copy.
      return Object.assign(node, {
        studio: getStudio(instance),
        partId,
        transform: occurrence.transform,
      });
    }
    const assembly = findAssembly(instance);
    if (type === 'Part' || (type === 'Assembly' && !assembly)) {
      unresolvedInstanceNames.push(name);
      return null;
    }
    assertAssemblyDepth(path.length);
    const children = assembly ? createChildren(assembly, path) : [];
    return children.length > 0 ? {...node, children} : null;
  }

  function createChildren(assembly, parentPath) {
    return assembly.instances
      .map(instance => createNode(instance, [...parentPath, instance.id]))
      .filter(Boolean);
  }

  const children = createChildren(rootAssembly, []);
  return {
    microversionId: rootAssembly.documentMicroversion,
    children,
    mateData: parseMates(
      {rootAssembly, occurrencesById, findAssembly},
      children,
    ),
    deletedPartNames,
    unresolvedInstanceNames,
  };
}
