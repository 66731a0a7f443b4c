import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, ControlView, Icon, Touchable} from '../../../../components';
import {useServices} from '../../../../services';
import {
  lightColors,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../../theme';
import {selectProjection} from '../../../preferences';
import {selectFollowedUserId} from '../../../session';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {ViewCube} from './ViewCube';
import {ViewMenu} from './ViewMenu';
import {PROJECTION_TITLES} from './viewTitles';

/**
 * The 3D view's cube and menu. They are absent while a participant directs the
 * camera, and hidden while they reach below `availableHeight` in their parent.
 */
export const ViewControls = memo(function ViewControls({
  scene,
  availableHeight,
}) {
  const {haptics} = useServices();
  const projectionTitle = PROJECTION_TITLES[useSelector(selectProjection)];
  const isFollowing = useSelector(selectFollowedUserId) !== null;
  const isCompact = useIsCompactHeight();
  const [bottom, setBottom] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (isFollowing) {
    return null;
  }

  const isHidden = bottom > availableHeight;
  const openMenu = () => setIsMenuOpen(true);

  function selectView(viewName) {
    haptics.playSelection();
    scene.showStandardView(viewName);
  }

  return (
    <ControlView
      aria-hidden={isHidden}
      onLayout={({nativeEvent: {layout}}) =>
        setBottom(layout.y + layout.height)
      }
      style={[
        styles.column,
        isCompact && styles.trailing,
        isHidden && styles.hidden,
      ]}>
      <ViewCube scene={scene} onSelectView={selectView} onOpenMenu={openMenu} />
      <Touchable
        aria-label={`View options: ${projectionTitle}`}
        onPress={openMenu}
        style={styles.menuButton}>
        <View style={styles.caption}>
          <AppText
            variant="label"
            color={lightColors.label}
            maxFontSizeMultiplier={1.15}>
            {projectionTitle}
          </AppText>
          <Icon name="chevron-down" size={14} color={lightColors.label} />
        </View>
      </Touchable>
      {isMenuOpen && (
        <ViewMenu
          scene={scene}
          onSelectView={selectView}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ControlView>
  );
});

const styles = StyleSheet.create({
  column: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // In landscape, the panels open on the left.
  trailing: {alignSelf: 'flex-end'},
  hidden: {opacity: 0, pointerEvents: 'none'},
  menuButton: {height: TOUCH_TARGET_SIZE},
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: lightColors.divider,
    backgroundColor: lightColors.card,
  },
});
