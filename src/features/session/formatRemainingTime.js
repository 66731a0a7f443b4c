import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';

/** Returns text such as "7 h 48 min". */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(
    1,
    Math.round(durationMs / millisecondsInMinute),
  );
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

export function formatRemainingTime(remainingMs) {
  return `Ends in ${formatDuration(remainingMs)}`;
}
