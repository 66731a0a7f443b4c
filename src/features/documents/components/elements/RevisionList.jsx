import {Icon, ListRow} from '../../../../components';
import {useVersions} from '../../../../queries';
import {formatRelativeTime} from '../../formatRelativeTime';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {createSectionItems} from '../../listItems';
import {addRevisions, describeRevision} from '../../revisions';
import {MissingDataState, RowsSkeleton} from '../QueryStates';
import {SectionedList} from '../SectionedList';

function createRevisionItems(document, listing, nowMs) {
  const {workspaces, versions} = addRevisions(document, listing);
  const versionRows = versions.map(version => ({
    ...version,
    subtitle: formatRelativeTime(version.createdAt, nowMs),
  }));
  return [
    ...createSectionItems('Workspaces', workspaces, row => row.id),
    ...createSectionItems('Versions', versionRows, row => row.id),
  ];
}

export function RevisionList({document, selectedRevision, onSelect}) {
  const {data, error, refetch} = useVersions(document.documentId);
  const nowMs = useCurrentTime();
  const selectedId = selectedRevision.versionId ?? selectedRevision.workspaceId;

  function renderRevision({id, name, revision, subtitle}) {
    const {icon, detail} = describeRevision(revision);
    return (
      <ListRow
        role="radio"
        aria-label={name}
        aria-checked={id === selectedId}
        icon={icon}
        title={name}
        subtitle={subtitle ?? detail}
        trailing={id === selectedId && <Icon name="check" color="link" />}
        onPress={() => onSelect(revision)}
      />
    );
  }

  return (
    <SectionedList
      items={data ? createRevisionItems(document, data, nowMs) : []}
      renderRow={renderRevision}
      ListEmptyComponent={
        <MissingDataState
          subject="the versions"
          error={error}
          onRetry={refetch}>
          <RowsSkeleton label="Loading versions" />
        </MissingDataState>
      }
    />
  );
}
