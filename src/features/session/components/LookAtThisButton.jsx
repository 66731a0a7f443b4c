import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Button, FloatingPanel, useToast} from '../../../components';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {selectFollowerCount} from '../state/followSelectors';
import {invitationSent} from '../state/sessionSlice';

/** Invites the other participants to follow this user's view, and counts those who do. */
export function LookAtThisButton() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const {createUuid, user} = useServices();
  const followerCount = useSelector(state =>
    selectFollowerCount(state, user.id),
  );

  function sendInvitation() {
    dispatch(invitationSent(createUuid()));
    showToast({
      icon: 'eye-outline',
      message: 'Everyone is invited to follow your view.',
    });
  }

  return (
    <FloatingPanel style={styles.pill}>
      <Button
        title="Look at this"
        icon="eye-outline"
        variant="plain"
        color="label"
        isCompact
        onPress={sendInvitation}
        style={styles.button}
      />
      {followerCount > 0 && (
        <AppText
          variant="secondary"
          color="secondaryLabel"
          style={styles.count}>
          {`${followerCount} following`}
        </AppText>
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  button: {flexShrink: 1},
  count: {marginLeft: -spacing.xs, marginRight: 14},
});
