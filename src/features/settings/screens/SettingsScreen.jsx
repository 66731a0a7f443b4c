import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {
  AppText,
  Avatar,
  Card,
  ListRow,
  SectionLabel,
} from '../../../components';
import {spacing} from '../../../theme';
import {useAuthUser} from '../../account';
import {selectUnsentCommentCount} from '../../comments';
import {ActionRow} from '../components/ActionRow';
import {CadAccountRow} from '../components/CadAccountRow';
import {ClearPinsRow} from '../components/ClearPinsRow';
import {SettingsPage} from '../components/SettingsPage';
import {UnitsRow} from '../components/UnitsRow';
import {formatFileSize} from '../formatFileSize';
import {
  useDeleteAccountAction,
  useSignOutAction,
} from '../hooks/accountActions';
import {useDownloads} from '../hooks/useDownloads';

export function SettingsScreen({navigation}) {
  const {user} = useAuthUser();
  const {totalSizeBytes} = useDownloads();
  const unsentCount = useSelector(selectUnsentCommentCount);
  const signOutAction = useSignOutAction();
  const deleteAccountAction = useDeleteAccountAction();

  return (
    <SettingsPage title="Settings" onBack={navigation.goBack}>
      <SectionLabel style={styles.firstLabel}>Account</SectionLabel>
      <Card>
        <ListRow
          leading={<Avatar name={user.displayName} size={44} />}
          title={user.displayName}
          subtitle={user.email}
          accessibilityHint="Changes your name"
          hasChevron
          onPress={() => navigation.navigate('DisplayName')}
        />
      </Card>

      <SectionLabel>CAD account</SectionLabel>
      <Card>
        <CadAccountRow />
      </Card>

      <SectionLabel>On this phone</SectionLabel>
      <Card hasDividers>
        {unsentCount > 0 && (
          <ListRow
            icon="comment-alert-outline"
            title="Unsent comments"
            value={unsentCount}
            hasChevron
            onPress={() => navigation.navigate('UnsentComments')}
          />
        )}
        <UnitsRow />
        <ClearPinsRow />
        <ListRow
          icon="download-outline"
          title="Downloaded models"
          subtitle={totalSizeBytes > 0 && formatFileSize(totalSizeBytes)}
          hasChevron
          onPress={() => navigation.navigate('Downloads')}
        />
        <ListRow
          icon="shield-check-outline"
          title="Privacy and crash logs"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
      </Card>

      <Card hasDividers style={styles.accountActions}>
        <ActionRow icon="logout" title="Sign out" action={signOutAction} />
        <ActionRow
          icon="delete-outline"
          color="error"
          title="Delete account"
          action={deleteAccountAction}
        />
      </Card>

      <AppText variant="secondary" color="secondaryLabel" style={styles.footer}>
        Dryfit has no analytics and no tracking.
      </AppText>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  firstLabel: {marginTop: spacing.sm},
  accountActions: {marginTop: spacing.xl},
  footer: {marginTop: spacing.xl, textAlign: 'center'},
});
