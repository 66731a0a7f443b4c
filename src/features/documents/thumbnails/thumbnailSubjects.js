export function getDocumentSubject({documentId, workspaceId, modifiedAt}) {
  return {
    documentId,
    workspaceId,
    versionId: null,
    elementId: null,
    changeKey: modifiedAt,
  };
}

export function getElementSubject(elementRef) {
  const {documentId, workspaceId, versionId, elementId} = elementRef;
  const changeKey = elementRef.microversionId;
  return {documentId, workspaceId, versionId, elementId, changeKey};
}

/** A stored ElementRef can be stale, so its null `changeKey` matches any cached image. */
export function getSavedElementSubject(elementRef) {
  return {...getElementSubject(elementRef), changeKey: null};
}
