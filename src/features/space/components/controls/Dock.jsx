import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, FloatingPanel, PanelTab} from '../../../../components';
import {createThemedStyles, spacing} from '../../../../theme';
import {selectCanEditLayout} from '../../../models';
import {selectSessionRole} from '../../../session';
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
  const isInSession = useSelector(selectSessionRole) !== null;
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
          <Controls
            scene={scene}
            model={model}
            scaleControl={scaleControl}
            isCompact={isCompact}
          />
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
            <PanelTab
              key={name}
              {...tab}
              isSelected={name === controlName}
              onPress={() => onChangeControl(name)}
            />
          ))}
        {SHEET_TABS.map(({name, ...tab}) => (
          <PanelTab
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
}));
