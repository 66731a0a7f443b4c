import {memoize, uniqBy} from 'es-toolkit';
// The whole of three.js would slow the function's cold start.
import {Matrix4} from 'three/src/math/Matrix4.js';
import {NO_MATES} from '../../../shared/mateFormat.js';
import {groupOccurrences} from './groupOccurrences.js';
import {linkPatternCopies} from './linkPatternCopies.js';
import {ROOT_OCCURRENCE_ID, joinIds} from './occurrenceIds.js';
import {parseFeatures} from './parseFeatures.js';

/*
 * A link is `{ids, mate}`: two occurrences, and the movable mate between them or
 * null if they are rigid.
 */

function createConnectorMatrix({xAxis, yAxis, zAxis, origin}) {
  const columns = [xAxis, 0, yAxis, 0, zAxis, 0, origin, 1];
  return new Matrix4().fromArray(columns.flat());
}

function createLinks(
  {paths, isGroup, motion},
  ownerId,
  {childIdsById, getMatrix},
) {
  const listSubtree = id => [id, ...childIdsById.get(id).flatMap(listSubtree)];
  // A group holds everything inside a subassembly that is its member.
  const ids = paths
    .map(path => joinIds(ownerId, path))
    .filter(id => childIdsById.has(id))
    .flatMap(id => (isGroup ? listSubtree(id) : id));
  if (!motion || ids.length < 2) {
    return ids.slice(1).map(id => ({ids: [ids[0], id], mate: null}));
  }
  const {featureId, connectors, ...fields} = motion;
  const frames = connectors.map((connector, index) =>
    getMatrix(ids[index]).multiply(createConnectorMatrix(connector)),
  );
  const id = joinIds(ownerId, [featureId]);
  return [{ids, mate: {...fields, id, ownerId, frames, seedMateId: null}}];
}

/**
 * Holds the occurrence of each mate with one entity rigid with the assembly `ownerId`.
 * One that `links` already connect to it needs no hold, which would only freeze them.
 */
function listHoldingLinks(mates, links, {ownerId, childIdsById}) {
  const heldIds = mates
    .filter(({isHeld, paths}) => isHeld && paths.length === 1)
    .map(({paths}) => joinIds(ownerId, paths[0]))
    .filter(id => childIdsById.has(id));
  if (heldIds.length === 0) {
    return [];
  }
  const getPiece = groupOccurrences(links, ownerId);
  return uniqBy([ownerId, ...heldIds], id => getPiece(id).key)
    .slice(1)
    .map(id => ({ids: [ownerId, id], mate: null}));
}

/** Returns the `{links, relations, heldNames}` of every assembly occurrence. */
function expandFeatures({rootAssembly, occurrencesById, findAssembly}) {
  const getFeatures = memoize(parseFeatures);
  // It has an entry for each unsuppressed occurrence.
  const childIdsById = new Map([[ROOT_OCCURRENCE_ID, []]]);
  const relations = [];

  function getMatrix(id) {
    if (id === ROOT_OCCURRENCE_ID) {
      return new Matrix4();
    }
    return childIdsById.has(id)
      ? new Matrix4(...occurrencesById.get(id).transform)
      : null;
  }

  function expandInstance(instance, ownerId) {
    const id = joinIds(ownerId, [instance.id]);
    if (instance.suppressed || !occurrencesById.has(id)) {
      return [];
    }
    childIdsById.set(id, []);
    childIdsById.get(ownerId).push(id);
    const assembly = instance.type === 'Assembly' && findAssembly(instance);
    const links = assembly ? expandAssembly(assembly, id) : [];
    return ownerId === ROOT_OCCURRENCE_ID && occurrencesById.get(id).fixed
      ? [...links, {ids: [ownerId, id], mate: null}]
      : links;
  }

  function expandAssembly(assembly, ownerId) {
    const innerLinks = assembly.instances.flatMap(instance =>
      expandInstance(instance, ownerId),
    );
    const features = getFeatures(assembly);
    const ownLinks = features.mates.flatMap(mate =>
      createLinks(mate, ownerId, {childIdsById, getMatrix}),
    );
    for (const {name, type, ratio, mates} of features.relations) {
      const mateIds = mates.map(({occurrence, featureId}) =>
        joinIds(ownerId, [...occurrence, featureId]),
      );
      relations.push({name, type, ratio, mateIds});
    }
    const links = linkPatternCopies([...ownLinks, ...innerLinks], {
      patterns: features.patterns,
      ownerId,
      getMatrix,
    });
    return links.concat(
      listHoldingLinks(features.mates, links, {ownerId, childIdsById}),
    );
  }

  const links = expandAssembly(rootAssembly, ROOT_OCCURRENCE_ID);
  const heldNames = [...getFeatures.cache.values()]
    .flatMap(features => [...features.mates, ...features.relations])
    .filter(feature => feature.isHeld)
    .map(feature => feature.name);
  return {links, relations, heldNames};
}

/** Numbers the nodes in preorder, and then any other occurrence when first seen. */
function createIndexLookup(rootChildren) {
  const indicesById = new Map();
  function getIndex(id) {
    if (!indicesById.has(id)) {
      indicesById.set(id, indicesById.size);
    }
    return indicesById.get(id);
  }
  function visitNode(id, children = []) {
    getIndex(id);
    for (const child of children) {
      visitNode(joinIds(id, [child.instanceId]), child.children);
    }
  }
  visitNode(ROOT_OCCURRENCE_ID, rootChildren);
  return getIndex;
}

/**
 * Returns the MateData of a parsed `definition`, which is `{rootAssembly,
 * occurrencesById, findAssembly}`. `rootChildren` are the manifest's nodes.
 */
export function parseMates(definition, rootChildren) {
  const {links, relations, heldNames} = expandFeatures(definition);
  const movableLinks = links.filter(link => link.mate);
  if (movableLinks.length === 0) {
    return {...NO_MATES, heldNames};
  }
  const getIndex = createIndexLookup(rootChildren);
  return {
    rigidPairs: links.flatMap(({ids, mate}) => (mate ? [] : ids.map(getIndex))),
    mates: movableLinks.map(({ids, mate: {frames, ...fields}}) => ({
      ...fields,
      occurrenceIndices: ids.map(getIndex),
    })),
    frames: movableLinks.flatMap(({mate}) =>
      mate.frames.flatMap(frame => frame.elements),
    ),
    relations,
    fixedIndices: [...definition.occurrencesById]
      .filter(([, {fixed, path}]) => fixed && path.length > 1)
      .map(([id]) => getIndex(id)),
    heldNames,
  };
}
