import {
  commentTextSchema,
  MAX_COMMENT_LENGTH,
} from 'dryfit-functions/shared/commentSchemas';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, IconButton, TextField, Toggle} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {createThemedStyles, spacing} from '../../../theme';
import {draftChanged, selectDraftText} from '../commentsSlice';
import {useSelectedPart} from '../hooks/useSelectedPart';
import {submitDraft} from '../outbox/submitDraft';

const MAX_VISIBLE_LINE_COUNT = 4;
const COUNT_FORMAT = new Intl.NumberFormat('en');

export function CommentComposer({elementRef}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const {documentId} = elementRef;
  const draftText = useSelector(state => selectDraftText(state, documentId));
  const selectedPart = useSelectedPart();
  const [isAttaching, setIsAttaching] = useState(true);
  const [submitError, setSubmitError] = useState(null);

  const attachment = isAttaching ? selectedPart : null;
  const characterCount = draftText.trim().length;
  const isTooLong = characterCount > MAX_COMMENT_LENGTH;
  const textError =
    commentTextSchema.safeParse(draftText).error?.issues[0].message;

  function handleTextChange(text) {
    setSubmitError(null);
    dispatch(draftChanged({documentId, text}));
  }

  function handleSend() {
    setSubmitError(textError);
    if (!textError) {
      dispatch(submitDraft({elementRef, attachment})).catch(error =>
        setSubmitError(getErrorMessage(error)),
      );
    }
  }

  return (
    <View style={styles.composer}>
      <View style={styles.attachRow}>
        <AppText numberOfLines={1} style={styles.fill}>
          Attach selected part
          <AppText variant="secondary" color="secondaryLabel">
            {` · ${selectedPart?.partName ?? 'None selected'}`}
          </AppText>
        </AppText>
        <Toggle
          label="Attach selected part"
          value={attachment !== null}
          disabled={selectedPart === null}
          onValueChange={setIsAttaching}
        />
      </View>
      <View style={styles.inputRow}>
        <TextField
          label="Comment"
          placeholder="Add a comment"
          multiline
          rows={draftText === '' ? 1 : MAX_VISIBLE_LINE_COUNT}
          value={draftText}
          error={isTooLong ? textError : submitError}
          onChangeText={handleTextChange}
          style={styles.fill}
          inputStyle={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send comment"
          variant="primary"
          onPress={handleSend}
          style={styles.sendButton}
        />
      </View>
      {characterCount > 0 && (
        <AppText
          variant="label"
          color={isTooLong ? 'error' : 'secondaryLabel'}
          style={styles.counter}>
          {[characterCount, MAX_COMMENT_LENGTH]
            .map(count => COUNT_FORMAT.format(count))
            .join(' / ')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: {
    marginHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  attachRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  inputRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  fill: {flex: 1},
  input: {maxHeight: 108},
  sendButton: {marginTop: 3},
  counter: {marginTop: spacing.xs, marginLeft: spacing.xs},
}));
