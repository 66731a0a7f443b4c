/** Identifies a model: one element, in one workspace or version, in one configuration. */
export function getModelKey(elementRef) {
  const {documentId, workspaceId, versionId, elementId, configuration} =
    elementRef;
  return [documentId, versionId ?? workspaceId, elementId, configuration].join(
    ':',
  );
}

/** The name that users see, such as "Wall bracket · V2 · Large". */
export function getModelLabel({name, versionName, configurationName}) {
  return [name, versionName, configurationName].filter(Boolean).join(' · ');
}

export function getDocumentKey(elementRefs) {
  const documentIds = new Set(elementRefs.map(({documentId}) => documentId));
  return [...documentIds].sort().join(',');
}
