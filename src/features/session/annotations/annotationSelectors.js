import {createSelector} from '@reduxjs/toolkit';
import {groupBy, mapValues} from 'es-toolkit';

import {selectShareableMeasurements} from '../../inspection';
import {selectSelection} from '../../models';
import {selectIsShowingSession} from '../state/layoutSelectors';
import {
  selectIsSecondHostPhone,
  selectMembership,
  selectRemoteSelections,
} from '../state/sessionSlice';

const NO_ANNOTATIONS = {selection: null, measurements: []};

/** A host's two phones have one document, which the hosting one writes. */
export const selectCanPublishAnnotations = state =>
  Boolean(selectMembership(state)) && !selectIsSecondHostPhone(state);

const selectAnnotations = createSelector(
  [selectSelection, selectShareableMeasurements],
  (selection, measurements) => ({
    selection: selection && {
      modelId: selection.modelId,
      partIds: selection.partIds,
    },
    measurements,
  }),
);

/**
 * This user's `{selection, measurements}`, as `createAnnotationMessage` takes them.
 * Empty while the open models are not the session's.
 */
export const selectOwnAnnotations = state =>
  selectIsShowingSession(state) ? selectAnnotations(state) : NO_ANNOTATIONS;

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
