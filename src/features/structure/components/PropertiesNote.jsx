import {StyleSheet} from 'react-native';
import {AppText, Banner} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {spacing} from '../../../theme';

function getFailureText(error) {
  // The model itself is open, so the general text for this code would mislead.
  return error.code === 'cad/no-access'
    ? 'Onshape gave you no part numbers or materials for this tab.'
    : `Part numbers and materials could not be loaded. ${getErrorMessage(error)}`;
}

/** The state of the bill of materials `query`, and once it has loaded, `loadedText`. */
export function PropertiesNote({query, loadedText}) {
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <Banner
        tone="warning"
        message={getFailureText(query.error)}
        action={{title: 'Retry', onPress: () => query.refetch()}}
        style={styles.note}
      />
    );
  }
  const text = {
    fetching: 'Loading part numbers and materials…',
    paused: query.data
      ? 'Part numbers and materials may be out of date.'
      : 'Part numbers and materials need a connection.',
    idle: loadedText,
  }[query.fetchStatus];
  return text ? (
    <AppText variant="secondary" color="secondaryLabel" style={styles.note}>
      {text}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  note: {marginHorizontal: spacing.lg, marginVertical: spacing.xs},
});
