import {useEffect, useEffectEvent, useState} from 'react';

import {IconButton} from '../../components';

const REPEAT_INTERVAL_MS = 120;

/** Calls `onStep` on a tap, and repeatedly while it is held. */
export function StepButton({disabled, onStep, ...props}) {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);
  if (isHeld && disabled) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (isHeld) {
      const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [isHeld]);

  return (
    <IconButton
      disabled={disabled}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...props}
    />
  );
}
