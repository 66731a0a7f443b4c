import {UnsentCommentList} from '../../comments';
import {SettingsPage} from '../components/SettingsPage';

export function UnsentCommentsScreen({navigation}) {
  return (
    <SettingsPage title="Unsent comments" onBack={navigation.goBack}>
      <UnsentCommentList />
    </SettingsPage>
  );
}
