import {StyleSheet, View} from 'react-native';

import {ToastSlot} from '../../../components';
import {FULL_SCALE} from '../../../engine/placement';
import {spacing} from '../../../theme';
import {InspectionPanel} from '../../inspection';
import {getModelLabel} from '../../models';
import {CornerPinPanel, CornerSearchPanel, PinSearchPanel} from '../../pins';
import {SnapshotButton, ViewStepper} from '../../views';
import {
  INSPECTION_PANEL_WIDTH,
  RAIL_WIDTH,
  SIDE_PANEL_WIDTH,
} from '../controlSizes';
import {useIsCompactHeight} from '../hooks/useIsCompactHeight';
import {Dock} from './controls/Dock';
import {PartCard} from './controls/PartCard';
import {StatusChips} from './controls/StatusChips';
import {AttachmentPanel} from './guidance/AttachmentPanel';
import {CoachingPanel} from './guidance/CoachingPanel';
import {DownloadProgress} from './guidance/DownloadProgress';
import {GestureHints} from './guidance/GestureHints';
import {HintPanel} from './guidance/HintPanel';
import {PreviewScaleChips} from './guidance/PreviewScaleChips';
import {PositionPanel} from './position/PositionPanel';

function ContextPanel({space}) {
  const {cameraAttachment, layers, model, phase, placement, scene, selection} =
    space;

  if (space.scaleControl.isConfirmingAddedModel) {
    return null;
  }
  if (phase === 'placing') {
    const showIn3d = () => space.setViewMode('3d');
    return placement.pinSearch.isSearching && !placement.wallMarking ? (
      <PinSearchPanel search={placement.pinSearch} onViewIn3d={showIn3d} />
    ) : (
      <CoachingPanel
        scene={scene}
        placement={placement}
        onViewIn3d={showIn3d}
      />
    );
  }
  if (phase === 'loading') {
    return (
      <HintPanel
        icon="cloud-download-outline"
        title="Getting your model"
        detail={getModelLabel(model.elementRef)}>
        <DownloadProgress model={model} />
      </HintPanel>
    );
  }
  if (phase === 'awaitingHost') {
    return (
      <HintPanel
        icon="account-clock-outline"
        title="Waiting for the host"
        detail={`They haven’t placed ${getModelLabel(model.elementRef)} yet`}
      />
    );
  }
  if (phase !== 'ready') {
    return null;
  }
  if (cameraAttachment) {
    return (
      <AttachmentPanel
        controller={space.controller}
        cameraAttachment={cameraAttachment}
      />
    );
  }
  if (layers.isDockReplaced) {
    return null;
  }
  if (!selection && !layers.panelName && space.viewNavigation.shownView) {
    return (
      <ViewStepper
        navigation={space.viewNavigation}
        viewMode={space.viewMode}
        onOpenList={() => layers.openSheet('views')}
      />
    );
  }
  if (!selection) {
    const isAtRest = !space.hasUsedGesture && !layers.panelName;
    return space.viewMode === 'ar' && isAtRest && <GestureHints />;
  }
  return (
    <PartCard
      model={model}
      selection={selection}
      onOpenSheet={layers.openSheet}
    />
  );
}

/**
 * The toast, the panel for what the user is doing and the status chips, above
 * the tools: the dock, or the inspection panel in its place. In landscape they
 * form a column on the left, and stand beside the taller inspection panel.
 */
export function BottomControls({space, hasToastSlot, onToolsLayout}) {
  const {hasTools, layers, scaleControl, scene} = space;
  const {pinSearch, wallMarking} = space.placement;
  const hasCornerSearch =
    space.phase === 'placing' && pinSearch.needsCorners && !wallMarking;
  const isCompact = useIsCompactHeight();
  const hasInspectionPanel = hasTools && layers.isInspecting;
  const isSideBySide = isCompact && hasTools && layers.isDockReplaced;
  const isAtRest =
    space.viewMode === 'ar' && !layers.panelName && !space.selection;
  const openPosition = () => layers.pushPanel('position');
  if (layers.sheetName) {
    return null;
  }

  return (
    <View
      style={[
        styles.stack,
        isCompact ? styles.bottomLeft : styles.centered,
        isSideBySide && styles.sideBySide,
      ]}>
      <View
        style={[
          styles.stack,
          styles.context,
          hasTools && !isSideBySide && styles.contextAboveTools,
          isCompact && styles.sidePanel,
        ]}>
        {hasToastSlot && <ToastSlot />}
        {space.phase === 'placing' && !isCompact && (
          <PreviewScaleChips space={space} />
        )}
        <ContextPanel space={space} />
        {hasTools && (
          <StatusChips
            scene={scene}
            model={space.model}
            onOpenPosition={isAtRest ? openPosition : null}
          />
        )}
      </View>
      <View
        onLayout={onToolsLayout}
        style={[
          styles.stack,
          isCompact && styles.sidePanel,
          isSideBySide && styles.inspectionPanel,
        ]}>
        {hasInspectionPanel && (
          <InspectionPanel
            scene={scene}
            snapshotButton={<SnapshotButton scene={scene} />}
            onAddVersion={layers.openVersionPicker}
            onRequestFullScale={modelId =>
              scaleControl.changeScale(modelId, FULL_SCALE, {isLocked: true})
            }
            onOpenPosition={openPosition}
            onViewIn3d={() => space.setViewMode('3d')}
            onClose={layers.closePanel}
          />
        )}
        {hasTools && ['position', 'turn'].includes(layers.panelName) && (
          <PositionPanel space={space} />
        )}
        {hasTools && layers.panelName === 'corners' && (
          <CornerPinPanel
            scene={scene}
            viewMode={space.viewMode}
            onClose={layers.closePanel}
          />
        )}
        {/* Among the tools, so that in landscape the reticle shifts clear of it. */}
        {hasCornerSearch && (
          <CornerSearchPanel
            scene={scene}
            search={pinSearch}
            onViewIn3d={() => space.setViewMode('3d')}
          />
        )}
        {hasTools && !layers.isDockReplaced && (
          <Dock space={space} hasTabs={!isCompact} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {pointerEvents: 'box-none'},
  context: {flexShrink: 1, gap: spacing.sm},
  contextAboveTools: {marginBottom: spacing.sm},
  centered: {alignSelf: 'center', width: '100%', maxWidth: 480},
  bottomLeft: {
    position: 'absolute',
    left: 0,
    right: RAIL_WIDTH + spacing.sm,
    bottom: 0,
  },
  sideBySide: {
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  sidePanel: {width: SIDE_PANEL_WIDTH},
  inspectionPanel: {width: INSPECTION_PANEL_WIDTH},
});
