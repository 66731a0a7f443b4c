export function getDocumentSubject({documentId, workspaceId, modifiedAt}) {
  return {
    documentId,
    workspaceId,
    versionId: null,
    elementId: null,
    revision: modifiedAt,
  };
}

export function getElementSubject(elementRef) {
  const {documentId, workspaceId, versionId, elementId} = elementRef;
  const revision = elementRef.microversionId;
  return {documentId, workspaceId, versionId, elementId, revision};
}

/** A stored ElementRef may be out of date, so any saved image will do. */
export function getSavedElementSubject(elementRef) {
  return {...getElementSubject(elementRef), revision: null};
}
