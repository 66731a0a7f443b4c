import {processEach} from '../../engine/model';
import {createMatcher, foldText, parseSearchTerms} from '../../search';
import {groupParts} from './groupParts';

const NODES_PER_STEP = 500;

/**
 * A generator for runInSlices that prepares `partTree` for `searchStructure`.
 * A repeated name is labelled with its instance number, as in Onshape.
 */
export function* createStructureIndex(partTree) {
  yield* partTree.prepareNodes();
  const nodes = partTree.getNodes();
  const countsByName = new Map();
  yield* processEach(nodes.length, NODES_PER_STEP, index => {
    const {name} = nodes[index];
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  });
  const labels = [];
  const foldedTexts = [];
  yield* processEach(nodes.length, NODES_PER_STEP, index => {
    const {name, instanceNumber} = nodes[index];
    const isNumbered = instanceNumber && countsByName.get(name) > 1;
    labels.push(isNumbered ? `${name} <${instanceNumber}>` : name);
    foldedTexts.push(foldText(name));
  });
  const groups = yield* groupParts(partTree);
  return {partTree, nodes, labels, foldedTexts, groups, partNumbers: []};
}

function findMatches({nodes, labels, foldedTexts}, searchText, terms) {
  const isMatch = createMatcher(terms);
  // An instance number needs its bracket, or "M3 12" would find "M3x8 <12>".
  const hasBracket = /[<>]/.test(searchText);
  const getSearchedText = index =>
    hasBracket
      ? foldedTexts[index] + labels[index].slice(nodes[index].name.length)
      : foldedTexts[index];
  const matchFlags = new Uint8Array(nodes.length);
  const ancestorFlags = new Uint8Array(nodes.length);
  const matchedIds = [];
  let matchedPartCount = 0;
  let countedPartEnd = 0;
  for (let index = 0; index < nodes.length; index++) {
    if (terms.length === 0 || !isMatch(getSearchedText(index))) {
      continue;
    }
    const {id, parentIndex, partStart, partEnd} = nodes[index];
    matchFlags[index] = 1;
    if (partStart >= countedPartEnd) {
      matchedIds.push(id);
      matchedPartCount += partEnd - partStart;
      countedPartEnd = partEnd;
    }
    let ancestorIndex = parentIndex;
    while (ancestorIndex >= 0 && ancestorFlags[ancestorIndex] === 0) {
      ancestorFlags[ancestorIndex] = 1;
      ancestorIndex = nodes[ancestorIndex].parentIndex;
    }
  }
  return {matchFlags, ancestorFlags, matchedIds, matchedPartCount};
}

/**
 * Lists the nodes that the tree shows. Without `searchText` the root is expanded.
 * With it, only matches and their expanded ancestors remain, and a match can be
 * opened to show all that it holds. `expansionById` holds the user's overrides.
 * `matchedPartCount` includes the parts of matching assemblies.
 */
export function searchStructure(
  structureIndex,
  searchText,
  expansionById = new Map(),
) {
  const {nodes} = structureIndex;
  const terms = parseSearchTerms(searchText);
  const isFiltered = terms.length > 0;
  const {matchFlags, ancestorFlags, matchedIds, matchedPartCount} = findMatches(
    structureIndex,
    searchText,
    terms,
  );
  const expandedFlags = new Uint8Array(nodes.length);
  const visibleNodes = [];
  for (let index = 0; index < nodes.length; index++) {
    const node = nodes[index];
    const isRoot = index === 0;
    if (!isRoot && expandedFlags[node.parentIndex] === 0) {
      continue;
    }
    const needsMatch = isRoot
      ? isFiltered
      : ancestorFlags[node.parentIndex] === 1;
    if (needsMatch && matchFlags[index] === 0 && ancestorFlags[index] === 0) {
      continue;
    }

    visibleNodes.push(node);
    if (node.kind === 'assembly') {
      const isExpandedByDefault = isFiltered
        ? ancestorFlags[index] === 1
        : isRoot;
      expandedFlags[index] = Number(
        expansionById.get(node.id) ?? isExpandedByDefault,
      );
    }
  }
  return {
    visibleNodes,
    expandedFlags,
    terms,
    isFiltered,
    matchedPartCount,
    listMatchedIds: () => matchedIds,
  };
}
