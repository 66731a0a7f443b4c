import {compareModels} from '../../../engine/inspection';
import {processEach} from '../../../engine/model';
import {CHANGE_KINDS} from './comparison';

const NODES_PER_STEP = 1000;
const ROWS_PER_STEP = 100;

function* addRepeatedNames({partTree}, repeatedNames) {
  yield* partTree.prepareNodes();
  const nodes = partTree.getNodes();
  const names = new Set();
  yield* processEach(nodes.length, NODES_PER_STEP, index => {
    const {name, kind} = nodes[index];
    if (kind === 'part') {
      (names.has(name) ? repeatedNames : names).add(name);
    }
  });
}

/**
 * A generator that returns the PartChanges between two ModelAssets in the order of
 * CHANGE_KINDS, each with its `partId` and `name`. An uncertain one has the kind
 * 'uncompared'. `options` are those of compareModels.
 */
export function* listChangeRows(previous, next, options) {
  const changes = yield* compareModels(previous, next, options);
  const repeatedNames = new Set();
  yield* addRepeatedNames(previous, repeatedNames);
  yield* addRepeatedNames(next, repeatedNames);

  const rows = [];
  yield* processEach(changes.length, ROWS_PER_STEP, index => {
    const change = changes[index];
    const [{partTree}, partIndex] =
      change.kind === 'removed'
        ? [previous, change.previousIndex]
        : [next, change.nextIndex];
    const partId = partTree.getPartId(partIndex);
    const {name, instanceNumber} = partTree.getNode(partId);
    rows.push({
      ...change,
      kind: change.uncertainty ? 'uncompared' : change.kind,
      partId,
      name:
        instanceNumber && repeatedNames.has(name)
          ? `${name} <${instanceNumber}>`
          : name,
    });
  });
  return Object.keys(CHANGE_KINDS).flatMap(kind =>
    rows.filter(row => row.kind === kind),
  );
}
