import {StyleSheet, View} from 'react-native';

import {Chip, Icon, Slider, Touchable} from '../../../../components';
import {FULL_SCALE} from '../../../../engine/placement';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {useSliderDraft} from '../../../models';
import {formatScale} from '../../../preferences';
import {
  convertFractionToScale,
  convertScaleToFraction,
  SCALE_CHIPS,
} from '../../scales';

const formatFraction = fraction =>
  formatScale(convertFractionToScale(fraction));

export function ScaleControls({scene, model, scaleControl}) {
  const {changeScale, isScaleLocked, setScaleLock} = scaleControl;
  const setSliderDraft = useSliderDraft(scene, model.id);
  const isLocked = isScaleLocked(model);

  function commitFraction(fraction) {
    const result = changeScale(model.id, convertFractionToScale(fraction));
    setSliderDraft(null);
    return result;
  }

  function renderChip({title, scale}) {
    const isSelected = scale === model.placement.scale;
    const hasLock = isSelected && scale === FULL_SCALE;
    return (
      <View key={title} style={styles.chipCell}>
        <Chip
          title={title}
          isSelected={isSelected}
          onPress={() => changeScale(model.id, scale, {isLocked: true})}
          style={[styles.chip, hasLock && styles.chipWithLock]}
        />
        {hasLock && (
          <Touchable
            aria-label={isLocked ? 'Unlock scale' : 'Lock scale'}
            onPress={() => setScaleLock(model.id, !isLocked)}
            style={styles.lock}>
            <Icon
              name={isLocked ? 'lock' : 'lock-open-variant-outline'}
              size={16}
              color="onPrimary"
            />
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View style={styles.controls}>
      <View style={styles.chips}>{SCALE_CHIPS.map(renderChip)}</View>
      <Slider
        label="Scale"
        value={convertScaleToFraction(model.placement.scale)}
        formatValue={formatFraction}
        onChange={fraction =>
          setSliderDraft({scale: convertFractionToScale(fraction)})
        }
        onCommit={commitFraction}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: 2, paddingTop: 6},
  chips: {flexDirection: 'row', gap: 6},
  chipCell: {flex: 1},
  chip: {paddingHorizontal: spacing.xs},
  chipWithLock: {paddingLeft: spacing.xl},
  lock: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    paddingLeft: 10,
  },
  slider: {paddingRight: spacing.xs},
});
