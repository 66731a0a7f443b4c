import {findFinestUsefulLevel} from 'dryfit-functions/shared/detailLevels';
import {writeGeometryPackage} from 'dryfit-functions/shared/geometryPackage';
import {decodeGeometry} from 'dryfit-functions/shared/geometryTransfer';
import {groupBy, sumBy} from 'es-toolkit';
import {countTrianglesAtLevel, findEntryAtLevel} from './DetailTable';

/** Drops the levels that the studios which arrived meanwhile have ruled out. */
export function listUsefulEntries(entries, table) {
  const entryLists = Object.values(
    groupBy(entries, entry => entry.geometryIndex),
  );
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
  // Copying a large studio fills a slice, so it shares no task with the file write.
  yield;
  const bytes = writeGeometryPackage(decodedEntries);
  yield;
  return bytes;
}
