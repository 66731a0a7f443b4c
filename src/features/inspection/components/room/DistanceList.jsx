import {useSelector} from 'react-redux';
import {useBackButton} from '../../../../services';
import {formatCount, selectUnits} from '../../../preferences';
import {roomMarkSaved} from '../../annotationsSlice';
import {selectRoomReadings} from '../../inspectionSlice';
import {selectIsRoomPinned} from '../../room/roomSelectors';
import {
  describeReading,
  describeStorage,
  formatReading,
} from '../../room/roomText';
import {deleteRoomMark} from '../../room/roomThunks';
import {ControlRow, PillButton, ToolLayout} from '../tools/ToolLayout';
import {MarkList} from './MarkList';

/** The distances measured in the room, newest first. */
export function DistanceList({onClose}) {
  const units = useSelector(selectUnits);
  const readings = useSelector(selectRoomReadings);
  const isRoomPinned = useSelector(selectIsRoomPinned);
  useBackButton(onClose);
  const rows = readings.map(reading => ({
    mark: reading.mark,
    subtitle: describeReading(reading),
    value: formatReading(reading, units),
  }));
  return (
    <ToolLayout
      title={formatCount(readings.length, 'distance')}
      detail={describeStorage(isRoomPinned)}>
      <MarkList
        label="Distances"
        rows={rows.reverse()}
        saveMark={roomMarkSaved}
        deleteMark={deleteRoomMark}
      />
      <ControlRow>
        <PillButton
          title="Back to measuring"
          icon="arrow-left"
          onPress={onClose}
        />
      </ControlRow>
    </ToolLayout>
  );
}
