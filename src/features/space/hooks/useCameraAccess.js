import {useEffect, useState} from 'react';

import {useIsForeground, useServices} from '../../../services';

async function requestCameraAccess({permissions, tracking}) {
  if (!(await tracking.checkSupport())) {
    return 'unsupported';
  }
  let status = await permissions.getCameraStatus();
  if (status === 'undetermined') {
    status = await permissions.requestCamera();
  }
  return status === 'granted' ? 'granted' : 'denied';
}

/**
 * Returns `checking`, `granted`, `denied` or `unsupported`. A denial is checked
 * again when the user returns from the system settings.
 */
export function useCameraAccess() {
  const {crashLog, permissions, tracking} = useServices();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState('checking');
  const isFinal = access === 'granted' || access === 'unsupported';

  useEffect(() => {
    if (!isForeground || isFinal) {
      return;
    }
    requestCameraAccess({permissions, tracking}).then(setAccess, error => {
      crashLog.recordError(error);
      setAccess('denied');
    });
  }, [crashLog, isFinal, isForeground, permissions, tracking]);

  return access;
}
