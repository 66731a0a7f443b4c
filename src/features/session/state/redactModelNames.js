function redactElementRef(elementRef) {
  return {
    ...elementRef,
    documentName: 'Shared document',
    name: 'Shared model',
    versionName: elementRef.versionName ? 'Shared version' : null,
    configurationName: elementRef.configurationName ? 'Configured' : null,
  };
}

/**
 * Returns `layout` without the CAD names of the models outside
 * `verifiedDocumentIds`, because a guest may lack CAD access to those.
 */
export function redactModelNames(layout, verifiedDocumentIds) {
  const models = layout.models.map(model =>
    verifiedDocumentIds.includes(model.elementRef.documentId)
      ? model
      : {...model, elementRef: redactElementRef(model.elementRef)},
  );
  return {...layout, models};
}
