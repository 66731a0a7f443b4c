import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components';
import {useFileUri} from '../../../queries';
import {createThemedStyles, radii} from '../../../theme';
import {getPicturePath} from '../viewPictures';

export function ViewPicture({view, contentFit = 'cover', style}) {
  const styles = useStyles();
  const uri = useFileUri(getPicturePath(view.id));
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri === null ? (
        <Icon name="image-off-outline" color="secondaryLabel" />
      ) : (
        // A cached copy would outlive the view.
        <Image
          source={uri}
          recyclingKey={view.id}
          contentFit={contentFit}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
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
