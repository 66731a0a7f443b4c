import {maxBy, minBy, partition} from 'es-toolkit';
import {groupOccurrences} from './groupOccurrences.js';
import {isWithin, joinIds} from './occurrenceIds.js';

/**
 * The definition does not name the part that carries a pattern's direction or axis.
 * It is taken to be the largest rigid body that a seed is mated to, in the largest
 * piece that remains of the assembly without the seeds.
 */
function listSupportLinks(links, ownerId, findSeed) {
  const outerLinks = links.filter(link => !link.ids.some(findSeed));
  const getPiece = groupOccurrences(outerLinks, ownerId);
  const getBody = groupOccurrences(
    outerLinks.filter(link => !link.mate),
    ownerId,
  );
  const neighbors = links
    .filter(link => link.ids.filter(findSeed).length === 1)
    .map(link => {
      const id = link.ids.find(linkedId => !findSeed(linkedId));
      return {link, piece: getPiece(id), body: getBody(id)};
    });
  const pieceKey = maxBy(neighbors, ({piece}) => piece.size)?.piece.key;
  const support = maxBy(
    neighbors.filter(({piece}) => piece.key === pieceKey),
    ({body}) => body.size,
  );
  return neighbors
    .filter(({body}) => body.key === support.body.key)
    .map(({link}) => link);
}

function findMatchingCopy(seed, {matrix}) {
  return minBy(seed.copies, copy =>
    Math.hypot(
      ...copy.matrix.elements.map(
        (value, index) => value - matrix.elements[index],
      ),
    ),
  );
}

function copyLink({ids, mate}, seed, copy, findSeed) {
  return {
    ids: ids.map(id => {
      const linkedSeed = findSeed(id);
      if (!linkedSeed) {
        return id;
      }
      const linkedCopy =
        linkedSeed === seed ? copy : findMatchingCopy(linkedSeed, copy);
      return linkedCopy.id + id.slice(linkedSeed.id.length);
    }),
    mate: mate && {
      ...mate,
      id: `${mate.id}@${copy.instanceId}`,
      frames: mate.frames.map(frame => frame.clone().premultiply(copy.matrix)),
      seedMateId: mate.id,
    },
  };
}

/** Makes each mate inside a copied subassembly follow the same mate of its seed. */
function markInnerCopy(link, copies) {
  const {mate} = link;
  const copy = mate && copies.find(({id}) => isWithin(mate.ownerId, id));
  if (!copy) {
    return link;
  }
  const seedMateId = copy.seedId + mate.id.slice(copy.id.length);
  return {...link, mate: {...mate, seedMateId}};
}

function applyPattern(links, seeds, ownerId) {
  const findSeed = id => seeds.find(seed => isWithin(id, seed.id));
  const linksAmongSeeds = links.filter(
    ({ids}) => ids.every(findSeed) && findSeed(ids[0]) !== findSeed(ids[1]),
  );
  const copiedLinks = [
    ...listSupportLinks(links, ownerId, findSeed),
    ...linksAmongSeeds,
  ].flatMap(link => {
    const seed = findSeed(link.ids.find(findSeed));
    return seed.copies.map(copy => copyLink(link, seed, copy, findSeed));
  });
  const copies = seeds.flatMap(seed => seed.copies);
  return [...links.map(link => markInnerCopy(link, copies)), ...copiedLinks];
}

function listSeeds(pattern, ownerId, getMatrix) {
  return Object.entries(pattern).flatMap(([seedInstanceId, instanceIds]) => {
    const seedId = joinIds(ownerId, [seedInstanceId]);
    const inverseSeedMatrix = getMatrix(seedId)?.invert();
    const copies = instanceIds.flatMap(instanceId => {
      const id = joinIds(ownerId, [instanceId]);
      const matrix =
        inverseSeedMatrix && getMatrix(id)?.multiply(inverseSeedMatrix);
      return matrix ? {id, instanceId, seedId, matrix} : [];
    });
    return copies.length > 0 ? {id: seedId, copies} : [];
  });
}

/** Puts a pattern of copies after the pattern that makes them. */
function sortPatterns(patterns) {
  const copyIds = new Set(patterns.flatMap(Object.values).flat());
  const [dependentPatterns, readyPatterns] = partition(patterns, pattern =>
    Object.keys(pattern).some(seedId => copyIds.has(seedId)),
  );
  return readyPatterns.length === 0
    ? []
    : [...readyPatterns, ...sortPatterns(dependentPatterns)];
}

/**
 * Onshape gives a pattern's copies no mates. Returns `links`, those of the assembly
 * `ownerId` and below, with each copy attached as its seed is, at its own position.
 */
export function linkPatternCopies(links, {patterns, ownerId, getMatrix}) {
  return sortPatterns(patterns).reduce(
    (previousLinks, pattern) =>
      applyPattern(
        previousLinks,
        listSeeds(pattern, ownerId, getMatrix),
        ownerId,
      ),
    links,
  );
}
