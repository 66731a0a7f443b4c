function createNotes(kind, names) {
  const countsByName = new Map();
  for (const name of names) {
    countsByName.set(name, (countsByName.get(name) ?? 0) + 1);
  }
  return Array.from(countsByName, ([partName, count]) => ({
    kind,
    partId: null,
    partName,
    count,
  }));
}

/** Returns a load note for each name of an instance that `manifest` leaves out. */
export function listManifestNotes({deletedPartNames, unresolvedInstanceNames}) {
  return [
    ...createNotes('deletedPart', deletedPartNames),
    ...createNotes('unresolvedInstance', unresolvedInstanceNames),
  ];
}
