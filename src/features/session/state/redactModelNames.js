const REDACTED_NAMES = {documentName: 'Shared document', name: 'Shared model'};

/**
 * Returns `layout` without the element and document names of the models outside
 * `verifiedDocumentIds`, because a guest may lack CAD access to those.
 */
export function redactModelNames(layout, verifiedDocumentIds) {
  const models = layout.models.map(model =>
    verifiedDocumentIds.includes(model.elementRef.documentId)
      ? model
      : {...model, elementRef: {...model.elementRef, ...REDACTED_NAMES}},
  );
  return {...layout, models};
}
