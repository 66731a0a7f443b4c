import {z} from 'zod';
import {AppError} from '../../shared/AppError.js';
import {cadIdSchema, elementRefSchema} from '../../shared/cadSchemas.js';
import {encodePath, encodeRevisionPath} from '../encodePath.js';
import {createManifest} from '../manifest/createManifest.js';
import {parseAssembly} from '../manifest/parseAssembly.js';
import {parsePartStudio} from '../manifest/parsePartStudio.js';
import {fetchMicroversionId} from '../onshape/fetchMicroversionId.js';
import {parseResponse} from '../onshape/parseResponse.js';
import {readDocumentState} from '../onshape/readDocumentState.js';

export const parametersSchema = z.object({
  elementRef: elementRefSchema,
  knownContentKey: z.string().max(64).nullable().default(null),
  expectedMicroversionId: cadIdSchema.nullable().default(null),
});

const elementsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    dataType: z.string().nullish(),
    microversionId: z.string().nullish(),
  }),
);

async function fetchDefinition(onshape, elementRef) {
  const {elementId, configuration} = elementRef;
  const path = encodeRevisionPath(elementRef) + encodePath`/e/${elementId}`;
  // Without includeNonSolids, Onshape omits surfaces and composite parts.
  const body = await onshape.getJson(`/assemblies${path}`, {
    configuration,
    includeNonSolids: true,
    includeMateFeatures: true,
  });
  return parseAssembly(body);
}

async function fetchElements(onshape, statePath) {
  const body = await onshape.getJson(`/documents${statePath}/elements`);
  return parseResponse(elementsSchema, body);
}

async function fetchAssembly(onshape, parameters) {
  const pendingStructure = fetchDefinition(onshape, parameters.elementRef);
  const {result: elements} = await readDocumentState({
    revision: parameters.elementRef,
    expectedMicroversionId: parameters.expectedMicroversionId,
    pendingMicroversionId: pendingStructure.then(
      ({microversionId}) => microversionId,
    ),
    readState: statePath => fetchElements(onshape, statePath),
  });
  return {structure: await pendingStructure, elements};
}

async function fetchPartStudio(onshape, {elementRef, expectedMicroversionId}) {
  const {documentId, elementId, configuration} = elementRef;
  const elementPath = encodePath`/e/${elementId}`;
  const {microversionId, result} = await readDocumentState({
    revision: elementRef,
    expectedMicroversionId,
    pendingMicroversionId: fetchMicroversionId(onshape, elementRef),
    readState: statePath =>
      Promise.all([
        onshape.getJson(`/parts${statePath}${elementPath}`, {configuration}),
        fetchElements(onshape, statePath),
      ]),
  });
  const [partsBody, elements] = result;
  const children = parsePartStudio(partsBody, {
    documentId,
    versionId: null,
    microversionId,
    elementId,
    configuration,
  });
  return {
    structure: {
      microversionId,
      children,
      deletedPartNames: [],
      unresolvedInstanceNames: [],
    },
    elements,
  };
}

/**
 * Returns an element's latest manifest, in base64, from one document state.
 * `manifest` is null if the caller has `contentKey`. A correct
 * `expectedMicroversionId` saves a round trip, and never changes the result.
 */
export async function getModelManifest({onshape, parameters}) {
  const {elementRef, knownContentKey} = parameters;
  const {documentId, elementId, kind} = elementRef;
  const fetchElement = kind === 'assembly' ? fetchAssembly : fetchPartStudio;
  const {structure, elements} = await fetchElement(onshape, parameters);
  const {microversionId} = structure;
  const element = elements.find(({id}) => id === elementId);
  if (!element) {
    throw new AppError('cad/no-access', `Element ${elementId} was deleted.`);
  }

  const {bytes, contentKey} = createManifest({
    documentId,
    name: element.name,
    elements,
    structure,
  });
  const isKnown = contentKey === knownContentKey;
  return {
    microversionId,
    contentKey,
    manifest: isKnown ? null : Buffer.from(bytes).toString('base64'),
  };
}
