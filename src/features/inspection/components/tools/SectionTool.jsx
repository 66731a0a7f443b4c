import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Chip, Slider} from '../../../../components';
import {createSection} from '../../../../engine/inspection';
import {spacing} from '../../../../theme';
import {
  selectCanEditLayout,
  useSliderDraft,
  viewStateApplied,
} from '../../../models';
import {ControlRow, ToolLayout} from './ToolLayout';

const AXES = ['x', 'y', 'z'];

const formatPosition = position => `${Math.round(position * 100)}%`;

export function SectionTool({scene, model: {id: modelId, viewState}}) {
  const {section} = viewState;
  const dispatch = useDispatch();
  const canEditLayout = useSelector(selectCanEditLayout);
  const setSliderDraft = useSliderDraft(scene, modelId);
  const axisName = section?.axis.toUpperCase();

  if (!canEditLayout) {
    return (
      <ToolLayout
        title={section ? `Section on ${axisName}` : 'No section'}
        detail="The host sets the section for everyone"
      />
    );
  }

  function setSection(nextSection) {
    dispatch(viewStateApplied({modelId, viewState: {section: nextSection}}));
  }

  function selectAxis(axis) {
    setSection(
      createSection(
        axis,
        scene.getBatchedModel(modelId),
        scene.getCamera().position,
      ),
    );
  }

  function commitPosition(position) {
    setSection({...section, position});
    setSliderDraft(null);
  }

  return (
    <ToolLayout
      title={section ? `Section on ${axisName}` : 'Cut it open'}
      detail={
        section ? 'Slide to move the cut' : 'Choose an axis to cut across'
      }>
      <ControlRow>
        <Chip
          title="Off"
          aria-label="Section off"
          isSelected={!section}
          onPress={() => setSection(null)}
          style={styles.chip}
        />
        {AXES.map(axis => (
          <Chip
            key={axis}
            title={axis.toUpperCase()}
            aria-label={`Section on ${axis.toUpperCase()}`}
            isSelected={section?.axis === axis}
            onPress={() => selectAxis(axis)}
            style={styles.chip}
          />
        ))}
        <Chip
          title="Flip"
          icon="flip-horizontal"
          disabled={!section}
          onPress={() =>
            setSection({...section, isFlipped: !section.isFlipped})
          }
          style={styles.flipChip}
        />
      </ControlRow>
      {section && (
        <Slider
          label="Section position"
          value={section.position}
          formatValue={formatPosition}
          onChange={position =>
            setSliderDraft({section: {...section, position}})
          }
          onCommit={commitPosition}
          style={styles.slider}
        />
      )}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  chip: {flex: 1, paddingHorizontal: 0},
  flipChip: {flex: 1.4, paddingHorizontal: 0},
  slider: {
    marginLeft: spacing.md,
    marginRight: spacing.lg,
    marginVertical: -spacing.xs,
  },
});
