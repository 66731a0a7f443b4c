import {selectUnits} from '../preferences';
import {selectFitResult, selectRoomReadings} from './inspectionSlice';
import {evaluateDrawnMeasurements} from './measure/evaluateMeasurements';
import {
  describeMeasurement,
  formatMeasurement,
  formatPartNames,
} from './measurementText';
import {describeReading, formatReading} from './room/roomText';

function listDistanceRows(state) {
  return selectRoomReadings(state)
    .filter(({problem}) => !problem)
    .map(reading => ({
      title: reading.mark.name,
      detail: describeReading(reading),
      value: formatReading(reading, selectUnits(state)),
    }));
}

/**
 * Returns what a view keeps of the tools: the drawn `measurements`, their values and
 * the room's distances as plain-text `measurementRows`, and the `fitResult` while
 * Fit check is open.
 */
export function captureReadings() {
  return (_dispatch, getState, {modelRegistry}) => {
    const state = getState();
    const evaluations = evaluateDrawnMeasurements(state, modelRegistry).filter(
      ({result}) => result,
    );
    const modelRows = evaluations.map(({measurement, result}) => ({
      title: describeMeasurement(result),
      detail: formatPartNames(
        measurement,
        modelRegistry.getAssets(measurement.modelId).partTree,
      ),
      value: formatMeasurement(result, selectUnits(state)),
    }));
    return {
      measurements: evaluations.map(({measurement}) => measurement),
      measurementRows: [...modelRows, ...listDistanceRows(state)],
      fitResult: selectFitResult(state),
    };
  };
}
