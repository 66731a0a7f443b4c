import {View} from 'react-native';

import {AppText, Avatar, Card, Icon, SectionLabel} from '../../../components';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {createThreadEntry, MISSED_END_NOTE, ROLE_TITLES} from './summaryText';

// The sheet does not virtualize its rows.
const MAX_ROW_COUNT = 30;

function Note({children}) {
  return (
    <AppText
      variant="secondary"
      color="secondaryLabel"
      style={useStyles().note}>
      {children}
    </AppText>
  );
}

/** The three counts of a SummaryContent. */
export function Totals({content: {status, attendees, opened, resolved}}) {
  const styles = useStyles();
  const getCount = threads => (status === 'loading' ? '…' : threads.length);
  const totals = [
    {
      title: attendees.length === 1 ? 'Person' : 'People',
      count: attendees.length,
    },
    {title: 'Opened', count: getCount(opened)},
    {title: 'Resolved', count: getCount(resolved)},
  ];
  return (
    <View style={styles.totals}>
      {totals.map(({title, count}) => (
        <View
          key={title}
          accessible
          aria-label={`${title}: ${count}`}
          style={styles.total}>
          <AppText variant="heading">{count}</AppText>
          <AppText variant="label" color="secondaryLabel" numberOfLines={1}>
            {title}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function AttendeeSection({content: {attendees, hasMissedEnd}}) {
  const styles = useStyles();
  return (
    <>
      <SectionLabel>Who took part</SectionLabel>
      <View role="list" aria-label="Who took part" style={styles.attendees}>
        {attendees.map(({userId, displayName, color, role}) => (
          <View key={userId} accessible role="listitem" style={styles.attendee}>
            <Avatar name={displayName} color={color} size={26} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {displayName}
            </AppText>
            <AppText variant="secondary" color="secondaryLabel">
              {ROLE_TITLES[role]}
            </AppText>
          </View>
        ))}
      </View>
      {hasMissedEnd && <Note>{MISSED_END_NOTE}</Note>}
    </>
  );
}

function SummaryRow({thread}) {
  const styles = useStyles();
  const {title, detail, text} = createThreadEntry(thread);
  return (
    <View accessible role="listitem" style={styles.row}>
      <Icon
        name={thread.resolution ? 'check-circle' : 'comment-outline'}
        size={20}
        color={thread.resolution ? 'positive' : 'secondaryLabel'}
      />
      <View style={styles.rowText}>
        <AppText numberOfLines={4}>{text}</AppText>
        <AppText variant="secondary" color="secondaryLabel">
          {`${title} · ${detail}`}
        </AppText>
      </View>
    </View>
  );
}

/** Renders nothing without `threads`. */
export function ThreadSection({title, threads}) {
  const omittedCount = threads.length - MAX_ROW_COUNT;
  return (
    threads.length > 0 && (
      <>
        <SectionLabel>{title}</SectionLabel>
        <Card role="list" aria-label={title} hasDividers>
          {threads.slice(0, MAX_ROW_COUNT).map(thread => (
            <SummaryRow key={thread.id} thread={thread} />
          ))}
        </Card>
        {omittedCount > 0 && <Note>{`The PDF has ${omittedCount} more.`}</Note>}
      </>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  note: {marginTop: spacing.sm},
  totals: {flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md},
  total: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  attendees: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
  attendee: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  name: {flexShrink: 1},
  row: {flexDirection: 'row', gap: 10, padding: spacing.md},
  rowText: {flex: 1},
}));
