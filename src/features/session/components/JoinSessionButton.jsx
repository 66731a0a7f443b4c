import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useSelector} from 'react-redux';

import {Banner, Button, Dialog, useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useIncomingLink} from '../../../services';
import {createThemedStyles} from '../../../theme';
import {useSessionCommand} from '../hooks/useSessionCommand';
import {selectMembership, selectSessionRole} from '../state/sessionSlice';
import {resumeSession} from '../state/sessionThunks';
import {JoinForm} from './JoinForm';

const EXIT_WARNINGS_BY_ROLE = {
  host: 'Joining ends the session that you are hosting.',
  guest: 'Joining takes you out of your current session.',
};

/**
 * The way into a session from outside the Space screen: by code, by link, or
 * back to the current session, which it also rejoins when the app starts.
 * `onJoined` is called once the session's models are in the store.
 * `onLinkReceived` must uncover this screen, or iOS does not present the dialog.
 */
export function JoinSessionButton({onJoined, onLinkReceived}) {
  const styles = useStyles();
  const showToast = useToast();
  const membership = useSelector(selectMembership);
  const role = useSelector(selectSessionRole);
  const resumeCommand = useSessionCommand(resumeSession);
  // The props of the dialog's form, or null while the dialog is closed.
  const [formProps, setFormProps] = useState(null);
  const hasReceivedLinkRef = useRef(false);
  const closeDialog = () => setFormProps(null);

  function rejoinSession() {
    resumeCommand.mutate(undefined, {
      onSuccess: () => onJoined(),
      onError: error => {
        // useSessionConnection reports that the session has ended or expired.
        if (error.code !== 'session/not-found') {
          showToast({tone: 'error', message: getErrorMessage(error)});
        }
      },
    });
  }

  useIncomingLink('join', ({code}) => {
    hasReceivedLinkRef.current = true;
    const initialCode = String(code ?? '');
    if (initialCode === membership?.code) {
      rejoinSession();
    } else {
      onLinkReceived();
      setFormProps({initialCode, submitsOnMount: !membership});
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
          isLoading={resumeCommand.isPending}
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
