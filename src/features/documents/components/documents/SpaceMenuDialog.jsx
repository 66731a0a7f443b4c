import {useDispatch, useSelector} from 'react-redux';

import {Button, ItemMenuDialog} from '../../../../components';
import {
  deleteSavedSpace,
  getDefaultSpaceTitle,
  getSpaceTitle,
  spaceNameSchema,
  spaceRenamed,
} from '../../../models';
import {selectPinnedDocumentIds} from '../../../pins';
import {selectMembership} from '../../../session';
import {listDocumentNames} from './spaceLabels';

function getDeletionMessage(space, pinnedDocumentIds) {
  const message =
    'Its layout, measurements and views are deleted from all your phones. Nothing changes in Onshape.';
  const pinnedNames = listDocumentNames(
    space.models.filter(({elementRef}) =>
      pinnedDocumentIds.includes(elementRef.documentId),
    ),
  );
  return pinnedNames.length === 0
    ? message
    : `${message}\n\n${pinnedNames.join(' and ')} will stay pinned on this phone.`;
}

/** Renames or deletes a recent space. */
export function SpaceMenuDialog({space, onClose}) {
  const dispatch = useDispatch();
  const pinnedDocumentIds = useSelector(selectPinnedDocumentIds);
  const isShared = useSelector(selectMembership)?.sharedSpaceId === space.id;

  const renderMenu = ({startRenaming, startDeletion}) => (
    <>
      <Button
        title="Rename"
        icon="pencil-outline"
        variant="tinted"
        onPress={startRenaming}
      />
      <Button
        title="Delete"
        icon="trash-can-outline"
        variant="destructive"
        onPress={startDeletion}
      />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <ItemMenuDialog
      noun="space"
      title={getSpaceTitle(space)}
      message={listDocumentNames(space.models).join(', ')}
      renaming={{
        name: space.name ?? '',
        nameSchema: spaceNameSchema,
        message: `Without a name it is listed as ${getDefaultSpaceTitle(space)}.`,
        onRename: name => dispatch(spaceRenamed({spaceId: space.id, name})),
      }}
      deletion={{
        message: isShared
          ? 'You are sharing it in a session. End the session first.'
          : getDeletionMessage(space, pinnedDocumentIds),
        disabled: isShared,
        onDelete: () => dispatch(deleteSavedSpace(space.id)),
      }}
      renderMenu={renderMenu}
      onClose={onClose}
    />
  );
}
