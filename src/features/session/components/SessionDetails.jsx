import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  AppText,
  Banner,
  Button,
  Card,
  ScrollArea,
  SectionLabel,
  useConfirm,
  useToast,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {useIsPaused} from '../hooks/useIsPaused';
import {useSessionCommand} from '../hooks/useSessionCommand';
import {PENDING_END_MESSAGE} from '../pendingEndMessage';
import {selectIsShowingSession} from '../state/layoutSelectors';
import {selectParticipants, selectSessionRole} from '../state/sessionSlice';
import {exitSession, resumeSession} from '../state/sessionThunks';
import {AccessBanner} from './AccessBanner';
import {ParticipantRow} from './ParticipantRow';
import {SessionCode} from './SessionCode';

const END_CONFIRMATION = {
  title: 'End the session?',
  message: 'Everyone leaves and the code stops working. Comments are kept.',
  confirmTitle: 'End for everyone',
  isDestructive: true,
};

function formatParticipantCount(count) {
  if (count === 0) {
    return 'Connecting';
  }
  return count === 1 ? 'Only you so far' : `${count} people`;
}

/** The sheet's content during a session. */
export function SessionDetails({code, onFollow}) {
  const dispatch = useDispatch();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const {sharing} = useServices();
  const role = useSelector(selectSessionRole);
  const participants = useSelector(selectParticipants);
  const isShowingSession = useSelector(selectIsShowingSession);
  const isPaused = useIsPaused();

  async function copyCode() {
    await sharing.copyText(code);
    showToast({tone: 'positive', message: 'Code copied.'});
  }

  async function confirmEnd() {
    const confirmation = isPaused
      ? {...END_CONFIRMATION, message: `You’re offline. ${PENDING_END_MESSAGE}`}
      : END_CONFIRMATION;
    if (!(await requestConfirmation(confirmation))) {
      return;
    }
    const {isEndPending} = await dispatch(exitSession());
    if (isEndPending) {
      showToast({icon: 'cloud-off-outline', message: PENDING_END_MESSAGE});
    }
  }

  return (
    <>
      <ScrollArea contentContainerStyle={styles.content}>
        {isPaused && (
          <Banner
            tone="warning"
            icon="cloud-off-outline"
            message="No connection. The session resumes when you’re back online."
            style={styles.banner}
          />
        )}
        {!isShowingSession && role === 'guest' && <RejoinBanner />}
        <AccessBanner style={styles.banner} />
        <SessionCode code={code} />
        <View style={styles.listHeader}>
          <SectionLabel style={styles.count}>
            {formatParticipantCount(participants.length)}
          </SectionLabel>
          <Button
            title="Copy code"
            icon="content-copy"
            variant="plain"
            isCompact
            onPress={copyCode}
            style={styles.copyButton}
          />
        </View>
        {participants.length > 0 && (
          <Card role="list" hasDividers>
            {participants.map(participant => (
              <ParticipantRow
                key={participant.userId}
                participant={participant}
                onFollow={isShowingSession ? onFollow : undefined}
              />
            ))}
          </Card>
        )}
        {participants.length === 1 && (
          <AppText
            variant="secondary"
            color="secondaryLabel"
            style={styles.hint}>
            Send colleagues the code. They tap Join on their Documents screen.
          </AppText>
        )}
      </ScrollArea>
      <Button
        title={role === 'host' ? 'End session' : 'Leave session'}
        variant="destructive"
        onPress={role === 'host' ? confirmEnd : () => dispatch(exitSession())}
        style={styles.exitButton}
      />
    </>
  );
}

function RejoinBanner() {
  const {mutate: rejoinSession, error} = useSessionCommand(resumeSession);
  return (
    <Banner
      tone={error ? 'error' : 'info'}
      message={
        error
          ? getErrorMessage(error)
          : 'You’re looking at a model of your own.'
      }
      action={{title: 'Rejoin', onPress: () => rejoinSession()}}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.lg},
  banner: {marginBottom: spacing.md},
  listHeader: {flexDirection: 'row', alignItems: 'center'},
  count: {flex: 1, marginTop: 0, marginBottom: 0},
  copyButton: {marginRight: -spacing.sm},
  hint: {marginTop: spacing.md},
  exitButton: {marginHorizontal: spacing.lg, marginVertical: spacing.sm},
});
