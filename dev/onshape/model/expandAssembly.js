import {Matrix4} from 'three';
import {deriveInstanceId} from '../ids.js';
import {createTarget} from './elements.js';
import {listParts} from './listParts.js';

function resolveSource(state, parent, {library, elementName, configuration}) {
  const version = library
    ? state.linkedDocuments.get(library).versions.at(-1)
    : parent.version;
  const microversion = version?.microversion ?? parent.microversion;
  const element = microversion.document.design.elements.find(
    ({name}) => name === elementName,
  );
  return createTarget({microversion, element, configuration, version});
}

function getInstanceTransform({transform = new Matrix4()}, part) {
  const [x, y, z] = part?.shape.originMeters ?? [0, 0, 0];
  return new Matrix4().makeTranslation(-x, -y, -z).premultiply(transform);
}

function listInstances(state, target) {
  const countsByName = new Map();
  return target.element.defineInstances(target.values).map(definition => {
    const source = resolveSource(state, target, definition);
    const isAssembly = source.element.type === 'ASSEMBLY';
    // `part` stays undefined for an instance whose part has been deleted.
    const part = isAssembly
      ? undefined
      : listParts(source).find(({key}) => key === definition.partKey);
    const baseName =
      definition.name ??
      part?.name ??
      definition.partKey ??
      source.element.name;
    const number = (countsByName.get(baseName) ?? 0) + 1;
    countsByName.set(baseName, number);
    return {
      id: deriveInstanceId(target.element.name, baseName, number),
      name: `${baseName} <${number}>`,
      source,
      part,
      isAssembly,
      isFixed: definition.isFixed ?? false,
      isHidden: definition.isHidden ?? false,
      isSuppressed: definition.isSuppressed ?? false,
      transform: getInstanceTransform(definition, part),
    };
  });
}

/**
 * Expands an assembly target. `assemblies` lists the root and then each distinct
 * sub-assembly with its instances; `occurrences` lists every path through them,
 * with its transform relative to the root. An instance of a sub-assembly has its
 * entry of `assemblies` as `assembly`.
 */
export function expandAssembly(state, rootTarget) {
  const assemblies = new Map();
  const occurrences = [];

  function visitAssembly(target, parent) {
    const key = `${target.elementId}?${target.configuration}`;
    if (!assemblies.has(key)) {
      assemblies.set(key, {target, instances: listInstances(state, target)});
    }
    for (const instance of assemblies.get(key).instances) {
      const occurrence = {
        instance,
        path: [...parent.path, instance.id],
        transform: parent.transform.clone().multiply(instance.transform),
      };
      occurrences.push(occurrence);
      if (instance.isAssembly && !instance.isSuppressed) {
        instance.assembly = visitAssembly(instance.source, occurrence);
      }
    }
    return assemblies.get(key);
  }

  visitAssembly(rootTarget, {path: [], transform: new Matrix4()});
  return {assemblies: [...assemblies.values()], occurrences};
}
