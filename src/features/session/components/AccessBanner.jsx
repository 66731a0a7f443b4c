import {useSelector} from 'react-redux';

import {Banner} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useSessionCommand} from '../hooks/useSessionCommand';
import {selectDeniedDocumentIds} from '../state/sessionSlice';
import {verifyAccess} from '../state/sessionThunks';

export const NO_ACCESS_MESSAGE = `A shared model can’t be shown. ${getErrorMessage({code: 'session/no-cad-access'})}`;

/** Shown while the session has a model that this user cannot read in CAD. */
export function AccessBanner({style}) {
  const documentIds = useSelector(selectDeniedDocumentIds);
  const {mutate, isPending, error} = useSessionCommand(verifyAccess);
  if (documentIds.length === 0) {
    return null;
  }
  return (
    <Banner
      tone={error ? 'error' : 'warning'}
      icon="lock-outline"
      message={error ? getErrorMessage(error) : NO_ACCESS_MESSAGE}
      action={{
        title: 'Retry',
        isLoading: isPending,
        onPress: () => mutate(documentIds),
      }}
      style={style}
    />
  );
}
