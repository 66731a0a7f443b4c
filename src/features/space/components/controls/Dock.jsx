import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {FloatingPanel, PanelTab, RailButton} from '../../../../components';
import {createThemedStyles, spacing} from '../../../../theme';
import {selectCanEditLayout} from '../../../models';
import {selectSessionRole} from '../../../session';
import {SIDE_DOCK_WIDTH} from '../../controlSizes';
import {ExplodeControls} from './ExplodeControls';
import {ScaleControls} from './ScaleControls';

const PANEL_TABS = [
  {name: 'scale', title: 'Scale', icon: 'resize'},
  {name: 'explode', title: 'Explode', icon: 'arrow-expand-all'},
];

const SHEET_TABS = [
  {name: 'structure', title: 'Structure', icon: 'file-tree-outline'},
  {name: 'comments', title: 'Comments', icon: 'comment-text-outline'},
  {name: 'session', title: 'Session', icon: 'account-multiple-outline'},
];

const CONTROLS_BY_PANEL_NAME = {scale: ScaleControls, explode: ExplodeControls};

function DockTabs({layers, Tab}) {
  const canEditLayout = useSelector(selectCanEditLayout);
  const isInSession = useSelector(selectSessionRole) !== null;
  return (
    <>
      {canEditLayout &&
        PANEL_TABS.map(({name, ...tab}) => (
          <Tab
            key={name}
            {...tab}
            isSelected={name === layers.panelName}
            aria-expanded={name === layers.panelName}
            onPress={() => layers.togglePanel(name)}
          />
        ))}
      {SHEET_TABS.map(({name, ...tab}) => (
        <Tab
          key={name}
          {...tab}
          hasBadge={name === 'session' && isInSession}
          onPress={() => layers.openSheet(name)}
        />
      ))}
    </>
  );
}

/** The open panel, if any, above the tabs. In landscape the tabs are in SideDock. */
export function Dock({space: {layers, model, scaleControl, scene}, hasTabs}) {
  const styles = useStyles();
  const Controls = CONTROLS_BY_PANEL_NAME[layers.panelName];
  if (!Controls && !hasTabs) {
    return null;
  }

  return (
    <FloatingPanel>
      {Controls && (
        <View style={styles.controls}>
          <Controls scene={scene} model={model} scaleControl={scaleControl} />
        </View>
      )}
      {hasTabs && (
        <View style={[styles.tabs, Controls && styles.tabsBelowControls]}>
          <DockTabs layers={layers} Tab={PanelTab} />
        </View>
      )}
    </FloatingPanel>
  );
}

export function SideDock({layers}) {
  return (
    <FloatingPanel style={useStyles().sideDock}>
      <DockTabs layers={layers} Tab={RailButton} />
    </FloatingPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {paddingHorizontal: spacing.md, paddingVertical: 6},
  tabs: {flexDirection: 'row', paddingHorizontal: spacing.xs},
  tabsBelowControls: {borderTopWidth: 1, borderColor: colors.floatingBorder},
  sideDock: {
    width: SIDE_DOCK_WIDTH,
    maxHeight: '100%',
    paddingVertical: spacing.xs,
  },
}));
