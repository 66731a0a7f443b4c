import {selectUnits} from '../preferences';
import {selectFitResult} from './inspectionSlice';
import {evaluateDrawnMeasurements} from './measure/evaluateMeasurements';
import {
  describeMeasurement,
  formatMeasurement,
  formatPartNames,
} from './measurementText';

/**
 * Returns what a view keeps of the tools: the drawn `measurements`, their values as
 * plain-text `measurementRows`, and the `fitResult` while Fit check is open.
 */
export function captureReadings() {
  return (_dispatch, getState, {modelRegistry}) => {
    const state = getState();
    const evaluations = evaluateDrawnMeasurements(state, modelRegistry).filter(
      ({result}) => result,
    );
    return {
      measurements: evaluations.map(({measurement}) => measurement),
      measurementRows: evaluations.map(({measurement, result}) => ({
        title: describeMeasurement(result),
        detail: formatPartNames(
          measurement,
          modelRegistry.getAssets(measurement.modelId).partTree,
        ),
        value: formatMeasurement(result, selectUnits(state)),
      })),
      fitResult: selectFitResult(state),
    };
  };
}
