import {StyleSheet, View} from 'react-native';

import {AppText, Button} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {spacing} from '../../../theme';

/**
 * Why a comment was not sent, and what to do with it. Edit moves the text into
 * the composer, so `canEdit` is false while that is hidden.
 */
export function FailureActions({comment, canEdit, actions, style}) {
  return (
    <View style={style}>
      <AppText variant="secondary" color="error" style={styles.reason}>
        {getErrorMessage({code: comment.errorCode})}
      </AppText>
      <View style={styles.buttons}>
        <Button
          title="Retry"
          variant="tinted"
          isCompact
          onPress={() => actions.retryComment(comment)}
        />
        {canEdit && (
          <Button
            title="Edit"
            variant="secondary"
            isCompact
            onPress={() => actions.editComment(comment)}
          />
        )}
        <Button
          title="Discard"
          variant="destructive"
          isCompact
          onPress={() => actions.discardComment(comment)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reason: {marginTop: spacing.xs, marginBottom: spacing.sm},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
