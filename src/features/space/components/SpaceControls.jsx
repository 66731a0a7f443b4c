import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';

import {IconButton} from '../../../components';
import {spacing} from '../../../theme';
import {selectSessionRole} from '../../session';
import {BottomControls} from './BottomControls';
import {ToolRail} from './controls/ToolRail';
import {TopBar} from './controls/TopBar';
import {Notices} from './guidance/Notices';

// Keeps the white status bar readable over a bright wall.
const STATUS_BAR_SCRIM_COLORS = ['rgba(5,6,10,0.45)', 'rgba(5,6,10,0)'];

/** Everything that floats over the scene, inside the safe area. */
export function SpaceControls({space, onBack, onToolsLayout}) {
  const {isArSupported, layers, model, phase, viewMode} = space;
  const insets = useSafeAreaInsets();
  const isInSession = useSelector(selectSessionRole) !== null;
  const isReady = phase === 'ready';
  const padding = {
    paddingTop: Math.max(insets.top + spacing.xs, spacing.md),
    paddingBottom: Math.max(insets.bottom, spacing.md),
    paddingLeft: Math.max(insets.left, spacing.md),
    paddingRight: Math.max(insets.right, spacing.md),
  };

  return (
    <View style={[styles.controls, padding]}>
      {viewMode === 'ar' && (
        <LinearGradient
          colors={STATUS_BAR_SCRIM_COLORS}
          style={[styles.statusBarScrim, {height: insets.top * 2}]}
        />
      )}
      <TopBar
        model={model}
        onBack={onBack}
        onOpenModelList={() => layers.openSheet('models')}
      />
      <View style={[styles.middle, layers.sheetName && styles.hidden]}>
        <Notices
          model={model}
          isArSupported={isArSupported}
          isTrackingNeeded={isReady && viewMode === 'ar'}
        />
        {isReady && (
          <ToolRail
            controller={space.controller}
            model={model}
            viewMode={viewMode}
            isArSupported={isArSupported}
            isInspecting={layers.isInspecting}
            onChangeViewMode={space.setViewMode}
            onToggleInspection={() =>
              layers.setIsInspecting(!layers.isInspecting)
            }
          />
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
      <BottomControls space={space} onToolsLayout={onToolsLayout} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {position: 'absolute', inset: 0, pointerEvents: 'box-none'},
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
    paddingTop: spacing.md,
    pointerEvents: 'box-none',
  },
  hidden: {display: 'none'},
});
