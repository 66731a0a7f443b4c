import {useEffect, useState} from 'react';

/** Whether `timeoutMs` have passed since the component mounted. */
export function useHasTimedOut(timeoutMs) {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasTimedOut(true), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [timeoutMs]);
  return hasTimedOut;
}
