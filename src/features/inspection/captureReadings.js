import {selectUnits} from '../preferences';
import {selectFitResult, selectRoomReadings} from './inspectionSlice';
import {evaluateDrawnMeasurements} from './measure/evaluateMeasurements';
import {evaluateRemoteMeasurements} from './measure/sharedMeasurements';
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
 * Returns what a view keeps of the tools: the user's drawn `measurements`, the
 * `fitResult` while Fit check is open, and plain-text `measurementRows` for those
 * measurements, the other participants' and the room's distances.
 */
export function captureReadings() {
  return (_dispatch, getState, {modelRegistry}) => {
    const state = getState();
    const hasResult = ({result}) => result;
    const evaluations = evaluateDrawnMeasurements(state, modelRegistry).filter(
      hasResult,
    );
    const remoteEvaluations = evaluateRemoteMeasurements(
      state,
      modelRegistry,
    ).filter(hasResult);
    const modelRows = [...evaluations, ...remoteEvaluations].map(
      ({measurement, result}) => ({
        title: describeMeasurement(result),
        detail: formatPartNames(
          measurement,
          modelRegistry.getAssets(measurement.modelId).partTree,
        ),
        value: formatMeasurement(result, selectUnits(state)),
      }),
    );
    return {
      measurements: evaluations.map(({measurement}) => measurement),
      measurementRows: [...modelRows, ...listDistanceRows(state)],
      fitResult: selectFitResult(state),
    };
  };
}
