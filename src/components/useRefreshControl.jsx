import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useIsOnline} from '../services';
import {useTheme} from '../theme';

/** Returns a list's `refreshControl`, which spins until `refreshData` settles. */
export function useRefreshControl(refreshData) {
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshData();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, the request waits for the connection.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.secondaryLabel}
      colors={[colors.link]}
      progressBackgroundColor={colors.card}
    />
  );
}

/** On Android a sheet's scroll view ignores `refreshControl`, and reads these props. */
export function getSheetRefreshProps(refreshControl) {
  const {refreshing, onRefresh} = refreshControl?.props ?? {};
  return {refreshing, onRefresh};
}
