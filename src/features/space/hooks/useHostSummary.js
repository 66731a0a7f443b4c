import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';

import {selectSessionRole} from '../../session';

/** Opens the Session sheet, which then has the summary, when a hosted session ends. */
export function useHostSummary({sheetName, openSheet}) {
  const role = useSelector(selectSessionRole);
  const previousRole = useRef(role);
  useEffect(() => {
    // Another sheet can hold unfinished input, so the summary waits until it closes.
    if (sheetName !== null && sheetName !== 'session') {
      return;
    }
    if (previousRole.current === 'host' && role === null) {
      openSheet('session');
    }
    previousRole.current = role;
  }, [openSheet, role, sheetName]);
}
