import {capitalize} from 'es-toolkit';
import {useState} from 'react';

import {Button} from './Button';
import {Dialog} from './Dialog';
import {useToast} from './ToastProvider';
import {useRenameDialog} from './useRenameDialog';

/**
 * The menu of an item that can be renamed and deleted. Its steps share one Dialog,
 * because iOS does not present a modal while it dismisses another.
 *
 * @param {string} props.noun Such as 'view'.
 * @param {object} props.renaming The options of useRenameDialog.
 * @param {{message, disabled, onDelete}} props.deletion
 * @param {function} props.renderMenu Receives `{startRenaming, startDeletion}`.
 */
export function ItemMenuDialog({
  noun,
  title,
  message,
  renaming,
  deletion,
  renderMenu,
  onClose,
}) {
  const showToast = useToast();
  const [step, setStep] = useState('menu');
  const renameProps = useRenameDialog({
    ...renaming,
    title: `Rename ${noun}`,
    onClose,
  });

  function deleteItem() {
    deletion.onDelete();
    showToast({
      icon: 'trash-can-outline',
      message: `${capitalize(noun)} deleted.`,
    });
    onClose();
  }

  if (step === 'rename') {
    return <Dialog {...renameProps} />;
  }

  if (step === 'delete') {
    return (
      <Dialog
        title={`Delete this ${noun}?`}
        message={deletion.message}
        onClose={onClose}>
        <Button
          title={`Delete ${noun}`}
          variant="destructive"
          disabled={deletion.disabled}
          onPress={deleteItem}
        />
        <Button title="Cancel" variant="secondary" onPress={onClose} />
      </Dialog>
    );
  }

  return (
    <Dialog title={title} message={message} onClose={onClose}>
      {renderMenu({
        startRenaming: () => setStep('rename'),
        startDeletion: () => setStep('delete'),
      })}
    </Dialog>
  );
}
