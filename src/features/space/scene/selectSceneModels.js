import {createSelector} from '@reduxjs/toolkit';

import {
  selectComparisonEffects,
  selectDrawnModels,
  selectFitEffects,
} from '../../inspection';
import {selectHighlightEffects} from '../../models';
import {selectRemoteSelectionEffects} from '../../session';

/**
 * The `layout` and `effects` of each SceneModel. Every input after the first
 * gives ModelEffects by model id, and a later one's tints cover an earlier one's.
 */
export const selectSceneModels = createSelector(
  [
    selectDrawnModels,
    selectRemoteSelectionEffects,
    selectComparisonEffects,
    selectHighlightEffects,
    selectFitEffects,
  ],
  (models, ...effectSources) =>
    models
      .filter(({placement}) => placement.scale !== null)
      .map(({id, placement, viewState}) => ({
        layout: {id, ...placement, ...viewState},
        effects: effectSources.flatMap(
          effectsByModelId => effectsByModelId[id] ?? [],
        ),
      })),
);
