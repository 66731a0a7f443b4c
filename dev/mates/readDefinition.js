// The check's own reading of a definition. It shares no code with the app or the server.
import {Matrix4, Vector3} from 'three';

const CONNECTOR_FIELDS = ['origin', 'xAxis', 'yAxis', 'zAxis'];

const getAssemblyKey = assembly =>
  ['documentId', 'documentMicroversion', 'elementId', 'fullConfiguration']
    .map(field => assembly[field])
    .join();

function createConnectorMatrix({xAxis, yAxis, zAxis, origin}) {
  return new Matrix4()
    .makeBasis(...[xAxis, yAxis, zAxis].map(axis => new Vector3(...axis)))
    .setPosition(...origin);
}

/**
 * Returns `restMatrices`, a Map of each active occurrence's id to its transform, and the
 * `mates`, `groups` and `relations` of every assembly occurrence. A mate with two
 * active ends has them in `ends`, each `{id, connector}`. `copyIds` holds the instance
 * ids of pattern copies.
 */
export function readDefinition({rootAssembly, subAssemblies}) {
  const assemblies = new Map(
    subAssemblies?.map(assembly => [getAssemblyKey(assembly), assembly]),
  );
  const transforms = new Map(
    rootAssembly.occurrences.map(({path, transform}) => [
      path.join('.'),
      transform,
    ]),
  );
  const restMatrices = new Map([['', new Matrix4()]]);
  const result = {
    restMatrices,
    copyIds: new Set(),
    mates: [],
    groups: [],
    relations: [],
  };

  function readFeature({id, featureType, featureData: data}, ownerPath) {
    const getId = path => [...ownerPath, ...path].join('.');
    if (featureType === 'mate') {
      const ends = (data.matedEntities ?? [])
        .filter(({matedCS}) =>
          CONNECTOR_FIELDS.every(field => matedCS?.[field]),
        )
        .map(({matedOccurrence, matedCS}) => ({
          id: getId(matedOccurrence),
          connector: createConnectorMatrix(matedCS),
        }))
        .filter(end => restMatrices.has(end.id));
      if (ends.length === 2) {
        result.mates.push({...data, id: getId([id]), ownerPath, ends});
      }
    } else if (featureType === 'mateGroup') {
      const prefixes = (data.occurrences ?? []).map(
        item => `${getId(item.occurrence)}.`,
      );
      const ids = [...restMatrices.keys()].filter(memberId =>
        prefixes.some(prefix => `${memberId}.`.startsWith(prefix)),
      );
      result.groups.push({name: data.name, ids});
    } else if (featureType === 'mateRelation') {
      const mateIds = (data.mates ?? []).map(({occurrence, featureId}) =>
        getId([...(occurrence ?? []), featureId]),
      );
      result.relations.push({...data, mateIds});
    }
  }

  function readAssembly({instances, features, patterns}, ownerPath) {
    patterns
      ?.flatMap(pattern => Object.values(pattern.seedToPatternInstances).flat())
      .forEach(id => result.copyIds.add(id));
    for (const instance of instances ?? []) {
      const path = [...ownerPath, instance.id];
      const transform = transforms.get(path.join('.'));
      if (transform && !instance.suppressed) {
        restMatrices.set(path.join('.'), new Matrix4(...transform));
        const assembly = assemblies.get(getAssemblyKey(instance));
        readAssembly(
          instance.type === 'Assembly' ? (assembly ?? {}) : {},
          path,
        );
      }
    }
    features
      ?.filter(feature => !feature.suppressed && feature.featureData)
      .forEach(feature => readFeature(feature, ownerPath));
  }

  readAssembly(rootAssembly, []);
  const fixedIds = rootAssembly.occurrences
    .filter(({fixed, path}) => fixed && path.length === 1)
    .map(({path}) => path[0]);
  result.groups.push({name: 'Fixed', ids: ['', ...fixedIds]});
  return result;
}
