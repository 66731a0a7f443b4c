import {isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {applySceneState, captureSceneState} from '../sceneState';

/**
 * Restores SceneStates undoably. Returns:
 * - `restoreScene(id, sceneState)`, which returns its undo function. It opens the 3D
 *   view for a state from there. A state from the room keeps the view mode, because
 *   only the 3D view can show its camera.
 * - `restoredId`: the last `id`, until its undo or `endRestoration()`.
 */
export function useSceneRestoration(scene, setViewMode) {
  const dispatch = useDispatch();
  const [restoration, setRestoration] = useState(null);
  const endRestoration = () => setRestoration(null);

  function revertTo(previousState) {
    const {viewMode} = previousState;
    const camera = viewMode === '3d' ? previousState.camera : null;
    dispatch(applySceneState(scene, {...previousState, camera}));
    setViewMode(viewMode);
    endRestoration();
  }

  function restoreScene(id, sceneState) {
    const presentState = dispatch(captureSceneState(scene));
    // Restorations without an edit between them, as from a double tap, undo together.
    const previousState = isEqual(restoration?.models, presentState.models)
      ? restoration.previousState
      : presentState;
    dispatch(applySceneState(scene, sceneState));
    if (sceneState.viewMode === '3d') {
      setViewMode('3d');
    }
    const {models} = dispatch(captureSceneState(scene));
    setRestoration({id, previousState, models});
    return () => revertTo(previousState);
  }

  return {restoredId: restoration?.id ?? null, restoreScene, endRestoration};
}
