import {View} from 'react-native';

import {createThemedStyles} from '../theme';
import {Icon} from './Icon';

export function IconTile({name, size = 44, style}) {
  const styles = useStyles();
  const shape = {width: size, height: size, borderRadius: size * 0.3};
  return (
    <View style={[styles.tile, shape, style]}>
      <Icon name={name} size={size / 2} color="link" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
}));
