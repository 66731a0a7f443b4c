import {
  commentTextSchema,
  MAX_COMMENT_LENGTH,
} from 'dryfit-functions/shared/commentSchemas';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {
  AppText,
  FontScaleLimit,
  IconButton,
  TextField,
  useIsNarrowLayout,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {createThemedStyles, spacing} from '../../../theme';
import {formatInteger} from '../../preferences';

const MAX_VISIBLE_LINE_COUNT = 4;
const MIN_COUNTED_LENGTH = 0.8 * MAX_COMMENT_LENGTH;

/** In a narrow layout `detail` has its own line, which fits the height of `control`. */
function ContextRow({title, detail, control}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.contextRow}>
      <View style={isNarrow ? styles.stackedTexts : styles.inlineTexts}>
        <AppText numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color="secondaryLabel"
          numberOfLines={1}
          style={!isNarrow && styles.fill}>
          {isNarrow ? detail : `· ${detail}`}
        </AppText>
      </View>
      {control}
    </View>
  );
}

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
  const [hasSent, setHasSent] = useState(false);
  const characterCount = text.trim().length;
  const isTooLong = characterCount > MAX_COMMENT_LENGTH;
  const textError = commentTextSchema.safeParse(text).error?.issues[0].message;
  const fieldError = isTooLong ? textError : submitError;

  function handleTextChange(nextText) {
    setSubmitError(null);
    setHasSent(false);
    onTextChange(nextText);
  }

  async function handleSend() {
    // The second tap of a double tap finds the field empty.
    if (hasSent && text === '') {
      return;
    }
    setSubmitError(textError);
    if (textError) {
      return;
    }
    try {
      await onSend();
      setHasSent(true);
    } catch (error) {
      setSubmitError(getErrorMessage(error));
    }
  }

  return (
    <View style={[styles.composer, !title && styles.untitled]}>
      {Boolean(title) && (
        <FontScaleLimit surface="panel">
          <ContextRow title={title} detail={detail} control={control} />
        </FontScaleLimit>
      )}
      <View style={[styles.inputRow, fieldError && styles.inputRowWithError]}>
        {leading}
        <TextField
          label="Comment"
          placeholder="Add a comment"
          multiline
          rows={text === '' ? 1 : MAX_VISIBLE_LINE_COUNT}
          value={text}
          error={fieldError}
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
      {characterCount >= MIN_COUNTED_LENGTH && (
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
  stackedTexts: {flex: 1, paddingVertical: spacing.xs},
  inlineTexts: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.xs,
  },
  title: {flexShrink: 1},
  // Send stays under the finger when the field shrinks.
  inputRow: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  inputRowWithError: {alignItems: 'flex-start'},
  fill: {flex: 1},
  input: {maxHeight: 108},
  sendButton: {marginVertical: 3},
  counter: {marginTop: spacing.xs, marginLeft: spacing.xs},
}));
