import {createSelector} from '@reduxjs/toolkit';
import {groupBy, mapValues} from 'es-toolkit';

import {selectShareableMeasurements} from '../../inspection';
import {selectSelection} from '../../models';
import {selectRemoteSelections} from '../state/sessionSlice';

/** This user's `{selection, measurements}`, as `createAnnotationMessage` takes them. */
export const selectOwnAnnotations = createSelector(
  [selectSelection, selectShareableMeasurements],
  (selection, measurements) => ({
    selection: selection && {
      modelId: selection.modelId,
      partIds: selection.partIds,
    },
    measurements,
  }),
);

/** The ModelEffects, by model id, that tint each other participant's selection. */
export const selectRemoteSelectionEffects = createSelector(
  [selectRemoteSelections],
  selections =>
    mapValues(
      groupBy(selections, ({modelId}) => modelId),
      modelSelections => ({
        tints: modelSelections.map(({participant, partIds}) => ({
          color: participant.color,
          partIds,
        })),
      }),
    ),
);
