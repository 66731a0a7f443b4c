import {createLinkReads} from '../../../queries';
import {addRevisions, createElementRef, getDefaultRevision} from '../revisions';
import {
  isDefaultConfiguration,
  parseLinkConfiguration,
} from './parseLinkConfiguration';

/**
 * @typedef {object} LinkTarget
 * @property {object} document A DocumentRef.
 * @property {object} revision The link's, or the default workspace.
 * @property {object} [elementRef] Absent if the link names no model.
 * @property {string} [problem] Why the target differs from what the link names:
 *   'drawing', 'file', 'other', 'deletedTab', 'deletedRevision', 'configuration' or 'history'.
 * @property {string} [tabName] The tab that has the problem.
 */

/** Resolves to the `{id, microversionId, revision}` of each version, then each workspace. */
async function fetchRevisionStates(reads, document) {
  const listing = await reads.fetchOperation('listVersions', {
    documentId: document.documentId,
  });
  const {versions, workspaces} = addRevisions(document, listing);
  return [...versions, ...workspaces];
}

/** Resolves to the `revision` and `problem` of a LinkTarget. */
async function resolveRevision(reads, document, link) {
  const revisionId = link.versionId ?? link.workspaceId ?? document.workspaceId;
  if (revisionId === document.workspaceId && !link.historyId) {
    return {revision: getDefaultRevision(document)};
  }
  const states = await fetchRevisionStates(reads, document);
  // An ElementRef names a point in the history only through a revision that is at it.
  const historyState =
    link.historyId &&
    states.find(({microversionId}) => microversionId === link.historyId);
  if (historyState) {
    return {revision: historyState.revision};
  }
  const revision = states.find(({id}) => id === revisionId)?.revision;
  if (!revision) {
    return {revision: getDefaultRevision(document), problem: 'deletedRevision'};
  }
  return link.historyId ? {revision, problem: 'history'} : {revision};
}

/** Resolves to the configuration fields of an ElementRef, or null if `text` is invalid. */
async function fetchConfigurationFields(reads, tabIds, text) {
  const defaultFields = {configuration: '', configurationName: null};
  if (isDefaultConfiguration(text)) {
    return defaultFields;
  }
  const {parameters} = await reads.fetchOperation('getConfiguration', tabIds);
  const description = parseLinkConfiguration(parameters, text);
  if (!description) {
    return null;
  }
  if (description.name === null) {
    return defaultFields;
  }
  const {documentId, versionId, elementId} = tabIds;
  const {configuration} = await reads.fetchOperation(
    'encodeConfiguration',
    {documentId, versionId, elementId, values: description.valuesById},
    {staleTime: Infinity},
  );
  return {configuration, configurationName: description.name};
}

async function resolveTab(reads, {document, revision}, link) {
  const {documentId, elementId} = link;
  const {workspaceId, versionId} = revision;
  const revisionIds = {documentId, workspaceId, versionId};
  const tabIds = {...revisionIds, elementId};

  const {elements} = await reads.fetchOperation('listElements', revisionIds);
  const element = elements.find(other => other.elementId === elementId);
  if (!element) {
    const {element: tab} = await reads.fetchOperation('getElementType', tabIds);
    return tab
      ? {problem: tab.type, tabName: tab.name}
      : {problem: 'deletedTab'};
  }

  const fields = await fetchConfigurationFields(
    reads,
    tabIds,
    link.configuration,
  );
  return fields
    ? {
        elementRef: {
          ...createElementRef(document, revision, element),
          ...fields,
        },
      }
    : {problem: 'configuration', tabName: element.name};
}

/** Resolves an OnshapeLink to a LinkTarget, and changes no space. Rejects if a read fails. */
export async function resolveLink(services, link) {
  const reads = createLinkReads(services);
  const document = await reads.fetchDocument(link.documentId);
  const target = {document, ...(await resolveRevision(reads, document, link))};
  return link.elementId
    ? {...target, ...(await resolveTab(reads, target, link))}
    : target;
}
