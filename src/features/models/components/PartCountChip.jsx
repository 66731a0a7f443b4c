import {StatusChip} from '../../../components';
import {formatCount} from '../../preferences';

/** Counts the parts of `model` that have arrived, while any are missing. */
export function PartCountChip({model: {partCount, missingPartCount}}) {
  if (missingPartCount === 0) {
    return null;
  }
  const loadedCount = (partCount - missingPartCount).toLocaleString('en-US');
  return (
    <StatusChip
      icon="progress-download"
      iconColor="link"
      title={`${loadedCount} of ${formatCount(partCount, 'part')}`}
    />
  );
}
