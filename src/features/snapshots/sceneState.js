import {createAction} from '@reduxjs/toolkit';
import {viewStateSchema} from 'dryfit-functions/shared/layoutSchema';
import {z} from 'zod';

import {
  selectActiveModel,
  selectionChanged,
  selectModels,
  viewStateApplied,
} from '../models';
import {projectionChanged, selectProjection} from '../preferences';

const vectorSchema = z.array(z.number()).length(3);

// The engine's modelCamera.js documents these fields.
const modelCameraSchema = z.object({
  modelId: z.string(),
  quaternion: z.array(z.number()).length(4),
  upVector: vectorSchema,
  focus: z
    .object({point: vectorSchema, distanceMeters: z.number().positive()})
    .nullable(),
});

/**
 * A camera with the view states that it saw. It holds no placement.
 *
 * @typedef {object} SceneState
 * @property {'ar'|'3d'} viewMode
 * @property {?ModelCamera} camera Relative to the model that was active.
 * @property {'perspective'|'orthographic'} projection That of the 3D view.
 * @property {{id: string, viewState: ViewState}[]} models
 */
export const sceneStateSchema = z.object({
  viewMode: z.enum(['ar', '3d']),
  camera: modelCameraSchema.nullable(),
  projection: z.enum(['perspective', 'orthographic']),
  models: z.array(z.object({id: z.string(), viewState: viewStateSchema})),
});

export const sceneStateApplied = createAction('snapshots/sceneStateApplied');

/** Returns the present SceneState. */
export function captureSceneState(scene) {
  return (_dispatch, getState) => ({
    viewMode: scene.getViewMode(),
    camera: scene.getModelCamera(selectActiveModel(getState())?.id),
    projection: selectProjection(getState()),
    models: selectModels(getState()).map(({id, viewState}) => ({
      id,
      viewState,
    })),
  });
}

/** Applies all of a SceneState but its `viewMode`. A guest's view states stay the host's. */
export function applySceneState(scene, {camera, projection, models}) {
  return dispatch => {
    // The 3D view would fit a framed part instead.
    dispatch(selectionChanged(null));
    dispatch(projectionChanged(projection));
    for (const {id, viewState} of models) {
      dispatch(viewStateApplied({modelId: id, viewState}));
    }
    scene.showModelCamera(camera);
    dispatch(sceneStateApplied());
  };
}
