import {z} from 'zod';
import {parseInput} from '../HttpError.js';
import {
  decodeConfiguration,
  encodeConfiguration,
} from '../model/configuration.js';
import {
  createTarget,
  getElementId,
  getElementMicroversionId,
} from '../model/elements.js';
import {getPermittedDocument} from '../state/documents.js';
import {createBytesReply} from './Reply.js';
import {
  getElement,
  resolveMicroversion,
  resolveTarget,
} from './resolveTarget.js';

const encodingBodySchema = z.object({
  parameters: z.array(
    z.object({parameterId: z.string(), parameterValue: z.string()}),
  ),
});

function formatElement(target) {
  const {name, type, image} = target.element;
  return {
    id: target.elementId,
    name,
    elementType: type,
    dataType: image?.mimeType ?? `onshape/${type.toLowerCase()}`,
    microversionId: getElementMicroversionId(target),
    lengthUnits: image ? null : 'millimeter',
    thumbnailInfo: null,
  };
}

export function listElements(call) {
  const microversion = resolveMicroversion(call);
  const {elementType, elementId} = call.query;
  return microversion.document.design.elements
    .filter(({type}) => !elementType || type === elementType.toUpperCase())
    .map(element => createTarget({microversion, element}))
    .filter(target => !elementId || target.elementId === elementId)
    .map(formatElement);
}

export function listInsertables(call) {
  const {document} = resolveMicroversion(call, {scopes: ['w', 'v']});
  const isIncludedByType = {
    ASSEMBLY: call.query.includeAssemblies === 'true',
    PARTSTUDIO: call.query.includePartStudios === 'true',
  };
  const items = document.design.elements
    .filter(({type}) => isIncludedByType[type])
    .map(({name, type, configurationInputs}) => ({
      documentId: document.id,
      elementId: getElementId(document, name),
      elementName: name,
      elementType: type,
      configurationParameters:
        configurationInputs?.map(({id}) => btoa(id)) ?? null,
    }));
  return {items, next: null, previous: null};
}

export function getConfiguration(call) {
  const {element, microversion} = resolveTarget(call);
  const inputs = element.configurationInputs ?? [];
  return {
    btType: 'BTConfigurationResponse-2019',
    sourceMicroversion: microversion.id,
    currentConfiguration: [],
    configurationParameters: inputs.map(
      ({id, name, options, visibilityCondition}) => ({
        btType: 'BTMConfigurationParameterEnum-105',
        parameterId: id,
        parameterName: name,
        visibilityCondition,
        defaultValue: options[0],
        options: options.map(option => ({
          btType: 'BTMEnumOption-592',
          option,
          optionName: option,
        })),
      }),
    ),
  };
}

export function createConfigurationEncoding({state, account, params, body}) {
  const document = getPermittedDocument(state, account, params.did, 'READ');
  const {parameters} = parseInput(encodingBodySchema, body);
  const requestedValues = Object.fromEntries(
    parameters.map(entry => [entry.parameterId, entry.parameterValue]),
  );
  const encodedId = encodeConfiguration(
    decodeConfiguration(
      getElement(document, params.eid),
      encodeConfiguration(requestedValues),
    ),
  );
  return {
    encodedId,
    queryParam: `configuration=${encodeURIComponent(encodedId)}`,
  };
}

export function getBlob(call) {
  const {image} = resolveTarget(call, {type: 'BLOB', scopes: ['w']}).element;
  return createBytesReply(image.renderBytes(), image.mimeType);
}
