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

/** A stored ElementRef may be out of date, so any saved image will do. */
export function getSavedElementSubject(elementRef) {
  return {...getElementSubject(elementRef), changeKey: null};
}
