import {useState} from 'react';
import {useSelector} from 'react-redux';
import {formatCount, selectUnits} from '../../../preferences';
import {openingSaved} from '../../annotationsSlice';
import {describeOpening, formatOpeningSize} from '../../fit/passageText';
import {deleteOpening} from '../../room/roomThunks';
import {ToolLayout} from '../tools/ToolLayout';
import {ListControls} from './ListControls';
import {MarkList} from './MarkList';
import {OpeningEditor} from './OpeningEditor';

const NEW_OPENING = {
  widthMeters: null,
  heightMeters: null,
  isWidthEstimated: false,
  isHeightEstimated: false,
};

/** Lists the openings, and edits one. Without any, it starts with a new one. */
export function OpeningPanel({scene, fitCheck, onClose}) {
  const units = useSelector(selectUnits);
  const {openings} = fitCheck;
  const hasOpenings = openings.length > 0;
  const [editedOpening, setEditedOpening] = useState(
    hasOpenings ? null : NEW_OPENING,
  );

  if (editedOpening) {
    return (
      <OpeningEditor
        scene={scene}
        fitCheck={fitCheck}
        opening={editedOpening}
        onSaved={onClose}
        onCancel={hasOpenings ? () => setEditedOpening(null) : onClose}
      />
    );
  }

  const rows = openings.map(opening => ({
    mark: opening,
    subtitle: `${formatOpeningSize(opening, units)} · ${describeOpening(opening, fitCheck, units).title}`,
    onPress: () => setEditedOpening(opening),
  }));
  return (
    <ToolLayout
      title={
        hasOpenings ? formatCount(openings.length, 'opening') : 'No openings'
      }
      detail="Doors and hatches on the model’s way in">
      <MarkList
        label="Openings"
        rows={rows}
        saveMark={openingSaved}
        deleteMark={deleteOpening}
      />
      <ListControls
        addTitle="Add opening"
        onAdd={() => setEditedOpening(NEW_OPENING)}
        onClose={onClose}
      />
    </ToolLayout>
  );
}
