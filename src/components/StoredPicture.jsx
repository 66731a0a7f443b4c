import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles, radii} from '../theme';
import {Icon} from './Icon';

/**
 * A picture from the file store, under `children`. `uri` is null for a lost file.
 * Other props are those of its frame.
 */
export function StoredPicture({uri, contentFit, style, children, ...props}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]} {...props}>
      {uri === null ? (
        <Icon name="image-off-outline" color="secondaryLabel" />
      ) : (
        <>
          <Image
            source={uri}
            recyclingKey={uri}
            contentFit={contentFit}
            // A cached copy would outlive the file.
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          {children}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
}));
