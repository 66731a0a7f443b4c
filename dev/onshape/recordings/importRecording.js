import {groupBy, memoize, uniq} from 'es-toolkit';
import {HttpError} from '../HttpError.js';
import {deriveId} from '../ids.js';
import {getElementId} from '../model/elements.js';
import {defineStudio} from '../samples/authoring.js';
import {addMicroversion, createDocument} from '../state/documents.js';
import {generateParts} from './generateParts.js';
import {
  getRecordedConfiguration,
  listRecordedParts,
} from './listRecordedParts.js';

export function isAssemblyDefinition(json) {
  return typeof json?.rootAssembly?.documentId === 'string';
}

function defineRecordedStudio(recordedParts, index) {
  const defineParts = ({recordedMicroversion, recordedConfiguration}) =>
    recordedParts
      .filter(
        ({instance}) =>
          instance.documentMicroversion === recordedMicroversion &&
          getRecordedConfiguration(instance) === recordedConfiguration,
      )
      .map(({part}) => part);
  return defineStudio(`Part Studio ${index + 1}`, defineParts, {
    recordedId: recordedParts[0].instance.elementId,
    recordedConfigurations: uniq(
      recordedParts.map(({instance}) => getRecordedConfiguration(instance)),
    ),
  });
}

function defineRecordedStudios(recordedParts, recordedDocumentId) {
  const partsByElementId = groupBy(
    recordedParts.filter(
      ({instance}) => instance.documentId === recordedDocumentId,
    ),
    ({instance}) => instance.elementId,
  );
  return Object.values(partsByElementId).map(defineRecordedStudio);
}

function ensureMicroversion(document, recordedMicroversion) {
  return (
    [...document.microversions.values()].find(
      ({parameters}) =>
        parameters.recordedMicroversion === recordedMicroversion,
    ) ?? addMicroversion(document, {recordedMicroversion})
  );
}

function ensureVersionId(document, recordedVersion, microversion) {
  const {versions, createdAt} = document;
  const id = deriveId(document.id, 'version', recordedVersion);
  if (!versions.some(version => version.id === id)) {
    const name = `V${versions.length + 1}`;
    versions.push({id, name, createdAt, microversion});
  }
  return id;
}

/** Returns `reference` with the ids of `document`, adding the state that it names. */
function registerReference(document, reference) {
  const {documentMicroversion, documentVersion, elementId} = reference;
  const microversion = ensureMicroversion(document, documentMicroversion);
  if (reference.partId && !documentVersion) {
    microversion.isLinkedWithoutVersion = true;
  }
  const element = document.design.elements.find(
    ({recordedId}) => recordedId === elementId,
  );
  return {
    ...reference,
    documentId: document.id,
    documentMicroversion: documentMicroversion && microversion.id,
    documentVersion:
      documentVersion &&
      ensureVersionId(document, documentVersion, microversion),
    elementId: elementId && getElementId(document, element?.name ?? elementId),
  };
}

/**
 * Adds a document of `owner` whose first element serves the assembly
 * `definition`, and one for each document that it links to. Document, version,
 * microversion and element ids are replaced, so each account has its own copy.
 */
export function importRecording(state, {owner, name, definition}) {
  if (!isAssemblyDefinition(definition)) {
    throw new HttpError(400, `${name} has no rootAssembly.documentId.`);
  }
  const {rootAssembly} = definition;
  const recordedParts = generateParts(listRecordedParts(definition));
  const assembly = {
    type: 'ASSEMBLY',
    name,
    recordedId: rootAssembly.elementId,
    recordedConfigurations: [getRecordedConfiguration(rootAssembly)],
  };
  const studios = defineRecordedStudios(recordedParts, rootAssembly.documentId);
  const libraries = [];
  const rootDocument = createDocument(state, {
    owner,
    key: name,
    design: {name, libraries, elements: [assembly, ...studios]},
  });

  const ensureDocument = memoize(recordedId => {
    if (recordedId === rootAssembly.documentId) {
      return rootDocument;
    }
    const design = {
      name: `Linked document ${libraries.length + 1}`,
      elements: defineRecordedStudios(recordedParts, recordedId),
    };
    libraries.push(design);
    const vendor = {id: `vendor of ${rootDocument.id}`, name: 'Vendor'};
    return createDocument(state, {owner: vendor, key: recordedId, design});
  });

  assembly.recording = {
    definition: JSON.parse(JSON.stringify(definition), (key, value) =>
      value?.documentId
        ? registerReference(ensureDocument(value.documentId), value)
        : value,
    ),
    placedParts: recordedParts.flatMap(({part, placements}) =>
      placements
        .filter(({isVisible}) => isVisible)
        .map(({transform}) => ({part, transform})),
    ),
  };
  rootDocument.currentMicroversion = ensureMicroversion(
    rootDocument,
    rootAssembly.documentMicroversion,
  );
  return rootDocument;
}
