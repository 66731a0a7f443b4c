import {MAX_REQUEST_PART_COUNT} from 'dryfit-functions/shared/limits';
import {chunk, maxBy, minBy, sumBy} from 'es-toolkit';
import {CONCURRENT_REQUEST_COUNT} from './runRequests';

// Halving a smaller request saves too little time for the CAD call it costs.
const MIN_HALVED_PART_COUNT = 4;

/** Returns one `{studioIndex, geometryIndices}` for each studio of the parts. */
export function groupByStudio(geometryIndices, sources) {
  const requestsByStudio = new Map();
  for (const geometryIndex of geometryIndices) {
    const {studioIndex} = sources[geometryIndex];
    if (!requestsByStudio.has(studioIndex)) {
      requestsByStudio.set(studioIndex, {studioIndex, geometryIndices: []});
    }
    requestsByStudio.get(studioIndex).geometryIndices.push(geometryIndex);
  }
  return [...requestsByStudio.values()];
}

function countParts(request) {
  return request.geometryIndices.length;
}

function splitRequest(request, pieceCount) {
  return chunk(
    request.geometryIndices,
    Math.ceil(countParts(request) / pieceCount),
  ).map(geometryIndices => ({...request, geometryIndices}));
}

/** Halves the largest request while a connection would be idle. */
function fillConnections(requests) {
  const largest = maxBy(requests, countParts);
  if (
    requests.length >= CONCURRENT_REQUEST_COUNT ||
    countParts(largest) < MIN_HALVED_PART_COUNT
  ) {
    return requests;
  }
  return fillConnections(
    requests.flatMap(request =>
      request === largest ? splitRequest(request, 2) : request,
    ),
  );
}

/**
 * Returns the getGeometry requests for `geometryIndices`, in the order to send
 * them. No size is known before an export, so counts stand in for it:
 * - one request with the fewest parts leads, so that something appears early;
 * - requests with many parts follow, because they take longest;
 * - standard content and repeated parts, mostly fasteners, come last.
 */
export function planRequests(
  geometryIndices,
  {sources, studios, instanceCounts, isFirstDownload},
) {
  if (geometryIndices.length === 0) {
    return [];
  }
  const batches = groupByStudio(geometryIndices, sources).flatMap(request =>
    splitRequest(
      request,
      Math.ceil(countParts(request) / MAX_REQUEST_PART_COUNT),
    ),
  );
  const isStandard = request =>
    Boolean(studios[request.studioIndex].isStandardContent);
  const countInstances = request =>
    sumBy(request.geometryIndices, index => instanceCounts[index]);
  const requests = (isFirstDownload ? fillConnections(batches) : batches).sort(
    (a, b) =>
      isStandard(a) - isStandard(b) ||
      countParts(b) - countParts(a) ||
      countInstances(a) - countInstances(b) ||
      a.geometryIndices[0] - b.geometryIndices[0],
  );
  const leader =
    minBy(
      requests.filter(request => !isStandard(request)),
      countParts,
    ) ?? requests[0];
  return [leader, ...requests.filter(request => request !== leader)];
}
