import {ActivityIndicator} from 'react-native';

import {ListRow} from '../../../components';
import {useTheme} from '../../../theme';

/** A row that starts a `useConfirmedAction` action and shows its progress. */
export function ActionRow({action, title, ...rowProps}) {
  const {colors} = useTheme();
  return (
    <ListRow
      title={title}
      aria-label={title}
      aria-busy={action.isPending}
      disabled={action.isPending}
      trailing={action.isPending && <ActivityIndicator color={colors.label} />}
      onPress={action.requestAction}
      {...rowProps}
    />
  );
}
