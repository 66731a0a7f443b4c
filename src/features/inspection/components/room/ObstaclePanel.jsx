import {useState} from 'react';
import {useSelector} from 'react-redux';
import {createMarkedBox} from '../../../../engine/room';
import {formatCount, selectUnits} from '../../../preferences';
import {roomMarkSaved} from '../../annotationsSlice';
import {useIsRoomView} from '../../room/roomHooks';
import {
  selectIsRoomPinned,
  selectObstacleMarks,
} from '../../room/roomSelectors';
import {describeStorage, formatRoomSize} from '../../room/roomText';
import {deleteRoomMark} from '../../room/roomThunks';
import {ToolLayout} from '../tools/ToolLayout';
import {ListControls} from './ListControls';
import {MarkList} from './MarkList';
import {ObstacleMarking} from './ObstacleMarking';

function describeBox(mark, units) {
  const [width, height, depth] = createMarkedBox(mark).sizeMeters;
  return `Box, ≈ ${formatRoomSize([width, depth, height], units)}`;
}

/** Lists the marked boxes and walls, and marks more. Without any, it starts by marking. */
export function ObstaclePanel({scene, onClose}) {
  const units = useSelector(selectUnits);
  const marks = useSelector(selectObstacleMarks);
  const isRoomPinned = useSelector(selectIsRoomPinned);
  const isRoomView = useIsRoomView(scene);
  const hasMarks = marks.length > 0;
  // Null for the list, or `{editedMark}`, which is empty for a new mark.
  const [marking, setMarking] = useState(hasMarks ? null : {});

  if (marking && isRoomView) {
    return (
      <ObstacleMarking
        scene={scene}
        editedMark={marking.editedMark}
        onSaved={onClose}
        onCancel={hasMarks ? () => setMarking(null) : onClose}
      />
    );
  }

  const rows = marks.map(mark =>
    mark.kind === 'box'
      ? {
          mark,
          subtitle: describeBox(mark, units),
          onPress: isRoomView
            ? () => setMarking({editedMark: mark})
            : undefined,
        }
      : {mark, subtitle: 'Wall'},
  );
  return (
    <ToolLayout
      title={hasMarks ? formatCount(marks.length, 'obstacle') : 'No obstacles'}
      detail={
        isRoomView
          ? describeStorage(isRoomPinned)
          : 'Switch to the room view to mark one'
      }>
      <MarkList
        label="Obstacles"
        rows={rows}
        saveMark={roomMarkSaved}
        deleteMark={deleteRoomMark}
      />
      <ListControls
        addTitle="Add obstacle"
        canAdd={isRoomView}
        onAdd={() => setMarking({})}
        onClose={onClose}
      />
    </ToolLayout>
  );
}
