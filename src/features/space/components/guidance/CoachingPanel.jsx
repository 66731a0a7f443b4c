import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';

import {Button, IconButton} from '../../../../components';
import {selectModels} from '../../../models';
import {getCoachingHint} from '../../coaching';
import {usePreviewModelId} from '../../hooks/usePreviewModelId';
import {useHasSurface, useTrackingStatus} from '../../hooks/useTracking';
import {FloatingButton} from '../FloatingButton';
import {DownloadProgress} from './DownloadProgress';
import {HintPanel} from './HintPanel';

const MIN_LABELLED_BUTTON_WIDTH = 360;

const selectLoadingModel = state =>
  selectModels(state).find(model => model.state === 'loading');

export function CoachingPanel({scene, placement, onViewIn3d}) {
  const {request, wallMarking, canCancel} = placement;
  const {width, fontScale} = useWindowDimensions();
  const trackingStatus = useTrackingStatus();
  const hasSurface = useHasSurface();
  const hasPreview = usePreviewModelId(scene) !== null;
  const loadingModel = useSelector(selectLoadingModel);
  const hint = getCoachingHint({
    trackingStatus,
    hasSurface,
    hasPreview,
    wallMarking,
    isLoading: Boolean(loadingModel),
    surfaceOrientation: request.surfaceOrientation,
  });

  function renderAction() {
    const buttonProps = {variant: 'secondary', isCompact: true};
    if (canCancel) {
      return (
        <Button
          title="Cancel"
          onPress={placement.cancelPlacement}
          {...buttonProps}
        />
      );
    }
    const action = {icon: 'cube-outline', onPress: onViewIn3d};
    return width / fontScale < MIN_LABELLED_BUTTON_WIDTH ? (
      <IconButton label="View in 3D" variant="inset" {...action} />
    ) : (
      <Button title="View in 3D" {...action} {...buttonProps} />
    );
  }

  return (
    <>
      {hasSurface && !hasPreview && !loadingModel && !wallMarking && (
        <FloatingButton
          icon="wall"
          title="Mark a wall"
          onPress={placement.startWallMarking}
        />
      )}
      <HintPanel {...hint} trailing={renderAction()}>
        {loadingModel && <DownloadProgress model={loadingModel} />}
      </HintPanel>
    </>
  );
}
