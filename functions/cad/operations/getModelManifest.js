import {z} from 'zod';
import {AppError} from '../../shared/AppError.js';
import {elementRefSchema} from '../../shared/cadSchemas.js';
import {
  encodePath,
  encodeRevisionPath,
  encodeStudioPath,
} from '../encodePath.js';
import {createManifest} from '../manifest/createManifest.js';
import {parseAssembly} from '../manifest/parseAssembly.js';
import {parsePartStudio} from '../manifest/parsePartStudio.js';
import {fetchMicroversionId} from '../onshape/fetchMicroversionId.js';
import {parseResponse} from '../onshape/parseResponse.js';

export const parametersSchema = z.object({
  elementRef: elementRefSchema,
  knownContentKey: z.string().max(64).nullable().default(null),
});

const elementsSchema = z.array(
  z.object({
    id: z.string(),
    name: z.string(),
    microversionId: z.string().nullish(),
  }),
);

async function fetchAssembly(onshape, elementRef) {
  const {elementId, configuration} = elementRef;
  const path = encodeRevisionPath(elementRef) + encodePath`/e/${elementId}`;
  // Without includeNonSolids, Onshape omits surfaces and composite parts.
  const body = await onshape.getJson(`/assemblies${path}`, {
    configuration,
    includeNonSolids: true,
  });
  return parseAssembly(body);
}

async function fetchPartStudio(onshape, elementRef) {
  const {documentId, elementId, configuration} = elementRef;
  const microversionId = await fetchMicroversionId(onshape, elementRef);
  const studio = {
    documentId,
    versionId: null,
    microversionId,
    elementId,
    configuration,
  };
  const body = await onshape.getJson(`/parts${encodeStudioPath(studio)}`, {
    configuration,
  });
  const children = parsePartStudio(body, studio);
  return {microversionId, children, deletedPartNames: []};
}

async function fetchElements(onshape, documentId, microversionId) {
  const body = await onshape.getJson(
    encodePath`/documents/d/${documentId}/m/${microversionId}/elements`,
  );
  return parseResponse(elementsSchema, body);
}

/**
 * Returns an element's latest manifest, in base64. The first read fixes the
 * document microversion and every later one names it, so an edit in between
 * cannot mix two states. `manifest` is null if the caller has `contentKey`.
 */
export async function getModelManifest({onshape, parameters}) {
  const {elementRef, knownContentKey} = parameters;
  const {documentId, elementId, kind} = elementRef;
  const fetchStructure = kind === 'assembly' ? fetchAssembly : fetchPartStudio;
  const structure = await fetchStructure(onshape, elementRef);
  const {microversionId} = structure;
  const elements = await fetchElements(onshape, documentId, microversionId);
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
