import {Children, Fragment} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii} from '../theme';

/** A bordered surface. `hasDividers` draws a line between its children. */
export function Card({hasDividers = false, style, children, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {hasDividers && index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  divider: {height: 1, backgroundColor: colors.divider},
}));
