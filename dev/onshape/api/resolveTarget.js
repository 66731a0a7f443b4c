import {createAccessError, HttpError} from '../HttpError.js';
import {createTarget, getElementId} from '../model/elements.js';
import {listParts} from '../model/listParts.js';
import {getDocument, hasPermission} from '../state/documents.js';

/** `linkDocumentId` opens a version of a document that the named one links to. */
function hasLinkAccess({state, account, params, query}, document, permission) {
  const linkingDocument = state.documents.get(query.linkDocumentId);
  return (
    (params.wvm === 'v' ||
      document.microversions.get(params.wvmid)?.isLinkedWithoutVersion) &&
    linkingDocument?.design.libraries?.includes(document.design) &&
    hasPermission(linkingDocument, account, permission)
  );
}

function findMicroversion(document, {wvm, wvmid}) {
  if (wvm === 'w' && wvmid === document.workspaceId) {
    return document.currentMicroversion;
  }
  if (wvm === 'v') {
    return document.versions.find(({id}) => id === wvmid)?.microversion;
  }
  return wvm === 'm' ? document.microversions.get(wvmid) : undefined;
}

/** Resolves `d/:did/:wvm/:wvmid`. `scopes` lists the letters allowed as `wvm`. */
export function resolveMicroversion(
  call,
  {permission = 'READ', scopes = ['w', 'v', 'm']} = {},
) {
  const {state, account, params} = call;
  const document = getDocument(state, params.did);
  if (
    !hasPermission(document, account, permission) &&
    !hasLinkAccess(call, document, permission)
  ) {
    throw createAccessError();
  }
  const microversion = findMicroversion(document, params);
  if (!microversion || !scopes.includes(params.wvm)) {
    throw new HttpError(404, `Not found: /${params.wvm}/${params.wvmid}.`);
  }
  return microversion;
}

export function getElement(document, elementId) {
  const element = document.design.elements.find(
    ({name}) => getElementId(document, name) === elementId,
  );
  if (!element) {
    throw new HttpError(404, `Element "${elementId}" not found.`);
  }
  return element;
}

/** Resolves `d/:did/:wvm/:wvmid/e/:eid` with the `configuration` parameter. */
export function resolveTarget(call, {type, ...options} = {}) {
  const microversion = resolveMicroversion(call, options);
  const element = getElement(microversion.document, call.params.eid);
  if (type && element.type !== type) {
    throw new HttpError(400, `Element type is ${element.type}, not ${type}.`);
  }
  const {configuration} = call.query;
  return createTarget({microversion, element, configuration});
}

export function getPart(target, partId) {
  const part = listParts(target).find(candidate => candidate.partId === partId);
  if (!part) {
    throw new HttpError(400, `Part "${partId}" not found.`);
  }
  return part;
}

/** Returns the parts named by a repeatable query value, or all if it is absent. */
export function selectParts(target, partIds) {
  return partIds === undefined
    ? listParts(target)
    : [partIds].flat().map(partId => getPart(target, partId));
}
