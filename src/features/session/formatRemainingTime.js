import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';

/** Returns text such as "Ends in 7 h 48 min". */
export function formatRemainingTime(remainingMs) {
  const totalMinutes = Math.max(
    1,
    Math.round(remainingMs / millisecondsInMinute),
  );
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return ['Ends in', hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}
