import {LinearGradient} from 'expo-linear-gradient';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {
  FontScaleLimit,
  IconButton,
  ToastSlot,
  useIsShortLayout,
} from '../../../components';
import {spacing} from '../../../theme';
import {selectSessionRole} from '../../session';
import {INSPECTION_PANEL_WIDTH} from '../controlSizes';
import {useControlInsets} from '../hooks/useControlInsets';
import {useCornerControls} from '../hooks/useCornerControls';
import {useIsCompactHeight} from '../hooks/useIsCompactHeight';
import {BottomControls} from './BottomControls';
import {SideDock} from './controls/Dock';
import {ToolRail} from './controls/ToolRail';
import {TopBar} from './controls/TopBar';
import {Notices} from './guidance/Notices';
import {PreviewScaleChips} from './guidance/PreviewScaleChips';
import {ViewControls} from './viewCube/ViewControls';

// Keeps the white status bar readable over a bright wall.
const STATUS_BAR_SCRIM_COLORS = ['rgba(5,6,10,0.45)', 'rgba(5,6,10,0)'];

/** The notices and the rail, in the height that the bottom controls leave. */
function MiddleControls({space, toolsHeight, hasToastSlot}) {
  const {hasTools, layers, model, phase, viewMode} = space;
  const isCompact = useIsCompactHeight();
  const screenHeight = useWindowDimensions().height;
  const isInSession = useSelector(selectSessionRole) !== null;
  const [height, setHeight] = useState(screenHeight);
  const isReady = phase === 'ready';
  const {hasRailRoom, hasCubeRoom} = useCornerControls({
    panelName: layers.panelName,
    toolsHeight,
  });

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[
        styles.middle,
        isCompact && hasTools && layers.isDockReplaced && styles.besidePanel,
        layers.sheetName && styles.hidden,
      ]}>
      <View style={styles.column}>
        <Notices
          model={model}
          isReady={isReady}
          isArSupported={space.isArSupported}
          isTrackingNeeded={isReady && viewMode === 'ar'}
        />
        {isReady && viewMode === '3d' && hasCubeRoom && (
          <ViewControls scene={space.scene} availableHeight={height} />
        )}
        {hasToastSlot && <ToastSlot style={styles.toast} />}
      </View>
      {isCompact && phase === 'placing' && (
        <PreviewScaleChips space={space} isVertical />
      )}
      {isCompact && hasTools && !layers.isDockReplaced && (
        <SideDock layers={layers} />
      )}
      {isReady && (
        <ToolRail space={space} availableHeight={hasRailRoom ? height : 0} />
      )}
      {!isReady && isInSession && (
        <IconButton
          icon="account-multiple-outline"
          label="Session"
          variant="floating"
          onPress={() => layers.openSheet('session')}
        />
      )}
    </View>
  );
}

/** Above a dock panel on a small phone, a toast would shorten the rail and put Undo where Reset was. */
function useIsToastBesideRail({hasTools, layers}) {
  const isCompact = useIsCompactHeight();
  const isShort = useIsShortLayout();
  const hasDockPanel =
    hasTools && layers.panelName !== null && !layers.isDockReplaced;
  return hasDockPanel && layers.sheetName === null && isShort && !isCompact;
}

/** Everything that floats over the scene, inside the safe area. */
export function SpaceControls({space, toolsHeight, onBack, onToolsLayout}) {
  const statusBarHeight = useSafeAreaInsets().top;
  const controlInsets = useControlInsets();
  const isToastBesideRail = useIsToastBesideRail(space);

  return (
    <FontScaleLimit surface="panel">
      {space.viewMode === 'ar' && (
        <LinearGradient
          colors={STATUS_BAR_SCRIM_COLORS}
          style={[styles.statusBarScrim, {height: statusBarHeight * 2}]}
        />
      )}
      <View style={[styles.controls, controlInsets]}>
        <TopBar
          scene={space.scene}
          model={space.model}
          onBack={onBack}
          onOpenModelList={() => space.layers.openSheet('models')}
        />
        <MiddleControls
          space={space}
          toolsHeight={toolsHeight}
          hasToastSlot={isToastBesideRail}
        />
        <BottomControls
          space={space}
          hasToastSlot={!isToastBesideRail}
          onToolsLayout={onToolsLayout}
        />
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  controls: {position: 'absolute', pointerEvents: 'box-none'},
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    pointerEvents: 'box-none',
  },
  column: {flex: 1, alignSelf: 'stretch', pointerEvents: 'box-none'},
  toast: {position: 'absolute', left: 0, right: 0, bottom: spacing.xs},
  besidePanel: {marginLeft: INSPECTION_PANEL_WIDTH + spacing.sm},
  hidden: {display: 'none'},
});
