import {useState} from 'react';
import {useSelector} from 'react-redux';
import {TouchBlocker} from '../../../../components';
import {useBackButton} from '../../../../services';
import {formatCount, selectUnits} from '../../../preferences';
import {selectRoomReadings} from '../../inspectionSlice';
import {describeReading, formatEstimate} from '../../room/roomText';
import {useDistanceMarking} from '../../room/useDistanceMarking';
import {
  ControlRow,
  DetailRows,
  PillButton,
  ToolLayout,
} from '../tools/ToolLayout';
import {DistanceList} from './DistanceList';

const HINT_ROWS = [
  {title: 'In the room', value: 'Aim the dot, add a point'},
  {title: 'On a model at 1:1', value: 'Tap it'},
].map(row => ({...row, color: 'secondaryLabel'}));

function getReadout({firstEnd, hasSurface}, reading, units) {
  if (reading && !firstEnd) {
    return {
      title: formatEstimate(reading.lengthMeters, units),
      detail: `${describeReading(reading)} · estimate`,
      rows: [
        ['Horizontal', reading.horizontalMeters],
        ['Vertical', reading.verticalMeters],
      ].map(([title, meters]) => ({
        title,
        value: formatEstimate(meters, units),
      })),
    };
  }
  return {
    title: firstEnd ? 'Now the other end' : 'Measure the room',
    detail: hasSurface
      ? 'Estimated with the camera'
      : 'No surface under the dot. Move the phone slowly',
    rows: firstEnd?.modelEnd ? HINT_ROWS.slice(0, 1) : HINT_ROWS,
  };
}

function DistanceMarking({scene, onRequestFullScale, onShowList, onClose}) {
  const units = useSelector(selectUnits);
  const readings = useSelector(selectRoomReadings);
  const marking = useDistanceMarking(scene, {onRequestFullScale});
  useBackButton(onClose);
  const latestReading = readings.filter(({problem}) => !problem).at(-1);
  const {rows, ...header} = getReadout(marking, latestReading, units);
  return (
    <ToolLayout {...header}>
      <DetailRows rows={rows} minRowCount={2} />
      <ControlRow>
        <PillButton
          title="Model"
          aria-label="Measure the model"
          icon="arrow-left"
          onPress={onClose}
        />
        {marking.firstEnd ? (
          <PillButton
            title="Undo"
            aria-label="Undo the first point"
            icon="undo"
            onPress={marking.clearFirstEnd}
          />
        ) : (
          <PillButton
            title={`List (${readings.length})`}
            aria-label={formatCount(readings.length, 'distance')}
            icon="format-list-bulleted"
            disabled={readings.length === 0}
            onPress={onShowList}
          />
        )}
        <PillButton
          title="Add point"
          icon="plus"
          isPrimary
          disabled={!marking.hasSurface}
          onPress={marking.addRoomPoint}
        />
        <TouchBlocker key={readings.length} />
      </ControlRow>
    </ToolLayout>
  );
}

/** Measure's mode for the real room. It needs the room view. */
export function RoomMeasurePanel(props) {
  const [isListVisible, setIsListVisible] = useState(false);
  return isListVisible ? (
    <DistanceList onClose={() => setIsListVisible(false)} />
  ) : (
    <DistanceMarking {...props} onShowList={() => setIsListVisible(true)} />
  );
}
