import {useMutation} from '@tanstack/react-query';
import {difference, union} from 'es-toolkit';
import {useEffect} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';

import {useToast} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {selectModels} from '../../models';
import {NO_ACCESS_MESSAGE} from '../components/AccessBanner';
import {shouldRetryCall} from '../shouldRetryCall';
import {
  selectDeniedDocumentIds,
  selectSessionRecord,
} from '../state/sessionSlice';
import {verifyAccess} from '../state/sessionThunks';

/** The documents without a verdict, and those that CAD has refused since theirs. */
function selectUnverifiedDocumentIds(state) {
  const record = selectSessionRecord(state);
  if (!record) {
    return [];
  }
  const refusedIds = selectModels(state)
    .filter(({errorCode}) => errorCode === 'session/no-cad-access')
    .map(({elementRef}) => elementRef.documentId);
  return difference(
    union(
      difference(record.documentIds, record.readableDocumentIds),
      refusedIds,
    ),
    selectDeniedDocumentIds(state),
  );
}

/** Has the server check this user's CAD access to each document that the host adds. */
export function useAccessVerification() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const documentIds = useSelector(selectUnverifiedDocumentIds, shallowEqual);
  const {mutate: verifyDocuments} = useMutation({
    mutationFn: ids => dispatch(verifyAccess(ids)),
    retry: shouldRetryCall,
    onSuccess(deniedIds) {
      if (deniedIds.length > 0) {
        showToast({tone: 'warning', message: NO_ACCESS_MESSAGE});
      }
    },
    onError(error, ids) {
      // useSessionLifecycle reports that the session has ended.
      if (error.code !== 'session/not-found') {
        showToast({
          tone: 'error',
          message: `A shared model can’t be shown. ${getErrorMessage(error)}`,
          action: {title: 'Retry', onPress: () => verifyDocuments(ids)},
        });
      }
    },
  });

  useEffect(() => {
    if (documentIds.length > 0) {
      verifyDocuments(documentIds);
    }
  }, [documentIds, verifyDocuments]);
}
