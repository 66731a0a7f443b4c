import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useToast} from '../../../../components';
import {formatCount, selectUnits, unitsChanged} from '../../../preferences';
import {selectFocusedId, selectOpenId} from '../../annotationsSlice';
import {useFeatureTaps} from '../../hooks/useFeatureTaps';
import {findFocusedEvaluation} from '../../measure/evaluateMeasurements';
import {
  addFeature,
  focusMeasurement,
  MAX_MEASUREMENT_COUNT,
  undoTap,
} from '../../measure/measurementThunks';
import {useEvaluations} from '../../measure/useEvaluations';
import {
  describeMeasurement,
  formatMeasurement,
  listMeasurementRows,
} from '../../measurementText';
import {useIsRoomView} from '../../room/roomHooks';
import {selectWorldFrameNumber} from '../../room/roomSelectors';
import {RoomMeasurePanel} from '../room/RoomMeasurePanel';
import {MeasurementList} from './MeasurementList';
import {ControlRow, DetailRows, PillButton, ToolLayout} from './ToolLayout';

const FIRST_TAP_ROW = {
  title: 'One tap',
  value: 'Length, diameter or area',
  color: 'secondaryLabel',
};
const SECOND_TAP_ROW = {
  title: 'A second tap',
  value: 'Distance or angle',
  color: 'secondaryLabel',
};

function getReadout(evaluation, isOpen, units) {
  if (!evaluation) {
    return {
      title: 'Tap to measure',
      detail: 'A corner, edge, hole or face',
      rows: [FIRST_TAP_ROW, SECOND_TAP_ROW],
    };
  }
  const {features, result} = evaluation;
  if (!result) {
    return {
      title: `From this ${features[0].shape.kind}`,
      detail: 'Now tap what to measure to',
      rows: [SECOND_TAP_ROW],
    };
  }
  return {
    title: formatMeasurement(result, units),
    detail: describeMeasurement(result),
    rows: listMeasurementRows(result, units)
      .map(({label, value}) => ({title: label, value}))
      .concat(isOpen ? [SECOND_TAP_ROW] : []),
  };
}

export function MeasureTool({scene, onRequestFullScale}) {
  const dispatch = useDispatch();
  const isRoomView = useIsRoomView(scene);
  const worldFrameNumber = useSelector(selectWorldFrameNumber);
  const [isMeasuringRoom, setIsMeasuringRoom] = useState(false);

  function startMeasuringRoom() {
    dispatch(focusMeasurement(null));
    setIsMeasuringRoom(true);
  }

  return isMeasuringRoom && isRoomView ? (
    <RoomMeasurePanel
      key={worldFrameNumber}
      scene={scene}
      onRequestFullScale={onRequestFullScale}
      onClose={() => setIsMeasuringRoom(false)}
    />
  ) : (
    <ModelMeasurePanel
      scene={scene}
      onMeasureRoom={isRoomView ? startMeasuringRoom : null}
    />
  );
}

function ModelMeasurePanel({scene, onMeasureRoom}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const units = useSelector(selectUnits);
  const evaluations = useEvaluations();
  const focusedId = useSelector(selectFocusedId);
  const openId = useSelector(selectOpenId);
  const [isListVisible, setIsListVisible] = useState(false);
  const evaluation = findFocusedEvaluation(evaluations, focusedId);
  const isOpen = evaluation?.id === openId;
  const listedEvaluations = evaluations.filter(
    ({status, result}) => result || status === 'pending',
  );

  useFeatureTaps(scene, feature => {
    const isAdded = dispatch(addFeature(feature));
    setIsListVisible(!isAdded);
    if (!isAdded) {
      showToast({
        tone: 'warning',
        message: `A model holds ${MAX_MEASUREMENT_COUNT} measurements. Delete one to add another.`,
      });
    }
  });

  if (isListVisible) {
    return (
      <MeasurementList
        evaluations={listedEvaluations}
        onClose={() => setIsListVisible(false)}
      />
    );
  }

  const {rows, ...header} = getReadout(evaluation, isOpen, units);
  const countText = formatCount(listedEvaluations.length, 'measurement');
  const shortCountText = `List (${listedEvaluations.length})`;
  return (
    <ToolLayout {...header}>
      <DetailRows rows={rows} minRowCount={2} />
      <ControlRow>
        <PillButton
          title={onMeasureRoom ? shortCountText : countText}
          shortTitle={shortCountText}
          aria-label={countText}
          icon="format-list-bulleted"
          disabled={listedEvaluations.length === 0}
          onPress={() => setIsListVisible(true)}
        />
        <PillButton
          title="New"
          aria-label="New measurement"
          icon="plus"
          disabled={!isOpen}
          onPress={() => dispatch(focusMeasurement(null))}
        />
        <PillButton
          title="Undo"
          aria-label="Undo last tap"
          icon="undo"
          disabled={!evaluation}
          onPress={() => dispatch(undoTap())}
        />
        <PillButton
          title={units}
          aria-label={
            units === 'mm' ? 'Switch to inches' : 'Switch to millimetres'
          }
          onPress={() => dispatch(unitsChanged(units === 'mm' ? 'in' : 'mm'))}
        />
        {onMeasureRoom && (
          <PillButton
            title="Room"
            aria-label="Measure the room"
            icon="crosshairs"
            onPress={onMeasureRoom}
          />
        )}
      </ControlRow>
    </ToolLayout>
  );
}
