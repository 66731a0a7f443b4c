// A revision is the workspace or version that the element picker shows.
// `versionName` labels its models, so the default workspace has none.

export function getDefaultRevision(document) {
  return {
    workspaceId: document.workspaceId,
    versionId: null,
    versionName: null,
  };
}

function createWorkspaceRevision(document, workspace) {
  const isDefault = workspace.id === document.workspaceId;
  return {
    workspaceId: workspace.id,
    versionId: null,
    versionName: isDefault ? null : workspace.name,
  };
}

function createVersionRevision(document, version) {
  return {
    workspaceId: document.workspaceId,
    versionId: version.id,
    versionName: version.name,
  };
}

/** Adds a `revision` to each workspace and version in a result of `listVersions`. */
export function addRevisions(document, {workspaces, versions}) {
  return {
    workspaces: workspaces.map(workspace => ({
      ...workspace,
      revision: createWorkspaceRevision(document, workspace),
    })),
    versions: versions.map(version => ({
      ...version,
      revision: createVersionRevision(document, version),
    })),
  };
}

export function createElementRef(document, revision, element) {
  return {
    documentId: document.documentId,
    documentName: document.name,
    ...revision,
    ...element,
    configuration: '',
    configurationName: null,
  };
}

export function describeRevision({versionId}) {
  return versionId
    ? {
        icon: 'tag-outline',
        detail: 'Version, never changes',
        shortDetail: 'Version',
      }
    : {
        icon: 'source-branch',
        detail: 'Latest, updates live',
        shortDetail: 'Updates live',
      };
}
