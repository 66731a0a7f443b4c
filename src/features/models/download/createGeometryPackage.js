import {findFinestUsefulLevel} from 'dryfit-functions/shared/detailLevels';
import {writeGeometryPackage} from 'dryfit-functions/shared/geometryPackage';
import {decodeGeometry} from 'dryfit-functions/shared/geometryTransfer';
import {groupBy, sumBy} from 'es-toolkit';
import {countTrianglesAtLevel, findEntryAtLevel} from './DetailTable';

// A package is copied and hashed in one task each, so their size is limited.
const MAX_PACKAGE_TEXT_LENGTH = 3_000_000;

function groupByPart(entries) {
  return Object.values(groupBy(entries, entry => entry.geometryIndex));
}

/** Returns the entries of each package. A part's levels stay in one, however large. */
export function splitEntries(entries) {
  const packages = [];
  let packageLength = Infinity;
  for (const levels of groupByPart(entries)) {
    const partLength = sumBy(levels, entry => entry.geometry?.text.length ?? 0);
    if (packageLength + partLength > MAX_PACKAGE_TEXT_LENGTH) {
      packages.push([]);
      packageLength = 0;
    }
    packages.at(-1).push(...levels);
    packageLength += partLength;
  }
  return packages;
}

/** Drops the levels that the studios which arrived meanwhile have ruled out. */
export function listUsefulEntries(entries, table) {
  const entryLists = groupByPart(entries);
  const indices = entryLists.map(([entry]) => entry.geometryIndex);
  const finestLevel = findFinestUsefulLevel(
    level =>
      sumBy(
        entryLists,
        list =>
          countTrianglesAtLevel(list, level) *
          table.instanceCounts[list[0].geometryIndex],
      ),
    table.getBudget(indices).triangleAllowances,
  );
  return entryLists.flatMap(list =>
    list.slice(list.indexOf(findEntryAtLevel(list, finestLevel))),
  );
}

/** A generator for runInSlices that decodes a response's entries to a package. */
export function* createGeometryPackage(entries) {
  const decodedEntries = [];
  for (const {geometry, ...entry} of entries) {
    decodedEntries.push({
      ...entry,
      geometry: geometry && (yield* decodeGeometry(geometry)),
    });
  }
  // Copying a large part fills a slice, so it shares no task with the file write.
  yield;
  const bytes = writeGeometryPackage(decodedEntries);
  yield;
  return bytes;
}
