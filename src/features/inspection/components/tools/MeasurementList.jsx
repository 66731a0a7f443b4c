import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText, IconButton, Touchable, useToast} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {selectCanEditLayout, useModelAssets} from '../../../models';
import {formatCount, selectUnits} from '../../../preferences';
import {measurementsRemoved} from '../../annotationsSlice';
import {
  focusMeasurement,
  restoreMeasurements,
} from '../../measure/measurementThunks';
import {
  describeMeasurement,
  formatMeasurement,
  formatPartNames,
} from '../../measurementText';
import {ControlRow, PillButton, ToolLayout} from './ToolLayout';

const SHORT_WINDOW_HEIGHT = 700;

/** The Evaluations of the open space, newest first. A tap puts one in the headline. */
export function MeasurementList({evaluations, onClose}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  // Half a row shows that the list scrolls.
  const maxRowCount =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 2.5 : 3.5;

  function deleteMeasurements(deletedEvaluations) {
    const measurements = deletedEvaluations.map(({measurement}) => measurement);
    dispatch(measurementsRemoved(measurements.map(({id}) => id)));
    showToast({
      icon: 'trash-can-outline',
      message: `${formatCount(measurements.length, 'measurement')} deleted.`,
      action: {
        title: 'Restore',
        onPress: () => dispatch(restoreMeasurements(measurements)),
      },
    });
    if (measurements.length === evaluations.length) {
      onClose();
    }
  }

  function showMeasurement({id}) {
    dispatch(focusMeasurement(id));
    onClose();
  }

  return (
    <ToolLayout
      title={formatCount(evaluations.length, 'measurement')}
      detail={
        canEditLayout
          ? 'Saved with this space, on this phone'
          : 'Kept until you leave the session'
      }>
      <ScrollView
        role="list"
        aria-label="Measurements"
        style={{maxHeight: maxRowCount * TOUCH_TARGET_SIZE}}>
        {[...evaluations].reverse().map(evaluation => (
          <MeasurementRow
            key={evaluation.id}
            evaluation={evaluation}
            onPress={() => showMeasurement(evaluation)}
            onDelete={() => deleteMeasurements([evaluation])}
          />
        ))}
      </ScrollView>
      <ControlRow>
        <PillButton
          title="Back"
          aria-label="Back to measuring"
          icon="arrow-left"
          onPress={onClose}
        />
        <PillButton
          title="Delete all"
          aria-label="Delete all measurements"
          icon="trash-can-outline"
          onPress={() => deleteMeasurements(evaluations)}
        />
      </ControlRow>
    </ToolLayout>
  );
}

function MeasurementRow({evaluation, onPress, onDelete}) {
  const {measurement, result} = evaluation;
  const units = useSelector(selectUnits);
  const partTree = useModelAssets(measurement.modelId)?.partTree;
  const partNames = formatPartNames(measurement, partTree);
  const value = result ? formatMeasurement(result, units) : 'No value';
  const description = result
    ? describeMeasurement(result)
    : 'Its part is not loaded';
  const textProps = {numberOfLines: 1, maxFontSizeMultiplier: 1.2};

  return (
    <View role="listitem" style={styles.row}>
      <Touchable
        aria-label={`${value}, ${description}, ${partNames}`}
        disabled={!result}
        onPress={onPress}
        style={styles.summary}>
        <View style={styles.names}>
          <AppText {...textProps} variant="secondary">
            {description}
          </AppText>
          <AppText {...textProps} variant="label" color="secondaryLabel">
            {partNames}
          </AppText>
        </View>
        <AppText {...textProps} variant="readout">
          {value}
        </AppText>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${value}`}
        color="secondaryLabel"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
  },
  names: {flex: 1},
});
