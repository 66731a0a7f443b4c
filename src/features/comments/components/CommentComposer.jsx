import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  IconButton,
  Toggle,
  useConfirm,
  useIsNarrowLayout,
} from '../../../components';
import {draftChanged, selectDraft} from '../commentsSlice';
import {DrawButton} from '../drawing/DrawButton';
import {getAuthorName} from '../getAuthorName';
import {useSelectedPart} from '../hooks/useSelectedPart';
import {submitDraft} from '../outbox/submitDraft';
import {isInThread} from '../threadIds';
import {captureEncodedView} from '../view/commentView';
import {CommentPicture} from './CommentPicture';
import {ComposerLayout} from './ComposerLayout';

const REMOVE_PICTURE_CONFIRMATION = {
  title: 'Remove this picture?',
  message: 'It is deleted. Your text stays.',
  confirmTitle: 'Remove',
  isDestructive: true,
};

/** Writes the document's draft: a new thread, or a reply in one of `threads`. */
export function CommentComposer({
  scene,
  restrictedModelIds,
  elementRef,
  threads,
  inputRef,
  onThreadStart,
}) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const {documentId} = elementRef;
  const draft = useSelector(state => selectDraft(state, documentId));
  const selectedPart = useSelectedPart();
  const isNarrow = useIsNarrowLayout();
  const [isAttaching, setIsAttaching] = useState(true);

  // If its thread is deleted or discarded, the draft starts a new one.
  const thread = threads.find(candidate => isInThread(draft, candidate));
  const attachedPart = isAttaching && !thread ? selectedPart : null;
  const changeDraft = changes =>
    dispatch(draftChanged({documentId, ...changes}));

  function sendDraft() {
    if (thread) {
      return dispatch(submitDraft({elementRef, thread}));
    }
    onThreadStart();
    const encodedView =
      draft.encodedView ?? dispatch(captureEncodedView(scene));
    return dispatch(submitDraft({elementRef, attachedPart, encodedView}));
  }

  async function removePicture() {
    if (await requestConfirmation(REMOVE_PICTURE_CONFIRMATION)) {
      changeDraft({picturePath: null, encodedView: null});
    }
  }

  const contextProps = thread
    ? {
        title: `Reply to ${getAuthorName(thread)}`,
        detail: thread.text,
        placeholder: 'Add a reply',
        control: (
          <IconButton
            icon="close"
            label="Cancel reply"
            color="secondaryLabel"
            onPress={() => changeDraft({threadId: null})}
          />
        ),
      }
    : {
        // A small phone has no room for a toggle that is disabled.
        title: (selectedPart || !isNarrow) && 'Attach selected part',
        detail: selectedPart?.partName ?? 'Select one',
        control: (
          <Toggle
            label="Attach selected part"
            value={attachedPart !== null}
            disabled={selectedPart === null}
            onValueChange={setIsAttaching}
          />
        ),
      };
  const pictureProps = draft.picturePath && {
    leading: (
      <CommentPicture
        documentId={documentId}
        comment={draft}
        style={styles.picture}
      />
    ),
    trailing: (
      <IconButton
        icon="image-remove-outline"
        label="Remove picture"
        color="secondaryLabel"
        onPress={removePicture}
      />
    ),
  };

  return (
    <ComposerLayout
      ref={inputRef}
      text={draft.text}
      onTextChange={text => changeDraft({text})}
      onSend={sendDraft}
      leading={
        <DrawButton scene={scene} restrictedModelIds={restrictedModelIds} />
      }
      {...contextProps}
      {...pictureProps}
    />
  );
}

const styles = StyleSheet.create({picture: {width: 50, height: 50}});
