import {round} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Chip} from '../../../../components';
import {useServices} from '../../../../services';
import {spacing} from '../../../../theme';
import {getModelLabel, selectHasFoundPin} from '../../../models';
import {LengthField, QuantityField} from '../../../quantityFields';
import {PanelHeader} from './PanelHeader';
import {describePosition, getGapLabel, getHeightLabel} from './positionText';

const MAX_DISTANCE_METERS = 25.4;
const ANGLE_RANGE = {unit: '°', minValue: -360, maxValue: 360};

/** Squares the model, or else leads to the wall that this needs. */
function SquareButton({space, position, onChange}) {
  const {haptics} = useServices();

  function squareModel() {
    haptics.playSelection();
    onChange(position.planRightAngle());
  }

  if (position.wall || !position.isLevel) {
    return (
      <Chip
        title={position.wall ? 'Square to wall' : 'Make level'}
        icon={position.wall ? 'angle-right' : 'spirit-level'}
        onPress={squareModel}
        style={styles.action}
      />
    );
  }
  if (space.viewMode === 'ar') {
    return (
      <Chip
        title="Mark a wall"
        icon="wall"
        onPress={space.placement.startWallMarking}
        style={styles.action}
      />
    );
  }
  return (
    space.isArSupported && (
      <Chip
        title="Go to the room"
        icon="cube-scan"
        onPress={() => space.setViewMode('ar')}
        style={styles.action}
      />
    )
  );
}

export function PositionControls({space, modelPosition}) {
  const {layers, model, viewMode} = space;
  const {position, parent, wallCount, applyChanges} = modelPosition;
  const {angleDegrees, gapMeters, heightMeters} = position;
  const isPinned = useSelector(state => selectHasFoundPin(state, model));
  const detail = describePosition({
    model,
    position,
    viewMode,
    wallCount,
    isPinned,
    parentLabel: parent && getModelLabel(parent.elementRef),
  });

  return (
    <>
      <PanelHeader title="Position" detail={detail} onDone={layers.popPanel} />
      <View style={styles.fields}>
        <LengthField
          label={getGapLabel(position)}
          valueMeters={gapMeters}
          maxMeters={MAX_DISTANCE_METERS}
          disabled={gapMeters === null}
          onChange={meters => applyChanges(position.planGap(meters))}
        />
        <QuantityField
          label="Angle"
          hint="In degrees, anticlockwise."
          value={round(angleDegrees, 1)}
          step={1}
          range={ANGLE_RANGE}
          onChange={degrees => applyChanges(position.planAngle(degrees))}
        />
        <LengthField
          label={getHeightLabel(position)}
          valueMeters={heightMeters}
          maxMeters={MAX_DISTANCE_METERS}
          disabled={heightMeters === null}
          onChange={meters => applyChanges(position.planHeight(meters))}
        />
      </View>
      <View style={styles.actions}>
        <SquareButton
          space={space}
          position={position}
          onChange={applyChanges}
        />
        <Chip
          title="Turn"
          icon="rotate-3d-variant"
          onPress={() => layers.pushPanel('turn')}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fields: {gap: spacing.sm, paddingLeft: spacing.xs},
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flexGrow: 1, flexShrink: 1, minWidth: '35%'},
});
