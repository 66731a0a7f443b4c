import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';
import {Svg} from 'react-native-svg';

import {Icon, Skeleton, StudioGradient} from '../../../components';
import {useThumbnailUri} from '../../../queries';
import {getThumbnailGradient, lightColors} from '../../../theme';
import {getSavedElementSubject} from './thumbnailSubjects';

/** A CAD image on a pale gradient. With `aspectRatio` it fills its parent's width. */
export function Thumbnail({
  subject,
  gradientId = subject.documentId,
  aspectRatio,
  style,
}) {
  const uri = useThumbnailUri(subject);
  return (
    <View
      style={[
        styles.frame,
        aspectRatio ? {aspectRatio} : styles.rowSize,
        style,
      ]}>
      <Svg aria-hidden width="100%" height="100%" style={styles.gradient}>
        <StudioGradient colors={getThumbnailGradient(gradientId)} />
      </Svg>
      {uri === undefined && <Skeleton style={styles.placeholder} />}
      {uri === null && (
        <Icon
          name="cube-outline"
          size={aspectRatio ? 48 : 24}
          color={lightColors.track}
        />
      )}
      {Boolean(uri) && (
        <Image
          source={{uri}}
          alt=""
          recyclingKey={uri}
          // A disk copy would outlive unlinking and account deletion.
          cachePolicy="memory"
          contentFit={aspectRatio ? 'contain' : 'cover'}
          transition={150}
          style={styles.image}
        />
      )}
    </View>
  );
}

/** The thumbnail of a saved or downloaded model. */
export function ModelThumbnail({elementRef, ...props}) {
  return <Thumbnail subject={getSavedElementSubject(elementRef)} {...props} />;
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  rowSize: {width: 60, height: 52, borderRadius: 10},
  gradient: {position: 'absolute', inset: 0},
  placeholder: {
    height: '44%',
    aspectRatio: 1.3,
    borderRadius: 10,
    backgroundColor: lightColors.fill,
  },
  image: {width: '100%', height: '88%'},
});
