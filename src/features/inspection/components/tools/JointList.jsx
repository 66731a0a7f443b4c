import {countBy, uniq} from 'es-toolkit';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {MathUtils} from 'three';
import {
  AppText,
  IconButton,
  List,
  Slider,
  Touchable,
  useIsShortLayout,
} from '../../../../components';
import {getJointRange, getRangeFraction} from '../../../../engine/motion';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {selectUnits} from '../../../preferences';
import {
  formatJointValue,
  getJointCaption,
  getJointName,
} from '../../motion/jointText';
import {useJointValueListener} from '../../motion/motionHooks';
import {RowViewport} from './RowViewport';
import {useIsToolNarrow} from './ToolLayout';

const ROW_HEIGHT = TOUCH_TARGET_SIZE;
// These hold "-360°" and "-99.9 mm".
const READOUT_WIDTHS = {angles: 48, lengths: 68};

/** A row for each of `joints`. `motion` is `{scene, modelId, assets, pose, controller}`. */
export function JointList({motion, joints, playingJointId, ...rowProps}) {
  const maxRowCount = useIsShortLayout() ? 2 : 3;
  const hasLengths = joints.some(({axis}) => !axis.isRotation);
  // The prefix keeps a name such as "constructor" from being an inherited key.
  const getNameKey = mate => `name:${mate.name}`;
  const nameCounts = countBy(uniq(joints.map(({mate}) => mate)), getNameKey);
  return (
    <RowViewport
      role="group"
      aria-label="Joints"
      rowCount={joints.length}
      rowHeight={ROW_HEIGHT}
      reservedRowCount={Math.min(joints.length, maxRowCount)}
      renderList={scrollProps => (
        <List
          {...scrollProps}
          data={joints}
          drawDistance={ROW_HEIGHT}
          maintainVisibleContentPosition={{disabled: true}}
          keyExtractor={joint => joint.id}
          renderItem={({item: joint}) => (
            <JointRow
              motion={motion}
              joint={joint}
              caption={getJointCaption(
                joint,
                motion.assets.partTree,
                nameCounts[getNameKey(joint.mate)] > 1,
              )}
              isPlaying={joint.id === playingJointId}
              readoutWidth={READOUT_WIDTHS[hasLengths ? 'lengths' : 'angles']}
              {...rowProps}
            />
          )}
        />
      )}
    />
  );
}

/** Lets a name such as "left_hip_pitch" wrap after an underscore, not inside a word. */
function addLineBreakOpportunities(name) {
  return name.replaceAll('_', '_\u200B');
}

function JointRow({
  motion,
  joint,
  caption,
  isPlaying,
  isDisabled,
  readoutWidth,
  onActivate,
}) {
  const {assets, pose, controller} = motion;
  const units = useSelector(selectUnits);
  const isNarrow = useIsToolNarrow();
  const sliderRef = useRef(null);
  const name = getJointName(joint);
  const label = caption ? `${name}, ${caption}` : name;
  const value = pose.getJointValue(joint);
  const {min, max} = assets.batchedModel.restBounds;
  const range = getJointRange(joint, {
    travel: pose.findRestTravel(joint),
    value,
    reachMeters: min.distanceTo(max) / 2,
  });
  const getValue = fraction => MathUtils.lerp(range.min, range.max, fraction);
  const formatValue = jointValue => formatJointValue(joint, jointValue, units);

  useJointValueListener({...motion, joint}, shownValue =>
    sliderRef.current.showValue(
      getRangeFraction(range, shownValue),
      formatValue(shownValue),
    ),
  );

  function moveJoint(fraction) {
    onActivate(joint.id);
    controller.moveJoint(joint.id, getValue(fraction));
  }

  function commitJoint(fraction) {
    moveJoint(fraction);
    controller.commitMotion();
  }

  function togglePlay() {
    controller.commitMotion();
    if (!isPlaying) {
      onActivate(joint.id);
      controller.playJoint(joint, range);
    }
  }

  return (
    <View style={[styles.row, isDisabled && styles.rowWithoutPlay]}>
      {!isDisabled && (
        <IconButton
          icon={isPlaying ? 'pause-circle' : 'play-circle-outline'}
          iconSize={28}
          label={`${isPlaying ? 'Pause' : 'Play'} ${label}`}
          color={isPlaying ? 'primary' : 'label'}
          onPress={togglePlay}
        />
      )}
      <Touchable
        aria-label={`Show ${label}`}
        onPress={() => onActivate(joint.id)}
        style={[styles.name, isNarrow && styles.narrowName]}>
        <AppText
          variant={isNarrow ? 'secondary' : 'body'}
          numberOfLines={caption ? 1 : 2}
          // Android shortens only a single line in the middle.
          ellipsizeMode={caption ? 'middle' : 'tail'}
          maxFontSizeMultiplier={1.2}
          style={styles.nameText}>
          {addLineBreakOpportunities(name)}
        </AppText>
        {caption && (
          <AppText
            variant="label"
            color="secondaryLabel"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}>
            {caption}
          </AppText>
        )}
      </Touchable>
      <Slider
        ref={sliderRef}
        label={label}
        value={getRangeFraction(range, value)}
        formatValue={fraction => formatValue(getValue(fraction))}
        readoutWidth={readoutWidth}
        disabled={isDisabled}
        onChange={moveJoint}
        onCommit={commitJoint}
        style={[styles.slider, isDisabled && styles.readableSlider]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: ROW_HEIGHT,
    paddingLeft: 6,
    paddingRight: spacing.lg,
  },
  rowWithoutPlay: {paddingLeft: spacing.lg},
  name: {
    justifyContent: 'center',
    width: '30%',
    marginRight: spacing.xs,
    height: ROW_HEIGHT,
  },
  narrowName: {width: '24%'},
  // Two lines of large text fit the row.
  nameText: {lineHeight: 18},
  slider: {flex: 1},
  // A guest still reads the value.
  readableSlider: {opacity: 0.7},
});
