import {Fragment} from 'react';
import {StyleSheet} from 'react-native';

import {Card, IconTile, ListRow, SectionLabel} from '../../../components';
import {formatCount} from '../../preferences';
import {SettingsPage} from '../components/SettingsPage';
import {useCrashEntries} from '../hooks/useCrashEntries';

const ROWS_BY_SECTION = {
  'What is stored where': [
    {
      icon: 'cellphone-lock',
      title: 'On this phone',
      subtitle:
        'Your Onshape link, in the phone’s secure storage. Also your document list, downloaded models, comments, views, measurements, what you mark in a room, your last session’s summary and the photos that find your pins.',
    },
    {
      icon: 'cloud-outline',
      title: 'In your Dryfit account',
      subtitle:
        'Your name and email, the names and layout of the models in your spaces, which documents you pinned, your sessions and a record of the comments you sent, with your view of the model for each.',
    },
    {
      icon: 'cube-outline',
      title: 'In Onshape',
      subtitle:
        'Your designs, and your comments with their pictures. They pass through Dryfit’s server, and are not stored there.',
    },
  ],
  Camera: [
    {
      icon: 'camera-outline',
      title: 'Your room stays on this phone',
      subtitle:
        'People in a session see where you point and stand, and what you select and measure on a model, never your room. A picture leaves only when you share it, or add it to a comment for everyone who can read that.',
    },
    {
      icon: 'android',
      title: 'ARCore on Android',
      subtitle:
        'Android finds surfaces with Google’s ARCore, which sends Google its own diagnostics under the Google Privacy Policy.',
    },
  ],
};

export function PrivacyScreen({navigation}) {
  const {data: crashEntries = []} = useCrashEntries();
  return (
    <SettingsPage title="Privacy" onBack={navigation.goBack}>
      <Card hasDividers>
        <ListRow
          leading={<IconTile name="shield-check-outline" />}
          title="No analytics, no tracking"
          subtitle="Dryfit keeps only what it needs to work for you."
        />
        <ListRow
          leading={<IconTile name="text-box-outline" />}
          title="Crash logs"
          subtitle="Kept on this phone"
          value={
            crashEntries.length > 0
              ? formatCount(crashEntries.length, 'log')
              : 'None'
          }
          hasChevron
          onPress={() => navigation.navigate('CrashLog')}
        />
      </Card>
      {Object.entries(ROWS_BY_SECTION).map(([title, rows]) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <Card hasDividers>
            {rows.map(row => (
              <ListRow key={row.title} {...row} style={styles.paragraphRow} />
            ))}
          </Card>
        </Fragment>
      ))}
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  paragraphRow: {alignItems: 'flex-start'},
});
