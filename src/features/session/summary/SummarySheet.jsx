import {useMutation} from '@tanstack/react-query';
import {Pressable, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  AppText,
  Banner,
  Button,
  ScrollArea,
  SectionLabel,
  Sheet,
  Skeleton,
  useToast,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useBackButton} from '../../../services';
import {darkColors, radii, spacing} from '../../../theme';
import {
  selectIsSummaryOpen,
  selectSummary,
  summarySaved,
} from '../state/sessionSlice';
import {shareSummary} from './shareSummary';
import {AttendeeSection, ThreadSection, Totals} from './SummarySections';
import {formatPeriod} from './summaryText';
import {useSummaryContent} from './useSummaryContent';

const SHEET_HEIGHT_FRACTION = 0.72;

/** The summary of the last session, until the user closes it. Its parent fills the screen. */
export function SummarySheet({onClose}) {
  const dispatch = useDispatch();
  const summary = useSelector(selectSummary);
  const isOpen = useSelector(selectIsSummaryOpen);

  function dismissSummary() {
    dispatch(summarySaved({...summary, isDismissed: true}));
    onClose?.();
  }

  useBackButton(isOpen ? dismissSummary : null);
  if (!isOpen) {
    return null;
  }

  return (
    <>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={dismissSummary}
        style={styles.scrim}
      />
      <Sheet
        title="Session summary"
        heightFraction={SHEET_HEIGHT_FRACTION}
        onClose={dismissSummary}>
        <SummaryDetails summary={summary} />
      </Sheet>
    </>
  );
}

function StatusBanner({content: {status, error, retryFailed}}) {
  if (status === 'offline') {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message="You’re offline, so comments may be missing. They load when you reconnect."
        style={styles.banner}
      />
    );
  }
  return (
    status === 'failed' && (
      <Banner
        tone="error"
        message={`Comments may be missing. ${getErrorMessage(error)}`}
        action={{title: 'Retry', onPress: retryFailed}}
        style={styles.banner}
      />
    )
  );
}

function EmptyComments({status}) {
  return (
    <>
      <SectionLabel>Comments</SectionLabel>
      {status === 'loading' ? (
        <View accessible role="progressbar" aria-label="Loading comments">
          <Skeleton style={styles.skeleton} />
        </View>
      ) : (
        <AppText color="secondaryLabel">
          {status === 'complete'
            ? 'No comments were opened or resolved in this session.'
            : 'This phone has none from this session.'}
        </AppText>
      )}
    </>
  );
}

function SummaryDetails({summary}) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const content = useSummaryContent(summary);
  const {status, documentNames, opened, resolved} = content;
  const share = useMutation({
    mutationFn: () => dispatch(shareSummary(content)),
    networkMode: 'always',
    onError: error =>
      showToast({
        tone: 'error',
        message: `No report was made. ${getErrorMessage(error)}`,
      }),
  });

  return (
    <>
      <ScrollArea contentContainerStyle={styles.content}>
        {documentNames.length > 0 && (
          <AppText variant="bodyStrong" numberOfLines={2}>
            {documentNames.join(', ')}
          </AppText>
        )}
        <AppText variant="secondary" color="secondaryLabel">
          {formatPeriod(content)}
        </AppText>
        <StatusBanner content={content} />
        <Totals content={content} />
        <AttendeeSection content={content} />
        <ThreadSection title="Comments opened" threads={opened} />
        <ThreadSection title="Comments resolved" threads={resolved} />
        {opened.length + resolved.length === 0 && (
          <EmptyComments status={status} />
        )}
      </ScrollArea>
      <Button
        title="Share PDF"
        icon="share-variant-outline"
        disabled={status === 'loading'}
        isLoading={share.isPending}
        onPress={() => share.mutate()}
        style={styles.shareButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', inset: 0, backgroundColor: darkColors.scrim},
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  banner: {marginTop: spacing.md},
  skeleton: {height: 62, borderRadius: radii.card},
  shareButton: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});
