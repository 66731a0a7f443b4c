import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Chip} from '../../../../components';
import {measureFeatures, snapToFeature} from '../../../../engine/inspection';
import {useServices} from '../../../../services';
import {selectionChanged} from '../../../models';
import {selectUnits, unitsChanged} from '../../../preferences';
import {
  featureTapped,
  isOpenMeasurement,
  measurementKept,
  measurementsCleared,
  selectMeasurements,
  tapUndone,
} from '../../inspectionSlice';
import {
  describeMeasurement,
  formatMeasurement,
  listMeasurementRows,
} from '../../measurementText';
import {ControlRow, ToolLayout} from './ToolLayout';

function getHeader(measurement, result, units) {
  if (result) {
    const notes = isOpenMeasurement(measurement)
      ? ['tap more for a distance']
      : listMeasurementRows(result, units).map(
          ({label, value}) => `${label} ${value}`,
        );
    return {
      title: formatMeasurement(result, units),
      detail: [describeMeasurement(result), ...notes].join(' · '),
    };
  }
  return measurement
    ? {
        title: `From this ${measurement.features[0].shape.kind}`,
        detail: 'Now tap what to measure to',
      }
    : {title: 'Tap to measure', detail: 'A corner, edge, hole or face'};
}

export function MeasureTool({scene}) {
  const dispatch = useDispatch();
  const {haptics} = useServices();
  const units = useSelector(selectUnits);
  const measurement = useSelector(selectMeasurements).at(-1);
  const result = measurement && measureFeatures(measurement.features);

  useEffect(() => {
    // The selection's tint would hide the outline of a measured feature.
    dispatch(selectionChanged(null));
    function handleTap(tap) {
      const feature = snapToFeature(scene, tap);
      if (feature) {
        haptics.playSelection();
        dispatch(featureTapped(feature));
      }
    }
    scene.setActiveTool({handleTap});
    return () => scene.setActiveTool(null);
  }, [dispatch, haptics, scene]);

  return (
    <ToolLayout {...getHeader(measurement, result, units)}>
      <ControlRow>
        <Chip
          title="New"
          aria-label="New measurement"
          icon="plus"
          disabled={!result || !isOpenMeasurement(measurement)}
          onPress={() => dispatch(measurementKept())}
          style={styles.chip}
        />
        <Chip
          title="Undo"
          aria-label="Undo last tap"
          icon="undo-variant"
          disabled={!measurement}
          onPress={() => dispatch(tapUndone())}
          style={styles.chip}
        />
        <Chip
          title="Clear"
          aria-label="Clear measurements"
          icon="eraser"
          disabled={!measurement}
          onPress={() => dispatch(measurementsCleared())}
          style={styles.chip}
        />
        <Chip
          title={units}
          aria-label={
            units === 'mm' ? 'Switch to inches' : 'Switch to millimetres'
          }
          onPress={() => dispatch(unitsChanged(units === 'mm' ? 'in' : 'mm'))}
          style={styles.unitsChip}
        />
      </ControlRow>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  chip: {flex: 1, paddingHorizontal: 0},
  unitsChip: {width: 48, paddingHorizontal: 0},
});
