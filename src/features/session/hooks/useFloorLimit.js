import {isEqual} from 'es-toolkit';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {Plane, Vector3} from 'three';

import {transformPlacement} from '../../../engine/pins';
import {originChanged, selectModels, selectOrigin} from '../../models';
import {
  getUnraisedOrigin,
  measureGapMeters,
  SURFACE_TOLERANCE_METERS,
  translateOrigin,
} from '../layout/surfaceContact';

const UP = new Vector3(0, 1, 0);

/**
 * Raises a guest's copy of the layout while a model is below their floor, as when
 * the host has one on a desk and one on the floor, and the guest has no desk.
 */
export function useFloorLimit(scene, {isEnabled}) {
  const dispatch = useDispatch();
  const models = useSelector(selectModels);
  const origin = useSelector(selectOrigin);

  useEffect(() => {
    const floor = scene.getPlanes().find(({kind}) => kind === 'floor');
    if (!isEnabled || !origin || !floor) {
      return;
    }
    const unraisedOrigin = getUnraisedOrigin(origin);
    const floorPlane = new Plane(UP, -floor.center[1]);
    const gapsMeters = models
      .filter(
        ({id, placement}) => placement.offset && scene.getBatchedModel(id),
      )
      .map(({id, placement}) =>
        measureGapMeters(
          floorPlane,
          transformPlacement(placement, unraisedOrigin),
          scene.getBatchedModel(id).restBounds,
        ),
      );
    const penetrationMeters = -Math.min(...gapsMeters);
    const nextOrigin =
      penetrationMeters > SURFACE_TOLERANCE_METERS
        ? {
            ...translateOrigin(unraisedOrigin, UP, penetrationMeters),
            unraisedOrigin,
          }
        : unraisedOrigin;
    if (!isEqual(nextOrigin, origin)) {
      dispatch(originChanged(nextOrigin));
    }
  }, [dispatch, isEnabled, models, origin, scene]);
}
