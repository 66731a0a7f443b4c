import {format} from 'date-fns/format';
import {isThisYear} from 'date-fns/isThisYear';
import {isToday} from 'date-fns/isToday';
import {isYesterday} from 'date-fns/isYesterday';

export function formatCommentTime(createdAt) {
  if (isToday(createdAt)) {
    return format(createdAt, 'HH:mm');
  }
  if (isYesterday(createdAt)) {
    return format(createdAt, "'Yesterday' HH:mm");
  }
  return format(createdAt, isThisYear(createdAt) ? 'd MMM' : 'd MMM yyyy');
}
