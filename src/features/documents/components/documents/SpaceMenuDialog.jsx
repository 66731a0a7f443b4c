import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';

import {Button, Dialog, FormTextField, useToast} from '../../../../components';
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

const nameResolver = zodResolver(z.object({name: spaceNameSchema}));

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

/**
 * Renames or deletes a recent space. Its steps share one Dialog, because iOS
 * does not present a modal while it dismisses another.
 */
export function SpaceMenuDialog({space, onClose}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const pinnedDocumentIds = useSelector(selectPinnedDocumentIds);
  const isShared = useSelector(selectMembership)?.sharedSpaceId === space.id;
  const [step, setStep] = useState('menu');
  const {
    control,
    formState: {isDirty},
    handleSubmit,
  } = useForm({
    resolver: nameResolver,
    defaultValues: {name: space.name ?? ''},
  });
  const cancelButton = (
    <Button title="Cancel" variant="secondary" onPress={onClose} />
  );

  const saveName = handleSubmit(({name}) => {
    dispatch(spaceRenamed({spaceId: space.id, name}));
    onClose();
  });

  function deleteSpace() {
    dispatch(deleteSavedSpace(space.id));
    showToast({icon: 'trash-can-outline', message: 'Space deleted.'});
    onClose();
  }

  if (step === 'rename') {
    return (
      <Dialog
        title="Rename space"
        message={`Without a name it is listed as ${getDefaultSpaceTitle(space)}.`}
        // A tap outside the dialog does not discard a typed name.
        onClose={isDirty ? Keyboard.dismiss : onClose}>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={saveName}
        />
        <Button title="Save" onPress={saveName} />
        {cancelButton}
      </Dialog>
    );
  }

  if (step === 'delete') {
    return (
      <Dialog
        title="Delete this space?"
        message={
          isShared
            ? 'You are sharing it in a session. End the session first.'
            : getDeletionMessage(space, pinnedDocumentIds)
        }
        onClose={onClose}>
        <Button
          title="Delete space"
          variant="destructive"
          disabled={isShared}
          onPress={deleteSpace}
        />
        {cancelButton}
      </Dialog>
    );
  }

  return (
    <Dialog
      title={getSpaceTitle(space)}
      message={listDocumentNames(space.models).join(', ')}
      onClose={onClose}>
      <Button
        title="Rename"
        icon="pencil-outline"
        variant="tinted"
        onPress={() => setStep('rename')}
      />
      <Button
        title="Delete"
        icon="trash-can-outline"
        variant="destructive"
        onPress={() => setStep('delete')}
      />
      {cancelButton}
    </Dialog>
  );
}
