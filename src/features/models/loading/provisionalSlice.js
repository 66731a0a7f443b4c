import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

import {placedAtPin, placementChanged} from '../state/layoutsSlice';

const vectorSchema = z.object({x: z.number(), y: z.number(), z: z.number()});

/**
 * The values of a placement that were derived from a partial model. A value
 * follows the model's growth only while the placement still holds it. The record
 * is stored, because a download can end after a restart.
 *
 * @typedef {object} ProvisionalPlacement
 * @property {?number} scale The automatic scale; null once the user chooses one.
 * @property {?object} pivotPoint
 * @property {?object} offset Where the model was put down.
 * @property {boolean} isAdjacent Whether `placeBesideOthers` put it there.
 * @property {boolean} isScaleNew Whether the scale was set while parts were missing.
 * @property {boolean} isOversize Whether the loaded parts exceed 5 m.
 */
const provisionalPlacementSchema = z.object({
  scale: z.number().nullable(),
  pivotPoint: vectorSchema.nullable(),
  offset: vectorSchema.nullable(),
  isAdjacent: z.boolean(),
  isScaleNew: z.boolean(),
  isOversize: z.boolean(),
});

function trackPlacementChange({placements}, {payload: {modelId, placement}}) {
  const provisional = placements[modelId];
  const {scale, pivotPoint, offset} = placement;
  if (provisional && scale) {
    Object.assign(provisional, {scale: null, isScaleNew: true});
  }
  if (provisional && pivotPoint) {
    provisional.pivotPoint = pivotPoint;
  }
  if (provisional && pivotPoint && offset) {
    Object.assign(provisional, {offset, isAdjacent: false});
  }
}

const provisionalSlice = createSlice({
  name: 'provisional',
  initialState: {placements: {}},
  reducers: {
    provisionalPlacementSet({placements}, {payload: {modelId, ...fields}}) {
      placements[modelId] = fields;
    },

    provisionalPlacementEnded({placements}, {payload: modelId}) {
      delete placements[modelId];
    },

    modelPlacedAdjacent({placements}, {payload: modelId}) {
      if (placements[modelId]) {
        placements[modelId].isAdjacent = true;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(placementChanged, trackPlacementChange)
      .addCase(placedAtPin, trackPlacementChange),
  selectors: {
    selectProvisionalPlacement: (state, modelId) => state.placements[modelId],
  },
});

export const provisionalReducer = provisionalSlice.reducer;

export const provisionalCollections = [
  {field: 'placements', schema: provisionalPlacementSchema},
];

export const {
  modelPlacedAdjacent,
  provisionalPlacementEnded,
  provisionalPlacementSet,
} = provisionalSlice.actions;

export const {selectProvisionalPlacement} = provisionalSlice.selectors;
