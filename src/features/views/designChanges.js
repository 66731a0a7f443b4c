import {difference, sumBy, uniq} from 'es-toolkit';

import {listUnknownMateKeys} from '../../engine/kinematics';
import {evaluateMeasurement} from '../inspection';
import {getModelLabel, selectModel} from '../models';
import {formatCount} from '../preferences';

function listStatePartIds(viewState) {
  const {partTransforms, fixedPartIds, hiddenPartIds, cadHiddenPartIds} =
    viewState;
  return [
    ...Object.keys(partTransforms),
    ...fixedPartIds,
    ...difference(hiddenPartIds, cadHiddenPartIds),
  ];
}

/** The ids of the parts and assemblies of `model` that are measured, moved, fixed or hidden. */
export function listReferencedPartIds(model, measurements) {
  const measuredIds = measurements
    .filter(({modelId}) => modelId === model.id)
    .flatMap(({features}) => features.map(({partId}) => partId));
  return uniq([...measuredIds, ...listStatePartIds(model.viewState)]);
}

// A part that the view merely shows has no stored id, so only the count reveals it.
function findRemovedParts(model, outdatedMeasurements, partTree) {
  const partIds = listReferencedPartIds(model, outdatedMeasurements).filter(
    partId => !partTree.getNode(partId),
  );
  return {
    names: partIds.map(partId => model.partNames[partId]),
    count: partIds.length || Math.max(0, model.partCount - partTree.partCount),
  };
}

function describeRemovals(removals) {
  const count = sumBy(removals, removal => removal.count);
  const name = removals.flatMap(({names}) => names).find(Boolean);
  const others =
    count > 1 ? ` and ${formatCount(count - 1, 'other part')}` : '';
  const subject = name ? name + others : formatCount(count, 'part');
  return (
    count > 0 &&
    `${subject} ${count === 1 ? 'was' : 'were'} removed in Onshape after this view was saved.`
  );
}

/** Returns a sentence for each reason why `view` cannot be restored whole. */
export function listDesignChanges(view) {
  return (_dispatch, getState, {modelRegistry}) => {
    const getAssets = modelId => modelRegistry.getAssets(modelId);
    const absentModels = view.models.filter(
      ({id}) => !selectModel(getState(), id),
    );
    // A measurement follows a renamed part, so only an outdated one can have lost it.
    const outdatedMeasurements = view.measurements.filter(
      measurement =>
        evaluateMeasurement(measurement, getAssets(measurement.modelId))
          .status === 'outdated',
    );
    const loadedModels = difference(view.models, absentModels).filter(({id}) =>
      getAssets(id),
    );
    const unknownMateCount = loadedModels.flatMap(({id, viewState}) =>
      listUnknownMateKeys(getAssets(id).manifest, viewState.mateValues),
    ).length;
    const removals = loadedModels.map(model =>
      findRemovedParts(
        model,
        outdatedMeasurements,
        getAssets(model.id).partTree,
      ),
    );
    const outdatedCount = outdatedMeasurements.length;
    return [
      ...absentModels.map(
        ({elementRef}) =>
          `${getModelLabel(elementRef)} is no longer in this space.`,
      ),
      describeRemovals(removals),
      unknownMateCount > 0 &&
        `The pose differs, because ${formatCount(unknownMateCount, 'mate')} ${unknownMateCount === 1 ? 'was' : 'were'} removed or changed in Onshape.`,
      outdatedCount > 0 &&
        `${formatCount(outdatedCount, 'measurement')} no longer ${outdatedCount === 1 ? 'matches' : 'match'} the design.`,
    ].filter(Boolean);
  };
}
