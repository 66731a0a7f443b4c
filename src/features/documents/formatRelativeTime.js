import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {isSameYear} from 'date-fns/isSameYear';

/** "Just now", "4 minutes ago", "Yesterday", "3 days ago" or "12 Dec". */
export function formatRelativeTime(timeMs, nowMs) {
  const minuteCount = differenceInMinutes(nowMs, timeMs);
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < 60 || dayCount === 0) {
    return formatDistanceStrict(timeMs, nowMs, {
      addSuffix: true,
      roundingMethod: 'floor',
    });
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount < 7) {
    return `${dayCount} days ago`;
  }
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'd MMM' : 'd MMM yyyy');
}
