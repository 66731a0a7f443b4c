import {
  readManifest,
  writeManifest,
} from 'dryfit-functions/shared/manifestFormat';

/**
 * Serializes a model whose root holds `children`. A child is
 * `{name, id, isHidden}` plus `children` (an assembly) or, for a part,
 * `{position, studioKey, cadPartId}`. Only `name` is required; `id` defaults
 * to it.
 */
export function createTestManifestBytes(
  children,
  {
    name = 'Test model',
    microversionId = 'a'.repeat(24),
    contentKey = 'c0',
  } = {},
) {
  const studioKeys = [];
  const sources = [];

  function createNode(child) {
    const node = {...child, instanceId: child.id ?? child.name};
    if (child.children) {
      return {...node, children: child.children.map(createNode)};
    }
    const {position: [x, y, z] = [0, 0, 0], studioKey = '00'} = child;
    if (!studioKeys.includes(studioKey)) {
      studioKeys.push(studioKey);
    }
    sources.push({
      studioIndex: studioKeys.indexOf(studioKey),
      partId: child.cadPartId ?? node.instanceId,
    });
    return {
      ...node,
      geometryIndex: sources.length - 1,
      transform: [1, 0, 0, x, 0, 1, 0, y, 0, 0, 1, z],
    };
  }

  const rootNode = {name, children: children.map(createNode)};
  return writeManifest({
    microversionId,
    contentKey,
    studios: studioKeys.map(studioKey => ({
      documentId: 'd'.repeat(24),
      versionId: null,
      microversionId,
      elementId: 'e'.repeat(24),
      configuration: '',
      linkDocumentId: null,
      studioKey,
    })),
    sources,
    rootNode,
    deletedPartNames: [],
  });
}

export function createTestManifest(children, options) {
  return readManifest(createTestManifestBytes(children, options));
}
