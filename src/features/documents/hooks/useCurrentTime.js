import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** The time in epoch milliseconds, current enough for "4 minutes ago". */
export function useCurrentTime() {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timerId = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);
  return nowMs;
}
