import {useDispatch} from 'react-redux';

import {IconButton} from '../../../components';
import {editDraftChanged, editSubmitted} from '../commentsSlice';
import {ComposerLayout} from './ComposerLayout';

/** Edits the text of a failed outbox entry. The document's draft stays as it is. */
export function EditComposer({entry}) {
  const dispatch = useDispatch();
  const setText = text => dispatch(editDraftChanged({id: entry.id, text}));
  return (
    <ComposerLayout
      title="Editing"
      detail={entry.text}
      control={
        <IconButton
          icon="close"
          label="Cancel editing"
          color="secondaryLabel"
          onPress={() => setText(null)}
        />
      }
      autoFocus
      text={entry.editDraftText}
      onTextChange={setText}
      onSend={() => dispatch(editSubmitted(entry.id))}
    />
  );
}
