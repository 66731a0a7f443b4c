import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {AppText, Card, EmptyState} from '../../../components';
import {
  findIndexedDocument,
  getCachedThreads,
  useDocumentDetails,
} from '../../../queries';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {selectOutbox} from '../commentsSlice';
import {formatCommentTime} from '../formatCommentTime';
import {isInThread} from '../threadIds';
import {CommentPicture} from './CommentPicture';
import {DeliveryNotice} from './DeliveryNotice';
import {SyncBadge} from './SyncBadge';

/** The whole outbox, including entries of documents that no longer open. */
export function UnsentCommentList() {
  const outbox = useSelector(selectOutbox);
  if (outbox.length === 0) {
    return (
      <EmptyState
        icon="check-circle-outline"
        title="No unsent comments"
        message="A comment waits here until it reaches Onshape."
      />
    );
  }
  return (
    <View role="list" style={styles.list}>
      <AppText variant="secondary" color="secondaryLabel">
        These stay on this phone until they reach Onshape or you discard them.
      </AppText>
      {outbox.map(entry => (
        <UnsentEntryCard key={entry.id} entry={entry} />
      ))}
    </View>
  );
}

function useDocumentName({documentId, documentName}) {
  const {queryClient} = useServices();
  const {name} = useDocumentDetails({documentId, documentName});
  return (
    name ||
    (findIndexedDocument(queryClient, documentId)?.name ?? 'Onshape document')
  );
}

function UnsentEntryCard({entry}) {
  const {type, documentId, createdAt, partName, threadId, picturePath} = entry;
  const documentName = useDocumentName(entry);
  const isResolution = type === 'resolution';
  const details = [
    formatCommentTime(createdAt),
    !isResolution && threadId && 'Reply',
    partName,
  ];
  return (
    <Card role="listitem" style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
          {documentName}
        </AppText>
        <SyncBadge entry={entry} />
      </View>
      <AppText
        variant="secondary"
        color="secondaryLabel"
        numberOfLines={1}
        style={styles.details}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      {isResolution ? (
        <ResolutionText entry={entry} />
      ) : (
        <AppText selectable>{entry.text}</AppText>
      )}
      {Boolean(picturePath) && (
        <CommentPicture
          documentId={documentId}
          comment={entry}
          style={styles.picture}
        />
      )}
      <DeliveryNotice entry={entry} isStandalone />
    </Card>
  );
}

/** The thread's text can be a colleague's, so the entry does not store it. */
function ResolutionText({entry}) {
  const {queryClient} = useServices();
  const outbox = useSelector(selectOutbox);
  const thread = [
    ...outbox,
    ...getCachedThreads(queryClient, entry.documentId),
  ].find(candidate => isInThread(entry, candidate));
  return (
    <AppText numberOfLines={2}>
      {entry.isResolved ? 'Resolve ' : 'Reopen '}
      {thread ? `“${thread.text}”` : 'a comment'}
    </AppText>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
  card: {padding: 14},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  title: {flex: 1},
  details: {marginBottom: spacing.sm},
  picture: {marginTop: spacing.sm},
});
