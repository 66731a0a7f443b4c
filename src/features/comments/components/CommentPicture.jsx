import {Image} from 'expo-image';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Icon, Skeleton, Touchable} from '../../../components';
import {useCommentPicture} from '../../../queries';
import {createThemedStyles, radii, spacing} from '../../../theme';
import {PictureViewer} from './PictureViewer';

/**
 * The thumbnail of a comment's picture, which a tap opens full screen. An attachment
 * is downloaded only once `isVisible`.
 */
export function CommentPicture({documentId, comment, isVisible = true, style}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const query = useCommentPicture(documentId, comment, {isEnabled: isVisible});
  const frameStyle = [styles.frame, style];

  if (query.isPending) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading picture"
        style={frameStyle}>
        <Skeleton style={StyleSheet.absoluteFill} />
      </View>
    );
  }
  if (query.isError) {
    return (
      <Touchable
        aria-label="Reload picture"
        onPress={() => query.refetch()}
        style={frameStyle}>
        <Icon name="image-refresh-outline" color="secondaryLabel" />
        <AppText variant="label" color="secondaryLabel" numberOfLines={1}>
          Picture didn’t load
        </AppText>
      </Touchable>
    );
  }
  return (
    <>
      <Touchable
        aria-label="Open picture"
        onPress={() => setIsOpen(true)}
        style={frameStyle}>
        <Image
          source={{uri: query.data}}
          recyclingKey={query.data}
          // A copy in the library's disk cache would outlive a purge.
          cachePolicy="memory"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      {isOpen && (
        <PictureViewer
          uri={query.data}
          caption={comment.text}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    width: 120,
    height: 74,
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
}));
