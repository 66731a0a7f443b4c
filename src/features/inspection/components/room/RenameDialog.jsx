import {Dialog, useRenameDialog} from '../../../../components';
import {markNameSchema} from '../../room/roomSchemas';

export function RenameDialog({name, onRename, onClose}) {
  const dialogProps = useRenameDialog({
    title: `Rename ${name}`,
    name,
    nameSchema: markNameSchema,
    saveTitle: 'Save name',
    onRename,
    onClose,
  });
  return <Dialog {...dialogProps} />;
}
