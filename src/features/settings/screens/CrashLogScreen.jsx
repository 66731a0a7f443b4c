import {format} from 'date-fns/format';
import {useState} from 'react';
import {Platform, View} from 'react-native';

import {
  AppText,
  Card,
  EmptyState,
  Icon,
  IconButton,
  ListRow,
  useToast,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {createThemedStyles, spacing} from '../../../theme';
import {SettingsPage} from '../components/SettingsPage';
import {useConfirmedAction} from '../hooks/useConfirmedAction';
import {useCrashEntries} from '../hooks/useCrashEntries';
import {shareCrashLog} from '../shareCrashLog';

export function CrashLogScreen({navigation}) {
  const styles = useStyles();
  const {data: entries, refetch} = useCrashEntries();
  const hasEntries = entries?.length > 0;

  return (
    <SettingsPage
      title="Crash logs"
      actions={hasEntries && <CrashLogActions onCleared={refetch} />}
      onBack={navigation.goBack}>
      {entries?.length === 0 && (
        <EmptyState
          icon="check-circle-outline"
          title="No crash logs"
          message="If Dryfit runs into a problem, the details appear here. They leave this phone only if you share them."
        />
      )}
      {hasEntries && (
        <>
          <AppText
            variant="secondary"
            color="secondaryLabel"
            style={styles.note}>
            These leave this phone only if you share them. Sign-in details and
            email addresses are left out.
          </AppText>
          <Card hasDividers>
            {entries.map((entry, index) => (
              // Entries are prepended, so the position from the end is stable.
              <CrashEntry key={entries.length - index} {...entry} />
            ))}
          </Card>
        </>
      )}
    </SettingsPage>
  );
}

function CrashLogActions({onCleared}) {
  const services = useServices();
  const showToast = useToast();
  const {requestAction} = useConfirmedAction({
    confirmation: {
      title: 'Clear crash logs?',
      message: 'They are removed from this phone.',
      confirmTitle: 'Clear',
    },
    performAction: () => services.crashLog.clearEntries().finally(onCleared),
  });

  function handleShare() {
    shareCrashLog(services).catch(error =>
      showToast({tone: 'error', message: getErrorMessage(error)}),
    );
  }

  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label="Share crash logs"
        variant="card"
        onPress={handleShare}
      />
      <IconButton
        icon="delete-outline"
        label="Clear crash logs"
        variant="card"
        onPress={requestAction}
      />
    </>
  );
}

function CrashEntry({recordedAt, message, stack}) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        aria-expanded={isExpanded}
        title={message}
        subtitle={format(recordedAt, 'd MMM yyyy, HH:mm')}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="secondaryLabel"
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText selectable variant="label" style={styles.stack}>
          {stack || message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {marginBottom: spacing.md},
  stack: {
    padding: 14,
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
    backgroundColor: colors.inset,
  },
}));
