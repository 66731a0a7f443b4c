import {
  commentTextSchema,
  MAX_COMMENT_LENGTH,
} from 'dryfit-functions/shared/commentSchemas';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, IconButton, TextField} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {createThemedStyles, spacing} from '../../../theme';
import {formatInteger} from '../../preferences';

const MAX_VISIBLE_LINE_COUNT = 4;

/**
 * The comment field under an optional row of `title`, `detail` and `control`. `onSend` runs only
 * for a valid `text`, and its rejection is shown. Other props are TextField's.
 */
export function ComposerLayout({
  title,
  detail,
  control,
  leading,
  text,
  onTextChange,
  onSend,
  ...fieldProps
}) {
  const styles = useStyles();
  const [submitError, setSubmitError] = useState(null);
  const characterCount = text.trim().length;
  const isTooLong = characterCount > MAX_COMMENT_LENGTH;
  const textError = commentTextSchema.safeParse(text).error?.issues[0].message;

  function handleTextChange(nextText) {
    setSubmitError(null);
    onTextChange(nextText);
  }

  async function handleSend() {
    setSubmitError(textError);
    if (textError) {
      return;
    }
    try {
      await onSend();
    } catch (error) {
      setSubmitError(getErrorMessage(error));
    }
  }

  return (
    <View style={[styles.composer, !title && styles.untitled]}>
      {Boolean(title) && (
        <View style={styles.contextRow}>
          <AppText numberOfLines={1} style={styles.fill}>
            {title}
            <AppText variant="secondary" color="secondaryLabel">
              {` · ${detail}`}
            </AppText>
          </AppText>
          {control}
        </View>
      )}
      <View style={styles.inputRow}>
        {leading}
        <TextField
          label="Comment"
          placeholder="Add a comment"
          multiline
          rows={text === '' ? 1 : MAX_VISIBLE_LINE_COUNT}
          value={text}
          error={isTooLong ? textError : submitError}
          onChangeText={handleTextChange}
          style={styles.fill}
          inputStyle={styles.input}
          {...fieldProps}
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
          {`${formatInteger(characterCount)} / ${formatInteger(MAX_COMMENT_LENGTH)}`}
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
  untitled: {paddingTop: spacing.sm},
  contextRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  inputRow: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  fill: {flex: 1},
  input: {maxHeight: 108},
  sendButton: {marginTop: 3},
  counter: {marginTop: spacing.xs, marginLeft: spacing.xs},
}));
