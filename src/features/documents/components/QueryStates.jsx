import {StyleSheet, View} from 'react-native';

import {Banner, Button, Card, EmptyState, Skeleton} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useIsOnline} from '../../../services';
import {spacing} from '../../../theme';

/** The offline or error banner above cached data. */
export function StaleDataBanner({error, offlineMessage, onRetry}) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={`You’re offline. ${offlineMessage}`}
        style={styles.banner}
      />
    );
  }
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(error)}
      action={{title: 'Retry', onPress: () => onRetry()}}
      style={styles.banner}
    />
  );
}

/** For a query without data, renders the offline state, the error, or else `children`. */
export function MissingDataState({subject, error, onRetry, children}) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You’re offline"
        message={`Connect to see ${subject}.`}
        style={styles.state}
      />
    );
  }
  if (!error) {
    return children;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={`Couldn’t load ${subject}`}
      message={getErrorMessage(error)}
      style={styles.state}>
      <Button title="Retry" onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** An empty list, placed where the other states of a list are. */
export function EmptyListState(props) {
  return <EmptyState style={styles.state} {...props} />;
}

export function RowsSkeleton({label}) {
  return (
    <View role="progressbar" aria-label={label} accessible>
      <Skeleton style={styles.labelBar} />
      <Card hasDividers>
        {[0, 1, 2].map(rowIndex => (
          <View key={rowIndex} style={styles.row}>
            <Skeleton style={styles.tile} />
            <View style={styles.lines}>
              <Skeleton style={styles.titleBar} />
              <Skeleton style={styles.subtitleBar} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {marginTop: spacing.sm, marginHorizontal: spacing.lg},
  state: {maxWidth: 340, paddingTop: 72},
  labelBar: {width: 90, height: 11, marginTop: 18, marginBottom: 10},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  tile: {width: 60, height: 52, borderRadius: 10},
  lines: {flex: 1, gap: spacing.sm},
  titleBar: {width: '55%', height: 14},
  subtitleBar: {width: '30%', height: 11},
});
