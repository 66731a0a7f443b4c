import {
  readManifest,
  writeManifest,
} from 'dryfit-functions/shared/manifestFormat';

/**
 * Serializes a model whose root holds `children`. A child is
 * `{name, id, isHidden}` plus `children` (an assembly) or, for a part,
 * `{position, studioKey, elementId, configuration, cadPartId}`. Only `name` is
 * required; `id` defaults to it. Parts of one studio with equal `cadPartId` are instances.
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
  const elementIds = [];
  const configurations = [];
  const sources = [];

  function createNode(child) {
    const node = {...child, instanceId: child.id ?? child.name};
    if (child.children) {
      return {...node, children: child.children.map(createNode)};
    }
    const {position: [x, y, z] = [0, 0, 0], studioKey = '00'} = child;
    if (!studioKeys.includes(studioKey)) {
      studioKeys.push(studioKey);
      elementIds.push(child.elementId ?? 'e'.repeat(24));
      configurations.push(child.configuration ?? '');
    }
    const studioIndex = studioKeys.indexOf(studioKey);
    const sharedIndex = child.cadPartId
      ? sources.findIndex(
          source =>
            source.studioIndex === studioIndex &&
            source.partId === child.cadPartId,
        )
      : -1;
    if (sharedIndex === -1) {
      sources.push({studioIndex, partId: child.cadPartId ?? node.instanceId});
    }
    return {
      ...node,
      geometryIndex: sharedIndex === -1 ? sources.length - 1 : sharedIndex,
      transform: [1, 0, 0, x, 0, 1, 0, y, 0, 0, 1, z],
    };
  }

  const rootNode = {name, children: children.map(createNode)};
  return writeManifest({
    microversionId,
    contentKey,
    studios: studioKeys.map((studioKey, studioIndex) => ({
      documentId: 'd'.repeat(24),
      versionId: null,
      microversionId,
      elementId: elementIds[studioIndex],
      configuration: configurations[studioIndex],
      linkDocumentId: null,
      studioKey,
    })),
    sources,
    rootNode,
    deletedPartNames: [],
    hasImageTab: false,
  });
}

export function createTestManifest(children, options) {
  return readManifest(createTestManifestBytes(children, options));
}
