import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {spacing} from '../../../theme';
import {getModelLabel} from '../../models';
import {PinSearchPanel} from '../../pins';
import {Dock} from './controls/Dock';
import {PartCard} from './controls/PartCard';
import {AttachmentPanel} from './guidance/AttachmentPanel';
import {CoachingPanel} from './guidance/CoachingPanel';
import {DownloadProgress} from './guidance/DownloadProgress';
import {HintPanel} from './guidance/HintPanel';

// A phone in landscape is below this height in points.
const COMPACT_HEIGHT = 500;

function ContextPanel({space}) {
  const {cameraAttachment, layers, model, phase, placement, scene, selection} =
    space;

  if (phase === 'placing') {
    return placement.pinSearch.isSearching && !placement.wallMarking ? (
      <PinSearchPanel search={placement.pinSearch} />
    ) : (
      <CoachingPanel
        scene={scene}
        placement={placement}
        onViewIn3d={() => space.setViewMode('3d')}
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
  if (phase !== 'ready') return null;
  if (cameraAttachment) {
    return (
      <AttachmentPanel
        controller={space.controller}
        model={model}
        cameraAttachment={cameraAttachment}
      />
    );
  }
  return (
    selection && (
      <PartCard
        model={model}
        partId={selection.partId}
        onOpenSheet={layers.openSheet}
      />
    )
  );
}

/** The panel for what the user is doing, above the dock or in its place. */
export function BottomControls({space, onLayout}) {
  const {cameraAttachment, layers, phase} = space;
  const isCompact = useSafeAreaFrame().height < COMPACT_HEIGHT;
  const [controlName, setControlName] = useState('scale');
  const hasDock =
    phase === 'ready' && !cameraAttachment && !layers.isInspecting;

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.stack,
        !isCompact && styles.centered,
        layers.sheetName && styles.hidden,
      ]}>
      <View style={[styles.stack, isCompact && styles.compactPanel]}>
        <ContextPanel space={space} />
      </View>
      {hasDock && (
        <Dock
          scene={space.scene}
          model={space.model}
          scaleControl={space.scaleControl}
          isCompact={isCompact}
          controlName={controlName}
          onChangeControl={setControlName}
          onOpenSheet={layers.openSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.sm, pointerEvents: 'box-none'},
  centered: {alignSelf: 'center', width: '100%', maxWidth: 480},
  compactPanel: {maxWidth: 360},
  hidden: {display: 'none'},
});
