import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {FULL_SCALE} from '../../../engine/placement';
import {spacing} from '../../../theme';
import {InspectionPanel} from '../../inspection';
import {getModelLabel} from '../../models';
import {PinSearchPanel} from '../../pins';
import {useIsCompactHeight} from '../hooks/useIsCompactHeight';
import {Dock} from './controls/Dock';
import {PartCard} from './controls/PartCard';
import {StatusChips} from './controls/StatusChips';
import {AttachmentPanel} from './guidance/AttachmentPanel';
import {CoachingPanel} from './guidance/CoachingPanel';
import {DownloadProgress} from './guidance/DownloadProgress';
import {GestureHints} from './guidance/GestureHints';
import {HintPanel} from './guidance/HintPanel';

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
  if (layers.isInspecting) {
    return null;
  }
  if (!selection) {
    return space.viewMode === 'ar' && !space.hasUsedGesture && <GestureHints />;
  }
  return (
    <PartCard
      model={model}
      partId={selection.partId}
      onOpenSheet={layers.openSheet}
    />
  );
}

/**
 * The panel for what the user is doing, above the tools: the dock, or the
 * inspection panel in its place.
 */
export function BottomControls({space, onToolsLayout}) {
  const {cameraAttachment, layers, phase, scaleControl, scene} = space;
  const isCompact = useIsCompactHeight();
  const [controlName, setControlName] = useState('scale');
  const hasTools = phase === 'ready' && !cameraAttachment;
  if (layers.sheetName) {
    return null;
  }

  return (
    <View style={[styles.stack, !isCompact && styles.centered]}>
      <View
        style={[
          styles.stack,
          styles.context,
          hasTools && styles.contextAboveTools,
          isCompact && styles.compactPanel,
        ]}>
        <ContextPanel space={space} />
        {hasTools && <StatusChips model={space.model} />}
      </View>
      <View
        onLayout={onToolsLayout}
        style={[
          styles.stack,
          isCompact && layers.isInspecting && styles.compactPanel,
        ]}>
        {hasTools && layers.isInspecting && (
          <InspectionPanel
            scene={scene}
            onAddVersion={layers.openVersionPicker}
            onRequestFullScale={modelId =>
              scaleControl.changeScale(modelId, FULL_SCALE, {isLocked: true})
            }
            onClose={() => layers.setIsInspecting(false)}
          />
        )}
        {hasTools && !layers.isInspecting && (
          <Dock
            scene={scene}
            model={space.model}
            scaleControl={scaleControl}
            isCompact={isCompact}
            controlName={controlName}
            onChangeControl={setControlName}
            onOpenSheet={layers.openSheet}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {pointerEvents: 'box-none'},
  context: {gap: spacing.sm},
  contextAboveTools: {marginBottom: spacing.sm},
  centered: {alignSelf: 'center', width: '100%', maxWidth: 480},
  compactPanel: {maxWidth: 360},
});
