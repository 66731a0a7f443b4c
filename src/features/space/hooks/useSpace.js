import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useBackButton} from '../../../services';
import {selectDisplayedActiveModel} from '../../inspection';
import {
  selectCanEditLayout,
  selectionChanged,
  selectSelection,
  useModelLoading,
} from '../../models';
import {useViewNavigation} from '../../views';
import {getSpacePhase} from '../getSpacePhase';
import {useCameraAccess} from './useCameraAccess';
import {useGestureController} from './useGestureController';
import {useHostSummary} from './useHostSummary';
import {useLayers} from './useLayers';
import {usePlacement} from './usePlacement';
import {useScaleControl} from './useScaleControl';
import {useSpaceScene} from './useSpaceScene';
import {useIsArUnavailable} from './useTracking';

/** The state and the actions that the parts of the Space screen share. */
export function useSpace() {
  useModelLoading();
  const dispatch = useDispatch();
  const model = useSelector(selectDisplayedActiveModel);
  const selection = useSelector(selectSelection);
  const canEditLayout = useSelector(selectCanEditLayout);

  const cameraAccess = useCameraAccess();
  const hasCamera = cameraAccess === 'granted';
  const isArSupported = cameraAccess !== 'unsupported';
  const isArUnavailable = useIsArUnavailable();
  const [preferredViewMode, setViewMode] = useState('ar');
  const viewMode = isArSupported ? preferredViewMode : '3d';

  const scene = useSpaceScene(viewMode);
  const layers = useLayers();
  useHostSummary(layers);
  const viewNavigation = useViewNavigation({
    scene,
    setViewMode,
    isInspecting: layers.isInspecting,
    closePanel: layers.closePanel,
  });
  const scaleControl = useScaleControl();
  const placement = usePlacement({
    scene,
    viewMode,
    hasCamera,
    scaleControl,
  });
  const {controller, cameraAttachment, hasUsedGesture} = useGestureController({
    scene,
    placement,
    scaleControl,
  });

  const phase = getSpacePhase({
    model,
    viewMode,
    cameraAccess,
    isArUnavailable,
    placementRequest: placement.request,
    canEditLayout,
  });

  function getTopLayerDismissal() {
    if (layers.sheetName) {
      return layers.closeSheet;
    }
    if (phase === 'placing' && placement.canCancel) {
      return placement.cancelPlacement;
    }
    // The remaining layers keep their state in other phases, but are not shown.
    if (phase !== 'ready') {
      return null;
    }
    if (cameraAttachment) {
      return () => controller.releaseAttachment();
    }
    if (layers.panelName) {
      return layers.popPanel;
    }
    if (selection) {
      return () => dispatch(selectionChanged(null));
    }
    return viewNavigation.shownView && viewNavigation.closeView;
  }
  useBackButton(getTopLayerDismissal());

  return {
    phase,
    hasTools: phase === 'ready' && !cameraAttachment,
    model,
    selection,
    scene,
    controller,
    cameraAttachment,
    hasUsedGesture,
    viewMode,
    setViewMode,
    viewNavigation,
    cameraAccess,
    hasCamera,
    isArSupported,
    layers,
    placement,
    scaleControl,
  };
}
