import {createSelector} from '@reduxjs/toolkit';
import {xor} from 'es-toolkit';
import {selectDisplayedModels} from '../displaySelectors';
import {selectFitScope} from '../inspectionSlice';

const NO_TRANSFORMS = {};

function isRearranged({viewState}) {
  const {explode, partTransforms, hiddenPartIds, cadHiddenPartIds} = viewState;
  return (
    explode > 0 ||
    Object.keys(partTransforms).length > 0 ||
    xor(hiddenPartIds, cadHiddenPartIds).length > 0
  );
}

/** Whether the user has exploded a model, or moved, hidden or shown any of its parts. */
export const selectIsAnyModelRearranged = createSelector(
  [selectDisplayedModels],
  models => models.some(isRearranged),
);

function getCheckedViewState(viewState, scope) {
  const assembledState = scope === 'whole' && {
    explode: 0,
    partTransforms: NO_TRANSFORMS,
    hiddenPartIds: viewState.cadHiddenPartIds,
  };
  return {...viewState, ...assembledState, section: null};
}

/** As selectDisplayedModels. While Fit check is open, each is drawn as it is checked. */
export const selectDrawnModels = createSelector(
  [selectDisplayedModels, selectFitScope],
  (models, scope) =>
    scope
      ? models.map(model => ({
          ...model,
          viewState: getCheckedViewState(model.viewState, scope),
        }))
      : models,
);
