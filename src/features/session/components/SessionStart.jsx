import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  AppText,
  Banner,
  Button,
  IconTile,
  ScrollArea,
  SectionLabel,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useIsOnline} from '../../../services';
import {spacing} from '../../../theme';
import {useSessionCommand} from '../hooks/useSessionCommand';
import {selectShareableSpaceId} from '../state/layoutSelectors';
import {selectSummary, summarySaved} from '../state/sessionSlice';
import {startSession} from '../state/sessionThunks';
import {JoinForm} from './JoinForm';

/** The sheet's content outside a session: start one, or join by code. */
export function SessionStart({onJoined}) {
  const dispatch = useDispatch();
  const summary = useSelector(selectSummary);
  const isOnline = useIsOnline();
  const hasLoadedModel = useSelector(selectShareableSpaceId) !== null;
  const command = useSessionCommand(startSession);

  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <View style={styles.introduction}>
        <IconTile name="account-multiple-outline" size={52} />
        <View style={styles.introductionText}>
          <AppText variant="bodyStrong">Review together</AppText>
          <AppText variant="secondary" color="secondaryLabel">
            Colleagues see your models in their own rooms, and you see what they
            point at. They need access to the document in Onshape.
          </AppText>
        </View>
      </View>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message="You’re offline. Sessions need a connection."
        />
      )}
      {isOnline && command.isError && (
        <Banner tone="error" message={getErrorMessage(command.error)} />
      )}
      <Button
        title="Start session"
        disabled={!isOnline || !hasLoadedModel}
        isLoading={command.isPending}
        onPress={() => command.mutate()}
      />
      <View>
        <SectionLabel>Or join with a code</SectionLabel>
        <JoinForm buttonVariant="secondary" onJoined={onJoined} />
      </View>
      {summary && (
        <Button
          title="Last session’s summary"
          icon="clipboard-text-outline"
          variant="plain"
          isCompact
          onPress={() =>
            dispatch(summarySaved({...summary, isDismissed: false}))
          }
        />
      )}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  introduction: {
    flexDirection: 'row',
    gap: spacing.md,
    marginVertical: spacing.sm,
  },
  introductionText: {flex: 1, gap: 2},
});
