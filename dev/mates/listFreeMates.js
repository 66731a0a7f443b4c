function areConnected(mates, [start, end]) {
  const neighborsById = new Map();
  for (const {ends} of mates) {
    ends.forEach(({id}, side) => {
      const neighborIds = neighborsById.get(id) ?? [];
      neighborIds.push(ends[1 - side].id);
      neighborsById.set(id, neighborIds);
    });
  }
  const reachedIds = new Set([start.id]);
  for (const id of reachedIds) {
    neighborsById.get(id)?.forEach(neighborId => reachedIds.add(neighborId));
  }
  return reachedIds.has(end.id);
}

function hasTravel({mateLimits}) {
  const limits = Object.values(mateLimits ?? {});
  return limits.length < 2 || Math.max(...limits) > Math.min(...limits);
}

/** The movable mates that are in no loop and no relation, and so must be able to move. */
export function listFreeMates({mates, relations}) {
  const relatedIds = new Set(relations.flatMap(relation => relation.mateIds));
  return mates.filter(
    mate =>
      mate.freedoms.length > 0 &&
      hasTravel(mate) &&
      !relatedIds.has(mate.id) &&
      !areConnected(
        mates.filter(other => other !== mate),
        mate.ends,
      ),
  );
}
