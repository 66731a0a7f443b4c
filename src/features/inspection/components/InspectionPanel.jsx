import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FloatingPanel, IconButton, PanelTab} from '../../../components';
import {createThemedStyles, spacing} from '../../../theme';
import {selectDisplayedActiveModel} from '../displaySelectors';
import {
  selectComparison,
  selectMeasurements,
  selectToolName,
  toolSelected,
} from '../inspectionSlice';
import {SnapshotButton} from './SnapshotButton';
import {CompareTool} from './tools/CompareTool';
import {FitTool} from './tools/FitTool';
import {MeasureTool} from './tools/MeasureTool';
import {SectionTool} from './tools/SectionTool';
import {XrayTool} from './tools/XrayTool';

const TOOLS = {
  measure: {title: 'Measure', icon: 'tape-measure', Tool: MeasureTool},
  section: {title: 'Section', icon: 'scissors-cutting', Tool: SectionTool},
  xray: {title: 'X-ray', icon: 'cube-scan', Tool: XrayTool},
  compare: {title: 'Compare', icon: 'compare', Tool: CompareTool},
  fit: {title: 'Fit check', icon: 'arrow-collapse-horizontal', Tool: FitTool},
};

/** The inspection tools, in the dock's place. They act on the active model. */
export function InspectionPanel({
  scene,
  onClose,
  onAddVersion,
  onRequestFullScale,
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const model = useSelector(selectDisplayedActiveModel);
  const toolName = useSelector(selectToolName);
  const isInUse = {
    measure: useSelector(selectMeasurements).length > 0,
    section: Boolean(model?.viewState.section),
    xray: Boolean(model?.viewState.isXray),
    compare: useSelector(selectComparison) !== null,
  };
  if (!model) {
    return null;
  }
  const {Tool} = TOOLS[toolName];

  return (
    <FloatingPanel role="group" aria-label="Inspection tools">
      <Tool
        scene={scene}
        model={model}
        onAddVersion={onAddVersion}
        onRequestFullScale={onRequestFullScale}
      />
      <View style={styles.actions}>
        <SnapshotButton scene={scene} />
        <IconButton
          icon="close"
          label="Close tools"
          color="secondaryLabel"
          onPress={onClose}
        />
      </View>
      <View style={styles.tabs}>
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
  actions: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.sm,
    flexDirection: 'row',
  },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.floatingBorder,
  },
}));
