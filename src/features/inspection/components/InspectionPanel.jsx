import {useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FloatingPanel, IconButton, PanelTab} from '../../../components';
import {createThemedStyles, spacing} from '../../../theme';
import {changeXray} from '../changeXray';
import {selectDisplayedActiveModel} from '../displaySelectors';
import {
  selectComparison,
  selectToolName,
  toolSelected,
} from '../inspectionSlice';
import {useEvaluations} from '../measure/useEvaluations';
import {useIsPosed} from '../motion/motionHooks';
import {CompareTool} from './tools/CompareTool';
import {FitTool} from './tools/FitTool';
import {MeasureTool} from './tools/MeasureTool';
import {MotionTool} from './tools/MotionTool';
import {SectionTool} from './tools/SectionTool';

const TOOLS = {
  measure: {title: 'Measure', icon: 'tape-measure', Tool: MeasureTool},
  section: {title: 'Section', icon: 'box-cutter', Tool: SectionTool},
  motion: {title: 'Motion', icon: 'cog-sync-outline', Tool: MotionTool},
  compare: {title: 'Compare', icon: 'compare', Tool: CompareTool},
  fit: {title: 'Fit check', icon: 'arrow-collapse-horizontal', Tool: FitTool},
};

/** The inspection tools, in the dock's place. They act on the active model. */
export function InspectionPanel({
  scene,
  snapshotButton,
  onClose,
  onAddVersion,
  onOpenPosition,
  onRequestFullScale,
  onViewIn3d,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {width, height} = useWindowDimensions();
  const model = useSelector(selectDisplayedActiveModel);
  const toolName = useSelector(selectToolName);
  const isInUse = {
    measure: useEvaluations().length > 0,
    section: Boolean(model?.viewState.section),
    motion: useIsPosed(model),
    compare: useSelector(selectComparison) !== null,
  };
  if (!model) {
    return null;
  }
  const {Tool} = TOOLS[toolName];
  const {isXray} = model.viewState;
  // A phone in landscape has no height for tabs under a tool.
  const hasSideTabs = width > height;

  return (
    <FloatingPanel
      role="group"
      aria-label="Inspection tools"
      style={hasSideTabs && styles.panelWithSideTabs}>
      <View style={hasSideTabs && styles.toolBesideTabs}>
        <Tool
          scene={scene}
          model={model}
          onAddVersion={onAddVersion}
          onOpenPosition={onOpenPosition}
          onRequestFullScale={onRequestFullScale}
          onViewIn3d={onViewIn3d}
        />
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="circle-opacity"
          label="X-ray"
          isActive={isXray}
          onPress={() => dispatch(changeXray(model.id, !isXray))}
        />
        {snapshotButton}
        <IconButton
          icon="close"
          label="Close tools"
          color="secondaryLabel"
          onPress={onClose}
        />
      </View>
      <View style={hasSideTabs ? styles.sideTabs : styles.tabs}>
        {Object.entries(TOOLS).map(([name, {title, icon}]) => (
          <PanelTab
            key={name}
            title={title}
            icon={icon}
            isSelected={name === toolName}
            hasBadge={name !== toolName && isInUse[name]}
            onPress={() => dispatch(toolSelected(name))}
          />
        ))}
      </View>
    </FloatingPanel>
  );
}

const useStyles = createThemedStyles(colors => ({
  panelWithSideTabs: {flexDirection: 'row-reverse'},
  toolBesideTabs: {flex: 1},
  actions: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    flexDirection: 'row',
  },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.floatingBorder,
  },
  sideTabs: {
    width: 64,
    borderRightWidth: 1,
    borderColor: colors.floatingBorder,
  },
}));
