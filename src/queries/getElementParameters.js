/** The fields of an ElementRef that identify its element to a CAD operation. */
export function getElementParameters(elementRef) {
  const {documentId, workspaceId, versionId, elementId, configuration} =
    elementRef;
  return {documentId, workspaceId, versionId, elementId, configuration};
}
