import {useMutation} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Banner, Button, Dialog, Toggle} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {spacing} from '../../../theme';
import {selectModels} from '../../models';
import {formatCount} from '../../preferences';
import {fetchCommentSections} from '../report/commentSections';
import {shareReport} from '../report/shareReport';
import {selectOpenSpaceTitle, selectOpenViews} from '../viewSelectors';

function describeContents(models, views) {
  const modelText = formatCount(models.length, 'model');
  return views.length > 0
    ? `One PDF with the details of ${modelText}, and ${formatCount(views.length, 'view')} with any measurements and fit results.`
    : `One PDF with the details of ${modelText}. It has no pictures, because this space has no views.`;
}

/** Makes the report of the open space, and hands it to the share sheet. */
export function ReportDialog({onClose}) {
  const dispatch = useDispatch();
  const title = useSelector(selectOpenSpaceTitle);
  const models = useSelector(selectModels).filter(
    model => !model.deniedElementRef,
  );
  const views = useSelector(selectOpenViews);
  // Comments are often internal, and a report goes to a customer.
  const [includesComments, setIncludesComments] = useState(false);
  const commentRead = useMutation({
    mutationFn: () => dispatch(fetchCommentSections(models)),
    networkMode: 'always',
  });
  const share = useMutation({
    mutationFn: sections =>
      dispatch(shareReport({title, models, views, sections})),
    networkMode: 'always',
  });
  const isPending = commentRead.isPending || share.isPending;

  // The callbacks of `mutate` do not run after Cancel has unmounted the dialog.
  function handleShare() {
    const shareSections = sections =>
      share.mutate(sections, {onSuccess: () => onClose()});
    if (includesComments) {
      commentRead.mutate(undefined, {onSuccess: shareSections});
    } else {
      shareSections([]);
    }
  }

  return (
    <Dialog
      title="Share a report"
      message={describeContents(models, views)}
      // On iOS, closing this dialog could dismiss the share sheet as it opens.
      onClose={share.isPending ? noop : onClose}>
      <View style={styles.option}>
        <AppText aria-hidden style={styles.optionTitle}>
          Include open comments
        </AppText>
        <Toggle
          label="Include open comments"
          value={includesComments}
          disabled={isPending}
          onValueChange={setIncludesComments}
        />
      </View>
      {includesComments && commentRead.isError && (
        <Banner
          tone="error"
          message={`The comments didn’t load. ${getErrorMessage(commentRead.error)} You can leave them out.`}
        />
      )}
      {share.isError && (
        <Banner
          tone="error"
          message={`No report was made. ${getErrorMessage(share.error)}`}
        />
      )}
      <Button
        title="Share PDF"
        icon="share-variant-outline"
        isLoading={isPending}
        onPress={handleShare}
      />
      <Button
        title="Cancel"
        variant="secondary"
        disabled={share.isPending}
        onPress={onClose}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  optionTitle: {flex: 1},
});
