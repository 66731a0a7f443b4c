import {getEnterpriseHost} from 'dryfit-functions/shared/onshapeUrls';

import {getErrorMessage} from '../../../errors';

const UNSUPPORTED_TAB_TITLES = {
  drawing: 'This tab is a drawing',
  file: 'This tab is a file',
  other: 'This tab isn’t a model',
};

function describeProblem({document, revision, elementRef, problem, tabName}) {
  switch (problem) {
    case 'history':
      return {
        title: 'A point in the history',
        message: `This link is to an earlier state of “${elementRef?.name ?? document.name}”. Dryfit shows workspaces and versions, so create a version there in Onshape to see exactly that state.`,
        confirmTitle: revision.versionId
          ? `Open ${revision.versionName}`
          : 'Open the latest',
      };
    case 'configuration':
      return {
        title: 'Configuration not available',
        message: `“${tabName}” doesn’t accept the values in this link. Its inputs may have changed in Onshape.`,
      };
    case 'deletedRevision':
      return {
        title: 'No longer available',
        message: `“${document.name}” no longer has the workspace or version of this link.`,
      };
    case 'deletedTab':
      return {
        title: 'Tab not found',
        message: `“${document.name}” no longer has the tab of this link.`,
      };
    default:
      return {
        title: UNSUPPORTED_TAB_TITLES[problem],
        message: `Dryfit can’t place “${tabName}”. Choose a Part Studio or an Assembly of “${document.name}” instead.`,
      };
  }
}

/** The dialog that explains a LinkTarget's `problem` and offers the nearest thing to open. */
export function createProblemConfirmation(target) {
  return {confirmTitle: 'Choose a model', ...describeProblem(target)};
}

/** The dialog for a document that the account on `accountOrigin` cannot read. */
export function createAccessConfirmation(link, accountOrigin) {
  const linkHost = getEnterpriseHost(link.origin);
  const isSameService = linkHost === getEnterpriseHost(accountOrigin);
  return {
    title: 'No access to this document',
    message: isSameService
      ? 'It isn’t shared with your Onshape account, or it was deleted. Ask its owner to share it with you.'
      : `It’s on ${linkHost ?? 'cad.onshape.com'}, and your linked account isn’t. Link your account there in Settings, or ask the owner to share it.`,
    confirmTitle: 'Open in Onshape',
    cancelTitle: 'Close',
  };
}

export function createRetryConfirmation(error) {
  return {
    title: 'Couldn’t open the link',
    message: getErrorMessage(error),
    confirmTitle: 'Retry',
  };
}
