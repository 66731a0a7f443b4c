import {useDispatch, useSelector} from 'react-redux';
import {IconButton, useToast} from '../../../../components';
import {useBackButton} from '../../../../services';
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
import {SavedList, SavedRow} from './SavedList';
import {ControlRow, PillButton, ToolLayout} from './ToolLayout';

/** The Evaluations of the open space, newest first. A tap puts one in the headline. */
export function MeasurementList({evaluations, onClose}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const canEditLayout = useSelector(selectCanEditLayout);
  useBackButton(onClose);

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
      <SavedList label="Measurements">
        {[...evaluations].reverse().map(evaluation => (
          <MeasurementRow
            key={evaluation.id}
            evaluation={evaluation}
            onPress={() => showMeasurement(evaluation)}
            onDelete={() => deleteMeasurements([evaluation])}
          />
        ))}
      </SavedList>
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

  return (
    <SavedRow
      title={description}
      subtitle={partNames}
      value={value}
      disabled={!result}
      onPress={onPress}>
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${value}`}
        color="secondaryLabel"
        onPress={onDelete}
      />
    </SavedRow>
  );
}
