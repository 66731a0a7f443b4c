import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {MathUtils} from 'three';
import {Slider} from '../../../../components';
import {spacing} from '../../../../theme';
import {useSliderDraft} from '../../../models';
import {selectUnits} from '../../../preferences';
import {useSectionTravel} from '../../hooks/sectionHooks';
import {formatOffset} from '../../measurementText';

// Holds "-1234.5 mm".
const READOUT_WIDTH = 96;

/** Moves a Section along its normal, and calls `onCommit` with it on release. */
export function SectionSlider({scene, modelId, section, onCommit}) {
  const units = useSelector(selectUnits);
  const setSliderDraft = useSliderDraft(scene, modelId);
  const {min, max} = useSectionTravel(scene, modelId, section);
  const getOffset = fraction => MathUtils.lerp(min, max, fraction);
  const moveSection = fraction => ({
    ...section,
    offsetMeters: getOffset(fraction),
  });

  function handleCommit(fraction) {
    onCommit(moveSection(fraction));
    setSliderDraft(null);
  }

  return (
    <Slider
      label="Section position"
      value={MathUtils.inverseLerp(min, max, section.offsetMeters)}
      formatValue={fraction => formatOffset(getOffset(fraction), units)}
      readoutWidth={READOUT_WIDTH}
      onChange={fraction => setSliderDraft({section: moveSection(fraction)})}
      onCommit={handleCommit}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: {
    marginLeft: spacing.md,
    marginRight: spacing.lg,
    marginVertical: -spacing.xs,
  },
});
