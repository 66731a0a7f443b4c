/** Null for the default workspace, whose models have no such label. */
async function fetchVersionName(cad, document, {workspaceId, versionId}) {
  const revisionId = versionId ?? workspaceId;
  if (revisionId === document.workspaceId) {
    return null;
  }
  const {workspaces, versions} = await cad.callOperation('listVersions', {
    documentId: document.documentId,
  });
  return (
    [...workspaces, ...versions].find(({id}) => id === revisionId)?.name ?? null
  );
}

/**
 * Resolves to the name fields of `elementRef`, or to null if the element is
 * deleted or inaccessible. Only its form can name a configuration's values.
 */
export async function fetchElementNames({cad}, elementRef) {
  const {documentId, workspaceId, versionId, elementId} = elementRef;
  try {
    const [document, {elements}] = await Promise.all([
      cad.callOperation('getDocument', {documentId}),
      cad.callOperation('listElements', {documentId, workspaceId, versionId}),
    ]);
    const element = elements.find(other => other.elementId === elementId);
    if (!element) {
      return null;
    }
    return {
      documentName: document.name,
      name: element.name,
      versionName: await fetchVersionName(cad, document, elementRef),
      configurationName: elementRef.configuration ? 'Configured' : null,
    };
  } catch (error) {
    if (error.code !== 'cad/no-access') {
      throw error;
    }
    return null;
  }
}
