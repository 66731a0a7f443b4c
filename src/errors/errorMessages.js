import {MAX_VIEW_COUNT} from 'dryfit-functions/shared/limits';

const UNREACHABLE = 'Can’t reach Dryfit. Check your connection and try again.';
const WRONG_CREDENTIALS = 'That email and password don’t match an account.';
const SIGN_IN_AGAIN = 'Your sign-in has expired. Sign out, then sign in again.';
const UNEXPECTED = 'Something went wrong. Try again.';

const MESSAGES_BY_CODE = new Map(
  Object.entries({
    'network/unreachable': UNREACHABLE,
    'request/invalid': 'Dryfit couldn’t accept that. Check it and try again.',
    'request/rate-limited':
      'Too many requests at once. Wait a few seconds and try again.',

    'auth/account-deleted': 'Your account was deleted.',
    'auth/account-exists-with-different-credential':
      'This email already has an account. Sign in the way you did before.',
    'auth/email-already-in-use':
      'This email already has an account. Sign in instead.',
    'auth/invalid-credential': WRONG_CREDENTIALS,
    'auth/invalid-email': 'Enter a valid email address.',
    'auth/network-request-failed': UNREACHABLE,
    'auth/operation-not-allowed': 'This way of signing in isn’t available.',
    'auth/password-does-not-meet-requirements': 'Choose a stronger password.',
    'auth/required': SIGN_IN_AGAIN,
    'auth/timeout': 'This is taking too long. Check your connection.',
    'auth/token-refused':
      'That sign-in wasn’t accepted. Try again, or use your email.',
    'auth/too-many-requests': 'Too many attempts. Wait a moment and try again.',
    'auth/user-disabled': 'This account has been disabled.',
    'auth/user-not-found': WRONG_CREDENTIALS,
    'auth/user-token-expired': SIGN_IN_AGAIN,
    'auth/weak-password': 'Choose a stronger password.',
    'auth/wrong-password': WRONG_CREDENTIALS,

    'cad/account-mismatch':
      'That was a different Onshape account. Allow access with the account that is linked to Dryfit.',
    'cad/bad-request': 'Onshape didn’t accept the request.',
    'cad/export-not-permitted':
      'You can view this document in Onshape, but Dryfit also needs its Export permission. Ask the owner to allow Export for you.',
    'cad/link-expired':
      'Your Onshape link has expired. Link your account again.',
    'cad/link-failed': 'Onshape didn’t link your account.',
    'cad/no-access':
      'This was deleted in Onshape, or is no longer shared with you.',
    'cad/quota-exceeded':
      'Dryfit’s Onshape API quota is spent. Downloaded models still open.',
    'cad/rate-limited': 'Onshape has asked Dryfit to wait. Try again later.',
    'cad/token-expired': 'Onshape didn’t accept your link. Try again.',
    'cad/unavailable': 'Onshape isn’t responding. Try again in a moment.',
    'cad/write-access-required':
      'Dryfit needs write access in Onshape for this.',

    'link/invalid':
      'That isn’t a whole link to an Onshape document. Copy it again.',
    'link/no-browser': 'No browser on this phone could open Onshape.',

    'model/corrupt-export':
      'Onshape sent a damaged copy of this model. Try again.',
    'model/empty': 'This tab has no parts to show.',
    'model/not-downloaded':
      'This model isn’t on your phone yet. Connect to download it.',
    'model/parts-unavailable':
      'Onshape didn’t send these parts. They may be in a linked document that you can’t open.',
    'model/too-large':
      'This model is too large for Dryfit. Open one of its subassemblies.',

    'storage/damaged':
      'The saved copy is damaged. Connect to download it again.',
    'storage/full':
      'Your phone is out of space. Free some up, or remove downloaded models in Settings.',

    'space/full': 'Remove a model first.',
    'space/too-large':
      'This layout is too large to sync, so it stays on this phone. Show or put back some parts.',
    'space/too-many-views': `A space keeps up to ${MAX_VIEW_COUNT} views. Delete one first.`,

    'comment/deleted':
      'The comment that this belongs to was deleted in Onshape.',
    'comment/not-permitted':
      'You don’t have permission to comment on this document in Onshape.',
    'comment/picture-unreadable': 'Its file is missing or damaged.',
    'comment/resolve-not-permitted':
      'Onshape doesn’t allow you to resolve or reopen this comment.',
    'comment/view-unavailable':
      'It was removed, or needs a newer version of Dryfit.',

    'session/full': 'This session is full.',
    'session/no-cad-access':
      'You lack access to this document in the CAD system.',
    'session/not-found': 'Session not found.',
    'session/not-host': 'Only the host can do that.',
    'session/too-many-attempts':
      'Too many wrong codes. Wait a few minutes and try again.',

    'pin/camera-moved': 'The phone moved. Hold it still and try again.',
    'pin/no-surface': 'Point at the surface next to the model and try again.',
    'pin/out-of-view':
      'Both corners must be in view. Step back, or turn the phone sideways.',
  }),
);

/** Returns the user's words for anything that has a `code`. */
export function getErrorMessage(error) {
  return MESSAGES_BY_CODE.get(error?.code) ?? UNEXPECTED;
}
