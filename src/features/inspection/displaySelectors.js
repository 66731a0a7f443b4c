import {createSelector} from '@reduxjs/toolkit';
import {selectActiveModel, selectModels} from '../models';
import {CHANGE_KINDS} from './compare/comparison';
import {
  selectComparison,
  selectFitScope,
  selectXrayOverrides,
} from './inspectionSlice';

const UNCHANGED_TINT = {color: '#C4C4C4', partIndices: null};

const selectOverlay = state => selectComparison(state)?.overlay ?? null;

function applyOverlay(models, overlay) {
  const leader = models.find(({id}) => id === overlay?.leaderId);
  return models.map(model =>
    leader && model.id === overlay.followerId
      ? {
          ...model,
          placement: leader.placement,
          viewState: {
            ...model.viewState,
            explode: leader.viewState.explode,
            explodeStyle: leader.viewState.explodeStyle,
            mateValues: leader.viewState.mateValues,
            fixedPartIds: leader.viewState.fixedPartIds,
            section: leader.viewState.section,
          },
        }
      : model,
  );
}

/** The open models as drawn: with Compare's overlay and a guest's own X-ray. */
export const selectDisplayedModels = createSelector(
  [selectModels, selectOverlay, selectXrayOverrides],
  (models, overlay, xrayOverrides) =>
    applyOverlay(models, overlay).map(model => {
      const isXray = xrayOverrides[model.id] ?? model.viewState.isXray;
      return isXray === model.viewState.isXray
        ? model
        : {...model, viewState: {...model.viewState, isXray}};
    }),
);

export const selectDisplayedModel = (state, modelId) =>
  selectDisplayedModels(state).find(({id}) => id === modelId) ?? null;

export const selectDisplayedActiveModel = state =>
  selectDisplayedModel(state, selectActiveModel(state)?.id);

/**
 * The id of the model whose placement, explode, pose and section `modelId` is drawn with,
 * and which therefore takes its edits of them. Outside an overlay it is `modelId`.
 */
export function selectLeaderId(state, modelId) {
  const overlay = selectOverlay(state);
  return overlay?.followerId === modelId ? overlay.leaderId : modelId;
}

function listChangeTints(changes, indexField) {
  return Object.entries(CHANGE_KINDS).map(([kind, {color}]) => ({
    color,
    partIndices: changes
      .filter(change => change.kind === kind && change[indexField] >= 0)
      .map(change => change[indexField]),
  }));
}

/**
 * Compare's ModelEffects by model id. In an overlay, the previous model shows
 * only its changed parts, translucently. They pause during Fit check, which has
 * its own meaning for red.
 */
export const selectComparisonEffects = createSelector(
  [selectComparison, selectFitScope],
  (comparison, fitScope) => {
    if (!comparison?.changes || fitScope) {
      return {};
    }
    const {previousModelId, nextModelId, overlay, changes} = comparison;
    const previousTints = listChangeTints(changes, 'previousIndex');
    const overlayEffect = overlay && {
      isXray: true,
      isolatedPartIndices: previousTints.flatMap(tint => tint.partIndices),
    };
    return {
      [previousModelId]: {
        tints: [UNCHANGED_TINT, ...previousTints],
        ...overlayEffect,
      },
      [nextModelId]: {
        tints: [UNCHANGED_TINT, ...listChangeTints(changes, 'nextIndex')],
      },
    };
  },
);
