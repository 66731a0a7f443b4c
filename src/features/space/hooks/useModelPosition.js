import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {findParentEntry, raycastPlanes} from '../../../engine/placement';
import {getMountShift, ModelPosition} from '../../../engine/position';
import {useServices} from '../../../services';
import {selectDisplayedModels} from '../../inspection';
import {modelActivated, selectOrigin, useModelAssets} from '../../models';
import {changePlacement} from '../layoutThunks';
import {useScenePlanes} from './usePreview';
import {useWallHighlight} from './useWallHighlight';

/** Returns `[wallId, setWallId]`. A tap chooses that wall, or activates a model. */
function useChosenWallId(scene) {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const [wallId, setWallId] = useState(null);

  useEffect(() => {
    function handleTap({x, y}) {
      const partHit = scene.pickPart(x, y);
      const plane = raycastPlanes(scene.getRay(x, y), scene.getPlanes())?.plane;
      if (partHit) {
        dispatch(modelActivated(partHit.modelId));
      } else if (plane?.kind === 'wall' && scene.getViewMode() === 'ar') {
        haptics.playSelection();
        setWallId(plane.id);
      }
    }
    scene.setActiveTool({handleTap, wallId});
    return () => scene.setActiveTool(null);
  }, [dispatch, haptics, scene, wallId]);

  return [wallId, setWallId];
}

/** The result of getMountShift. Undefined without a loaded `parent`. */
function useMountShift({placement}, parent) {
  const assets = useModelAssets(parent?.id);
  return assets
    ? getMountShift(placement, {...assets, storedLayout: parent.placement})
    : undefined;
}

/**
 * The ModelPosition of the active model, whose wall it highlights. `parent` is the
 * model that it is mounted on, or null.
 */
export function useModelPosition({scene, model, viewMode}, batchedModel) {
  const dispatch = useDispatch();
  const origin = useSelector(selectOrigin);
  const parent = findParentEntry(useSelector(selectDisplayedModels), model);
  const mountShift = useMountShift(model, parent);
  const scenePlanes = useScenePlanes(scene);
  const planes = viewMode === 'ar' ? scenePlanes : [];
  const [wallId, setWallId] = useChosenWallId(scene);
  const position = new ModelPosition({
    placement: model.placement,
    isMounted: parent !== null,
    mountShift,
    batchedModel,
    origin,
    planes,
    wallId,
  });
  useWallHighlight(scene, position.wall);

  function applyChanges(changes) {
    // The change can bring another wall nearer, which must not replace this one.
    setWallId(position.wall?.id ?? wallId);
    dispatch(changePlacement(model.id, changes));
  }

  const wallCount = planes.filter(({kind}) => kind === 'wall').length;
  return {position, parent, wallCount, applyChanges};
}
