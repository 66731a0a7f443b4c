import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {Banner, Button, Dialog} from '../../../components';
import {useIncomingLink} from '../../../services';
import {createThemedStyles} from '../../../theme';
import {
  EXIT_WARNINGS_BY_ROLE,
  useBackgroundJoin,
} from '../hooks/useBackgroundJoin';
import {useRejoin} from '../hooks/useRejoin';
import {selectMembership, selectSessionRole} from '../state/sessionSlice';
import {JoinForm} from './JoinForm';

/**
 * The way into a session from outside the Space screen: by code, by link, or
 * back to the current session, which it also rejoins when the app starts.
 * `onJoined` is called once the session's models are in the store. `isActive` is
 * false while another screen covers this one, when iOS would not present the dialog.
 */
export function JoinSessionButton({isActive, onJoined}) {
  const styles = useStyles();
  const membership = useSelector(selectMembership);
  const role = useSelector(selectSessionRole);
  const {rejoinSession, isRejoining} = useRejoin({isActive, onJoined});
  const joinInBackground = useBackgroundJoin(onJoined);
  // The props of the dialog's form, or null while the dialog is closed.
  const [formProps, setFormProps] = useState(null);
  const hasReceivedLinkRef = useRef(false);
  const closeDialog = () => setFormProps(null);

  useIncomingLink('join', ({code}) => {
    hasReceivedLinkRef.current = true;
    const initialCode = String(code ?? '');
    if (initialCode === membership?.code) {
      rejoinSession();
    } else if (isActive) {
      setFormProps({initialCode, submitsOnMount: !membership});
    } else {
      joinInBackground(initialCode);
    }
  });

  // A link that started the app is delivered by the effect above, and has priority.
  const rejoinAtStart = useEffectEvent(() => {
    if (membership && !hasReceivedLinkRef.current) {
      rejoinSession();
    }
  });
  useEffect(() => {
    rejoinAtStart();
  }, []);

  function handleJoined() {
    closeDialog();
    onJoined();
  }

  return (
    <>
      {membership ? (
        <Button
          title="Rejoin"
          aria-label="Rejoin session"
          icon="account-multiple-outline"
          isCompact
          isLoading={isRejoining}
          onPress={rejoinSession}
        />
      ) : (
        <Button
          title="Join"
          aria-label="Join a session"
          icon="account-multiple-plus-outline"
          variant="secondary"
          isCompact
          onPress={() => setFormProps({initialCode: '', autoFocus: true})}
          style={styles.joinButton}
        />
      )}
      {formProps && (
        <Dialog
          title="Join a session"
          message="Enter the code from the host. You’ll see their models in your own room."
          onClose={closeDialog}>
          {role && (
            <Banner tone="warning" message={EXIT_WARNINGS_BY_ROLE[role]} />
          )}
          <JoinForm
            key={formProps.initialCode}
            {...formProps}
            onJoined={handleJoined}
          />
          <Button title="Cancel" variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  joinButton: {
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
