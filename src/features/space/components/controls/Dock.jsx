import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, FloatingPanel, Icon, Touchable} from '../../../../components';
import {createThemedStyles, radii, spacing} from '../../../../theme';
import {selectCanEditLayout} from '../../../models';
import {selectMembership} from '../../../session';
import {ExplodeControls} from './ExplodeControls';
import {ScaleControls} from './ScaleControls';

const CONTROL_TABS = [
  {name: 'scale', title: 'Scale', icon: 'resize'},
  {name: 'explode', title: 'Explode', icon: 'arrow-expand-all'},
];

const SHEET_TABS = [
  {name: 'structure', title: 'Structure', icon: 'file-tree-outline'},
  {name: 'comments', title: 'Comments', icon: 'comment-text-outline'},
  {name: 'session', title: 'Session', icon: 'account-multiple-outline'},
];

function DockTab({title, icon, isSelected, hasBadge = false, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'link' : 'label';
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View>
        <Icon name={icon} color={color} />
        {hasBadge && <View style={styles.badge} />}
      </View>
      <AppText
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** With `isCompact`, the controls sit beside the tabs. */
export function Dock({
  scene,
  model,
  scaleControl,
  isCompact,
  controlName,
  onChangeControl,
  onOpenSheet,
}) {
  const styles = useStyles();
  const canEditLayout = useSelector(selectCanEditLayout);
  const isInSession = useSelector(state => selectMembership(state) !== null);
  const isScale = controlName === 'scale';
  const Controls = isScale ? ScaleControls : ExplodeControls;

  return (
    <FloatingPanel style={isCompact && styles.compactDock}>
      <View
        style={[
          styles.controls,
          canEditLayout && isScale && styles.chipControls,
          isCompact && styles.compactControls,
        ]}>
        {canEditLayout ? (
          <Controls scene={scene} model={model} scaleControl={scaleControl} />
        ) : (
          <AppText
            variant="secondary"
            color="secondaryLabel"
            style={styles.guestNote}>
            The host scales and arranges the models.
          </AppText>
        )}
      </View>
      <View style={[styles.tabs, isCompact && styles.compactTabs]}>
        {canEditLayout &&
          CONTROL_TABS.map(({name, ...tab}) => (
            <DockTab
              key={name}
              {...tab}
              isSelected={name === controlName}
              onPress={() => onChangeControl(name)}
            />
          ))}
        {SHEET_TABS.map(({name, ...tab}) => (
          <DockTab
            key={name}
            {...tab}
            hasBadge={name === 'session' && isInSession}
            onPress={() => onOpenSheet(name)}
          />
        ))}
      </View>
    </FloatingPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  compactDock: {flexDirection: 'row'},
  controls: {paddingHorizontal: spacing.md, paddingVertical: 6},
  chipControls: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  compactControls: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  guestNote: {paddingVertical: 6, textAlign: 'center'},
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.floatingBorder,
  },
  compactTabs: {
    width: 290,
    maxWidth: '48%',
    borderTopWidth: 0,
    borderLeftWidth: 1,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: 48,
    minHeight: 60,
  },
  badge: {
    position: 'absolute',
    top: -1,
    right: -6,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.positive,
  },
}));
