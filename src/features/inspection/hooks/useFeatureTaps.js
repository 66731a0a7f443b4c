import {useEffect, useEffectEvent} from 'react';
import {useSelector} from 'react-redux';
import {snapToFeature} from '../../../engine/inspection';
import {useServices} from '../../../services';
import {selectSelection} from '../../models';

/**
 * While `isEnabled`, takes the taps on `scene` in place of selection, and calls
 * `onFeature` with each tapped feature of snapToFeature.
 */
export function useFeatureTaps(scene, onFeature, isEnabled = true) {
  const {haptics} = useServices();
  const selection = useSelector(selectSelection);

  const handleTap = useEffectEvent(tap => {
    // The other parts are translucent around framed ones, so taps pass through them.
    const feature =
      (selection?.isFramed && snapToFeature(scene, tap, selection)) ||
      snapToFeature(scene, tap);
    if (feature) {
      haptics.playSelection();
      onFeature(feature);
    }
  });

  useEffect(() => {
    if (isEnabled) {
      scene.setActiveTool({handleTap: tap => handleTap(tap)});
      return () => scene.setActiveTool(null);
    }
  }, [isEnabled, scene]);
}
