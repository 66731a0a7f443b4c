import {StyleSheet} from 'react-native';

import {AppText, Button, IconTile, ListRow} from '../../../components';
import {spacing} from '../../../theme';
import {useCadLink} from '../../cadLink';
import {useUnlinkAction} from '../hooks/accountActions';

export function CadAccountRow() {
  const link = useCadLink();
  const {isPending, requestAction} = useUnlinkAction();
  return (
    <ListRow
      leading={<IconTile name={link ? 'link-variant' : 'link-variant-off'} />}
      title="Onshape"
      subtitle={link ? <LinkStatus {...link} /> : 'Not linked'}
      trailing={
        link && (
          <Button
            title="Unlink"
            variant="plain"
            isCompact
            isLoading={isPending}
            onPress={requestAction}
            style={styles.button}
          />
        )
      }
    />
  );
}

function LinkStatus({status, accountName}) {
  const isLinked = status === 'linked';
  return (
    <>
      <AppText variant="secondary" color={isLinked ? 'positive' : 'warning'}>
        {isLinked ? 'Linked' : 'Link expired'}
      </AppText>
      {isLinked && accountName ? ` as ${accountName}` : ''}
    </>
  );
}

const styles = StyleSheet.create({
  button: {marginRight: -spacing.md},
});
