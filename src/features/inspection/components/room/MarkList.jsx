import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {IconButton, useToast} from '../../../../components';
import {SavedList, SavedRow} from '../tools/SavedList';
import {RenameDialog} from './RenameDialog';

/**
 * RoomMarks or Openings, each with Rename and Delete. `rows` are a `mark` and the props
 * of its SavedRow. `saveMark` and `deleteMark` create actions; the latter's returns
 * the function that undoes it.
 */
export function MarkList({label, rows, saveMark, deleteMark}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [renamedId, setRenamedId] = useState(null);
  const renamedMark = rows.find(({mark}) => mark.id === renamedId)?.mark;

  function handleDelete(mark) {
    const restoreMark = dispatch(deleteMark(mark));
    showToast({
      icon: 'trash-can-outline',
      message: `${mark.name} deleted.`,
      action: {title: 'Restore', onPress: restoreMark},
    });
  }

  return (
    <>
      <SavedList label={label}>
        {rows.map(({mark, ...rowProps}) => (
          <SavedRow key={mark.id} title={mark.name} {...rowProps}>
            <IconButton
              icon="pencil-outline"
              label={`Rename ${mark.name}`}
              color="secondaryLabel"
              onPress={() => setRenamedId(mark.id)}
            />
            <IconButton
              icon="trash-can-outline"
              label={`Delete ${mark.name}`}
              color="secondaryLabel"
              onPress={() => handleDelete(mark)}
            />
          </SavedRow>
        ))}
      </SavedList>
      {renamedMark && (
        <RenameDialog
          name={renamedMark.name}
          onRename={name => dispatch(saveMark({...renamedMark, name}))}
          onClose={() => setRenamedId(null)}
        />
      )}
    </>
  );
}
