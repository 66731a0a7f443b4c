import {useSelector} from 'react-redux';

import {Button} from '../../../../components';
import {selectModels} from '../../../models';
import {getCoachingHint} from '../../coaching';
import {useIsPreviewMounted, usePreviewModelId} from '../../hooks/usePreview';
import {useHasSurface, useTrackingStatus} from '../../hooks/useTracking';
import {FloatingButton} from '../FloatingButton';
import {DownloadProgress} from './DownloadProgress';
import {HintPanel} from './HintPanel';

const selectLoadingModel = state =>
  selectModels(state).find(model => model.state === 'loading');

const selectStreamingModel = state =>
  selectModels(state).find(model => model.isStreaming);

export function CoachingPanel({scene, placement, onViewIn3d}) {
  const {request, wallMarking, canCancel} = placement;
  const trackingStatus = useTrackingStatus();
  const hasSurface = useHasSurface();
  const hasPreview = usePreviewModelId(scene) !== null;
  const isMounting = useIsPreviewMounted(scene);
  const loadingModel = useSelector(selectLoadingModel);
  const streamingModel = useSelector(selectStreamingModel);
  const progressModel = loadingModel ?? streamingModel;
  const hint = getCoachingHint({
    trackingStatus,
    hasSurface,
    hasPreview,
    isMounting,
    wallMarking,
    isLoading: Boolean(loadingModel),
    surfaceKind: request.surfaceKind,
  });
  const action = canCancel
    ? {title: 'Cancel', onPress: placement.cancelPlacement}
    : {title: 'View in 3D', icon: 'cube-outline', onPress: onViewIn3d};

  return (
    <>
      {hasSurface && !hasPreview && !loadingModel && !wallMarking && (
        <FloatingButton
          icon="wall"
          title="Mark a wall"
          onPress={placement.startWallMarking}
        />
      )}
      <HintPanel
        {...hint}
        trailing={<Button variant="secondary" isCompact {...action} />}>
        {progressModel && <DownloadProgress model={progressModel} />}
      </HintPanel>
    </>
  );
}
