import {EmptyState} from '../../../components';

export function NoMatches({searchText}) {
  return (
    <EmptyState
      isCompact
      icon="magnify"
      title={`Nothing named “${searchText.trim()}”`}
      message="Try a shorter piece of the name or part number."
    />
  );
}
