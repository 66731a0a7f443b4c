import {Pressable, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Chip, FloatingPanel, ModalLayer} from '../../../../components';
import {
  createThemedStyles,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../../theme';
import {projectionChanged, selectProjection} from '../../../preferences';
import {useControlInsets} from '../../hooks/useControlInsets';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {PROJECTION_TITLES, VIEW_TITLES} from './viewTitles';

/** The standard views, fitting and the projection. It opens over the cube, and each choice closes it. */
export function ViewMenu({scene, onSelectView, onClose}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useControlInsets();
  const isCompact = useIsCompactHeight();
  const selectedProjection = useSelector(selectProjection);
  const position = {
    alignSelf: isCompact ? 'flex-end' : 'flex-start',
    marginTop: insets.top + TOUCH_TARGET_SIZE + spacing.md,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  const createHandler = applyChoice => () => {
    onClose();
    applyChoice();
  };

  return (
    <ModalLayer label="View options" onClose={onClose}>
      <Pressable
        role="button"
        aria-label="Close view options"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <FloatingPanel style={[styles.panel, position]}>
        <View style={styles.group}>
          {Object.entries(VIEW_TITLES).map(([viewName, title]) => (
            <Chip
              key={viewName}
              title={title}
              aria-label={`${title} view`}
              onPress={createHandler(() => onSelectView(viewName))}
              style={styles.chip}
            />
          ))}
          <Chip
            icon="home-outline"
            title="Home"
            aria-label="Home view"
            onPress={createHandler(() => scene.showHomeView())}
            style={styles.chip}
          />
          <Chip
            icon="fit-to-screen-outline"
            title="Zoom to fit"
            onPress={createHandler(() => scene.fitOrbit())}
            style={styles.chip}
          />
        </View>
        <View style={[styles.group, styles.projections]}>
          {Object.entries(PROJECTION_TITLES).map(([projection, title]) => (
            <Chip
              key={projection}
              title={title}
              isSelected={projection === selectedProjection}
              onPress={createHandler(() =>
                dispatch(projectionChanged(projection)),
              )}
              style={styles.chip}
            />
          ))}
        </View>
      </FloatingPanel>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {width: 296, backgroundColor: colors.card},
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
  },
  projections: {borderTopWidth: 1, borderColor: colors.divider},
  chip: {flexGrow: 1, flexBasis: '30%', paddingHorizontal: spacing.xs},
}));
