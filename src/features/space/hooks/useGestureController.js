import {useLayoutEffect, useState} from 'react';
import {useStore} from 'react-redux';

import {useToast} from '../../../components';
import {GestureController} from '../../../engine/gestures';
import {useServices} from '../../../services';
import {selectDisplayedModel} from '../../inspection';
import {
  modelActivated,
  pickParts,
  selectActiveModel,
  selectCanEditLayout,
  selectionChanged,
  selectSelection,
  viewStateApplied,
} from '../../models';
import {changePlacement} from '../layoutThunks';
import {snapScale} from '../scales';

/**
 * Commits finished gestures to the store. `cameraAttachment` is the
 * `{modelId, partId}` that follows the camera, or null.
 */
export function useGestureController({scene, placement, scaleControl}) {
  const {dispatch, getState} = useStore();
  const {haptics} = useServices();
  const showToast = useToast();
  const [controller] = useState(() => new GestureController(scene));
  const [cameraAttachment, setCameraAttachment] = useState(null);
  const [hasUsedGesture, setHasUsedGesture] = useState(false);

  const isAddingParts = () => selectSelection(getState())?.isAdding;

  function selectHit(hit) {
    setHasUsedGesture(true);
    if (hit) {
      haptics.playSelection();
      dispatch(
        pickParts({
          modelId: hit.modelId,
          partIds: [hit.partId],
          partPoint: hit.partPoint.toArray(),
        }),
      );
    } else if (!isAddingParts()) {
      // While parts are being added, a near miss must not discard them.
      dispatch(selectionChanged(null));
    }
  }

  function commitChanges(modelId, {partTransforms, scale, ...changes}) {
    setHasUsedGesture(true);
    dispatch(modelActivated(modelId));
    dispatch(
      partTransforms
        ? viewStateApplied({modelId, viewState: {partTransforms}})
        : changePlacement(modelId, changes),
    );
    if (
      scale &&
      scale !== selectDisplayedModel(getState(), modelId).placement.scale
    ) {
      scaleControl.changeScale(modelId, snapScale(scale));
    }
  }

  function showScaleLockToast() {
    const {id} = selectActiveModel(getState());
    showToast({
      icon: 'lock',
      message: 'The scale is locked at 1:1.',
      action: {
        title: 'Unlock',
        onPress: () => scaleControl.setScaleLock(id, false),
      },
    });
  }

  function handleAttachmentChange(attachment) {
    if (attachment) {
      haptics.playImpact();
    }
    // Hold lifts one part, so that part becomes the whole selection.
    if (attachment?.partId && isAddingParts()) {
      dispatch(selectionChanged(attachment));
    }
    setCameraAttachment(attachment);
  }

  useLayoutEffect(() => {
    controller.setDelegate({
      canEditLayout: () => selectCanEditLayout(getState()),
      getActiveModelId: () => selectActiveModel(getState())?.id,
      isScaleLocked: modelId =>
        scaleControl.isScaleLocked(selectDisplayedModel(getState(), modelId)),
      onSurfaceTap: placement.handleSurfaceTap,
      onSelect: selectHit,
      onCommit: commitChanges,
      onLockedPinch: showScaleLockToast,
      onDetent: haptics.playSelection,
      onAttachmentChange: handleAttachmentChange,
    });
  });

  return {controller, cameraAttachment, hasUsedGesture};
}
