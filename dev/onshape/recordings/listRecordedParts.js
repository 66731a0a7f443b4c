import {Matrix4} from 'three';

export function getRecordedConfiguration(reference) {
  return reference.fullConfiguration || 'default';
}

function getReferenceKey(reference) {
  return JSON.stringify([
    reference.documentId,
    reference.documentMicroversion,
    reference.elementId,
    getRecordedConfiguration(reference),
    reference.partId,
  ]);
}

function isResolvablePart(instance) {
  const {type, documentId, documentMicroversion, elementId, partId} = instance;
  return (
    type === 'Part' && documentId && documentMicroversion && elementId && partId
  );
}

/**
 * Returns `{instance, bodyType, connectors, placements}` for each distinct part
 * of an assembly definition. `connectors` are the coordinate systems of its
 * mates, in its own frame. A placement is `{transform, isVisible}`.
 */
export function listRecordedParts({rootAssembly, subAssemblies, parts}) {
  const assemblies = [rootAssembly, ...(subAssemblies ?? [])];
  const instanceMapsByKey = new Map(
    assemblies.map(assembly => [
      getReferenceKey(assembly),
      new Map(assembly.instances?.map(instance => [instance.id, instance])),
    ]),
  );
  const bodyTypesByKey = new Map(
    parts?.map(part => [getReferenceKey(part), part.bodyType]),
  );
  const partsByKey = new Map(
    assemblies
      .flatMap(assembly => assembly.instances ?? [])
      .filter(isResolvablePart)
      .map(instance => {
        const key = getReferenceKey(instance);
        const bodyType = bodyTypesByKey.get(key) ?? 'solid';
        return [key, {instance, bodyType, connectors: [], placements: []}];
      }),
  );

  /** Returns the part at `path` below `parent`, unless it is suppressed. */
  function findPart(parent, [instanceId, ...remainingPath]) {
    const instance = instanceMapsByKey
      .get(getReferenceKey(parent))
      ?.get(instanceId);
    if (!instance || instance.suppressed) {
      return undefined;
    }
    return remainingPath.length > 0
      ? findPart(instance, remainingPath)
      : partsByKey.get(getReferenceKey(instance));
  }

  for (const {path, transform, hidden} of rootAssembly.occurrences ?? []) {
    findPart(rootAssembly, path)?.placements.push({
      transform: new Matrix4().set(...transform),
      isVisible: !hidden,
    });
  }
  for (const assembly of assemblies) {
    const entities = (assembly.features ?? [])
      .flatMap(feature => feature.featureData?.matedEntities ?? [])
      .filter(entity => entity.matedOccurrence && entity.matedCS);
    for (const {matedOccurrence, matedCS} of entities) {
      findPart(assembly, matedOccurrence)?.connectors.push(matedCS);
    }
  }
  return [...partsByKey.values()];
}
