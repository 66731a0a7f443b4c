import {useDispatch, useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {useIsOnline} from '../../../services';
import {selectUnsentCommentCount} from '../../comments';
import {formatCount} from '../../preferences';
import {PENDING_END_MESSAGE, selectSessionRole} from '../../session';
import {deleteAccount, signOutUser, unlinkCadAccount} from '../accountThunks';
import {useConfirmedAction} from './useConfirmedAction';

/** `commentOutcome` describes what the action does to comments in the outbox. */
function useAccountAction({
  createThunk,
  commentOutcome,
  successMessage,
  ...confirmation
}) {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCommentCount);
  const isHosting = useSelector(selectSessionRole) === 'host';
  const showToast = useToast();
  const endWarning = useIsOnline()
    ? 'The session that you host will end for everyone.'
    : PENDING_END_MESSAGE;
  const paragraphs = [
    unsentCount > 0 &&
      `You have ${formatCount(unsentCount, 'unsent comment')}, which ${commentOutcome}.`,
    isHosting && endWarning,
    confirmation.message,
  ];

  async function performAction() {
    const result = await dispatch(createThunk());
    if (result?.isEndPending) {
      showToast({
        icon: 'cloud-off-outline',
        message: PENDING_END_MESSAGE,
        outlivesScreen: true,
      });
    }
  }

  return useConfirmedAction({
    confirmation: {
      ...confirmation,
      message: paragraphs.filter(Boolean).join('\n\n'),
    },
    performAction,
    successMessage,
    closesScreen: true,
  });
}

export function useSignOutAction() {
  return useAccountAction({
    createThunk: signOutUser,
    title: 'Sign out?',
    message: 'Your pins and downloads will be here when you sign in again.',
    confirmTitle: 'Sign out',
    commentOutcome: 'won’t reach Onshape until you sign in again on this phone',
  });
}

export function useSignOut() {
  return useSignOutAction().requestAction;
}

export function useUnlinkAction() {
  return useAccountAction({
    createThunk: unlinkCadAccount,
    title: 'Unlink Onshape?',
    message:
      'Your documents, downloaded models, measurements and views are removed from this phone. Nothing changes in Onshape.',
    confirmTitle: 'Unlink',
    commentOutcome: 'won’t reach Onshape until you link it again',
    successMessage: 'Onshape is unlinked.',
  });
}

export function useDeleteAccountAction() {
  return useAccountAction({
    createThunk: deleteAccount,
    title: 'Delete your account?',
    message:
      'This removes your spaces, pins, sessions and everything that Dryfit keeps on your phones, and can’t be undone. Your designs and the comments already in Onshape stay there.',
    confirmTitle: 'Delete account',
    commentOutcome: 'will be lost',
    successMessage: 'Your account was deleted.',
  });
}
